import { type ReactNode, useState } from 'react';
import {
  Pressable as NativePressable,
  type PressableProps as NativePressableProps,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { createAnimatedComponent, useReducedMotion } from 'react-native-reanimated';
import { defineStyles } from '../theme/theme';
import { durationMs, radius } from '../theme/tokens';

const AnimatedPressable = createAnimatedComponent(NativePressable);
const PRESSED_SCALE = 0.98;
const SCALE_TRANSITION = {
  transitionProperty: 'transform',
  transitionDuration: durationMs.press,
} as const;

export interface PressableProps extends Omit<
  NativePressableProps,
  'children' | 'style' | 'disabled' | 'onPressIn' | 'onPressOut' | 'onPress'
> {
  children: ReactNode;
  onPress?: () => void;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** Tints its surface while pressed, and scales it unless Reduce Motion is on. */
export function Pressable({
  children,
  onPress,
  isDisabled = false,
  role = 'button',
  style,
  ...pressableProps
}: PressableProps): ReactNode {
  const styles = useStyles();
  const [isPressed, setIsPressed] = useState(false);
  const isMotionReduced = useReducedMotion();
  const scale = isPressed && !isMotionReduced ? PRESSED_SCALE : 1;

  return (
    <AnimatedPressable
      role={role}
      disabled={isDisabled}
      onPress={() => onPress?.()}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      style={[style, isDisabled && styles.disabled, SCALE_TRANSITION, { transform: [{ scale }] }]}
      {...pressableProps}
    >
      {children}
      {isPressed && (
        <View
          style={[
            styles.overlay,
            { borderRadius: StyleSheet.flatten(style)?.borderRadius ?? radius.tile },
          ]}
        />
      )}
    </AnimatedPressable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  disabled: { opacity: 0.45 },
  overlay: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.pressOverlay,
    pointerEvents: 'none',
  },
}));

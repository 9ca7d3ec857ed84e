import { type ReactNode, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { playHaptic } from '../haptics';
import { getGestureButtonProps } from '../primitives/gesture-button';
import { Icon, type IconName } from '../primitives/Icon';
import { Text } from '../primitives/Text';
import { useTheme } from '../theme/theme';
import { durationMs, radius, spacing } from '../theme/tokens';

const THUMB_SIZE = 56;
const TRACK_PADDING = 6;
const CONFIRM_FRACTION = 0.75;
/** A second confirmation within this interval is ignored. */
const COOLDOWN_MS = 800;

function createThrottle(): (action: () => void) => void {
  let lastRunMs = -Infinity;
  return (action) => {
    if (Math.abs(Date.now() - lastRunMs) < COOLDOWN_MS) return;
    lastRunMs = Date.now();
    action();
  };
}

interface SwipeToConfirmProps {
  label: string;
  onConfirm: () => void;
  /** Names the pan gesture for `getByGestureTestId`. */
  gestureTestId: string;
  tone?: 'brand' | 'danger';
  icon?: IconName;
}

export function SwipeToConfirm({
  label,
  onConfirm,
  gestureTestId,
  tone = 'brand',
  icon = 'chevron-double-right',
}: SwipeToConfirmProps): ReactNode {
  const { colors } = useTheme();
  const windowWidth = useWindowDimensions().width;
  const [trackWidth, setTrackWidth] = useState(windowWidth - 2 * spacing.gutter);
  const maxOffset = Math.max(1, trackWidth - THUMB_SIZE - 2 * TRACK_PADDING);
  const offset = useSharedValue(0);
  const [runThrottled] = useState(createThrottle);

  function confirmOnce(): void {
    runThrottled(() => {
      playHaptic('impact');
      onConfirm();
    });
  }

  const pan = Gesture.Pan()
    .withTestId(gestureTestId)
    .activeOffsetX(spacing.xs)
    .onUpdate(({ translationX }) => {
      offset.set(clamp(translationX, 0, maxOffset));
    })
    .onEnd(({ translationX }, isCompleted) => {
      const returnToStart = withTiming(0, { duration: durationMs.transition });
      if (!isCompleted || translationX < maxOffset * CONFIRM_FRACTION) {
        offset.set(returnToStart);
        return;
      }
      const moveToEnd = withTiming(maxOffset, { duration: durationMs.press });
      offset.set(withSequence(moveToEnd, withDelay(durationMs.transition, returnToStart)));
      scheduleOnRN(confirmOnce);
    });

  const thumbStyle = useAnimatedStyle(() => ({ transform: [{ translateX: offset.get() }] }));
  const labelStyle = useAnimatedStyle(() => ({
    opacity: Math.max(0, 1 - (2 * offset.get()) / maxOffset),
  }));
  const isBrand = tone === 'brand';
  const trackColor = isBrand ? colors.brand.solid : colors.danger.tint;
  const thumbColor = isBrand ? colors.textOnSolid : colors.danger.solid;

  return (
    <GestureDetector gesture={pan}>
      <View
        {...getGestureButtonProps(label, confirmOnce)}
        onLayout={(event) => setTrackWidth(event.nativeEvent.layout.width)}
        style={[styles.track, { backgroundColor: trackColor }]}
      >
        <Animated.View style={[styles.label, labelStyle]}>
          <Text
            variant="rowTitle"
            color={isBrand ? 'onSolid' : 'danger'}
            align="center"
            numberOfLines={2}
            maxFontSizeMultiplier={1.3}
          >
            {label}
          </Text>
        </Animated.View>
        <Animated.View style={[styles.thumb, { backgroundColor: thumbColor }, thumbStyle]}>
          <Icon name={icon} size={28} tintColor={isBrand ? trackColor : colors.textOnSolid} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  track: { padding: TRACK_PADDING, borderRadius: radius.full },
  label: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: THUMB_SIZE + 2 * TRACK_PADDING,
    right: spacing.xxl,
    justifyContent: 'center',
  },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
});

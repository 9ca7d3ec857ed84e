import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useReducedMotion } from 'react-native-reanimated';
import { ListRow } from '../content/ListRow';
import { playHaptic } from '../haptics';
import type { IconName } from '../primitives/Icon';
import { defineStyles } from '../theme/theme';
import { durationMs, radius } from '../theme/tokens';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  icon?: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch. */
export function SwitchRow({
  label,
  description,
  value,
  onChange,
  ...rowProps
}: SwitchRowProps): ReactNode {
  const styles = useStyles();
  const thumbPosition = {
    transform: [{ translateX: value ? THUMB_TRAVEL : 0 }],
    transitionProperty: 'transform' as const,
    transitionDuration: useReducedMotion() ? 0 : durationMs.press,
  };
  return (
    <ListRow
      {...rowProps}
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      title={label}
      subtitle={description}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      trailing={
        <View style={[styles.track, value && styles.activeTrack]}>
          <Animated.View style={[styles.thumb, thumbPosition]} />
        </View>
      }
    />
  );
}

const useStyles = defineStyles(({ colors }) => ({
  track: {
    width: 50,
    padding: 3,
    borderRadius: radius.full,
    backgroundColor: colors.neutral.solid,
  },
  activeTrack: { backgroundColor: colors.brand.solid },
  thumb: { width: 24, height: 24, borderRadius: radius.full, backgroundColor: colors.textOnSolid },
}));

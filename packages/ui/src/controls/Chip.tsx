import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { playHaptic } from '../haptics';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable, type PressableProps } from '../primitives/Pressable';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { useTheme } from '../theme/theme';
import { MIN_TOUCH_TARGET, radius, spacing } from '../theme/tokens';
import type { OptionGroupProps, OptionValue } from './option';

const CHIP_HEIGHT = 36;
const HIT_SLOP = (MIN_TOUCH_TARGET - CHIP_HEIGHT) / 2;

interface ChipProps extends Omit<PressableProps, 'children'> {
  label: string;
  icon?: IconName;
  isSelected?: boolean;
  /** Adds a chevron: the chip opens a picker. */
  hasMenu?: boolean;
}

export function Chip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  style,
  ...pressableProps
}: ChipProps): ReactNode {
  const { colors } = useTheme();
  const layerFill = useLayerFill();
  const color = isSelected ? 'inverse' : 'primary';
  const backgroundColor = isSelected ? colors.surfaceInverse : layerFill;
  return (
    <Pressable
      aria-label={label}
      hitSlop={HIT_SLOP}
      style={[styles.chip, { backgroundColor }, style]}
      {...pressableProps}
    >
      {icon && <Icon name={icon} size={18} color={color} />}
      <Text variant="callout" color={color} numberOfLines={1}>
        {label}
      </Text>
      {hasMenu && <Icon name="chevron-down" size={18} color={color} style={styles.chevron} />}
    </Pressable>
  );
}

/** A single choice among a few short labels. */
export function ChipGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map((option) => (
        <Chip
          key={String(option.value)}
          role="radio"
          aria-checked={option.value === value}
          label={option.label}
          icon={option.icon}
          isSelected={option.value === value}
          isDisabled={option.isDisabled}
          onPress={() => {
            playHaptic('selection');
            onChange(option.value);
          }}
        />
      ))}
    </View>
  );
}

/** One line of chips that scrolls under the screen gutters. */
export function ChipRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.row}
      contentContainerStyle={styles.rowContent}
    >
      {children}
    </ScrollView>
  );
}

// The containers are padded by HIT_SLOP because a touch area ends at its parent's bounds.
const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: CHIP_HEIGHT,
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: 260,
    paddingHorizontal: spacing.md,
    borderRadius: radius.full,
  },
  chevron: { marginRight: -spacing.xs },
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    marginVertical: -HIT_SLOP,
    paddingVertical: HIT_SLOP,
  },
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -spacing.gutter, marginVertical: -HIT_SLOP },
  rowContent: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingVertical: HIT_SLOP,
  },
});

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { playHaptic } from '../haptics';
import { Icon, type IconName } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { useLayerFill } from '../theme/layer';
import { useTheme } from '../theme/theme';
import { radius, spacing, type Tone } from '../theme/tokens';
import type { OptionGroupProps, OptionValue } from './option';

interface RadioCardProps {
  label: string;
  description?: string;
  icon?: IconName;
  isSelected: boolean;
  isDisabled?: boolean;
  /** Colours the selected state, for example to mark a quiz answer. */
  tone?: Tone;
  onPress: () => void;
}

export function RadioCard({
  label,
  description,
  icon,
  isSelected,
  isDisabled,
  tone = 'brand',
  onPress,
}: RadioCardProps): ReactNode {
  const toneColors = useTheme().colors[tone];
  const layerFill = useLayerFill();
  const selectedIcon = tone === 'danger' ? 'close-circle' : 'check-circle';
  const stateStyle = isSelected
    ? { backgroundColor: toneColors.tint, borderColor: toneColors.solid }
    : { backgroundColor: layerFill, borderColor: layerFill };

  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isSelected}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onPress();
      }}
      style={[styles.card, stateStyle]}
    >
      <Icon
        name={isSelected ? selectedIcon : 'circle-outline'}
        color={isSelected ? tone : 'tertiary'}
      />
      <Stack gap="xxs" fill>
        <Text weight={description ? 'semibold' : 'medium'} color={isSelected ? tone : 'primary'}>
          {label}
        </Text>
        {description ? (
          <Text variant="caption" color="secondary">
            {description}
          </Text>
        ) : null}
      </Stack>
      {icon && <Icon name={icon} color={isSelected ? tone : 'tertiary'} />}
    </Pressable>
  );
}

export function RadioGroup<Value extends OptionValue>({
  label,
  options,
  value,
  onChange,
}: OptionGroupProps<Value>): ReactNode {
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ value: optionValue, ...cardProps }) => (
        <RadioCard
          key={String(optionValue)}
          {...cardProps}
          isSelected={optionValue === value}
          onPress={() => onChange(optionValue)}
        />
      ))}
    </Stack>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 50,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1.5,
  },
});

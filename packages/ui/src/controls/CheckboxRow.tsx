import type { ReactNode } from 'react';
import { View } from 'react-native';
import { rowStyles } from '../content/row-styles';
import { playHaptic } from '../haptics';
import { Icon } from '../primitives/Icon';
import { Pressable } from '../primitives/Pressable';
import { Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { defineStyles } from '../theme/theme';
import { radius } from '../theme/tokens';

interface CheckboxRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
  trailing?: ReactNode;
}

export function CheckboxRow({
  label,
  description,
  value,
  onChange,
  isDisabled,
  trailing,
}: CheckboxRowProps): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      isDisabled={isDisabled}
      onPress={() => {
        playHaptic('selection');
        onChange(!value);
      }}
      style={rowStyles.row}
    >
      <View style={[styles.box, value && styles.checkedBox]}>
        {value && <Icon name="check-bold" size={16} color="onSolid" />}
      </View>
      <Stack gap="xxs" fill>
        <Text weight="medium">{label}</Text>
        {description ? (
          <Text variant="caption" color="tertiary">
            {description}
          </Text>
        ) : null}
      </Stack>
      {trailing}
    </Pressable>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.badge,
    borderWidth: 2,
    borderColor: colors.neutral.solid,
  },
  checkedBox: { backgroundColor: colors.brand.solid, borderColor: colors.brand.solid },
}));

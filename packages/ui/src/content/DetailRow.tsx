import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../primitives/Text';
import type { ForegroundColor } from '../theme/foreground';
import { spacing } from '../theme/tokens';

interface DetailRowProps {
  label: string;
  value: string;
  color?: ForegroundColor;
}

/** A value that does not fit beside its label moves below it. */
export function DetailRow({ label, value, color }: DetailRowProps): ReactNode {
  return (
    <View accessible style={styles.row}>
      <Text color="secondary">{label}</Text>
      <Text weight="medium" color={color}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    paddingVertical: spacing.md,
    columnGap: spacing.lg,
    rowGap: spacing.xxs,
  },
});

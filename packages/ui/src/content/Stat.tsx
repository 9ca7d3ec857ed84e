import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { ForegroundColor } from '../theme/foreground';
import { spacing } from '../theme/tokens';

const MIN_JUSTIFIED_COUNT = 3;
const MAX_JUSTIFIED_COUNT = 5;
const MAX_COLUMN_COUNT = 4;

interface StatProps {
  label: string;
  value: string;
  unit?: string;
  color?: ForegroundColor;
}

export function Stat({ label, value, unit, color }: StatProps): ReactNode {
  return (
    <Stack accessible aria-label={[`${label}:`, value, unit].filter(Boolean).join(' ')} gap="xxs">
      <Text variant="label" color="tertiary">
        {label}
      </Text>
      <Row gap="xxs" align="baseline">
        <Text variant="figure" color={color}>
          {value}
        </Text>
        {unit ? (
          <Text variant="label" color="tertiary">
            {unit}
          </Text>
        ) : null}
      </Row>
    </Stack>
  );
}

/** Spreads `Stat`s across a card or, if there are too few or too many, aligns them in columns. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  const stats = Children.toArray(children).filter(isValidElement);
  if (stats.length >= MIN_JUSTIFIED_COUNT && stats.length <= MAX_JUSTIFIED_COUNT) {
    return (
      <Row wrap align="flex-start" justify="space-between">
        {stats}
      </Row>
    );
  }
  const columnCount = Math.min(stats.length, MAX_COLUMN_COUNT);
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <View key={stat.key} style={[styles.cell, { minWidth: `${100 / columnCount}%` }]}>
          {stat}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { paddingRight: spacing.xs },
});

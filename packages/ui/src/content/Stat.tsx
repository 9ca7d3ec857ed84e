import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { ForegroundColor } from '../theme/foreground';
import { spacing } from '../theme/tokens';

const MAX_SINGLE_LINE_COUNT = 5;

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

/** Spreads `Stat`s across a card or, if there are many, aligns them in columns. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  const stats = Children.toArray(children).filter(isValidElement);
  if (stats.length <= MAX_SINGLE_LINE_COUNT) {
    return (
      <Row wrap align="flex-start" justify="space-between">
        {stats}
      </Row>
    );
  }
  return (
    <View style={styles.grid}>
      {stats.map((stat) => (
        <View key={stat.key} style={styles.cell}>
          {stat}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: spacing.md },
  cell: { minWidth: '25%', paddingRight: spacing.xs },
});

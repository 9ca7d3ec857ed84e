import type { ReactNode } from 'react';
import { Row, Stack } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import type { ForegroundColor } from '../theme/foreground';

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

/** Spreads `Stat`s across a card and wraps them when they do not fit. */
export function StatRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <Row wrap align="flex-start" justify="space-between">
      {children}
    </Row>
  );
}

import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ListRow } from '../content/ListRow';
import { playHaptic } from '../haptics';
import { useUiLabels } from '../labels';
import { Row } from '../primitives/Stack';
import { Text } from '../primitives/Text';
import { IconButton } from './IconButton';

interface StepperProps {
  label: string;
  value: number;
  onChange: (value: number) => void;
  min: number;
  max: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function Stepper({
  label,
  value,
  onChange,
  min,
  max,
  step = 1,
  formatValue = String,
}: StepperProps): ReactNode {
  const labels = useUiLabels();

  function changeValue(delta: number): void {
    playHaptic('selection');
    onChange(Math.min(max, Math.max(min, value + delta)));
  }

  return (
    <ListRow
      title={label}
      trailing={
        <Row gap="xs">
          <IconButton
            icon="minus"
            variant="surface"
            label={`${labels.decrease}: ${label}`}
            isDisabled={value <= min}
            onPress={() => changeValue(-step)}
          />
          <Text variant="rowTitle" align="center" isTabular aria-live="polite" style={styles.value}>
            {formatValue(value)}
          </Text>
          <IconButton
            icon="plus"
            variant="surface"
            label={`${labels.increase}: ${label}`}
            isDisabled={value >= max}
            onPress={() => changeValue(step)}
          />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ value: { minWidth: 32 } });

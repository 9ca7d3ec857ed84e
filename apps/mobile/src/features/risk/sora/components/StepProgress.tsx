import { defineStyles, radius, Row } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { SORA_STEPS } from '../sora-steps.rules';

/** Decorative: the step counter below it states the same progress. */
export function StepProgress({ stepIndex }: { stepIndex: number }): ReactNode {
  const styles = useStyles();
  return (
    <Row aria-hidden gap="xs">
      {SORA_STEPS.map((step, index) => (
        <View key={step} style={[styles.segment, index <= stepIndex && styles.reachedSegment]} />
      ))}
    </Row>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  segment: { flex: 1, height: 4, borderRadius: radius.full, backgroundColor: colors.divider },
  reachedSegment: { backgroundColor: colors.brand.solid },
}));

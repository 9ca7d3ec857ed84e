import { Row, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { ARCS } from '../sora.schema';
import { soraWizardStrings } from '../sora-wizard.strings';
import { LookupCell } from './LookupCell';
import { ResultCard } from './ResultCard';

interface ArcCardProps {
  name: 'initialArc' | 'residualArc';
  evaluation: SoraEvaluation;
}

export function ArcCard({ name, evaluation }: ArcCardProps): ReactNode {
  const t = useStrings(soraWizardStrings);
  return (
    <ResultCard name={name} evaluation={evaluation}>
      <Stack aria-hidden gap="xs">
        <Row gap="xs">
          {ARCS.map((arc) => (
            <LookupCell
              key={arc}
              text={arc}
              isSelected={arc === evaluation[name]?.arc}
              isHighlighted={arc === evaluation.initialArc?.arc}
            />
          ))}
        </Row>
        <Row justify="space-between">
          <Text variant="label" color="tertiary">
            {t('lowestRisk')}
          </Text>
          <Text variant="label" color="tertiary">
            {t('highestRisk')}
          </Text>
        </Row>
      </Stack>
    </ResultCard>
  );
}

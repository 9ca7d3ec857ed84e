import { Card, SectionHeader, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../i18n/useLocale';
import { AnswerSections } from './components/AnswerSections';
import { ResultList } from './components/ResultList';
import { RiskClassTiles } from './components/RiskClassTiles';
import { SafetyObjectiveList } from './components/SafetyObjectiveList';
import { CautionCallouts, ScopeFailureCallout } from './components/SoraCallouts';
import { TermLinks } from './components/TermLinks';
import { safetyObjectiveStrings } from './safety-objectives.strings';
import type { SoraEvaluation } from './sora.rules';
import { soraResultStrings } from './sora-result.strings';
import type { SoraStep } from './sora-steps.rules';

interface SoraOverviewProps {
  evaluation: SoraEvaluation;
  /** Rendered between the result and its derivation. */
  children?: ReactNode;
  onEditStep?: (step: SoraStep) => void;
}

/** The whole assessment, for the wizard's summary and for a saved SORA. */
export function SoraOverview({ evaluation, children, onEditStep }: SoraOverviewProps): ReactNode {
  const t = useStrings(soraResultStrings);
  const tObjective = useStrings(safetyObjectiveStrings);
  const { sail } = evaluation;
  return (
    <>
      <ScopeFailureCallout step="summary" evaluation={evaluation} />
      {sail && (
        <Card accessible gap="xxs">
          <Text variant="display" color="brand">{`SAIL ${sail}`}</Text>
          <Text variant="callout" weight="semibold">
            {t('notAuthorisationTitle')}
          </Text>
          <Text variant="caption" color="tertiary">
            {t('notAuthorisation')}
          </Text>
        </Card>
      )}
      <RiskClassTiles evaluation={evaluation} />
      {children}
      <SectionHeader title={t('derivation')} />
      <ResultList evaluation={evaluation} />
      <CautionCallouts step="summary" evaluation={evaluation} />
      {sail && (
        <>
          <SectionHeader title={tObjective('title')} />
          <Card>
            <SafetyObjectiveList sail={sail} />
          </Card>
        </>
      )}
      <AnswerSections evaluation={evaluation} onEditStep={onEditStep} />
      <TermLinks step="summary" />
      <Text variant="caption" color="tertiary">
        {t('method')}
      </Text>
    </>
  );
}

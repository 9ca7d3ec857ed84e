import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { listCautions } from '../sora-cautions.rules';
import { soraResultStrings } from '../sora-result.strings';
import { describeScopeFailure } from '../sora-results.presenter';
import type { SoraStep } from '../sora-steps.rules';

interface SoraCalloutProps {
  step: SoraStep;
  evaluation: SoraEvaluation;
}

export function CautionCallouts({ step, evaluation }: SoraCalloutProps): ReactNode {
  const t = useStrings(soraResultStrings);
  return listCautions(step, evaluation).map((code) => (
    <Callout key={code} message={t(`caution.${code}`)} />
  ));
}

export function ScopeFailureCallout({ step, evaluation }: SoraCalloutProps): ReactNode {
  const failure = describeScopeFailure(evaluation, useFormatter());
  // The containment questions are in the summary, so earlier steps omit their failure.
  const isRelevant = step === 'summary' || evaluation.outcome === 'certified_category';
  if (!failure || !isRelevant) return null;
  // The heading of the SAIL step already states the title.
  return (
    <Callout
      tone="danger"
      title={step === 'sail' ? undefined : failure.title}
      message={failure.text}
    />
  );
}

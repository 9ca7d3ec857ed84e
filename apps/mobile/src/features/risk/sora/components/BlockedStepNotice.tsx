import { Callout } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../../i18n/useLocale';
import { riskStrings } from '../../risk.strings';
import type { FieldIssue } from '../sora-form.rules';
import { soraQuestionStrings } from '../sora-question.strings';
import { soraWizardStrings } from '../sora-wizard.strings';

/** Names the questions that block the step, because they can be scrolled out of view. */
export function BlockedStepNotice({ issues }: { issues: readonly FieldIssue[] }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const tQuestion = useStrings(soraQuestionStrings);
  const tRisk = useStrings(riskStrings);
  if (issues.length === 0) return null;

  const invalidIssues = issues.filter((issue) => issue.kind !== 'missing');
  const hasInvalidAnswer = invalidIssues.length > 0;
  const labels = (hasInvalidAnswer ? invalidIssues : issues)
    .map(({ field }) => (field === 'name' ? tRisk('name') : tQuestion(`${field}.label`)))
    .join(', ');
  return (
    <Callout
      tone="danger"
      message={t(hasInvalidAnswer ? 'invalidAnswers' : 'missingAnswers', { labels })}
    />
  );
}

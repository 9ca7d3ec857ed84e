import { DetailRow, List } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useFormatter, useStrings } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { soraQuestionStrings } from '../sora-question.strings';
import { soraResultStrings } from '../sora-result.strings';
import { describeResult } from '../sora-results.presenter';
import { soraWizardStrings } from '../sora-wizard.strings';
import { ResultCard } from './ResultCard';

/** The final GRC, and the sum that leads to it from the intrinsic GRC. */
export function FinalGrcCard({ evaluation }: { evaluation: SoraEvaluation }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const tQuestion = useStrings(soraQuestionStrings);
  const tResult = useStrings(soraResultStrings);
  const { intrinsicGrc, finalGrc } = evaluation;
  const intrinsicResult = describeResult('intrinsicGrc', evaluation, useFormatter());
  if (!intrinsicGrc || !intrinsicResult || !finalGrc) return null;

  const { value, reason } = intrinsicResult;
  return (
    <ResultCard
      name="finalGrc"
      evaluation={evaluation}
      caption={t('startingPoint', { value, reason })}
    >
      <List>
        <DetailRow label={tResult('intrinsicGrc')} value={String(intrinsicGrc.grc)} />
        {finalGrc.credits.map(({ mitigation, points }) => (
          <DetailRow
            key={mitigation}
            label={tQuestion(`${mitigation}.label`)}
            value={`−${points}`}
            color="success"
          />
        ))}
        {finalGrc.unusedPoints > 0 && (
          <DetailRow label={t('floor')} value={`+${finalGrc.unusedPoints}`} color="warning" />
        )}
        <DetailRow label={tResult('finalGrc')} value={String(finalGrc.grc)} />
      </List>
    </ResultCard>
  );
}

import { Chip, ChipRow, Field } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { useStrings } from '../../../../i18n/useLocale';
import { useAppNavigation } from '../../../../navigation/useAppNavigation';
import type { SoraStep } from '../sora-steps.rules';
import { TERM_IDS_BY_STEP } from '../sora-terms';
import { soraTermStrings } from '../sora-terms.strings';
import { soraWizardStrings } from '../sora-wizard.strings';

export function TermLinks({ step }: { step: SoraStep }): ReactNode {
  const t = useStrings(soraWizardStrings);
  const tTerm = useStrings(soraTermStrings);
  const navigation = useAppNavigation();
  return (
    <Field label={t('terms')}>
      <ChipRow>
        {TERM_IDS_BY_STEP[step].map((termId) => (
          <Chip
            key={termId}
            role="link"
            icon="book-open-variant"
            label={tTerm(termId)}
            aria-label={t('openTerm', { term: tTerm(termId) })}
            onPress={() => navigation.navigate('GlossaryTerm', { termId })}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

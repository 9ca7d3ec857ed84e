import { Chip, Field, Row, spacing } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
      <Row wrap style={styles.links}>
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
      </Row>
    </Field>
  );
}

// The padding keeps the hit slop of the chips inside their parent.
const styles = StyleSheet.create({ links: { paddingVertical: spacing.xs } });

import { Card, IconButton, Row, SectionHeader, spacing, Stack, Text } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useFormatter, useStrings } from '../../../../i18n/useLocale';
import type { SoraEvaluation } from '../sora.rules';
import { describeAnswers } from '../sora-answers.presenter';
import { soraResultStrings } from '../sora-result.strings';
import type { SoraStep } from '../sora-steps.rules';
import { soraWizardStrings } from '../sora-wizard.strings';

interface AnswerSectionsProps {
  evaluation: SoraEvaluation;
  /** Adds an edit button to the answers of each step before the summary. */
  onEditStep?: (step: SoraStep) => void;
}

export function AnswerSections({ evaluation, onEditStep }: AnswerSectionsProps): ReactNode {
  const t = useStrings(soraWizardStrings);
  const tResult = useStrings(soraResultStrings);
  const sections = describeAnswers(evaluation, useFormatter());
  return (
    <>
      <SectionHeader title={tResult('answers')} />
      {sections.map(({ step, title, rows }) => (
        <Card key={step}>
          <Row>
            <Text role="heading" variant="rowTitle" fill>
              {title}
            </Text>
            {onEditStep && step !== 'summary' && (
              <View style={styles.editButton}>
                <IconButton
                  icon="pencil-outline"
                  color="brand"
                  label={t('editStep', { step: title })}
                  onPress={() => onEditStep(step)}
                />
              </View>
            )}
          </Row>
          {rows.map(({ field, label, text, detail }) => (
            <Stack key={field} accessible gap="none">
              <Text variant="caption" color="tertiary">
                {label}
              </Text>
              <Text>{detail ? `${text} · ${detail}` : text}</Text>
            </Stack>
          ))}
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({ editButton: { margin: -spacing.sm } });

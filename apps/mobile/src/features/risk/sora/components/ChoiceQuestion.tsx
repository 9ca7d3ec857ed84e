import {
  Callout,
  ChipGroup,
  type Option,
  OptionsSheet,
  RadioGroup,
  SelectField,
  spacing,
  Stack,
  Text,
} from '@hoverbook/ui';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { useStrings } from '../../../../i18n/useLocale';
import type { ChoiceField, SoraAnswers } from '../sora.schema';
import type { FieldIssue } from '../sora-form.rules';
import { soraQuestionStrings } from '../sora-question.strings';
import { soraWizardStrings } from '../sora-wizard.strings';

type Answer = SoraAnswers[ChoiceField];

interface ChoiceQuestionProps {
  field: ChoiceField;
  options: Option<Answer>[];
  value: Answer;
  issue: FieldIssue | undefined;
  onChange: (value: Answer) => void;
}

/** Shows every option: as cards if any has a description, otherwise as chips. */
export function ChoiceQuestion({ field, issue, ...groupProps }: ChoiceQuestionProps): ReactNode {
  const t = useStrings(soraQuestionStrings);
  const question = t(`${field}.question`);
  const OptionGroup = groupProps.options.some((option) => option.description)
    ? RadioGroup
    : ChipGroup;
  return (
    <Stack gap="sm" style={styles.question}>
      <Stack gap="xxs">
        <Text role="heading" variant="rowTitle">
          {question}
        </Text>
        <Text variant="caption" color="tertiary">
          {t(`${field}.hint`)}
        </Text>
      </Stack>
      <OptionGroup label={question} {...groupProps} />
      {issue?.kind === 'missing' && (
        <Text variant="caption" color="danger">
          {issue.message}
        </Text>
      )}
      {issue?.kind === 'disallowed' && <Callout tone="danger" message={issue.message} />}
    </Stack>
  );
}

/** Shows the selected option and opens the others in a sheet. */
export function CompactChoiceQuestion({
  field,
  issue,
  ...groupProps
}: ChoiceQuestionProps): ReactNode {
  const t = useStrings(soraQuestionStrings);
  const tWizard = useStrings(soraWizardStrings);
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = groupProps.options.find((option) => option.value === groupProps.value);
  return (
    <>
      <SelectField
        label={t(`${field}.question`)}
        value={selectedOption?.label ?? null}
        placeholder={tWizard('choose')}
        error={issue?.message}
        onPress={() => setIsOpen(true)}
      />
      <OptionsSheet
        {...groupProps}
        isOpen={isOpen}
        title={t(`${field}.label`)}
        subtitle={t(`${field}.hint`)}
        onClose={() => setIsOpen(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({ question: { paddingVertical: spacing.xs } });

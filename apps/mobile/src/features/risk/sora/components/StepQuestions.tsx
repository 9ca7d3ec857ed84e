import { NumberField, TextField } from '@hoverbook/ui';
import type { ReactNode } from 'react';
import { commonStrings } from '../../../../i18n/common.strings';
import { useLanguage, useStrings } from '../../../../i18n/useLocale';
import { isChoiceField, isFreeTextField, type SoraField } from '../sora.schema';
import { describeOption, MEASUREMENT_UNITS } from '../sora-answers.presenter';
import { soraQuestionStrings } from '../sora-question.strings';
import { listApplicableOptions, listStepFields } from '../sora-steps.rules';
import type { SoraWizard } from '../useSoraWizard';
import { ChoiceQuestion, CompactChoiceQuestion } from './ChoiceQuestion';

function Question({ field, wizard }: { field: SoraField; wizard: SoraWizard }): ReactNode {
  const t = useStrings(soraQuestionStrings);
  const tCommon = useStrings(commonStrings);
  const language = useLanguage();
  const { step, values, evaluation, visibleIssues, changeValues } = wizard;
  const issue = visibleIssues.find((candidate) => candidate.field === field);

  if (isChoiceField(field)) {
    const Choice = step === 'summary' ? CompactChoiceQuestion : ChoiceQuestion;
    const options = listApplicableOptions(field, evaluation).map((value) => {
      const { text, detail } = describeOption(field, value, language);
      return { value, label: text, description: detail };
    });
    return (
      <Choice
        field={field}
        options={options}
        value={values[field]}
        issue={issue}
        onChange={(value) => changeValues({ [field]: value })}
      />
    );
  }

  const inputProps = {
    label: t(`${field}.label`),
    hint: t(`${field}.hint`),
    error: issue?.message,
    value: values[field],
    onChangeText: (text: string) => changeValues({ [field]: text }),
  };
  if (!isFreeTextField(field))
    return <NumberField {...inputProps} unit={MEASUREMENT_UNITS[field]} />;
  return (
    <TextField
      {...inputProps}
      placeholder={field === 'arcJustification' ? undefined : tCommon('optional')}
      multiline={field !== 'aircraftName'}
    />
  );
}

export function StepQuestions({ wizard }: { wizard: SoraWizard }): ReactNode {
  return listStepFields(wizard.step, wizard.evaluation).map((field) => (
    <Question key={field} field={field} wizard={wizard} />
  ));
}

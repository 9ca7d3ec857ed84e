import type { Formatter } from '../../../i18n/formatter';
import type { Language } from '../../../i18n/language';
import { createTranslator } from '../../../i18n/strings';
import type { SoraEvaluation } from './sora.rules';
import {
  type ChoiceField,
  isChoiceField,
  isFreeTextField,
  type MeasurementField,
  type SoraAnswers,
  type SoraField,
  type SoraOption,
} from './sora.schema';
import { soraOptionStrings } from './sora-option.strings';
import { soraQuestionStrings } from './sora-question.strings';
import { listStepFields, SORA_STEPS, type SoraStep } from './sora-steps.rules';
import { soraWizardStrings } from './sora-wizard.strings';

/** The method's tables use these units, so they do not follow the pilot's unit settings. */
export const MEASUREMENT_UNITS: Record<MeasurementField, string> = {
  dimensionM: 'm',
  maxSpeedMs: 'm/s',
  takeOffMassKg: 'kg',
};

const MAX_FRACTION_DIGITS = 4;

type SharedOption = 'yes' | 'no' | 'none' | 'unknown';
type FieldOptionKey = {
  [Field in ChoiceField]: `${Field}.${Exclude<SoraOption<Field>, SharedOption>}`;
}[ChoiceField];

interface AnswerText {
  text: string;
  detail?: string;
}

interface AnswerSection {
  step: SoraStep;
  title: string;
  rows: (AnswerText & { field: SoraField; label: string })[];
}

/** `option` must be one of the options of `field`. */
export function describeOption(
  field: ChoiceField,
  option: SoraOption<ChoiceField>,
  language: Language,
): AnswerText {
  const t = createTranslator(soraOptionStrings, language);
  if (option === 'yes' || option === 'no' || option === 'none' || option === 'unknown') {
    return { text: t(option) };
  }
  // TypeScript cannot correlate the two unions. `t` still requires text for every valid pair.
  const key = `${field}.${option}` as FieldOptionKey;
  return { text: t(key), detail: t(`${key}.detail`) };
}

function describeAnswer(
  field: SoraField,
  answers: SoraAnswers,
  formatter: Formatter,
): AnswerText | null {
  if (isChoiceField(field)) {
    const option = answers[field];
    return option && describeOption(field, option, formatter.language);
  }
  if (isFreeTextField(field)) return answers[field] === '' ? null : { text: answers[field] };
  const value = formatter.formatNumber(answers[field], MAX_FRACTION_DIGITS);
  return { text: `${value} ${MEASUREMENT_UNITS[field]}` };
}

/** Groups the answers by step and omits those that do not apply to the result. */
export function describeAnswers(evaluation: SoraEvaluation, formatter: Formatter): AnswerSection[] {
  const t = createTranslator(soraWizardStrings, formatter.language);
  const tQuestion = createTranslator(soraQuestionStrings, formatter.language);

  return SORA_STEPS.flatMap((step) => {
    const rows = listStepFields(step, evaluation).flatMap((field) => {
      const answer = describeAnswer(field, evaluation.answers, formatter);
      return answer ? [{ ...answer, field, label: tQuestion(`${field}.label`) }] : [];
    });
    if (rows.length === 0) return [];
    return [{ step, rows, title: t(step === 'summary' ? 'adjacentArea' : `step.${step}`) }];
  });
}

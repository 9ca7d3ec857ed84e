import type { z } from 'zod';
import { createFieldSchemas } from '../../../i18n/field.schema';
import type { Formatter } from '../../../i18n/formatter';
import { createTranslator } from '../../../i18n/strings';
import type { SoraDraft } from '../assessment-draft.schema';
import { createNameSchema } from '../assessment-name.rules';
import { listMitigationConflicts } from './final-grc.rules';
import { listScopeViolations } from './intrinsic-grc.rules';
import { evaluateSora, type SoraEvaluation } from './sora.rules';
import {
  type FreeTextField,
  isChoiceField,
  type MeasurementField,
  type SoraAnswers,
  type SoraField,
  type SoraFormValues,
} from './sora.schema';
import {
  listApplicableOptions,
  listStepFields,
  SORA_STEPS,
  type SoraStep,
} from './sora-steps.rules';
import { soraWizardStrings } from './sora-wizard.strings';

const MAX_AIRCRAFT_NAME_LENGTH = 120;
const MAX_FREE_TEXT_LENGTH = 2000;

type SoraFormField = SoraField | 'name';

export interface FieldIssue {
  field: SoraFormField;
  /** `malformed` text cannot be parsed. A `disallowed` answer is outside the method. */
  kind: 'missing' | 'malformed' | 'disallowed';
  message: string;
}

interface SoraFormState {
  evaluation: SoraEvaluation;
  /** The issues of all steps. Use `listStepIssues` for those that block one step. */
  issues: FieldIssue[];
}

type SoraForm = Pick<SoraDraft, 'name' | 'values'>;

export function toSoraFormValues(answers: SoraAnswers, formatter: Formatter): SoraFormValues {
  return {
    ...answers,
    dimensionM: formatter.formatNumberInput(answers.dimensionM),
    maxSpeedMs: formatter.formatNumberInput(answers.maxSpeedMs),
    takeOffMassKg: formatter.formatNumberInput(answers.takeOffMassKg),
  };
}

/** Text that fails its schema is reported in `issues` and becomes an unanswered field. */
function parseTextFields(
  { name, values }: SoraForm,
  formatter: Formatter,
): { answers: SoraAnswers; issues: FieldIssue[] } {
  const { optionalText, requiredText, requiredNumber } = createFieldSchemas(formatter);
  const measurementSchema = requiredNumber({ isPositive: true });
  const freeTextSchema = optionalText(MAX_FREE_TEXT_LENGTH);
  const issues: FieldIssue[] = [];

  function parseField<T>(
    field: FreeTextField | MeasurementField | 'name',
    schema: z.ZodType<T, string>,
  ): T | null {
    const text = field === 'name' ? name : values[field];
    const result = schema.safeParse(text);
    if (result.success) return result.data;
    const kind = text.trim() === '' ? 'missing' : 'malformed';
    for (const { message } of result.error.issues) issues.push({ field, kind, message });
    return null;
  }

  parseField('name', createNameSchema(formatter));
  const answers = {
    ...values,
    description: parseField('description', freeTextSchema) ?? '',
    aircraftName: parseField('aircraftName', optionalText(MAX_AIRCRAFT_NAME_LENGTH)) ?? '',
    mitigationEvidence: parseField('mitigationEvidence', freeTextSchema) ?? '',
    arcJustification: parseField('arcJustification', requiredText(MAX_FREE_TEXT_LENGTH)) ?? '',
    dimensionM: parseField('dimensionM', measurementSchema),
    maxSpeedMs: parseField('maxSpeedMs', measurementSchema),
    takeOffMassKg: parseField('takeOffMassKg', measurementSchema),
  };
  return { answers, issues };
}

export function evaluateSoraForm(form: SoraForm, formatter: Formatter): SoraFormState {
  const t = createTranslator(soraWizardStrings, formatter.language);
  const { answers, issues } = parseTextFields(form, formatter);
  const evaluation = evaluateSora(answers);

  const applicableFields = SORA_STEPS.flatMap((step) => listStepFields(step, evaluation));
  for (const field of applicableFields.filter(isChoiceField)) {
    const option = answers[field];
    if (option === null || !listApplicableOptions(field, evaluation).includes(option)) {
      issues.push({ field, kind: 'missing', message: t('chooseAnswer') });
    }
  }

  const violations = [...listScopeViolations(answers), ...listMitigationConflicts(answers)];
  for (const { field, code } of violations) {
    issues.push({ field, kind: 'disallowed', message: t(`violation.${code}`) });
  }
  return { evaluation, issues };
}

/** Returns the issues that block `step`, in display order. */
export function listStepIssues(
  step: SoraStep,
  { evaluation, issues }: SoraFormState,
): FieldIssue[] {
  const stepFields = listStepFields(step, evaluation);
  const fields: SoraFormField[] = step === 'operation' ? ['name', ...stepFields] : stepFields;
  return fields.flatMap((field) => issues.filter((issue) => issue.field === field));
}

/** Returns `requestedStep`, or the first blocked step before it. */
export function findReachableStep(requestedStep: SoraStep, formState: SoraFormState): SoraStep {
  const earlierSteps = SORA_STEPS.slice(0, SORA_STEPS.indexOf(requestedStep));
  return earlierSteps.find((step) => listStepIssues(step, formState).length > 0) ?? requestedStep;
}

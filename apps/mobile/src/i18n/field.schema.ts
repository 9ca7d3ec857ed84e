import { parseDecimal } from '@hoverbook/core/decimal';
import { z } from 'zod';
import type { Formatter } from './formatter';
import { createTranslator } from './strings';
import { validationStrings } from './validation.strings';

interface NumberConstraints {
  min?: number;
  max?: number;
  isInteger?: boolean;
  isPositive?: boolean;
}

/** Schemas for the text of form fields, with error messages in the pilot's language. */
export interface FieldSchemas {
  requiredText: (maxLength: number) => z.ZodString;
  optionalText: (maxLength: number) => z.ZodString;
  requiredNumber: (constraints?: NumberConstraints) => z.ZodType<number, string>;
  /** Empty text parses to `null`. */
  optionalNumber: (constraints?: NumberConstraints) => z.ZodType<number | null, string>;
}

export function createFieldSchemas(formatter: Formatter): FieldSchemas {
  const t = createTranslator(validationStrings, formatter.language);

  function findViolation(value: number, constraints: NumberConstraints): string | null {
    const { min, max, isInteger, isPositive } = constraints;
    if (isInteger && !Number.isInteger(value)) return t('notAnInteger');
    if (isPositive && value <= 0) return t('notPositive');
    if (min !== undefined && value < min) {
      return t('belowMinimum', { min: formatter.formatNumberInput(min) });
    }
    if (max !== undefined && value > max) {
      return t('aboveMaximum', { max: formatter.formatNumberInput(max) });
    }
    return null;
  }

  function describeAmbiguity(text: string): string {
    const decimal = text.endsWith('0') ? text.slice(0, -1) : `${text}0`;
    return t('ambiguousNumber', { text, whole: text.replace(/[.,]/, ''), decimal });
  }

  function parseNumberText(
    text: string,
    constraints: NumberConstraints,
    context: z.RefinementCtx,
  ): number {
    const rejectText = (message: string): never => {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    };
    const result = parseDecimal(text, constraints);
    switch (result.status) {
      case 'empty':
        return rejectText(t('required'));
      case 'invalid':
        return rejectText(t('notANumber'));
      case 'ambiguous':
        return rejectText(describeAmbiguity(text.trim()));
      case 'valid': {
        const violation = findViolation(result.value, constraints);
        return violation === null ? result.value : rejectText(violation);
      }
    }
  }

  const optionalText: FieldSchemas['optionalText'] = (maxLength) =>
    z
      .string()
      .trim()
      .max(maxLength, t('tooLong', { max: maxLength }));

  return {
    optionalText,
    requiredText: (maxLength) => optionalText(maxLength).min(1, t('required')),
    requiredNumber: (constraints = {}) =>
      z.string().transform((text, context) => parseNumberText(text, constraints, context)),
    optionalNumber: (constraints = {}) =>
      z
        .string()
        .transform((text, context) =>
          text.trim() === '' ? null : parseNumberText(text, constraints, context),
        ),
  };
}

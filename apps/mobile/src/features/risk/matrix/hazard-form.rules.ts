import { z } from 'zod';
import { createFieldSchemas } from '../../../i18n/field.schema';
import type { Formatter } from '../../../i18n/formatter';
import { createTranslator } from '../../../i18n/strings';
import { type Hazard, type RiskRating, riskRatingSchema } from './hazard.schema';
import { getRating } from './matrix.rules';
import { matrixStrings } from './matrix.strings';

const MAX_HAZARD_TEXT_LENGTH = 200;
const MAX_MITIGATION_LENGTH = 600;

interface HazardFormValues {
  text: string;
  initial: RiskRating | null;
  mitigation: string;
  residual: RiskRating | null;
}

export function toHazardFormValues(hazard: Hazard | undefined): HazardFormValues {
  if (!hazard) return { text: '', initial: null, mitigation: '', residual: null };
  const { text, mitigation, residual } = hazard;
  return { text, initial: getRating(hazard, 'initial'), mitigation, residual };
}

export function createHazardFormSchema(
  formatter: Formatter,
): z.ZodType<Omit<Hazard, 'id'>, HazardFormValues> {
  const t = createTranslator(matrixStrings, formatter.language);
  const fields = createFieldSchemas(formatter);
  const requiredRatingSchema = z.object(riskRatingSchema.shape, t('ratingRequired'));
  return z
    .object({
      text: fields.requiredText(MAX_HAZARD_TEXT_LENGTH),
      initial: riskRatingSchema.nullable().pipe(requiredRatingSchema),
      mitigation: fields.optionalText(MAX_MITIGATION_LENGTH),
      residual: riskRatingSchema.nullable(),
    })
    .transform(({ text, initial, mitigation, residual }) => ({
      ...initial,
      text,
      mitigation,
      residual: mitigation === '' ? null : residual,
    }));
}

import { z } from 'zod';
import { createFieldSchemas } from '../../i18n/field.schema';
import type { Formatter } from '../../i18n/formatter';
import type { PilotProfile } from '../settings/pilot-profile.schema';

const MAX_TEXT_LENGTH = 80;
const MAX_PRIOR_HOURS = 50_000;
/** An EU registration is issued as 16 public characters, a hyphen and 3 secret ones. */
const FULL_REGISTRATION_PATTERN = /^([a-z]{3}[a-z\d]{13})\s*-\s*[a-z\d]{3}$/i;

type ProfileFormValues = Omit<PilotProfile, 'priorFlightMin'> & { priorHours: string };

export function toProfileFormValues(
  profile: PilotProfile,
  formatter: Formatter,
): ProfileFormValues {
  const { name, operatorNumber, certificateNumber, priorFlightMin } = profile;
  const priorHours = priorFlightMin === 0 ? null : Number((priorFlightMin / 60).toFixed(2));
  return {
    name,
    operatorNumber,
    certificateNumber,
    priorHours: formatter.formatNumberInput(priorHours),
  };
}

/** Drops the secret part of an operator registration, because the number is printed on reports. */
export function createProfileFormSchema(
  formatter: Formatter,
): z.ZodType<PilotProfile, ProfileFormValues> {
  const fields = createFieldSchemas(formatter);
  const textSchema = fields.optionalText(MAX_TEXT_LENGTH);
  return z
    .object({
      name: textSchema,
      operatorNumber: textSchema.transform((text) => text.replace(FULL_REGISTRATION_PATTERN, '$1')),
      certificateNumber: textSchema,
      priorHours: fields.optionalNumber({ min: 0, max: MAX_PRIOR_HOURS }),
    })
    .transform(({ priorHours, ...textFields }) => ({
      ...textFields,
      priorFlightMin: Math.round((priorHours ?? 0) * 60),
    }));
}

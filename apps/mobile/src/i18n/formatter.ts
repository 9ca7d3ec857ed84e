import type { UnitPreferences } from '@hoverbook/core/units';
import { createDateFormatter, type DateFormatter } from './date-formatter';
import type { Language } from './language';
import { createQuantityFormatter, type QuantityFormatter } from './quantity-formatter';

/** Converts stored values to text in the pilot's language and units. */
export interface Formatter extends DateFormatter, QuantityFormatter {
  language: Language;
}

export function createFormatter(language: Language, units: UnitPreferences): Formatter {
  return {
    language,
    ...createDateFormatter(language),
    ...createQuantityFormatter(language, units),
  };
}

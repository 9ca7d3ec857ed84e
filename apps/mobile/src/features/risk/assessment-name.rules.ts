import type { z } from 'zod';
import { createFieldSchemas } from '../../i18n/field.schema';
import type { Formatter } from '../../i18n/formatter';
import type { Language } from '../../i18n/language';
import { createTranslator } from '../../i18n/strings';
import { riskStrings } from './risk.strings';

export const MAX_NAME_LENGTH = 80;

export function createNameSchema(formatter: Formatter): z.ZodString {
  return createFieldSchemas(formatter).requiredText(MAX_NAME_LENGTH);
}

export function findNameError(name: string, formatter: Formatter): string | undefined {
  return createNameSchema(formatter).safeParse(name).error?.issues[0]?.message;
}

/** Returns the first of "name (copy)", "name (copy 2)", ... that is not in `existingNames`. */
export function createCopyName(
  name: string,
  existingNames: readonly string[],
  language: Language,
): string {
  const copyLabel = createTranslator(riskStrings, language)('copyLabel');
  const baseName = name.replace(new RegExp(` \\(${copyLabel}( \\d+)?\\)$`), '');
  for (let copyNumber = 1; ; copyNumber += 1) {
    const suffix = copyNumber === 1 ? ` (${copyLabel})` : ` (${copyLabel} ${copyNumber})`;
    const copyName = baseName.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
    if (!existingNames.includes(copyName)) return copyName;
  }
}

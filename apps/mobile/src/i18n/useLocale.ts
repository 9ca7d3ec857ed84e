import { createContext, use, useMemo } from 'react';
import type { Formatter } from './formatter';
import type { Language } from './language';
import { createTranslator, type StringTable, type Translate } from './strings';

export const FormatterContext = createContext<Formatter | null>(null);

export function useFormatter(): Formatter {
  const formatter = use(FormatterContext);
  if (!formatter) throw new Error('useFormatter was called outside FormatterContext');
  return formatter;
}

export function useLanguage(): Language {
  return useFormatter().language;
}

export function useStrings<Key extends string>(
  table: StringTable<Key>,
): Translate<StringTable<Key>> {
  const language = useLanguage();
  return useMemo(() => createTranslator(table, language), [table, language]);
}

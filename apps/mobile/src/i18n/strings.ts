import { createInstance } from 'i18next';
import { type Language, LANGUAGES } from './language';

type WithoutPluralSuffix<Key> = Key extends `${infer Base}_${'one' | 'other'}` ? Base : Key;

/** Flat keys. Text takes `{{name}}` parameters; `key_one` and `key_other` select on `count`. */
export interface StringTable<Key extends string = string> {
  namespace: string;
  textByLanguage: Record<Language, Record<Key, string>>;
}

export type StringKey<Table> =
  Table extends StringTable<infer Key> ? WithoutPluralSuffix<Key> : never;

export type Translate<Table> = (
  key: StringKey<Table>,
  parameters?: Record<string, string | number>,
) => string;

const i18n = createInstance();
void i18n.init({
  lng: 'en',
  resources: {},
  initAsync: false,
  keySeparator: false,
  nsSeparator: false,
  // React Native renders plain text, and the export module escapes at its own boundary.
  interpolation: { escapeValue: false },
});

/** A key that is missing from either language is a type error. */
export function defineStrings<Key extends string>(
  namespace: string,
  textByLanguage: { en: Record<Key, string>; es: Record<NoInfer<Key>, string> },
): StringTable<Key> {
  for (const language of LANGUAGES) {
    i18n.addResourceBundle(language, namespace, textByLanguage[language]);
  }
  return { namespace, textByLanguage };
}

export function createTranslator<Key extends string>(
  table: StringTable<Key>,
  language: Language,
): Translate<StringTable<Key>> {
  const translate = i18n.getFixedT(language, table.namespace);
  const textByKey: Record<string, string> = table.textByLanguage[language];
  return (key: string, parameters) => {
    // Most text is static, and a lookup through i18next costs far more than a property read.
    if (!parameters) return textByKey[key] ?? key;
    const count = typeof parameters?.count === 'number' ? parameters.count : undefined;
    // `replace` keeps parameter names from colliding with i18next's option names.
    return translate(key, { count, replace: parameters });
  };
}

export const LANGUAGES = ['en', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

/** Returns the first supported language in the device's order of preference, or English. */
export function selectLanguage(deviceLanguageCodes: readonly (string | null)[]): Language {
  for (const code of deviceLanguageCodes) {
    const language = LANGUAGES.find((candidate) => candidate === code);
    if (language) return language;
  }
  return 'en';
}

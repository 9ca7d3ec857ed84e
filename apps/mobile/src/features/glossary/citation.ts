import type { Language } from '../../i18n/language';

const SPANISH_BY_ENGLISH_WORD: Record<string, string> = {
  Annex: 'anexo',
  Article: 'art.',
  Directive: 'Directiva',
  EC: 'CE',
  EU: 'UE',
  Part: 'parte',
};

/** Citations of EU acts are stored in English, and those of Spanish acts in their official form. */
export function localizeCitation(citation: string, language: Language): string {
  if (language === 'en') return citation;
  return citation.replace(/[A-Z]\w+/g, (word) => SPANISH_BY_ENGLISH_WORD[word] ?? word);
}

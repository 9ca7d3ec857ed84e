const NON_ASCII_PATTERN = /[^ -~]/;
const COMBINING_MARKS_PATTERN = /[\u0300-\u036f]/g;

/** Removes case and diacritics, so that "cobena" matches "Cobeña". */
export function normalizeSearchText(text: string): string {
  const lowerCaseText = text.toLowerCase();
  if (!NON_ASCII_PATTERN.test(lowerCaseText)) return lowerCaseText;
  return lowerCaseText.normalize('NFD').replace(COMBINING_MARKS_PATTERN, '');
}

export function splitSearchTerms(query: string): string[] {
  return normalizeSearchText(query).split(/\s+/).filter(Boolean);
}

/** Replaces each space with a no-break space, so that a short phrase wraps as a whole. */
export function preventLineBreaks(text: string): string {
  return text.replaceAll(' ', '\u00a0');
}

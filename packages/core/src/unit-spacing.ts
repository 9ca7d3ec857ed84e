const UNIT_SPACE_PATTERN = /(\d) (?=(?:km|m|ft|kg|g|s)(?:[\s.,;:/)]|$))/g;

/** Puts a no-break space between each number in `text` and its unit symbol. */
export function preventUnitLineBreaks(text: string): string {
  return text.replace(UNIT_SPACE_PATTERN, '$1\u00a0');
}

const WORD_PATTERN = /[\dA-Za-zÀ-ÖØ-öø-ž]+/g;

/** Words with a digit or without a vowel, Portuguese ICAO codes and known abbreviations. */
const ABBREVIATION_PATTERN =
  /\d|^[B-DF-HJ-NP-TV-XZ]+$|^LP[A-Z]{2}$|^(ATZ|CTA|FIZ|II|III|IV|NATO|RPAS|TMA|UL|ZPE)$/;

const LOWER_CASE_WORDS = new Set(['DE', 'DEL', 'EN', 'Y']);

function formatWord(word: string, offset: number): string {
  if (word !== word.toUpperCase() || ABBREVIATION_PATTERN.test(word)) return word;
  if (offset > 0 && LOWER_CASE_WORDS.has(word)) return word.toLowerCase();
  return word.charAt(0) + word.slice(1).toLowerCase();
}

/** Aeronautical publications write names in capitals: "CTR MADRID" becomes "CTR Madrid". */
export function formatZoneName(name: string): string {
  return name.replace(WORD_PATTERN, formatWord);
}

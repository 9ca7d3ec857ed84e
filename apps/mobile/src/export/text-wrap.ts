/** Upper bounds of the advance widths of Inter SemiBold, in em. The first match applies. */
const WIDTH_CLASSES = [
  { pattern: /[ Iijlí,.:;!'’·\u00a0]/, widthEm: 0.34 },
  { pattern: /[frt1()/°-]/, widthEm: 0.48 },
  { pattern: /[mwMW@%—…]/, widthEm: 1.04 },
  { pattern: /[a-zà-åç-öù-ÿ–“”«»]/, widthEm: 0.64 },
  { pattern: /[\d+−]/, widthEm: 0.68 },
  { pattern: /[!-~À-ÅÇ-Ý]/, widthEm: 0.78 },
];

/** Covers emoji and the scripts that print in a fallback font. */
const DEFAULT_WIDTH_EM = 1.3;

const widthEmByCharacter = new Map<string, number>();

function getCharacterWidthEm(character: string): number {
  let widthEm = widthEmByCharacter.get(character);
  if (widthEm === undefined) {
    const widthClass = WIDTH_CLASSES.find(({ pattern }) => pattern.test(character));
    widthEm = widthClass?.widthEm ?? DEFAULT_WIDTH_EM;
    widthEmByCharacter.set(character, widthEm);
  }
  return widthEm;
}

/** Returns an upper bound of the printed width of `text`. */
export function estimateWidthEm(text: string): number {
  let widthEm = 0;
  for (const character of text) widthEm += getCharacterWidthEm(character);
  return widthEm;
}

function wrapParagraph(paragraph: string, maxWidthEm: number): string[] {
  const lines: string[] = [];
  let line = '';
  let lineWidthEm = 0;

  function appendToken(token: string, tokenWidthEm: number): void {
    if (line !== '' && lineWidthEm + tokenWidthEm > maxWidthEm) {
      lines.push(line.trimEnd());
      line = '';
      lineWidthEm = 0;
    }
    line += token;
    lineWidthEm += tokenWidthEm;
  }

  for (const word of paragraph.trim().split(/[ \t]+/)) {
    const wordWidthEm = estimateWidthEm(word);
    if (wordWidthEm <= maxWidthEm) {
      appendToken(word, wordWidthEm);
    } else {
      for (const character of word) appendToken(character, getCharacterWidthEm(character));
    }
    line += ' ';
    lineWidthEm += getCharacterWidthEm(' ');
  }
  lines.push(line.trimEnd());
  return lines;
}

/**
 * Splits `text` into lines that fit `maxWidthEm` in every print engine. Line breaks are kept, a
 * run of blank lines becomes one, and a word is broken only if it is wider than a line.
 */
export function wrapText(text: string, maxWidthEm: number): string[] {
  const trimmedText = text.trim();
  if (trimmedText === '') return [];
  if (!trimmedText.includes('\n') && estimateWidthEm(trimmedText) <= maxWidthEm) {
    return [trimmedText];
  }
  return trimmedText
    .replace(/\n\s*\n/g, '\n\n')
    .split('\n')
    .flatMap((paragraph) => wrapParagraph(paragraph, maxWidthEm));
}

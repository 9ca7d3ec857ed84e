import { assert, integer, property, string } from 'fast-check';
import { estimateWidthEm, wrapText } from './text-wrap';

const anyText = string({ unit: 'grapheme', maxLength: 200 });
const anyWidthEm = integer({ min: 2, max: 40 });

describe('wrapText', () => {
  it('breaks between words', () => {
    expect(wrapText('solar plant north string', 6.5)).toEqual(['solar plant', 'north string']);
  });

  it('breaks a word that is wider than a line', () => {
    expect(wrapText('WWWWW', 2.1)).toEqual(['WW', 'WW', 'W']);
  });

  it('keeps line breaks and at most one blank line', () => {
    expect(wrapText('one\r\ntwo\n\n\n\nthree', 20)).toEqual(['one', 'two', '', 'three']);
  });

  it('returns no line for blank text', () => {
    expect(wrapText(' \n ', 20)).toEqual([]);
  });

  it('does not split a surrogate pair', () => {
    expect(wrapText('🚁🚁🚁', 2)).toEqual(['🚁', '🚁', '🚁']);
  });

  it('loses only whitespace', () => {
    assert(
      property(anyText, anyWidthEm, (text, widthEm) => {
        expect(wrapText(text, widthEm).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
      }),
      { seed: 1 },
    );
  });

  it('returns no line wider than the limit', () => {
    assert(
      property(anyText, anyWidthEm, (text, widthEm) => {
        const widthsEm = wrapText(text, widthEm).map(estimateWidthEm);

        expect(Math.max(0, ...widthsEm)).toBeLessThan(widthEm + 1e-9);
      }),
      { seed: 1 },
    );
  });
});

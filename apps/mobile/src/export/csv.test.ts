import { array, assert, property, string } from 'fast-check';
import { parse } from 'papaparse';
import { serializeCsv } from './csv';

function parseRows(csv: string, delimiter = ',') {
  return parse<string[]>(csv, { delimiter, newline: '\r\n' }).data.slice(0, -1);
}

describe('serializeCsv', () => {
  it('writes a byte order mark, commas and decimal points in English', () => {
    expect(serializeCsv([['Cobeña', 2.5, null, -3.5]], 'en')).toBe('\ufeffCobeña,2.5,,-3.5\r\n');
  });

  it('writes semicolons and decimal commas in Spanish', () => {
    expect(serializeCsv([['Cobeña', 2.5, null, -3.5]], 'es')).toBe('\ufeffCobeña;2,5;;-3,5\r\n');
  });

  it.each(['=1+1', '+1+1', '-1+1', '@SUM(A1)', '\t=1', '\r=1', '  =1', '＝1', '=1\nsecond line'])(
    'keeps %j as text',
    (text) => {
      expect(parseRows(serializeCsv([[text]], 'en'))).toEqual([[`'${text}`]]);
    },
  );

  it('quotes text that contains the delimiter of another locale', () => {
    expect(serializeCsv([['a;=1+1']], 'en')).toBe('\ufeff"a;=1+1"\r\n');
  });

  it('preserves text with quotes, delimiters and line breaks', () => {
    const texts = array(string({ unit: 'binary-ascii' }), { minLength: 1 });
    assert(
      property(texts, (suffixes) => {
        const row = suffixes.map((suffix) => `é${suffix}`);

        expect(parseRows(serializeCsv([row], 'es'), ';')).toEqual([row]);
      }),
      { seed: 1 },
    );
  });
});

import { readdirSync } from 'node:fs';
import path from 'node:path';
import { createTranslator, defineStrings } from './strings';

const exampleStrings = defineStrings('example', {
  en: { route: '{{from}} to {{to}}', row_one: '1 row', row_other: '{{count}} rows' },
  es: { route: '{{from}} a {{to}}', row_one: '1 fila', row_other: '{{count}} filas' },
});

it.each([
  [1, '1 fila'],
  [2, '2 filas'],
])('selects the plural form for a count of %d', (count, expected) => {
  expect(createTranslator(exampleStrings, 'es')('row', { count })).toBe(expected);
});

it.each(['<b>&', '$t(row)', '$&', '{{to}}'])('inserts the parameter %j verbatim', (from) => {
  expect(createTranslator(exampleStrings, 'en')('route', { from, to: 'B' })).toBe(`${from} to B`);
});

describe('the string tables of the app', () => {
  const sourceDirectory = path.resolve('apps/mobile/src');
  const tables = readdirSync(sourceDirectory, { recursive: true })
    .filter((filePath) => filePath.endsWith('.strings.ts'))
    .flatMap((filePath) => Object.values(jest.requireActual(path.join(sourceDirectory, filePath))))
    .filter((exportedValue) => exportedValue.textByLanguage);

  function listParameters(text) {
    return [...new Set(text.match(/{{(?!count}})\w+}}/g))].sort().join();
  }

  it('have distinct namespaces', () => {
    const namespaces = tables.map((table) => table.namespace);

    expect(namespaces).toEqual([...new Set(namespaces)]);
  });

  it('use the same parameters in both languages', () => {
    const mismatchedKeys = tables.flatMap(({ namespace, textByLanguage: { en, es } }) =>
      Object.keys(en)
        .filter((key) => listParameters(en[key]) !== listParameters(es[key]))
        .map((key) => `${namespace}.${key}`),
    );

    expect(mismatchedKeys).toEqual([]);
  });
});

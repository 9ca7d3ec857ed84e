import { createGlossaryIndex, searchGlossary } from './glossary-search.rules';
import { GLOSSARY_TERMS } from './glossary-terms';

const searchIds = (query, language = 'en') =>
  searchGlossary(createGlossaryIndex(GLOSSARY_TERMS, language), query).map((term) => term.id);

it.each([
  ['vlos', 'en', 'vlos'],
  ['VLOS', 'es', 'vlos'],
  ['ctr', 'en', 'control-zone-ctr'],
  ['  SAIL ', 'en', 'sail'],
  ['sora', 'en', 'sora'],
  ['grc', 'en', 'intrinsic-grc'],
  ['agl', 'en', 'height'],
  ['sts 01', 'en', 'sts-01'],
  ['sts01', 'en', 'sts-01'],
  ['a2', 'en', 'subcategory-a2'],
  ['AERODROMO', 'es', 'aerodrome'],
  ['geografía vuelo', 'es', 'flight-geography'],
  ['payload', 'es', 'payload'],
  ['UAS.OPEN.070', 'en', 'validity-of-pilot-certificates'],
])('for "%s" in %s, ranks %s first', (query, language, expectedId) => {
  expect(searchIds(query, language)[0]).toBe(expectedId);
});

it('ranks a match in the term before a match in a definition', () => {
  expect(searchIds('night')).toEqual(['night', 'green-flashing-light']);
});

it('finds an abbreviation inside a longer one', () => {
  expect(searchIds('vlos')).toContain('bvlos');
});

it('lists all 114 terms for a blank query', () => {
  expect(new Set(searchIds(' ')).size).toBe(114);
});

it('sorts an accented initial with its letter', () => {
  const ids = searchIds('', 'es');

  expect(ids.indexOf('control-area-cta')).toBeLessThan(ids.indexOf('operational-authorisation'));
});

it.each(['zeppelin', '(*', '无人机'])('finds nothing for "%s"', (query) => {
  expect(searchIds(query)).toEqual([]);
});

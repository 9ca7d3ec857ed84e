import { createCopyName } from './assessment-name.rules';

it.each([
  ['Survey', [], 'en', 'Survey (copy)'],
  ['Survey', ['Survey (copy)'], 'en', 'Survey (copy 2)'],
  ['Survey (copy 2)', ['Survey (copy)', 'Survey (copy 2)'], 'en', 'Survey (copy 3)'],
  ['Olivar', [], 'es', 'Olivar (copia)'],
])('names a copy of "%s" beside %j in %s "%s"', (name, existingNames, language, expectedName) => {
  expect(createCopyName(name, existingNames, language)).toBe(expectedName);
});

it('keeps the name of a copy within 80 characters', () => {
  expect(createCopyName('a'.repeat(80), [], 'en')).toBe(`${'a'.repeat(73)} (copy)`);
});

import { preventUnitLineBreaks } from './unit-spacing';

it('joins each number to its unit', () => {
  expect(preventUnitLineBreaks('Up to 8 m and 75 m/s.')).toBe('Up to 8\u00a0m and 75\u00a0m/s.');
});

it('ignores a word that starts with a unit symbol', () => {
  expect(preventUnitLineBreaks('2 más, 3 more')).toBe('2 más, 3 more');
});

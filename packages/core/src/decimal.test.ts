import { parseDecimal } from './decimal';

it.each([
  ['2,5', 2.5],
  ['2.5', 2.5],
  [' 12 ', 12],
  [',5', 0.5],
  ['5,', 5],
  ['0,125', 0.125],
  ['-10', -10],
  ['−10', -10],
  ['1.234,5', 1234.5],
  ['1,234.5', 1234.5],
  ['1 234', 1234],
  ['1.234.567', 1234567],
])('parses %j as %d', (text, expected) => {
  expect(parseDecimal(text)).toEqual({ status: 'valid', value: expected });
});

it.each(['abc', '1,2,3', '1e3', '-', '0x10', '2 5'])('rejects %j', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'invalid' });
});

it('reports blank text as empty', () => {
  expect(parseDecimal('  ')).toEqual({ status: 'empty' });
});

it.each(['1.250', '1,250'])('reports %j as ambiguous', (text) => {
  expect(parseDecimal(text)).toEqual({ status: 'ambiguous' });
});

it('reads one separator as a group separator in an integer', () => {
  expect(parseDecimal('1.250', { isInteger: true })).toEqual({ status: 'valid', value: 1250 });
});

import { createFieldSchemas } from './field.schema';
import { createFormatter } from './formatter';

const formatter = createFormatter('en', {
  windUnit: 'kmh',
  distanceUnit: 'metric',
  temperatureUnit: 'celsius',
});
const fields = createFieldSchemas(formatter);

it.each([
  ['', {}, 'Fill in this field.'],
  ['ten', {}, 'Enter a number, such as 12 or 2.5.'],
  ['1,250', {}, '“1,250” can be read two ways. Enter 1250 or 1,25.'],
  ['2,5', { isInteger: true }, 'Enter a whole number.'],
  ['0', { isPositive: true }, 'Enter a number above 0.'],
  ['9', { min: 10 }, 'Enter 10 or more.'],
  ['121', { max: 120 }, 'Enter 120 or less.'],
])('explains why %j fails the constraints %j', (text, constraints, expectedMessage) => {
  const { error } = fields.requiredNumber(constraints).safeParse(text);

  expect(error.issues[0].message).toBe(expectedMessage);
});

it('parses an empty optional number as null', () => {
  expect(fields.optionalNumber().parse(' ')).toBeNull();
});

it('parses the field text of a value with three decimals back to that value', () => {
  expect(fields.requiredNumber().parse(formatter.formatNumberInput(1.125))).toBe(1.125);
});

it('rejects required text that is only whitespace', () => {
  expect(fields.requiredText(10).safeParse('  ').success).toBe(false);
});

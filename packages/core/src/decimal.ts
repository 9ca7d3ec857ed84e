export type DecimalParseResult =
  { status: 'valid'; value: number } | { status: 'empty' | 'invalid' | 'ambiguous' };

const PLAIN_DECIMAL_PATTERN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const ONE_GROUP_PATTERN = /^[+-]?[1-9]\d{0,2}[.,]\d{3}$/;
/** Captures the group separator; a decimal separator must be a different character. */
const GROUPED_PATTERN = /^[+-]?[1-9]\d{0,2}([., ])\d{3}(\1\d{3})*((?!\1)[.,]\d+)?$/;

/**
 * Parses a number as people type it: `2,5` and `2.5` are both 2.5, and `1.234,5` is 1234.5.
 * `1.250` is ambiguous, unless `isInteger` rules out the decimal reading.
 */
export function parseDecimal(text: string, { isInteger = false } = {}): DecimalParseResult {
  const input = text.trim().replace(/[−–]/, '-').replace(/\s+/g, ' ');
  if (input === '') return { status: 'empty' };
  if (ONE_GROUP_PATTERN.test(input) && !isInteger) return { status: 'ambiguous' };

  const groupSeparator = GROUPED_PATTERN.exec(input)?.[1];
  const ungrouped = groupSeparator ? input.replaceAll(groupSeparator, '') : input;
  if (!PLAIN_DECIMAL_PATTERN.test(ungrouped)) return { status: 'invalid' };
  return { status: 'valid', value: Number(ungrouped.replace(',', '.')) };
}

export const MAX_LOG_SIZE_MB = 100;
export const MAX_LOG_DURATION_H = 24;

/** Locates the cause in a CSV file. `row` is 1-based, as a spreadsheet shows it. */
export interface LogErrorDetails {
  row?: number;
  column?: string;
  value?: string;
}

const MESSAGE_BY_REASON = {
  unrecognized: () => 'Unrecognized file',
  too_large: () => `File size exceeds ${MAX_LOG_SIZE_MB} MB`,
  too_long: () => `Log duration exceeds ${MAX_LOG_DURATION_H} h`,
  agras_kml: () => 'Unrecognized file: an Agras KML export has no time series',
  mission_plan: () => 'Unrecognized file: a Litchi mission is a plan, not a flight record',
  no_samples: () => 'CSV has a header but no data rows',
  unsorted_rows: () => 'CSV rows are not in time order',
  unclosed_quote: ({ row }) => `Row ${row} has an unclosed quote`,
  missing_column: ({ column }) => `CSV has no "${column}" column`,
  unknown_unit: ({ column, value }) => `Column "${column}" has the unknown unit "${value}"`,
  invalid_number: ({ row, column, value }) =>
    `Row ${row}, column "${column}": "${value}" is an invalid or ambiguous number`,
  invalid_date: ({ row, value }) =>
    `Row ${row}: "${value}" is not a date and time; expected YYYY-MM-DD HH:mm:ss`,
  ambiguous_date: ({ row, value }) =>
    `Row ${row}: "${value}" is ambiguous between day-first and month-first; expected YYYY-MM-DD`,
} satisfies Record<string, (details: LogErrorDetails) => string>;

export type LogErrorReason = keyof typeof MESSAGE_BY_REASON;

/** The only error that a parser throws for bad input. */
export class LogParseError extends Error {
  constructor(
    readonly reason: LogErrorReason,
    readonly details: LogErrorDetails = {},
  ) {
    super(MESSAGE_BY_REASON[reason](details));
    this.name = 'LogParseError';
  }
}

import { parse } from 'papaparse';

/** Returns one object for each row, keyed by the header. The delimiter is detected. */
export function parseCsvRecords(csv: string): Record<string, string>[] {
  return parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
}

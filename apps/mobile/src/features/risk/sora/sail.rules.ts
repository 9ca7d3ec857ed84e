import type { Arc, Sail } from './sora.schema';

interface SailRow {
  maxGrc: number;
  sailByArc: Record<Arc, Sail>;
}

/** The SAIL table of section S.4.7. */
export const SAIL_TABLE: readonly SailRow[] = [
  { maxGrc: 2, sailByArc: { a: 'I', b: 'II', c: 'IV', d: 'VI' } },
  { maxGrc: 3, sailByArc: { a: 'II', b: 'II', c: 'IV', d: 'VI' } },
  { maxGrc: 4, sailByArc: { a: 'III', b: 'III', c: 'IV', d: 'VI' } },
  { maxGrc: 5, sailByArc: { a: 'IV', b: 'IV', c: 'IV', d: 'VI' } },
  { maxGrc: 6, sailByArc: { a: 'V', b: 'V', c: 'V', d: 'VI' } },
  { maxGrc: 7, sailByArc: { a: 'VI', b: 'VI', c: 'VI', d: 'VI' } },
];

/** Returns -1 if `finalGrc` is above 7. */
export function findSailRowIndex(finalGrc: number): number {
  return SAIL_TABLE.findIndex((row) => finalGrc <= row.maxGrc);
}

/** Returns `null` if `finalGrc` is above 7, which is outside the specific category. */
export function deriveSail(finalGrc: number, residualArc: Arc): Sail | null {
  return SAIL_TABLE[findSailRowIndex(finalGrc)]?.sailByArc[residualArc] ?? null;
}

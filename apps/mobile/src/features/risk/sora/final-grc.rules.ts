import { INTRINSIC_GRC_TABLE, type IntrinsicGrc } from './intrinsic-grc.rules';
import type { SoraAnswers } from './sora.schema';

/** In order of application. */
export const GROUND_MITIGATIONS = ['m1a', 'm1b', 'm1c', 'm2'] as const;

/** The credits of section S.4.3. A level of robustness that is not listed cannot be claimed. */
const MITIGATION_CREDITS = [
  { mitigation: 'm1a', robustness: 'low', points: 1 },
  { mitigation: 'm1a', robustness: 'medium', points: 2 },
  { mitigation: 'm1b', robustness: 'medium', points: 1 },
  { mitigation: 'm1b', robustness: 'high', points: 2 },
  { mitigation: 'm1c', robustness: 'low', points: 1 },
  { mitigation: 'm2', robustness: 'medium', points: 1 },
  { mitigation: 'm2', robustness: 'high', points: 2 },
] as const;

export interface FinalGrc {
  grc: number;
  credits: (typeof MITIGATION_CREDITS)[number][];
  /** The claimed points that have no effect, because `grc` is at the floor. */
  unusedPoints: number;
}

type MitigationConflict =
  | { field: 'm1a'; code: 'sheltering_over_assembly' }
  | { field: 'm1b'; code: 'restrictions_with_medium_sheltering' };

export function listMitigationConflicts(answers: SoraAnswers): MitigationConflict[] {
  const { groundArea, m1a, m1b } = answers;
  const conflicts: MitigationConflict[] = [];
  if (groundArea === 'assemblies' && (m1a === 'low' || m1a === 'medium')) {
    conflicts.push({ field: 'm1a', code: 'sheltering_over_assembly' });
  }
  if (m1a === 'medium' && (m1b === 'medium' || m1b === 'high')) {
    conflicts.push({ field: 'm1b', code: 'restrictions_with_medium_sheltering' });
  }
  return conflicts;
}

/**
 * Returns `null` if a mitigation is unanswered. The floor is the column's value for a
 * controlled ground area. It also limits M2, which is the conservative reading of Annex B.
 */
export function deriveFinalGrc(answers: SoraAnswers, intrinsicGrc: IntrinsicGrc): FinalGrc | null {
  if (GROUND_MITIGATIONS.some((mitigation) => answers[mitigation] === null)) return null;

  const credits = MITIGATION_CREDITS.filter(
    ({ mitigation, robustness }) => answers[mitigation] === robustness,
  );
  const unboundedGrc = credits.reduce((grc, credit) => grc - credit.points, intrinsicGrc.grc);
  // The 250 g rule can give an iGRC below the column's floor, and a mitigation never raises it.
  const columnFloor = INTRINSIC_GRC_TABLE.controlled[intrinsicGrc.column.index];
  const grc = Math.max(unboundedGrc, Math.min(columnFloor, intrinsicGrc.grc));
  return { grc, credits, unusedPoints: grc - unboundedGrc };
}

import type { Sail } from './sora.schema';

const ROBUSTNESS_BY_CODE = { N: 'not_required', L: 'low', M: 'medium', H: 'high' } as const;
const CODE_INDEX_BY_SAIL = { I: 0, II: 1, III: 2, IV: 3, V: 4, VI: 5 } as const;

export const TONE_BY_ROBUSTNESS = {
  not_required: 'neutral',
  low: 'brand',
  medium: 'warning',
  high: 'danger',
} as const;

/** The operational safety objectives (OSO) of section S.4.9, with one code per SAIL. */
const OBJECTIVE_TABLE = [
  { id: '01', codes: ['N', 'L', 'M', 'H', 'H', 'H'] },
  { id: '02', codes: ['N', 'N', 'L', 'M', 'H', 'H'] },
  { id: '03', codes: ['L', 'L', 'M', 'M', 'H', 'H'] },
  // EASA requires one level more than JARUS at SAIL IV and V.
  { id: '04', codes: ['N', 'N', 'N', 'M', 'H', 'H'] },
  { id: '05', codes: ['N', 'N', 'L', 'M', 'H', 'H'] },
  { id: '06', codes: ['N', 'L', 'L', 'M', 'H', 'H'] },
  { id: '07', codes: ['L', 'L', 'M', 'M', 'H', 'H'] },
  { id: '08', codes: ['L', 'M', 'H', 'H', 'H', 'H'] },
  { id: '09', codes: ['L', 'L', 'M', 'M', 'H', 'H'] },
  { id: '13', codes: ['L', 'L', 'M', 'H', 'H', 'H'] },
  { id: '16', codes: ['L', 'L', 'M', 'M', 'H', 'H'] },
  { id: '17', codes: ['L', 'L', 'M', 'M', 'H', 'H'] },
  { id: '18', codes: ['N', 'N', 'L', 'M', 'H', 'H'] },
  { id: '19', codes: ['N', 'N', 'L', 'M', 'M', 'H'] },
  { id: '20', codes: ['N', 'L', 'L', 'M', 'M', 'H'] },
  { id: '23', codes: ['L', 'L', 'M', 'M', 'H', 'H'] },
  { id: '24', codes: ['N', 'N', 'M', 'H', 'H', 'H'] },
] as const;

interface SafetyObjective {
  id: (typeof OBJECTIVE_TABLE)[number]['id'];
  robustness: (typeof ROBUSTNESS_BY_CODE)[keyof typeof ROBUSTNESS_BY_CODE];
}

export function listSafetyObjectives(sail: Sail): SafetyObjective[] {
  return OBJECTIVE_TABLE.map(({ id, codes }) => ({
    id,
    robustness: ROBUSTNESS_BY_CODE[codes[CODE_INDEX_BY_SAIL[sail]]],
  }));
}

export const VERDICTS = ['go', 'caution', 'no_go', 'unknown'] as const;
export type Verdict = (typeof VERDICTS)[number];

import { type Arc, ARCS, type SoraAnswers, type SoraOption } from './sora.schema';

/** The initial ARC of each airspace encounter category (AEC), section S.4.4. */
const ARC_BY_AEC = {
  1: 'd',
  2: 'd',
  3: 'd',
  4: 'c',
  5: 'c',
  6: 'c',
  7: 'c',
  8: 'c',
  9: 'c',
  10: 'b',
  11: 'b',
  12: 'a',
} as const satisfies Record<number, Arc>;

/** The VLOS reduction of section S.4.5 lowers one class and never produces ARC-a. */
const ARC_AFTER_VLOS_REDUCTION: Record<Arc, Arc> = { a: 'a', b: 'b', c: 'b', d: 'c' };

const BVLOS_TMPR_BY_ARC = { a: 'none', b: 'low', c: 'medium', d: 'high' } as const;

/** The answers that matter only in typical airspace up to FL600. */
export const AIRSPACE_FIELDS = ['airportEnvironment', 'airspaceClass', 'tmz', 'urban'] as const;

type Aec = keyof typeof ARC_BY_AEC;

export interface InitialArc {
  arc: Arc;
  aec: Aec;
  /** True if the airspace around an airport environment has a higher ARC than that environment. */
  isAboveAirportArc: boolean;
}

export interface ResidualArc {
  arc: Arc;
  reduction: 'none' | 'vlos' | 'operator_claim';
}

/** `vlos`: no TMPR level applies, and a deconfliction scheme is required. */
export type Tmpr = 'vlos' | (typeof BVLOS_TMPR_BY_ARC)[Arc];

export function isLowerArc(arc: Arc, referenceArc: Arc): boolean {
  return ARCS.indexOf(arc) < ARCS.indexOf(referenceArc);
}

/** Each comparison names the lowest-risk option, so that `unknown` selects the higher class. */
function selectEnRouteAec({ heightBand, tmz, airspaceClass, urban }: SoraAnswers): Aec {
  const isBelow500Ft = heightBand === 'below_500ft';
  if (tmz !== 'no') return isBelow500Ft ? 7 : 2;
  if (airspaceClass !== 'f_g') return isBelow500Ft ? 8 : 3;
  if (urban !== 'no') return isBelow500Ft ? 9 : 4;
  return isBelow500Ft ? 10 : 5;
}

function selectAirportAec({ airspaceClass }: SoraAnswers): Aec {
  return airspaceClass === 'f_g' || airspaceClass === 'a_e' ? 6 : 1;
}

function createInitialArc(aec: Aec): InitialArc {
  return { arc: ARC_BY_AEC[aec], aec, isAboveAirportArc: false };
}

/**
 * Returns `null` if an input is unanswered. A flight that enters an airport environment can also
 * leave it, so both environments are assessed and the higher class applies.
 */
export function deriveInitialArc(answers: SoraAnswers): InitialArc | null {
  if (answers.atypicalAirspace === 'yes') return createInitialArc(12);
  if (answers.atypicalAirspace === null || answers.heightBand === null) return null;
  if (answers.heightBand === 'above_fl600') return createInitialArc(11);
  if (AIRSPACE_FIELDS.some((field) => answers[field] === null)) return null;

  const enRoute = createInitialArc(selectEnRouteAec(answers));
  if (answers.airportEnvironment === 'no') return enRoute;
  const airport = createInitialArc(selectAirportAec(answers));
  return isLowerArc(airport.arc, enRoute.arc) ? { ...enRoute, isAboveAirportArc: true } : airport;
}

export function isWithinVisualRange(flightMode: SoraAnswers['flightMode']): boolean {
  return flightMode === 'vlos' || flightMode === 'bvlos_with_observers';
}

export function applyVlosReduction(answers: SoraAnswers, initialArc: Arc): Arc {
  const isClaimed = answers.vlosReduction === 'yes' && isWithinVisualRange(answers.flightMode);
  return isClaimed ? ARC_AFTER_VLOS_REDUCTION[initialArc] : initialArc;
}

/** Returns the class claimed under Annex C if it is lower than `currentArc`, otherwise `null`. */
export function findLowerClaimedArc({ claimedArc }: SoraAnswers, currentArc: Arc): Arc | null {
  if (claimedArc === null || claimedArc === 'none') return null;
  return isLowerArc(claimedArc, currentArc) ? claimedArc : null;
}

/**
 * An Annex C claim names the resulting class, so it does not add to the VLOS reduction. An
 * unanswered reduction, or a claim without a justification, has no effect.
 */
export function deriveResidualArc(answers: SoraAnswers, initialArc: Arc): ResidualArc {
  const arc = applyVlosReduction(answers, initialArc);
  const claimedArc = findLowerClaimedArc(answers, arc);
  if (claimedArc && answers.arcJustification.trim() !== '') {
    return { arc: claimedArc, reduction: 'operator_claim' };
  }
  return { arc, reduction: arc === initialArc ? 'none' : 'vlos' };
}

/** Returns the tactical mitigation performance requirement of section S.4.6. */
export function deriveTmpr(flightMode: SoraOption<'flightMode'>, residualArc: Arc): Tmpr {
  return isWithinVisualRange(flightMode) ? 'vlos' : BVLOS_TMPR_BY_ARC[residualArc];
}

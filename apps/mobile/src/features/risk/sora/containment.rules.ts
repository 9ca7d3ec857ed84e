import { type AircraftColumn, DENSITY_LIMITS, LOW_MASS_LIMIT_KG } from './intrinsic-grc.rules';
import type { Sail, SoraAnswers, SoraOption } from './sora.schema';

type AdjacentDensity = SoraOption<'adjacentDensity'>;
type AdjacentAssembly = SoraOption<'adjacentAssembly'>;

const LEVEL_BY_CODE = { L: 'low', M: 'medium', H: 'high', X: 'out_of_scope' } as const;
type LevelCode = keyof typeof LEVEL_BY_CODE;

const CODE_INDEX_BY_SAIL = { I: 0, II: 0, III: 1, IV: 2, V: 3, VI: 4 } as const;

/** Upper limits of the largest outdoor assembly, in people. */
const ASSEMBLY_LIMITS: Record<AdjacentAssembly, number> = {
  below_40k: 40_000,
  '40k_to_400k': 400_000,
  above_400k: Number.POSITIVE_INFINITY,
};

/** The highest density band and assembly band that a row covers. */
interface ContainmentLimits {
  density: AdjacentDensity;
  assembly: AdjacentAssembly;
}

interface ContainmentRow extends ContainmentLimits {
  /** Indexed by `CODE_INDEX_BY_SAIL`. */
  codes: readonly [LevelCode, LevelCode, LevelCode, LevelCode, LevelCode];
}

type TablesByDimensionM = Record<AircraftColumn['maxDimensionM'], readonly ContainmentRow[]>;

/** The tables of section S.4.8. The last row whose two limits hold applies. */
const SHELTERED_TABLES: Partial<TablesByDimensionM> = {
  1: [
    { density: 'unlimited', assembly: 'above_400k', codes: ['H', 'M', 'L', 'L', 'L'] },
    { density: 'unlimited', assembly: '40k_to_400k', codes: ['M', 'L', 'L', 'L', 'L'] },
    { density: 'dense', assembly: 'below_40k', codes: ['L', 'L', 'L', 'L', 'L'] },
  ],
  3: [
    { density: 'unlimited', assembly: 'above_400k', codes: ['X', 'X', 'M', 'L', 'L'] },
    { density: 'unlimited', assembly: '40k_to_400k', codes: ['H', 'M', 'L', 'L', 'L'] },
    { density: 'dense', assembly: 'below_40k', codes: ['M', 'L', 'L', 'L', 'L'] },
    { density: 'suburban', assembly: 'below_40k', codes: ['L', 'L', 'L', 'L', 'L'] },
  ],
};

const UNSHELTERED_3M_TABLE: readonly ContainmentRow[] = [
  { density: 'unlimited', assembly: 'above_400k', codes: ['X', 'X', 'M', 'L', 'L'] },
  { density: 'dense', assembly: '40k_to_400k', codes: ['H', 'M', 'L', 'L', 'L'] },
  { density: 'suburban', assembly: 'below_40k', codes: ['M', 'L', 'L', 'L', 'L'] },
  { density: 'sparse', assembly: 'below_40k', codes: ['L', 'L', 'L', 'L', 'L'] },
];

const UNSHELTERED_TABLES: TablesByDimensionM = {
  // No published table covers 1 m without shelter. The 3 m table is a conservative substitute.
  1: UNSHELTERED_3M_TABLE,
  3: UNSHELTERED_3M_TABLE,
  8: [
    { density: 'unlimited', assembly: 'above_400k', codes: ['X', 'X', 'X', 'M', 'L'] },
    { density: 'dense', assembly: '40k_to_400k', codes: ['X', 'X', 'M', 'L', 'L'] },
    { density: 'suburban', assembly: 'below_40k', codes: ['H', 'M', 'L', 'L', 'L'] },
    { density: 'sparse', assembly: 'below_40k', codes: ['M', 'L', 'L', 'L', 'L'] },
    { density: 'light', assembly: 'below_40k', codes: ['L', 'L', 'L', 'L', 'L'] },
  ],
  20: [
    { density: 'unlimited', assembly: 'above_400k', codes: ['X', 'X', 'X', 'X', 'M'] },
    { density: 'dense', assembly: '40k_to_400k', codes: ['X', 'X', 'X', 'M', 'L'] },
    { density: 'suburban', assembly: 'below_40k', codes: ['X', 'X', 'M', 'L', 'L'] },
    { density: 'sparse', assembly: 'below_40k', codes: ['H', 'M', 'L', 'L', 'L'] },
    { density: 'light', assembly: 'below_40k', codes: ['M', 'L', 'L', 'L', 'L'] },
  ],
  40: [
    { density: 'unlimited', assembly: 'above_400k', codes: ['X', 'X', 'X', 'X', 'X'] },
    { density: 'dense', assembly: '40k_to_400k', codes: ['X', 'X', 'X', 'X', 'M'] },
    { density: 'suburban', assembly: 'below_40k', codes: ['X', 'X', 'X', 'M', 'L'] },
    { density: 'sparse', assembly: 'below_40k', codes: ['X', 'X', 'M', 'L', 'L'] },
    { density: 'light', assembly: 'below_40k', codes: ['H', 'M', 'L', 'L', 'L'] },
  ],
};

const ADJACENT_FLIGHT_TIME_S = 180;
const MIN_ADJACENT_DISTANCE_M = 5000;
const MAX_ADJACENT_DISTANCE_M = 35_000;

export interface Containment {
  level: (typeof LEVEL_BY_CODE)[LevelCode];
  /** The selected row's limits, which become operational limitations. `null` below 250 g. */
  limits: ContainmentLimits | null;
}

/** Returns the distance from the operational volume to the outer limit of the adjacent area. */
export function calculateAdjacentDistanceM(maxSpeedMs: number): number {
  const distanceM = maxSpeedMs * ADJACENT_FLIGHT_TIME_S;
  return Math.min(Math.max(distanceM, MIN_ADJACENT_DISTANCE_M), MAX_ADJACENT_DISTANCE_M);
}

/** The limit is exclusive here, although it is inclusive in the 250 g rule for the iGRC. */
export function isExemptFromContainmentAssessment({ takeOffMassKg }: SoraAnswers): boolean {
  return takeOffMassKg !== null && takeOffMassKg < LOW_MASS_LIMIT_KG;
}

export function hasShelteredTable(column: AircraftColumn): boolean {
  return column.maxDimensionM in SHELTERED_TABLES;
}

/** Returns `null` if an input is unanswered. Unknown sheltering counts as no sheltering. */
export function deriveContainment(
  answers: SoraAnswers,
  column: AircraftColumn,
  sail: Sail,
): Containment | null {
  if (isExemptFromContainmentAssessment(answers)) return { level: 'low', limits: null };
  const { adjacentDensity, adjacentAssembly, adjacentSheltering } = answers;
  if (adjacentDensity === null || adjacentAssembly === null) return null;
  if (adjacentSheltering === null && hasShelteredTable(column)) return null;

  const shelteredTable =
    adjacentSheltering === 'yes' ? SHELTERED_TABLES[column.maxDimensionM] : undefined;
  const row = (shelteredTable ?? UNSHELTERED_TABLES[column.maxDimensionM]).findLast(
    ({ density, assembly }) =>
      DENSITY_LIMITS[adjacentDensity] <= DENSITY_LIMITS[density] &&
      ASSEMBLY_LIMITS[adjacentAssembly] <= ASSEMBLY_LIMITS[assembly],
  );
  if (!row) return null;
  const { codes, ...limits } = row;
  return { level: LEVEL_BY_CODE[codes[CODE_INDEX_BY_SAIL[sail]]], limits };
}

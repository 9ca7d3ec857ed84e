import type { GroundArea, SoraAnswers } from './sora.schema';

/** Both limits are inclusive. */
export const AIRCRAFT_COLUMNS = [
  { index: 0, maxDimensionM: 1, maxSpeedMs: 25 },
  { index: 1, maxDimensionM: 3, maxSpeedMs: 35 },
  { index: 2, maxDimensionM: 8, maxSpeedMs: 75 },
  { index: 3, maxDimensionM: 20, maxSpeedMs: 120 },
  { index: 4, maxDimensionM: 40, maxSpeedMs: 200 },
] as const;

export type AircraftColumn = (typeof AIRCRAFT_COLUMNS)[number];

/** The exclusive upper limit of each population density band, in people per km². */
export const DENSITY_LIMITS = {
  remote: 5,
  light: 50,
  sparse: 500,
  suburban: 5000,
  dense: 50_000,
  unlimited: Number.POSITIVE_INFINITY,
};

/** The iGRC table of section S.4.2, one value per aircraft column. `null` is out of scope. */
export const INTRINSIC_GRC_TABLE = {
  controlled: [1, 1, 2, 3, 3],
  remote: [2, 3, 4, 5, 6],
  light: [3, 4, 5, 6, 7],
  sparse: [4, 5, 6, 7, 8],
  suburban: [5, 6, 7, 8, 9],
  dense: [6, 7, 8, 9, 10],
  assemblies: [7, 8, null, null, null],
} as const satisfies Record<GroundArea, readonly (number | null)[]>;

export const LOW_MASS_LIMIT_KG = 0.25;
const LOW_MASS_MAX_SPEED_MS = 25;

export interface IntrinsicGrc {
  grc: number;
  column: AircraftColumn;
  groundArea: GroundArea;
  /** The input that decided the class: the 250 g rule, or the limit that selected `column`. */
  basis: 'low_mass' | 'dimension' | 'speed';
}

/** Why the iGRC table gives no result, with the answer that causes it. */
type ScopeViolation =
  | { field: 'payload'; code: 'certified_payload' }
  | { field: 'aircraftType'; code: 'lighter_than_air' }
  | { field: 'dimensionM'; code: 'dimension_above_table' }
  | { field: 'maxSpeedMs'; code: 'speed_above_table' }
  | { field: 'groundArea'; code: 'assembly_out_of_scope' };

function findColumn(dimensionM: number, maxSpeedMs: number): AircraftColumn | undefined {
  return AIRCRAFT_COLUMNS.find(
    (column) => dimensionM <= column.maxDimensionM && maxSpeedMs <= column.maxSpeedMs,
  );
}

/** Reports each violation as soon as the answers given so far prove it. */
export function listScopeViolations(answers: SoraAnswers): ScopeViolation[] {
  const dimensionM = answers.dimensionM ?? 0;
  const maxSpeedMs = answers.maxSpeedMs ?? 0;
  const column = findColumn(dimensionM, maxSpeedMs);
  const violations: ScopeViolation[] = [];

  if (answers.payload === 'certified') {
    violations.push({ field: 'payload', code: 'certified_payload' });
  }
  if (answers.aircraftType === 'lighter_than_air') {
    violations.push({ field: 'aircraftType', code: 'lighter_than_air' });
  }
  if (AIRCRAFT_COLUMNS.every((limits) => dimensionM > limits.maxDimensionM)) {
    violations.push({ field: 'dimensionM', code: 'dimension_above_table' });
  }
  if (AIRCRAFT_COLUMNS.every((limits) => maxSpeedMs > limits.maxSpeedMs)) {
    violations.push({ field: 'maxSpeedMs', code: 'speed_above_table' });
  }
  if (
    column &&
    answers.groundArea &&
    INTRINSIC_GRC_TABLE[answers.groundArea][column.index] === null
  ) {
    violations.push({ field: 'groundArea', code: 'assembly_out_of_scope' });
  }
  return violations;
}

/** Returns `null` if an input is unanswered or the table has no value for the inputs. */
export function deriveIntrinsicGrc(answers: SoraAnswers): IntrinsicGrc | null {
  const { aircraftType, dimensionM, maxSpeedMs, takeOffMassKg, groundArea } = answers;
  if (aircraftType === null || groundArea === null) return null;
  if (dimensionM === null || maxSpeedMs === null || takeOffMassKg === null) return null;

  const column = findColumn(dimensionM, maxSpeedMs);
  if (!column) return null;
  const grc = INTRINSIC_GRC_TABLE[groundArea][column.index];
  if (grc === null) return null;

  const isLowMass = takeOffMassKg <= LOW_MASS_LIMIT_KG && maxSpeedMs <= LOW_MASS_MAX_SPEED_MS;
  if (isLowMass && groundArea !== 'assemblies') {
    return { grc: 1, column, groundArea, basis: 'low_mass' };
  }
  const dimensionColumn = AIRCRAFT_COLUMNS.find((limits) => dimensionM <= limits.maxDimensionM);
  return { grc, column, groundArea, basis: column === dimensionColumn ? 'dimension' : 'speed' };
}

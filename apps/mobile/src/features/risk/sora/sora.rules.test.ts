import { buildSoraAnswers } from '../__fixtures__/assessment-builders';
import soraCases from '../__fixtures__/sora-cases.json';
import { calculateAdjacentDistanceM } from './containment.rules';
import { DENSITY_LIMITS } from './intrinsic-grc.rules';
import { evaluateSora } from './sora.rules';
import { EMPTY_SORA_ANSWERS, listOptions } from './sora.schema';

function findDensityBand(field, density) {
  return listOptions(field).find((band) => density < DENSITY_LIMITS[band]);
}

function selectGroundArea(input) {
  if (input.controlledGroundArea) return 'controlled';
  return input.overAssemblies
    ? 'assemblies'
    : findDensityBand('groundArea', input.populationDensity);
}

function toYesNo(value) {
  return value ? 'yes' : 'no';
}

/** Selects the options that a pilot would choose for the figures in `input`. */
function toAnswers({ adjacentArea, ...input }) {
  const lowerHeightBand = input.above500FtAgl ? 'above_500ft' : 'below_500ft';
  return {
    ...EMPTY_SORA_ANSWERS,
    flightMode: input.flightMode,
    payload: 'retained',
    aircraftType: 'multirotor',
    dimensionM: input.dimensionM,
    maxSpeedMs: input.maxSpeedMs,
    takeOffMassKg: input.takeOffMassG / 1000,
    groundArea: selectGroundArea(input),
    m1a: input.m1a,
    m1b: input.m1b,
    m1c: input.m1c,
    m2: input.m2,
    atypicalAirspace: toYesNo(input.atypicalAirspace),
    heightBand: input.aboveFl600 ? 'above_fl600' : lowerHeightBand,
    airportEnvironment: toYesNo(input.airportEnvironment),
    airspaceClass: listOptions('airspaceClass').find((option) =>
      option.split('_').includes(input.airspaceClass.toLowerCase()),
    ),
    tmz: toYesNo(input.tmz),
    urban: toYesNo(input.urban),
    vlosReduction: toYesNo(input.claimVlosReduction),
    ...(adjacentArea && {
      adjacentDensity: findDensityBand('adjacentDensity', adjacentArea.averageDensity),
      adjacentAssembly: adjacentArea.assemblies,
      adjacentSheltering: toYesNo(adjacentArea.sheltering),
    }),
  };
}

describe('reference cases (model-labelled unless their origin is "published")', () => {
  it.each(soraCases.cases)('$id: $description', ({ input, expected }) => {
    const evaluation = evaluateSora(toAnswers(input));

    expect({
      outcome: evaluation.outcome,
      intrinsicGrc: evaluation.intrinsicGrc?.grc ?? null,
      finalGrc: evaluation.finalGrc?.grc ?? null,
      aec: evaluation.initialArc?.aec ?? null,
      initialArc: evaluation.initialArc?.arc ?? null,
      residualArc: evaluation.residualArc?.arc ?? null,
      tmpr: evaluation.tmpr,
      sail: evaluation.sail,
      adjacentDistanceKm: calculateAdjacentDistanceM(input.maxSpeedMs) / 1000,
      containment: evaluation.containment?.level,
    }).toMatchObject(expected);
  });
});

function evaluateAnswers(overrides) {
  return evaluateSora(buildSoraAnswers(overrides));
}

describe('ground risk', () => {
  it('applies the 250 g rule at exactly 250 g and 25 m/s', () => {
    const { intrinsicGrc } = evaluateAnswers({
      takeOffMassKg: 0.25,
      maxSpeedMs: 25,
      groundArea: 'dense',
    });

    expect(intrinsicGrc).toMatchObject({ grc: 1, basis: 'low_mass' });
  });

  it('does not apply the 250 g rule over assemblies', () => {
    expect(evaluateAnswers({ takeOffMassKg: 0.2, groundArea: 'assemblies' }).intrinsicGrc.grc).toBe(
      7,
    );
  });

  it('does not raise the GRC of the 250 g rule to the floor of a large column', () => {
    expect(evaluateAnswers({ takeOffMassKg: 0.2, dimensionM: 4, m1a: 'low' }).finalGrc.grc).toBe(1);
  });

  it('reports speed as the basis when it selects a later column than the dimension', () => {
    expect(evaluateAnswers({ maxSpeedMs: 26 }).intrinsicGrc.basis).toBe('speed');
  });

  it('counts the points that the floor makes ineffective', () => {
    expect(evaluateAnswers({ m1b: 'high', m2: 'high' }).finalGrc).toMatchObject({
      grc: 1,
      unusedPoints: 2,
    });
  });

  it.each(['medium', 'high'])('rejects M1(A) medium with M1(B) %s', (m1b) => {
    expect(evaluateAnswers({ m1a: 'medium', m1b })).toMatchObject({
      outcome: 'invalid_mitigations',
      sail: null,
    });
  });

  it('gives a SAIL when mitigations bring an iGRC above 7 down to 7', () => {
    expect(evaluateAnswers({ dimensionM: 6, groundArea: 'dense', m1a: 'low' }).sail).toBe('VI');
  });

  it.each([{ payload: 'certified' }, { aircraftType: 'lighter_than_air' }, { maxSpeedMs: 201 }])(
    'gives no class for %j',
    (overrides) => {
      expect(evaluateAnswers(overrides)).toMatchObject({
        outcome: 'outside_igrc_table',
        intrinsicGrc: null,
      });
    },
  );
});

describe('air risk', () => {
  const ARC_D = { heightBand: 'above_500ft', airspaceClass: 'a_e' };

  it.each([
    [{ heightBand: 'above_fl600' }, 11, 'b'],
    [{ heightBand: 'above_500ft', tmz: 'yes' }, 2, 'd'],
    [{ heightBand: 'above_500ft' }, 5, 'c'],
  ])('maps %j to AEC %i and ARC-%s', (overrides, aec, arc) => {
    expect(evaluateAnswers(overrides).initialArc).toMatchObject({ aec, arc });
  });

  it('keeps ARC-d when the airport environment alone would be ARC-c', () => {
    const { initialArc } = evaluateAnswers({ ...ARC_D, airportEnvironment: 'yes' });

    expect(initialArc).toEqual({ aec: 3, arc: 'd', isAboveAirportArc: true });
  });

  it('lowers ARC-d by one class in VLOS', () => {
    expect(evaluateAnswers({ ...ARC_D, vlosReduction: 'yes' }).residualArc.arc).toBe('c');
  });

  it('ignores a VLOS reduction in BVLOS', () => {
    expect(
      evaluateAnswers({ ...ARC_D, vlosReduction: 'yes', flightMode: 'bvlos' }).residualArc.arc,
    ).toBe('d');
  });

  it('applies a justified Annex C claim', () => {
    const { residualArc } = evaluateAnswers({
      ...ARC_D,
      claimedArc: 'b',
      arcJustification: 'Radar data',
    });

    expect(residualArc).toEqual({ arc: 'b', reduction: 'operator_claim' });
  });

  it('ignores an Annex C claim without a justification', () => {
    expect(
      evaluateAnswers({ ...ARC_D, claimedArc: 'b', arcJustification: ' ' }).residualArc.arc,
    ).toBe('d');
  });

  it('does not add the VLOS reduction to an Annex C claim', () => {
    const claims = { vlosReduction: 'yes', claimedArc: 'c', arcJustification: 'Radar data' };

    expect(evaluateAnswers({ ...ARC_D, ...claims }).residualArc.arc).toBe('c');
  });
});

describe('containment', () => {
  it('needs the adjacent area at exactly 250 g', () => {
    expect(evaluateAnswers({ takeOffMassKg: 0.25, adjacentDensity: null }).containment).toBeNull();
  });

  it.each(['no', 'unknown'])(
    'uses the unsheltered 3 m table for 1 m with sheltering "%s"',
    (adjacentSheltering) => {
      expect(
        evaluateAnswers({ adjacentSheltering, adjacentDensity: 'dense' }).containment.level,
      ).toBe('high');
    },
  );

  it('returns the limits of the selected row', () => {
    expect(evaluateAnswers({}).containment.limits).toEqual({
      density: 'dense',
      assembly: 'below_40k',
    });
  });

  it('limits the adjacent area to 35 km', () => {
    expect(calculateAdjacentDistanceM(200)).toBe(35_000);
  });
});

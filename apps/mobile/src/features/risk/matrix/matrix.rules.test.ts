import { buildHazard } from '../__fixtures__/assessment-builders';
import {
  calculateRiskScore,
  findHighestBand,
  getRating,
  getRiskBand,
  upsertHazard,
} from './matrix.rules';

it.each([
  [5, ['intolerable', 'intolerable', 'intolerable', 'tolerable', 'tolerable']],
  [4, ['intolerable', 'intolerable', 'tolerable', 'tolerable', 'tolerable']],
  [3, ['intolerable', 'tolerable', 'tolerable', 'tolerable', 'acceptable']],
  [2, ['tolerable', 'tolerable', 'tolerable', 'acceptable', 'acceptable']],
  [1, ['tolerable', 'acceptable', 'acceptable', 'acceptable', 'acceptable']],
])(
  'looks up the bands of likelihood %i, from catastrophic to negligible',
  (likelihood, expectedBands) => {
    const bands = [5, 4, 3, 2, 1].map((severity) => getRiskBand({ likelihood, severity }));

    expect(bands).toEqual(expectedBands);
  },
);

it('scores a rating as likelihood times severity', () => {
  expect(calculateRiskScore({ likelihood: 3, severity: 4 })).toBe(12);
});

describe('the residual rating', () => {
  it('is the rating after mitigation', () => {
    expect(getRating(buildHazard(), 'residual')).toEqual({ likelihood: 1, severity: 4 });
  });

  it.each([{ mitigation: ' ' }, { residual: null }])(
    'is the initial rating with %j',
    (overrides) => {
      expect(getRating(buildHazard(overrides), 'residual')).toEqual({ likelihood: 3, severity: 4 });
    },
  );
});

describe('findHighestBand', () => {
  it('compares bands when the scores are equal', () => {
    const hazards = [
      buildHazard({ likelihood: 1, severity: 4 }),
      buildHazard({ likelihood: 4, severity: 1 }),
    ];

    expect(findHighestBand(hazards, 'initial')).toBe('tolerable');
  });

  it('gives no band without hazards', () => {
    expect(findHighestBand([], 'residual')).toBeNull();
  });
});

it('replaces an edited hazard at its index', () => {
  const hazards = [buildHazard({ id: 'a', text: 'Birds' }), buildHazard({ id: 'b', text: 'Wind' })];

  const updatedHazards = upsertHazard(hazards, buildHazard({ id: 'a', text: 'Storks' }));

  expect(updatedHazards.map(({ text }) => text)).toEqual(['Storks', 'Wind']);
});

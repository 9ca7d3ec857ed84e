import { buildSamples } from '../../../../test/log-import-builders';
import { createChartGeometry } from './chart-geometry.rules';
import { downsampleSeries } from './chart-series.rules';

it('keeps a peak and a trough of a single sample', () => {
  const entries = Array(10_000)
    .fill({ altM: 50 })
    .with(4321, { altM: 121 })
    .with(4322, { altM: -3 });

  const points = downsampleSeries(buildSamples(entries), 'altM', 100);

  expect(points.length).toBeLessThanOrEqual(202);
  expect(points).toEqual(
    expect.arrayContaining([
      { t: 4321, value: 121 },
      { t: 4322, value: -3 },
    ]),
  );
});

it.each([
  ['a missing value', [{ altM: 1 }, {}, { altM: 2 }]],
  ['a loss of signal', [{ altM: 1 }, { t: 30, altM: 2 }]],
])('interrupts the series at %s', (_cause, entries) => {
  const points = downsampleSeries(buildSamples(entries), 'altM', 1);

  expect(points.map(({ value }) => value)).toEqual([1, null, 2]);
});

it('draws a gap as separate subpaths', () => {
  const points = [0, 10, null, 10, 0].map((value, t) => ({ t, value }));

  const { linePath } = createChartGeometry(points, {
    durationS: 4,
    width: 40,
    height: 32,
    includesZero: true,
    minSpan: 5,
  });

  expect(linePath).toBe('M0,26L10,6M30,6L40,26');
});

import { circle } from '@turf/circle';
import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import fc from 'fast-check';
import { buildArea, createSquare } from '../../../test/zone-builders';
import { calculateAreaDistanceM } from './area-distance.rules';

const SQUARE_WITH_HOLE = [createSquare(0, 60, 0.1), createSquare(0.04, 60.04, 0.02)];

it.each([
  ['inside', { lat: 60.02, lon: 0.05 }, 0],
  ['inside, level with the corners of the hole', { lat: 60.04, lon: 0.01 }, 0],
  ['south of an edge', { lat: 59.99, lon: 0.05 }, 1112],
  ['west of an edge, where degrees are shorter', { lat: 60.001, lon: -0.01 }, 556],
  ['off a corner', { lat: 59.99, lon: -0.01 }, 1243],
  ['in the hole', { lat: 60.05, lon: 0.05 }, 555],
  ['beyond the maximum distance', { lat: 59.95, lon: 0.05 }, Infinity],
])('measures a point %s', (_, point, expectedM) => {
  expect(Math.round(calculateAreaDistanceM(buildArea(SQUARE_WITH_HOLE), point, 5000))).toBe(
    expectedM,
  );
});

it('is inside where two polygons of an area overlap', () => {
  const area = buildArea([createSquare(0, 60, 0.1)], [createSquare(0.05, 60, 0.1)]);

  expect(calculateAreaDistanceM(area, { lat: 60.05, lon: 0.07 }, 5000)).toBe(0);
});

it('agrees with a spherical distance within 3 m', () => {
  const { geometry } = circle([10, 50], 3, { steps: 50 });
  const area = buildArea(geometry.coordinates);
  const offsetArbitrary = fc.integer({ min: -500, max: 500 }).map((units) => units / 10_000);

  fc.assert(
    fc.property(offsetArbitrary, offsetArbitrary, (latOffset, lonOffset) => {
      const point = { lat: 50 + latOffset, lon: 10 + lonOffset };
      const signedDistanceM = pointToPolygonDistance([point.lon, point.lat], geometry, {
        units: 'meters',
      });

      expect(
        Math.abs(calculateAreaDistanceM(area, point, 5000) - Math.max(0, signedDistanceM)),
      ).toBeLessThan(3);
    }),
    { seed: 1 },
  );
});

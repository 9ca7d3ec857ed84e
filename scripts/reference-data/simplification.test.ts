import { pointToPolygonDistance } from '@turf/point-to-polygon-distance';
import fc from 'fast-check';
import { createSquare } from '../../apps/mobile/test/zone-builders';
import { simplifyRing } from './simplification';

function createStarRing(radii) {
  const ring = radii.map((radius, index) => {
    const angle = (2 * Math.PI * index) / radii.length;
    return [-4 + radius * Math.cos(angle), 40 + radius * Math.sin(angle)];
  });
  return [...ring, ring[0]];
}

const measureOffsetM = (position, ring) =>
  Math.abs(
    pointToPolygonDistance(position, { type: 'Polygon', coordinates: [ring] }, { units: 'meters' }),
  );

it('removes positions that do not change the outline', () => {
  expect(simplifyRing(createStarRing(Array(1000).fill(0.02))).length).toBeLessThan(40);
});

it('moves no position by more than 25 m', () => {
  const radii = fc.array(
    fc.integer({ min: 1000, max: 1060 }).map((units) => units / 100_000),
    { minLength: 20, maxLength: 60, size: 'max' },
  );

  fc.assert(
    fc.property(radii.map(createStarRing), (ring) => {
      const simplifiedRing = simplifyRing(ring);

      expect(
        Math.max(...ring.map((position) => measureOffsetM(position, simplifiedRing))),
      ).toBeLessThan(25);
    }),
    { seed: 1, numRuns: 10 },
  );
});

it('keeps a ring that is smaller than the tolerance', () => {
  const ring = createSquare(-4, 40, 0.00005);

  expect(simplifyRing(ring)).toEqual(ring);
});

it('keeps a sliver that would collapse to a line', () => {
  const ring = [
    [-4, 40],
    [-3.99, 40],
    [-3.995, 40.00001],
    [-4, 40],
  ];

  expect(simplifyRing(ring)).toEqual(ring);
});

it('follows the great circle along a long edge', () => {
  const northernmostLat = Math.max(...simplifyRing(createSquare(-4, 40, 2)).map(([, lat]) => lat));

  expect(northernmostLat).toBeCloseTo(42.0043, 4);
});

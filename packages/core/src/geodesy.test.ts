import { calculateBearingDeg, calculateDistanceM } from './geodesy';

it('measures one degree of latitude', () => {
  expect(calculateDistanceM({ lat: 40, lon: -3 }, { lat: 41, lon: -3 })).toBeCloseTo(111_195, 0);
});

it('measures across the antimeridian', () => {
  const distanceM = calculateDistanceM({ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 });

  expect(distanceM).toBeCloseTo(111_195, 0);
});

it.each([
  [{ lat: 1, lon: 0 }, 0],
  [{ lat: 0, lon: 1 }, 90],
  [{ lat: 0, lon: -1 }, 270],
])('returns the bearing from the origin to %j', (destination, expectedDeg) => {
  expect(calculateBearingDeg({ lat: 0, lon: 0 }, destination)).toBeCloseTo(expectedDeg);
});

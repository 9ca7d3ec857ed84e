import { calculateCircleZoom } from './map-zoom';

it.each([
  [0, 10.97],
  [60, 9.97],
  [90, 0],
])('at latitude %d, fits a 5 km radius in 256 points at zoom %d', (lat, expectedZoom) => {
  expect(calculateCircleZoom({ lat, lon: 0 }, 5000, 256)).toBeCloseTo(expectedZoom, 2);
});

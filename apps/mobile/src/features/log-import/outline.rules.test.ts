import { simulateFlight } from '../../../dev/flight-log-fixtures/flight-simulator';
import { createOutline, createOutlinePath } from './outline.rules';

it('keeps the corners and the aspect ratio, with north up', () => {
  const positions = [
    { lat: 0, lon: 10 },
    { lat: 0.001, lon: 10 },
    { lat: 0.002, lon: 10 },
    { lat: 0.002, lon: 10.001 },
  ];

  expect(createOutline(positions)).toEqual([0.25, 1, 0.25, 0, 0.75, 0]);
});

it('has at most 64 points', () => {
  const positions = Array.from({ length: 500 }, (_value, index) => ({
    lat: 40 + (index % 2) / 100,
    lon: index / 1e4,
  }));

  expect(createOutline(positions)).toHaveLength(128);
});

it('is continuous across the antimeridian', () => {
  expect(
    createOutline([
      { lat: -17, lon: 179.999 },
      { lat: -17, lon: -179.999 },
    ]),
  ).toEqual([0, 0.5, 1, 0.5]);
});

it('is empty for a hover', () => {
  expect(createOutline(simulateFlight({ meanSpeedMs: 0.1 }).samples)).toEqual([]);
});

it('scales the path to a padded square', () => {
  expect(createOutlinePath([0, 1, 0.5, 0], 40, 5)).toBe('M5 35L20 5');
});

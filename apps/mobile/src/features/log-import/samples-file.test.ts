import { decodeSamples, encodeSamples } from './samples-file';

const sample = {
  t: 1.5,
  lat: 40.5,
  lon: -3.5,
  altM: -0.25,
  speedMs: 2,
  batteryPct: null,
  headingDeg: 90,
};
const version1Bytes = new Uint8Array(
  Int32Array.of(1, 1, 1500, 405_000_000, -35_000_000, -25, 200, -(2 ** 31), 900).buffer,
);

it('writes the version 1 layout', () => {
  expect(encodeSamples([sample])).toEqual(version1Bytes);
});

it('reads the version 1 layout', () => {
  expect(decodeSamples(version1Bytes)).toEqual([sample]);
});

it.each([
  ['a truncated file', version1Bytes.subarray(0, 20)],
  ['another version', version1Bytes.with(0, 2)],
])('rejects %s', (_name, bytes) => {
  expect(() => decodeSamples(bytes)).toThrow('Invalid samples file');
});

import { buildSamples } from '../../../../test/log-import-builders';
import { createReplay, findSampleAtTime, findTrackPosition } from './replay.rules';

/** East along the equator at 11.1 m/s. */
const eastwardSamples = buildSamples(
  Array.from({ length: 11 }, (_value, index) => ({ lat: 0, lon: 10 + index / 1e4 })),
);

it('has no track with fewer than 2 GPS samples', () => {
  expect(createReplay(buildSamples([{ lat: 40, lon: -3 }, { altM: 5 }])).track).toBeNull();
});

it('returns the position, course and flown fraction at a time', () => {
  expect(findTrackPosition(createReplay(eastwardSamples).track, 4.5)).toEqual({
    coordinates: { lat: 0, lon: 10.0004 },
    headingDeg: expect.closeTo(90),
    progress: expect.closeTo(0.4),
  });
});

it('prefers the recorded heading to the course', () => {
  const { track } = createReplay(eastwardSamples.map((sample) => ({ ...sample, headingDeg: 270 })));

  expect(findTrackPosition(track, 4).headingDeg).toBe(270);
});

it('holds the last position while the fix is lost', () => {
  const { track } = createReplay(
    buildSamples([{ lat: 40, lon: -3 }, {}, { lat: 40.001, lon: -3 }]),
  );

  expect(findTrackPosition(track, 1).coordinates).toEqual({ lat: 40, lon: -3 });
});

it('estimates the speed of a log that records none', () => {
  const replay = createReplay(eastwardSamples);

  expect(replay.isSpeedEstimated).toBe(true);
  expect(replay.samples[5].speedMs).toBeCloseTo(11.1, 1);
});

it('has no sample during a loss of signal', () => {
  expect(findSampleAtTime(buildSamples([{ t: 0 }, { t: 30 }]), 15)).toBeUndefined();
});

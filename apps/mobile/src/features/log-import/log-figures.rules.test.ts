import { buildLogImport } from '../../../test/log-import-builders';
import { combineLogFigures } from './log-figures.rules';

const firstLog = buildLogImport();
const SECOND_START_AT = '2027-02-15T15:50:00.000Z';

it('has no figures without logs', () => {
  expect(combineLogFigures([])).toBeNull();
});

it('combines the logs of two batteries in time order', () => {
  const secondLog = buildLogImport({
    startAt: SECOND_START_AT,
    distanceM: 600,
    maxHeightM: 110,
    batteryEndPct: 70,
  });

  expect(combineLogFigures([secondLog, firstLog])).toMatchObject({
    distanceM: 7000,
    maxHeightM: 110,
    maxSpeedKmh: 36,
    batteryEndPct: 70,
  });
});

it('has no total distance if one log lacks its distance', () => {
  const secondLog = buildLogImport({ startAt: SECOND_START_AT, distanceM: null });

  expect(combineLogFigures([firstLog, secondLog])?.distanceM).toBeNull();
});

it('takes only the outline from a video that an encrypted summary covers', () => {
  const summary = buildLogImport({ format: 'encrypted', outline: [] });
  const clip = buildLogImport({
    format: 'srt',
    startAt: '2027-02-15T15:30:00.000Z',
    durationS: 60,
    outline: [0, 0, 1, 1],
  });

  expect(combineLogFigures([summary, clip])).toMatchObject({
    distanceM: 6400,
    outline: [0, 0, 1, 1],
  });
});

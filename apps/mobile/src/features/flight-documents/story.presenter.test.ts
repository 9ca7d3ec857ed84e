import { buildDrone, buildFlight, buildWeatherSnapshot } from '../../../test/builders';
import { buildLogImport } from '../../../test/log-import-builders';
import { TEST_FORMATTERS } from '../../../test/pdf';
import type { Flight } from '../flights/flight.schema';
import { combineLogFigures } from '../log-import/log-figures.rules';
import type { LogImport } from '../log-import/log-import.schema';
import { describeStory } from './story.presenter';

function createStory(overrides: Partial<Flight>, logs: LogImport[] = []) {
  return describeStory(
    { flight: buildFlight(overrides), drone: buildDrone(), logFigures: combineLogFigures(logs) },
    TEST_FORMATTERS.en,
  );
}

describe('describeStory', () => {
  it('shows time, distance and height for a flight with a log', () => {
    const { figures } = createStory({}, [buildLogImport()]);

    expect(figures.map(({ value }) => value)).toEqual(['27 min', '6.4 km', '82 m']);
  });

  it('has three figures without a log or a forecast', () => {
    expect(createStory({}).figures.map(({ value }) => value)).toEqual(['27 min', '16:20', '1']);
  });

  it('credits the forecast when it shows the wind', () => {
    expect(createStory({ weatherSnapshot: buildWeatherSnapshot() }).credit).toContain('Open-Meteo');
  });

  it.each(['40.5712, −3.5310', 'Field 40,5712 -3,531', '40.57, -3.53', '40°34′N 3°31′W', ''])(
    'does not use the place name %j as the title',
    (placeName) => {
      expect(createStory({ placeName }).title).toBe('Flight logged');
    },
  );

  it('keeps a place name with an ordinary number', () => {
    expect(createStory({ placeName: 'M-103 km 12.5' }).title).toBe('M-103 km 12.5');
  });
});

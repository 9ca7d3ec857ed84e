import { buildFlight, buildWeatherSnapshot } from '../../../test/builders';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { describeWeatherSnapshot } from './weather-snapshot.presenter';

function describeSnapshot(overrides) {
  const flight = buildFlight({ startAt: '2027-02-15T15:20:00.000Z' });
  return describeWeatherSnapshot(
    buildWeatherSnapshot(overrides),
    flight,
    createFormatter('en', DEFAULT_SETTINGS),
  );
}

it('gives the fetch time in the time zone of the site', () => {
  expect(describeSnapshot({ fetchedAt: '2027-02-15T15:05:00.000Z' }).sourceNote).toBe(
    'Forecast fetched 15 Feb 2027, 16:05.',
  );
});

it('says that a late forecast gave no verdict at take-off', () => {
  const { sourceNote } = describeSnapshot({
    verdict: 'unknown',
    fetchedAt: '2027-02-15T15:20:08.000Z',
  });

  expect(sourceNote).toContain('It arrived after take-off');
});

it('shows an unknown value as a dash without a unit', () => {
  const { rows } = describeSnapshot({ visKm: null });

  expect(rows.find(({ label }) => label === 'Visibility').text).toBe('–');
});

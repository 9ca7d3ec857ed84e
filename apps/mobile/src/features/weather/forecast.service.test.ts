import { TEST_NOW } from '../../../test/builders';
import { buildForecast, buildForecastSource } from '../../../test/forecast-builders';
import { createMemoryStorage, createTestDatabase } from '../../../test/memory-storage';
import { readCachedForecast } from './forecast-cache.store';
import { isRefreshDue } from './forecast.rules';
import { refreshForecast } from './forecast.service';

const SITE = { lat: 40.5712, lon: -3.531 };

let storage;
let environment;

beforeEach(() => {
  storage = createMemoryStorage();
  environment = {
    database: createTestDatabase({ storage }),
    forecastSource: buildForecastSource(),
    getNowMs: () => Date.parse(TEST_NOW),
  };
});

function readAfterRestart(coordinates) {
  return readCachedForecast(createTestDatabase({ storage }), coordinates);
}

async function fillCache(siteCount) {
  for (let index = 0; index < siteCount; index += 1) {
    await refreshForecast(environment, { lat: index, lon: 0 });
  }
}

describe('refreshForecast', () => {
  it('sends only rounded coordinates', async () => {
    await refreshForecast(environment, SITE);

    expect(environment.forecastSource.fetchWeather).toHaveBeenCalledWith({
      lat: 40.57,
      lon: -3.53,
    });
  });

  it('leaves Kp null after the last bin', async () => {
    const { hours } = await refreshForecast(environment, SITE);

    expect([hours[72].kp, hours[73].kp]).toEqual([2, null]);
  });

  it('loads the weather if the Kp request fails', async () => {
    environment.forecastSource.fetchKpBins.mockRejectedValue(new Error('HTTP 503'));

    const { hours } = await refreshForecast(environment, SITE);

    expect(hours[9]).toMatchObject({ windKmh: 8, kp: null });
  });

  it('uses the Kp cached for another site if the Kp request fails', async () => {
    await refreshForecast(environment, { lat: 41.39, lon: 2.17 });
    environment.forecastSource.fetchKpBins.mockRejectedValue(new Error('HTTP 503'));

    const { hours } = await refreshForecast(environment, SITE);

    expect(hours[9].kp).toBe(2);
  });

  it('rejects and keeps the cached forecast if the weather request fails', async () => {
    await refreshForecast(environment, SITE);
    environment.forecastSource.fetchWeather.mockRejectedValue(new Error('HTTP 503'));

    await expect(refreshForecast(environment, SITE)).rejects.toThrow('HTTP 503');

    expect(readAfterRestart(SITE).fetchedAt).toBe(TEST_NOW);
  });

  it('returns the forecast if the cache cannot be written', async () => {
    storage.caches.remainingWriteCount = 0;

    expect((await refreshForecast(environment, SITE)).hours).toHaveLength(192);
  });
});

describe('cache', () => {
  it('keeps the site elevation across a restart', async () => {
    await refreshForecast(environment, SITE);

    expect(readAfterRestart(SITE).elevationM).toBe(651);
  });

  it('serves a position 500 m away that has another location key', async () => {
    await refreshForecast(environment, SITE);

    expect(readAfterRestart({ lat: 40.5757, lon: -3.531 }).locationKey).toBe('40.57,-3.53');
  });

  it('does not serve a position 3 km away', async () => {
    await refreshForecast(environment, SITE);

    expect(readAfterRestart({ lat: 40.6, lon: -3.531 })).toBeUndefined();
  });

  it('evicts the least recently fetched of thirteen sites', async () => {
    await fillCache(12);
    await refreshForecast(environment, { lat: 0, lon: 0 });

    await refreshForecast(environment, SITE);

    expect([0, 1, 2].map((lat) => readAfterRestart({ lat, lon: 0 })?.locationKey)).toEqual([
      '0,0',
      undefined,
      '2,0',
    ]);
  });

  it('holds at most twelve forecasts, the index and the Kp bins', async () => {
    await fillCache(30);

    expect(storage.caches.getAllKeys()).toHaveLength(14);
  });

  it('never serves another site after a crash during an eviction', async () => {
    await fillCache(12);
    storage.caches.remainingWriteCount = 1;

    await refreshForecast(environment, SITE);

    expect(readAfterRestart({ lat: 0, lon: 0 })).toBeUndefined();
  });
});

describe('isRefreshDue for a forecast fetched at 08:32', () => {
  it.each([
    ['09:31:59', false],
    ['09:32:00', true],
    ['08:31:10', false],
    ['07:00:00', true],
  ])('at %s is %s', (time, expected) => {
    expect(isRefreshDue(buildForecast(), Date.parse(`2027-02-16T${time}Z`))).toBe(expected);
  });

  it('is true after five minutes if the current hour has no Kp', () => {
    const forecast = buildForecast({ 9: { kp: null } });

    expect(isRefreshDue(forecast, Date.parse('2027-02-16T08:37:00Z'))).toBe(true);
  });
});

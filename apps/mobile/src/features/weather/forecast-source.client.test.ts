import { readFileSync } from 'node:fs';
import { buildDrone } from '../../../test/builders';
import { describeWithCorpus, getCorpusPath } from '../../../test/corpus';
import { startLoopbackServer } from '../../../test/loopback-server';
import { createTestDatabase } from '../../../test/memory-storage';
import { createFormatter } from '../../i18n/formatter';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import errorResponses from './__fixtures__/errors.synthetic.json';
import madridBody from './__fixtures__/forecast-8-days-madrid.synthetic.json';
import { createForecastSource } from './forecast-source.client';
import { mergeKpBins } from './forecast.rules';
import { refreshForecast } from './forecast.service';
import { buildOutlook } from './outlook.rules';
import { assessHour } from './verdict.rules';

const MADRID = { lat: 40.42, lon: -3.7 };
const MADRID_START_MS = Date.parse('2027-03-24T23:00:00Z');
const KP_BODY = [{ time_tag: '2027-03-24T21:00:00', kp: 2.33, observed: 'observed' }];

let server;
let weatherRequestUrls;
/** Served in order; the last one repeats. */
let weatherResponses;
let kpResponse;

beforeAll(async () => {
  server = await startLoopbackServer((request, response) => {
    const url = new URL(request.url, server.baseUrl);
    const { status = 200, headers = {}, body } = selectResponse(url);
    response.writeHead(status, headers).end(typeof body === 'string' ? body : JSON.stringify(body));
  });
});

afterAll(() => server.close());

beforeEach(() => {
  weatherRequestUrls = [];
  weatherResponses = [{ body: madridBody }];
  kpResponse = { body: KP_BODY };
});

function selectResponse(url) {
  if (url.pathname === '/products/noaa-planetary-k-index-forecast.json') return kpResponse;
  if (url.pathname !== '/v1/forecast') return { status: 404, body: '' };
  weatherRequestUrls.push(url);
  return weatherResponses[weatherRequestUrls.length - 1] ?? weatherResponses.at(-1);
}

function createSource(options = {}) {
  return createForecastSource({ baseUrl: server.baseUrl, kpBaseUrl: server.baseUrl, ...options });
}

async function loadMadridOutlook() {
  const getNowMs = () => MADRID_START_MS;
  const environment = { database: createTestDatabase(), forecastSource: createSource(), getNowMs };
  const forecast = await refreshForecast(environment, MADRID);
  const limits = buildDrone({ maxWindKmh: 30, maxGustKmh: 60 });
  return buildOutlook(forecast, { limits, heightM: 60, nowMs: MADRID_START_MS });
}

describe('Open-Meteo request', () => {
  it('asks for eight days of Unix timestamps in the time zone of the site', async () => {
    await createSource().fetchWeather(MADRID);

    expect(Object.fromEntries(weatherRequestUrls[0].searchParams)).toEqual({
      latitude: '40.42',
      longitude: '-3.7',
      hourly:
        'wind_speed_10m,wind_direction_10m,wind_gusts_10m,wind_speed_80m,wind_speed_120m,precipitation,precipitation_probability,visibility,cloud_cover,temperature_2m,relative_humidity_2m,weather_code,is_day',
      daily: 'sunrise,sunset',
      timezone: 'auto',
      timeformat: 'unixtime',
      forecast_days: '8',
    });
  });

  it('sends a configured key', async () => {
    await createSource({ apiKey: 'a&b' }).fetchWeather(MADRID);

    expect(weatherRequestUrls[0].searchParams.get('apikey')).toBe('a&b');
  });

  it.each(errorResponses.filter(({ status }) => status < 429))(
    'does not retry $status: $body.reason',
    async (response) => {
      weatherResponses = [response];

      await expect(createSource().fetchWeather(MADRID)).rejects.toThrow(`${response.status}`);

      expect(weatherRequestUrls).toHaveLength(1);
    },
  );

  it.each(errorResponses.filter(({ status }) => status >= 429))(
    'retries $status: $body.reason',
    async (response) => {
      weatherResponses = [response, { body: madridBody }];

      expect((await createSource().fetchWeather(MADRID)).hours).toHaveLength(192);
    },
  );

  it('rejects after three attempts that return a non-JSON error', async () => {
    weatherResponses = [{ status: 502, body: '<html>Bad gateway</html>' }];

    await expect(createSource().fetchWeather(MADRID)).rejects.toThrow('502');

    expect(weatherRequestUrls).toHaveLength(3);
  });

  it('does not wait for a Retry-After beyond the timeout', async () => {
    weatherResponses = [{ status: 429, headers: { 'Retry-After': '3600' }, body: {} }];

    await expect(createSource().fetchWeather(MADRID)).rejects.toThrow('429');

    expect(weatherRequestUrls).toHaveLength(1);
  });

  it.each([
    ['a captive portal page', '<html>Sign in</html>'],
    ['imperial units', { ...madridBody, hourly_units: { wind_speed_10m: 'mp/h' } }],
    ['an unknown time zone', { ...madridBody, timezone: 'Mars/Olympus' }],
  ])('rejects %s', async (_, body) => {
    weatherResponses = [{ body }];

    await expect(createSource().fetchWeather(MADRID)).rejects.toMatchObject({ name: 'ZodError' });
  });
});

describe('Madrid forecast', () => {
  it.each([
    [36, 'wind', 'no_go'],
    [104, 'visibility', 'no_go'],
    [156, 'cloud', 'caution'],
  ])('evaluates hour %d by its %s as %s', async (index, factor, expectedVerdict) => {
    const { hours } = await loadMadridOutlook();

    expect(hours[index].checks[factor].verdict).toBe(expectedVerdict);
  });

  it('assigns the rain stamped 15:00 to the row from 14:00 to 15:00', async () => {
    const { hours } = await createSource().fetchWeather(MADRID);

    expect(hours.filter((hour) => hour.precipMm > 0)).toMatchObject([
      { time: '2027-03-27T13:00:00.000Z', precipMm: 1.2 },
    ]);
  });

  it('reads the gust from the end of the hour and the wind from its start', async () => {
    const { hours } = await createSource().fetchWeather(MADRID);

    expect(hours[0]).toMatchObject({ windKmh: 5.2, gustKmh: 6.3 });
  });

  it('treats a null visibility as Unknown and not as 0 km', async () => {
    const { hours } = await loadMadridOutlook();

    expect(hours[132]).toMatchObject({ verdict: 'unknown', hour: { visKm: null } });
  });

  it('skips 02:00 on the day of the DST transition', async () => {
    const { days, timeZone } = await loadMadridOutlook();
    const { formatTime } = createFormatter('en', DEFAULT_SETTINGS);

    const labels = days[3].hours.map(({ startMs }) => formatTime(startMs, timeZone));

    expect([...labels.slice(0, 3), labels.at(-1)]).toEqual(['00:00', '01:00', '03:00', '23:00']);
  });

  it('keeps each sunrise on its own date after the DST transition', async () => {
    const { days } = await loadMadridOutlook();

    expect([days[6].date, days[6].sunriseAt.slice(0, 10)]).toEqual(['2027-03-31', '2027-03-31']);
  });

  it.each([
    ['night', 0],
    ['day', 86_400],
  ])('has no sunrise or sunset during polar %s', async (_, daylightS) => {
    const daily = { time: [1805929200], sunrise: [1805929200], sunset: [1805929200 + daylightS] };
    weatherResponses = [{ body: { ...madridBody, daily } }];

    const { sunTimes } = await createSource().fetchWeather(MADRID);

    expect(sunTimes).toEqual([{ date: '2027-03-25', sunriseAt: null, sunsetAt: null }]);
  });
});

describe('NOAA Kp', () => {
  it('reads a time tag as UTC', async () => {
    expect(await createSource().fetchKpBins()).toEqual([
      { time: '2027-03-24T21:00:00.000Z', kp: 2.33 },
    ]);
  });

  it.each([
    [
      'the array-of-arrays shape',
      [
        ['time_tag', 'kp'],
        ['2027-03-24 21:00:00', '2.33'],
      ],
    ],
    ['the history product', [{ time_tag: '2027-03-24T21:00:00', Kp: 2.33 }]],
    ['an HTML page', '<html>Maintenance</html>'],
  ])('loads the forecast with a null Kp when NOAA returns %s', async (_, body) => {
    kpResponse = { body };

    const { current } = await loadMadridOutlook();

    expect(current).toMatchObject({ verdict: 'caution', hour: { windKmh: 5.2, kp: null } });
  });
});

describeWithCorpus('recorded responses', () => {
  function readRecording(fileName) {
    return JSON.parse(readFileSync(getCorpusPath('services/fixtures', fileName), 'utf8'));
  }

  /** The recordings have local ISO times at one fixed offset, and the client asks for Unix times. */
  function fetchRecordedWeather(fileName) {
    const body = readRecording(`weather/${fileName}`);
    const convertTimes = (times) =>
      times?.map((time) => Date.parse(`${time}Z`) / 1000 - body.utc_offset_seconds);
    body.hourly.time = convertTimes(body.hourly.time);
    for (const key of ['time', 'sunrise', 'sunset'])
      body.daily[key] = convertTimes(body.daily[key]);
    weatherResponses = [{ body }];
    return createSource().fetchWeather(MADRID);
  }

  it('parses every field of a metric forecast', async () => {
    const { hours } = await fetchRecordedWeather('forecast-all-fields-2026-10-03.json');

    expect(hours[1]).toEqual({
      time: '2026-10-02T23:00:00.000Z',
      windKmh: 8.3,
      gustKmh: 11.5,
      wind80mKmh: 26,
      wind120mKmh: 27.2,
      windDirectionDeg: 144,
      precipMm: 0,
      precipProbabilityPct: 0,
      visKm: 8.34,
      cloudPct: 48,
      tempC: 11.2,
      humidityPct: 90,
      weatherCode: 1,
      isNight: true,
    });
  });

  it('gives Caution for a night-time wind aloft that the power law misses', async () => {
    const { hours } = await fetchRecordedWeather('forecast-all-fields-2026-10-03.json');
    const conditions = { limits: buildDrone({ maxWindKmh: 25 }), heightM: 80, nowMs: 0 };

    expect(assessHour({ ...hours[1], kp: 2 }, conditions).verdict).toBe('caution');
  });

  it('keeps null and absent series unknown', async () => {
    const { hours } = await fetchRecordedWeather('forecast-null-values.json');

    expect(hours[0]).toMatchObject({ tempC: null, windKmh: null, visKm: null, weatherCode: null });
  });

  it('rejects the imperial forecast', async () => {
    await expect(fetchRecordedWeather('forecast-dst-toronto-2026-03.json')).rejects.toThrow(
      'wind_speed_10m',
    );
  });

  it.each([
    ['2026-08-21T11:00:00.000Z', 1.67],
    ['2026-08-21T13:00:00.000Z', 2.33],
    ['2026-08-24T02:00:00.000Z', 1.67],
    ['2026-08-24T03:00:00.000Z', null],
  ])('selects the Kp bin for %s by UTC time', async (time, expectedKp) => {
    kpResponse = { body: readRecording('kp/forecast-2026-08-21.json') };

    const [hour] = mergeKpBins([{ time }], await createSource().fetchKpBins());

    expect(hour.kp).toBe(expectedKp);
  });
});

import { HOUR_MS } from '@hoverbook/core/time';
import { screen } from '@testing-library/react-native';
import { buildDrone } from '../../../test/builders';
import { buildForecastSource } from '../../../test/forecast-builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { DEFAULT_SETTINGS, settingsValue } from '../settings/settings.schema';

const ROUTE = { name: 'Weather' };

function renderWeather({ hours, settings, modes } = {}) {
  return renderApp({
    route: ROUTE,
    modes,
    dependencies: hours && { forecastSource: buildForecastSource(hours) },
    seed(database) {
      database.getCollection(droneCollection).save(buildDrone());
      database.getValue(settingsValue).set({ ...DEFAULT_SETTINGS, ...settings });
    },
  });
}

it('explains which limits an hour exceeds', async () => {
  await renderWeather({ hours: { 15: { gustKmh: 35.6, precipMm: 0.8 } } });

  await pressButton(/^15:00, No-go/);

  expect(screen.getByText('Gusts and rain are over your Mini 4 Pro’s limits.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Gusts, 46 km/h, limit 38')).toBeOnTheScreen();
});

it('evaluates the hours again for another height', async () => {
  await renderWeather({ hours: { 12: { windKmh: 28 } } });

  await pressButton('Flight height: 60 m');
  await pressControl('radio', '120 m');
  await pressButton('Done');

  expect(await screen.findByLabelText(/^12:00, No-go, Wind 40 km\/h/)).toBeOnTheScreen();
});

it('says "Kp not checked" on a day beyond the Kp forecast', async () => {
  await renderWeather();

  await pressControl('radio', 'Sunday 21 February 2027');

  expect(screen.getByText('Kp not checked')).toBeOnTheScreen();
});

it('starts a later day at dawn', async () => {
  await renderWeather();

  await pressControl('radio', 'Wednesday 17 February 2027');

  expect(screen.getAllByLabelText(/^\d\d:00,/)[0]).toHaveAccessibleName(/^08:00/);
});

it('shows the hours before sunrise on request', async () => {
  await renderWeather();
  await pressControl('radio', 'Wednesday 17 February 2027');

  await pressButton('Show the hours before sunrise');

  expect(screen.getByLabelText(/^00:00, Go, Night/)).toBeOnTheScreen();
});

it('limits the current hour to Caution if the Kp request fails', async () => {
  await renderWeather({ modes: { kp: 'failing' } });

  expect(await screen.findByLabelText(/^09:00, Caution/)).toBeOnTheScreen();
});

it('shows values in the units of the pilot', async () => {
  await renderWeather({
    hours: {},
    settings: { windUnit: 'kt', distanceUnit: 'imperial' },
  });

  expect(
    await screen.findByLabelText(/^09:00, Go, Wind 6 kt, .*Visibility 15 mi/),
  ).toBeOnTheScreen();
});

it('links the credit to Open-Meteo', async () => {
  const app = await renderWeather();

  await pressControl('link', 'Weather data by Open-Meteo.com');

  expect(app.device.openedUrls).toEqual(['https://open-meteo.com/']);
});

it('shows a stale cached forecast with its fetch time after an offline restart', async () => {
  const app = await renderWeather();
  await app.setMode('network', 'offline');
  await app.advanceClock(3 * HOUR_MS);

  await app.restart({ route: ROUTE });

  expect(await screen.findByText(/from 16 Feb 2027, 09:41 \(3 h ago\)/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^12:00, Go/)).toBeOnTheScreen();
});

it('loads the forecast on a retry after a failure', async () => {
  const app = await renderWeather({ modes: { weather: 'failing' } });
  await app.setMode('weather', 'normal');

  await pressButton('Try again');

  expect(await screen.findByLabelText(/^09:00, Go/)).toBeOnTheScreen();
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import { screen } from '@testing-library/react-native';
import { buildDrone, buildFlight, buildWeatherSnapshot } from '../../../test/builders';
import { buildForecastSource } from '../../../test/forecast-builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';

const ROUTE = { name: 'Before' };

function renderHome({ hours, flight, modes } = {}) {
  return renderApp({
    route: ROUTE,
    modes,
    dependencies: hours && { forecastSource: buildForecastSource(hours) },
    seed(database) {
      database.getCollection(droneCollection).save(buildDrone());
      if (flight) database.getCollection(flightCollection).save(flight);
    },
  });
}

it('shows the verdict and when it changes', async () => {
  await renderHome();

  expect(await screen.findByLabelText('Go, Good until 13:00')).toBeOnTheScreen();
});

it('makes no request while the cached forecast is under an hour old', async () => {
  const app = await renderHome({ hours: {} });
  app.dependencies.forecastSource.fetchWeather.mockClear();
  await app.advanceClock(59 * MINUTE_MS);

  await app.restart();

  expect(await screen.findByText('Updated 09:41')).toBeOnTheScreen();
  expect(app.dependencies.forecastSource.fetchWeather).not.toHaveBeenCalled();
});

it('refreshes an open screen when the forecast is an hour old', async () => {
  const app = await renderHome();

  await app.advanceClock(HOUR_MS);

  expect(await screen.findByText('Updated 10:41')).toBeOnTheScreen();
});

it('loads the forecast when the network returns', async () => {
  const app = await renderHome({ modes: { network: 'offline' } });

  await app.setMode('network', 'normal');

  expect(await screen.findByText('Go')).toBeOnTheScreen();
});

it('gives no verdict from a cache that no longer covers the current hour', async () => {
  const app = await renderHome();
  await app.setMode('network', 'offline');

  await app.advanceClock(8 * DAY_MS);

  expect(await screen.findByText('No forecast available')).toBeOnTheScreen();
  expect(screen.queryByText('Go')).toBeNull();
});

it('leads a pilot without a drone to the drone form', async () => {
  const app = await renderApp();

  await pressButton('Add drone');

  expect(app.getRouteName()).toBe('DroneForm');
});

it('opens the last flight with its weather at take-off', async () => {
  await renderHome({
    flight: buildFlight({ weatherSnapshot: buildWeatherSnapshot() }),
  });

  await pressButton('Solar plant, Cobeña, Yesterday 16:20 · 27 min');

  expect(await screen.findByLabelText('Wind at 60 m: 14 km/h')).toBeOnTheScreen();
});

it.each([
  ['Zones', 'Zones'],
  ['Checklists', 'Checklists'],
  ['SORA', 'RiskAssessments'],
  ['Drones', 'Drones'],
])('opens the tool %s', async (label, expectedRouteName) => {
  const app = await renderHome();

  await pressButton(label);

  expect(app.getRouteName()).toBe(expectedRouteName);
});

import { DAY_MS, HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import { screen } from '@testing-library/react-native';
import { buildDrone, buildFlight, buildWeatherSnapshot } from '../../../test/builders';
import { buildForecastSource } from '../../../test/forecast-builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { DEFAULT_SETTINGS, settingsValue } from '../settings/settings.schema';

function renderWithDrone(route, { hours, settings, flight, modes } = {}) {
  return renderApp({
    route,
    modes,
    dependencies: hours && { forecastSource: buildForecastSource(hours) },
    seed(database) {
      database.getCollection(droneCollection).save(buildDrone());
      database.getValue(settingsValue).set({ ...DEFAULT_SETTINGS, ...settings });
      if (flight) database.getCollection(flightCollection).save(flight);
    },
  });
}

describe('Flight weather', () => {
  const route = { name: 'Weather' };

  it('explains which limits an hour exceeds', async () => {
    await renderWithDrone(route, { hours: { 15: { gustKmh: 35.6, precipMm: 0.8 } } });

    await pressButton(/^15:00, No-go/);

    expect(screen.getByText('Gusts and rain are over your Mini 4 Pro’s limits.')).toBeOnTheScreen();
    expect(screen.getByLabelText('Gusts, 46 km/h, limit 38')).toBeOnTheScreen();
  });

  it('judges the hours again for another height', async () => {
    await renderWithDrone(route, { hours: { 12: { windKmh: 28 } } });

    await pressButton('Flight height: 60 m');
    await pressControl('radio', '120 m');
    await pressButton('Done');

    expect(await screen.findByLabelText(/^12:00, No-go, Wind 40 km\/h/)).toBeOnTheScreen();
  });

  it('says "Kp not checked" on a day beyond the Kp forecast', async () => {
    await renderWithDrone(route);

    await pressControl('radio', 'Sunday 21 February 2027');

    expect(screen.getByText('Kp not checked')).toBeOnTheScreen();
  });

  it('starts a later day at dawn', async () => {
    await renderWithDrone(route);

    await pressControl('radio', 'Wednesday 17 February 2027');

    expect(screen.getAllByLabelText(/^\d\d:00,/)[0]).toHaveAccessibleName(/^08:00/);
  });

  it('shows the hours before sunrise on request', async () => {
    await renderWithDrone(route);
    await pressControl('radio', 'Wednesday 17 February 2027');

    await pressButton('Show the hours before sunrise');

    expect(screen.getByLabelText(/^00:00, Go, Night/)).toBeOnTheScreen();
  });

  it('limits the current hour to Caution if the Kp request fails', async () => {
    await renderWithDrone(route, { modes: { kp: 'failing' } });

    expect(await screen.findByLabelText(/^09:00, Caution/)).toBeOnTheScreen();
  });

  it('shows values in the units of the pilot', async () => {
    await renderWithDrone(route, {
      hours: {},
      settings: { windUnit: 'kt', distanceUnit: 'imperial' },
    });

    expect(
      await screen.findByLabelText(/^09:00, Go, Wind 6 kt, .*Visibility 15 mi/),
    ).toBeOnTheScreen();
  });

  it('links the credit to Open-Meteo', async () => {
    const app = await renderWithDrone(route);

    await pressControl('link', 'Weather data by Open-Meteo.com');

    expect(app.device.openedUrls).toEqual(['https://open-meteo.com/']);
  });

  it('shows a stale cached forecast with its fetch time after an offline restart', async () => {
    const app = await renderWithDrone(route);
    await app.setMode('network', 'offline');
    await app.advanceClock(3 * HOUR_MS);

    await app.restart({ route });

    expect(await screen.findByText(/from 16 Feb 2027, 09:41 \(3 h ago\)/)).toBeOnTheScreen();
    expect(screen.getByLabelText(/^12:00, Go/)).toBeOnTheScreen();
  });

  it('loads the forecast on a retry after a failure', async () => {
    const app = await renderWithDrone(route, { modes: { weather: 'failing' } });
    await app.setMode('weather', 'normal');

    await pressButton('Try again');

    expect(await screen.findByLabelText(/^09:00, Go/)).toBeOnTheScreen();
  });
});

describe('Before tab', () => {
  const route = { name: 'Before' };

  it('shows the verdict and when it changes', async () => {
    await renderWithDrone(route);

    expect(await screen.findByLabelText('Go, Good until 13:00')).toBeOnTheScreen();
  });

  it('makes no request while the cached forecast is under an hour old', async () => {
    const app = await renderWithDrone(route, { hours: {} });
    app.dependencies.forecastSource.fetchWeather.mockClear();
    await app.advanceClock(59 * MINUTE_MS);

    await app.restart();

    expect(await screen.findByText('Updated 09:41')).toBeOnTheScreen();
    expect(app.dependencies.forecastSource.fetchWeather).not.toHaveBeenCalled();
  });

  it('refreshes an open screen when the forecast is an hour old', async () => {
    const app = await renderWithDrone(route);

    await app.advanceClock(HOUR_MS);

    expect(await screen.findByText('Updated 10:41')).toBeOnTheScreen();
  });

  it('loads the forecast when the network returns', async () => {
    const app = await renderWithDrone(route, { modes: { network: 'offline' } });

    await app.setMode('network', 'normal');

    expect(await screen.findByText('Go')).toBeOnTheScreen();
  });

  it('gives no verdict from a cache that no longer covers the current hour', async () => {
    const app = await renderWithDrone(route);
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
    await renderWithDrone(route, {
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
    const app = await renderWithDrone(route);

    await pressButton(label);

    expect(app.getRouteName()).toBe(expectedRouteName);
  });
});

import { MINUTE_MS, SECOND_MS } from '@hoverbook/core/time';
import { screen, within } from '@testing-library/react-native';
import { droneCollection } from '../../src/features/drones/drone.schema';
import { flightCollection } from '../../src/features/flights/flight.schema';
import { buildDrone, TEST_NOW } from '../builders';
import { buildForecastSource } from '../forecast-builders';
import { renderApp } from '../renderApp';
import { pressButton } from '../user-actions';

function seedDrone(overrides = {}) {
  return (database) => database.getCollection(droneCollection).save(buildDrone(overrides));
}

async function startFlightFromHome(app) {
  await pressButton('Start flight');
  await app.swipe('start-flight');
  await pressButton('Start anyway');
}

it('acceptance check 1: the forecast loads on a fresh install without a sign-in prompt', async () => {
  await renderApp();

  await pressButton('Weather');

  expect(await screen.findByLabelText(/^09:00, Unknown, Wind 12 km\/h/)).toBeVisible();
  expect(screen.queryByText(/sign in|password/i)).toBeNull();
});

it('acceptance check 2: 25 km/h at 10 m is No-go at 60 m for a limit of 30 km/h', async () => {
  await renderApp({
    seed: seedDrone({ maxWindKmh: 30 }),
    dependencies: { forecastSource: buildForecastSource({ 12: { windKmh: 25 } }) },
  });

  await pressButton('Weather');

  const row = within(await screen.findByLabelText(/^12:00,/));
  expect(row.getByText('32')).toBeVisible();
  expect(row.getByText('No-go')).toBeVisible();
});

it('acceptance check 3: the weather screen shows "No forecast available" offline', async () => {
  const app = await renderApp({ seed: seedDrone(), modes: { network: 'offline' } });

  await pressButton('Weather');

  expect(app.getRouteName()).toBe('Weather');
  expect(await screen.findByRole('heading', { name: 'No forecast available' })).toBeVisible();
});

it('acceptance check 5: a second start is blocked with a message', async () => {
  const app = await renderApp({ seed: seedDrone() });
  await startFlightFromHome(app);
  await app.navigate('Before');

  await pressButton('Start flight');

  expect(await screen.findByText('A flight is already in progress')).toBeOnTheScreen();
  expect(app.readDatabase().getCollection(flightCollection).list()).toHaveLength(1);
});

it('acceptance check 6: the timer continues from the original startAt after a restart', async () => {
  const app = await renderApp({ seed: seedDrone() });
  await startFlightFromHome(app);
  await app.advanceClock(12 * MINUTE_MS + 48 * SECOND_MS);

  await app.restart({ route: { name: 'Flight' } });

  expect(await screen.findByLabelText('Flight time: 12:48')).toBeVisible();
  expect(app.readDatabase().getCollection(flightCollection).list()).toMatchObject([
    { status: 'in_progress', startAt: TEST_NOW },
  ]);
});

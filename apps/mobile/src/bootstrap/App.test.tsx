import { MINUTE_MS } from '@hoverbook/core/time';
import { fireEvent, screen } from '@testing-library/react-native';
import { buildRunningFlight } from '../../test/builders';
import { renderApp } from '../../test/renderApp';
import { pressButton, pressControl } from '../../test/user-actions';
import { flightCollection } from '../features/flights/flight.schema';
import { createServerServices } from './server-services';

const mockEvaluatedModules = [];
jest.mock('@firebase/app', () => {
  mockEvaluatedModules.push('@firebase/app');
  return jest.requireActual('@firebase/app');
});

it('takes a new pilot from no drone to a verdict to a logged flight', async () => {
  const app = await renderApp();
  await pressButton(/Add (your )?drone/);
  await pressButton(/^Choose your model/);
  fireEvent.changeText(screen.getByRole('searchbox'), 'mini 4 pro');
  await pressButton(/^DJI Mini 4 Pro/);
  await pressButton('Save drone');
  await screen.findByText('Go');
  await pressButton('Start flight');
  await app.swipe('start-flight');
  await pressButton(/anyway/);
  await app.advanceClock(12 * MINUTE_MS);
  await app.swipe('end-flight');
  await pressButton('Save flight');

  await app.restart({ route: { name: 'Logbook' } });

  expect(screen.getByLabelText('Mini 4 Pro: 12 min')).toBeOnTheScreen();
});

it.each(['Before', 'Logbook', 'Campus', 'More'])(
  'opens a running flight from the %s tab',
  async (tabName) => {
    const app = await renderApp({
      seed: (database) => database.getCollection(flightCollection).save(buildRunningFlight()),
    });
    await pressControl('tab', tabName);

    await pressButton('Flight in progress');

    expect(app.getRouteName()).toBe('Flight');
  },
);

it('does not evaluate Firebase for a pilot with no account', async () => {
  const { dependencies } = await renderApp();
  const settings = {
    firebase: { apiKey: 'key', projectId: 'demo-app', appId: 'app' },
    campusUrl: null,
    trafficUrl: null,
  };

  await renderApp({
    route: { name: 'Campus' },
    dependencies: createServerServices(settings, dependencies),
  });

  expect(mockEvaluatedModules).toEqual([]);
});

it('returns to the first tab when the pilot retries after a render error', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation();
  function BrokenMapView() {
    throw new Error('Simulated render error');
  }
  const app = await renderApp({
    route: { name: 'Zones' },
    dependencies: { MapView: BrokenMapView },
  });

  await pressButton('Try again');

  expect(app.getRouteName()).toBe('Before');
  consoleSpy.mockRestore();
});

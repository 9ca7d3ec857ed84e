import { SECOND_MS } from '@hoverbook/core/time';
import { COLORS_BY_SCHEME } from '@hoverbook/ui/tokens';
import { act, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { buildDrone, buildRunningFlight } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { buildAircraft } from './__fixtures__/aircraft-builder';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(() => Promise.resolve()),
}));

const LOW_AIRCRAFT = buildAircraft({ altitudeFt: 2900, speedKt: 95 });
const fetchAircraft = jest.fn();

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  jest.mocked(notificationAsync).mockClear();
  fetchAircraft.mockReset().mockResolvedValue([buildAircraft()]);
});

function renderRoute(name) {
  return renderApp({
    route: { name },
    dependencies: { trafficSource: { fetchAircraft } },
    seed(database) {
      database.getCollection(droneCollection).save(buildDrone());
      if (name === 'Flight') database.getCollection(flightCollection).save(buildRunningFlight());
    },
  });
}

/** Moves the app's clock by `elapsedS` and the timers by one poll interval. */
async function advanceClockAndPoll(app, elapsedS) {
  await app.advanceClock(elapsedS * SECOND_MS);
  await act(async () => jest.advanceTimersByTime(5 * SECOND_MS));
}

function getAircraftIconProps() {
  return screen.UNSAFE_getAllByProps({ name: 'airplane', size: 28 })[0].props;
}

describe('map screen', () => {
  it('lists an aircraft with its altitude, speed and position', async () => {
    await renderRoute('Traffic');

    expect(screen.getByLabelText('TEST1, 7,400 ft · 230 kt, 4 km N')).toBeOnTheScreen();
  });

  it('rotates the north-east icon to the heading of 180°', async () => {
    await renderRoute('Traffic');

    expect(getAircraftIconProps().style).toEqual({ transform: [{ rotate: '135deg' }] });
  });

  it('highlights a low aircraft by the elevation of the cached forecast', async () => {
    fetchAircraft.mockResolvedValue([LOW_AIRCRAFT]);

    await renderRoute('Traffic');

    expect(screen.getByLabelText(/^TEST1, Low and approaching/)).toBeOnTheScreen();
  });

  it('centres the map on a selected aircraft', async () => {
    const app = await renderRoute('Traffic');

    await pressButton(/^TEST1/);

    expect(app.getMapProps().camera.center.lat).toBeCloseTo(40.6072, 4);
  });

  it('turns an aircraft grey 60 s after the feed dropped it', async () => {
    const app = await renderRoute('Traffic');
    fetchAircraft.mockResolvedValue([]);

    await advanceClockAndPoll(app, 61);

    expect(getAircraftIconProps().tintColor).toBe(COLORS_BY_SCHEME.light.neutral.solid);
  });

  it('keeps ageing aircraft while the feed is down', async () => {
    const app = await renderRoute('Traffic');
    fetchAircraft.mockRejectedValue(new Error('HTTP 503'));

    await advanceClockAndPoll(app, 75);

    expect(screen.getByLabelText(/^TEST1, .*75 s ago/)).toBeOnTheScreen();
  });

  it('shows "Traffic unavailable" and no aircraft after 120 s without the feed', async () => {
    const app = await renderRoute('Traffic');
    fetchAircraft.mockRejectedValue(new Error('HTTP 503'));

    await advanceClockAndPoll(app, 121);

    expect(screen.getByText('Traffic unavailable')).toBeOnTheScreen();
    expect(screen.queryByText(/TEST1|None detected/)).toBeNull();
  });

  it('qualifies an empty result', async () => {
    fetchAircraft.mockResolvedValue([]);

    await renderRoute('Traffic');

    expect(screen.getByText('None detected')).toBeOnTheScreen();
    expect(screen.getByText(/Many aircraft do not transmit/)).toBeOnTheScreen();
  });
});

describe('polling', () => {
  it.each([
    ['visible', 1, () => undefined],
    ['covered by another screen', 0, (app) => app.navigate('Drones')],
    ['in the background', 0, (app) => app.setAppState('background')],
  ])('while %s makes %d requests in 5 s', async (_, expectedCount, changeVisibility) => {
    const app = await renderRoute('Traffic');
    await changeVisibility(app);
    fetchAircraft.mockClear();

    await advanceClockAndPoll(app, 5);

    expect(fetchAircraft).toHaveBeenCalledTimes(expectedCount);
  });
});

describe('flight in progress', () => {
  it('shows the nearest low aircraft', async () => {
    fetchAircraft.mockResolvedValue([LOW_AIRCRAFT]);

    await renderRoute('Flight');

    expect(screen.getByLabelText('Low aircraft 4 km N, TEST1 · approaching')).toBeOnTheScreen();
  });

  it('plays one haptic for each of two aircraft over three polls', async () => {
    fetchAircraft.mockResolvedValue([LOW_AIRCRAFT]);
    const app = await renderRoute('Flight');
    fetchAircraft.mockResolvedValue([LOW_AIRCRAFT, { ...LOW_AIRCRAFT, id: 'f00002' }]);

    await advanceClockAndPoll(app, 5);
    await advanceClockAndPoll(app, 5);

    expect(notificationAsync).toHaveBeenCalledTimes(2);
  });

  it('shows "Traffic unavailable" if the feed is down', async () => {
    fetchAircraft.mockRejectedValue(new Error('HTTP 503'));

    await renderRoute('Flight');

    expect(screen.getByText('Traffic unavailable')).toBeOnTheScreen();
  });
});

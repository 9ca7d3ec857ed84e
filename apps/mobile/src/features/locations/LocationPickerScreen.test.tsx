import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import { fireEvent, screen, userEvent } from '@testing-library/react-native';
import { createFakeGps } from '../../../dev/fakeGps';
import { buildDrone, TEST_NOW } from '../../../test/builders';
import { renderApp, type RenderAppOptions, type RenderedApp } from '../../../test/renderApp';
import { pressButton } from '../../../test/user-actions';
import type { Database } from '../../storage/database';
import { droneCollection } from '../drones/drone.schema';
import { locationSelectionValue } from './location.schema';
import { savedSiteCollection } from './saved-site.schema';

const OLIVE_GROVE = { name: 'Olive grove', lat: 40.1262, lon: -3.4378 };

function renderPicker(options: RenderAppOptions = {}) {
  return renderApp({ route: { name: 'LocationPicker' }, ...options });
}

function seedSite(database: Database) {
  database.getCollection(savedSiteCollection).create(OLIVE_GROVE);
}

function seedDrone(database: Database) {
  database.getCollection(droneCollection).save(buildDrone());
}

function enterQuery(query: string) {
  fireEvent.changeText(screen.getByLabelText('Town or coordinates'), query);
}

async function selectToledo() {
  enterQuery('toledo');
  await pressButton(/^Toledo, Spain/);
}

function readPin(app: RenderedApp) {
  return app.readDatabase().getValue(locationSelectionValue).get().pin;
}

function readSites(app: RenderedApp) {
  return app.readDatabase().getCollection(savedSiteCollection).list();
}

describe('the current location', () => {
  it('is the GPS position on a fresh install', async () => {
    await renderPicker();

    expect(screen.getByText('Your GPS position · 40.5712, −3.5310')).toBeOnTheScreen();
  });

  it.each(['denied', 'failing', 'slow'] as const)('is Madrid while GPS is %s', async (gps) => {
    await renderPicker({ modes: { gps } });

    expect(screen.getByText('Default location · 40.4168, −3.7038')).toBeOnTheScreen();
  });

  it('is labelled as the last known position once the fix is old', async () => {
    const app = await renderPicker();

    await app.setMode('gps', 'failing');
    await app.advanceClock(6 * MINUTE_MS);

    expect(screen.getByText(/^Last known position/)).toBeOnTheScreen();
  });

  it('is the last pin on the next day if location is denied', async () => {
    const app = await renderPicker({ modes: { gps: 'denied' } });
    await selectToledo();

    await app.advanceClock(24 * HOUR_MS);
    await app.restart({ route: { name: 'LocationPicker' } });

    expect(screen.getByText(/^Your last pin · 39\.8/)).toBeOnTheScreen();
  });

  it('follows GPS after access is granted in the system settings', async () => {
    const app = await renderPicker({ modes: { gps: 'denied' } });

    await app.setAppState('background');
    await app.setMode('gps', 'normal');
    await app.setAppState('active');

    expect(await screen.findByText(/^Your GPS position/)).toBeOnTheScreen();
  });
});

describe('choosing a location', () => {
  it('pins a town under its name', async () => {
    const app = await renderPicker();

    await selectToledo();

    expect(readPin(app)).toMatchObject({ name: 'Toledo', lat: expect.closeTo(39.86, 1) });
  });

  it('returns to the previous screen', async () => {
    const app = await renderPicker();

    await selectToledo();

    expect(app.getRouteName()).toBe('Before');
  });

  it('stays open and reports a failed save', async () => {
    const app = await renderPicker({ modes: { storage: 'failing' } });

    await selectToledo();

    expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
    expect(app.getRouteName()).toBe('LocationPicker');
  });

  it('pins coordinates typed with decimal commas', async () => {
    const app = await renderPicker();

    enterQuery('40,1262 -3,4378');
    await pressButton(/^40\.1262, −3\.4378/);

    expect(readPin(app)).toEqual({ lat: 40.1262, lon: -3.4378, name: null });
  });

  it('explains ambiguous coordinates', async () => {
    await renderPicker();

    enterQuery('40,5,3');

    expect(screen.getByText(/^The commas can be read two ways/)).toBeOnTheScreen();
  });

  it('pins the point pressed on the map', async () => {
    const app = await renderPicker();

    await pressButton(/^Choose on map/);
    await app.pressMap({ lat: 40.6, lon: -3.5 });
    await pressButton('Use this location');

    expect(readPin(app)).toEqual({ lat: 40.6, lon: -3.5, name: null });
  });

  it('switches from a pin back to GPS', async () => {
    const app = await renderPicker();
    await selectToledo();
    await app.navigate('LocationPicker');

    await pressButton(/^Use my location/);
    await app.navigate('LocationPicker');

    expect(screen.getByText(/^Your GPS position/)).toBeOnTheScreen();
  });

  it('opens the system settings if location access is blocked', async () => {
    const app = await renderPicker({ modes: { gps: 'denied' } });

    await pressButton(/^Use my location/);

    expect(app.device.openedUrls).toEqual(['app-settings:']);
  });

  it('finds towns after a failed load is retried', async () => {
    const app = await renderPicker({ modes: { assets: 'failing' } });
    enterQuery('toledo');

    await app.setMode('assets', 'normal');
    await pressButton('Try again');

    expect(await screen.findByRole('button', { name: /^Toledo, Spain/ })).toBeOnTheScreen();
  });
});

describe('saved sites', () => {
  it('saves the current location under the typed name', async () => {
    const app = await renderPicker();

    await pressButton('Save site');
    await userEvent.paste(screen.getByLabelText('Site name'), 'Solar plant');
    await pressButton('Save');

    expect(readSites(app)).toMatchObject([{ name: 'Solar plant', lat: 40.5712, lon: -3.531 }]);
  });

  it('pins a site found by its name', async () => {
    const app = await renderPicker({ seed: seedSite });

    enterQuery('grove');
    await pressButton(/^Olive grove/);

    expect(readPin(app)).toMatchObject({ lat: 40.1262, lon: -3.4378 });
  });

  it('renames a site', async () => {
    const app = await renderPicker({ seed: seedSite });

    await pressButton('Actions for Olive grove');
    await pressButton('Rename');
    await userEvent.paste(screen.getByLabelText('Site name'), 'North grove');
    await pressButton('Save');

    expect(readSites(app)).toMatchObject([{ name: 'North grove' }]);
  });

  it('deletes a site after confirmation', async () => {
    const app = await renderPicker({ seed: seedSite });

    await pressButton('Actions for Olive grove');
    await pressButton('Delete');
    await pressButton('Delete');

    expect(readSites(app)).toEqual([]);
  });
});

describe('the notice on the Before tab', () => {
  it.each([
    ['denied', 'Location access is off. Showing Madrid.'],
    ['failing', 'No GPS position. Showing Madrid.'],
    ['slow', 'Finding your position. Showing Madrid.'],
  ] as const)('explains the fallback while GPS is %s', async (gps, expectedText) => {
    await renderApp({ modes: { gps } });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  it('warns about an approximate position', async () => {
    const fix = { lat: 40.5, lon: -3.5, accuracyM: 3000, timestampMs: Date.parse(TEST_NOW) };
    const gps = { ...createFakeGps(Date.now), getCurrentFix: async () => fix };

    await renderApp({ dependencies: { gps } });

    expect(screen.getByText(/^Your position may be off by 3 km/)).toBeOnTheScreen();
  });
});

describe('the location field of a form', () => {
  const route = { name: 'FlightForm' } as const;

  it('takes a town and leaves the current location unchanged', async () => {
    const app = await renderApp({ route, seed: seedDrone });

    await pressButton(/^Location/);
    await selectToledo();

    expect(screen.getByRole('button', { name: /^Location.*Toledo/ })).toBeOnTheScreen();
    expect(readPin(app)).toBeNull();
  });

  it('never takes a fallback for the GPS position', async () => {
    await renderApp({ route, seed: seedDrone, modes: { gps: 'failing' } });

    await pressButton(/^Location/);
    await pressButton(/^Use my location/);

    expect(await screen.findByText(/^Couldn’t get your position/)).toBeOnTheScreen();
  });
});

import { act, screen } from '@testing-library/react-native';
import { buildDrone, buildFlight } from '../../../test/builders';
import { renderApp } from '../../../test/renderApp';
import { pressButton, pressControl } from '../../../test/user-actions';
import { buildZone, createSquare, createZoneAssets } from '../../../test/zone-builders';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';

const CONTROL_ZONE = buildZone({ floor: { heightM: 60, reference: 'ground' } });
const CONTROL_ZONE_ROW = 'CTR Test, Controlled airspace · from 60 m, Inside';

function renderZones(zones, options = {}) {
  return renderApp({
    route: { name: 'Zones' },
    dependencies: { assets: createZoneAssets(zones) },
    ...options,
  });
}

const getLayerFeatures = (app, layerId) =>
  app.getMapProps().layers.find(({ id }) => id === layerId).data.features;

describe('the list', () => {
  it('shows the zones at the GPS position while offline', async () => {
    await renderZones([CONTROL_ZONE], { modes: { network: 'offline' } });

    expect(await screen.findByRole('button', { name: CONTROL_ZONE_ROW })).toBeOnTheScreen();
    expect(screen.getByText('1 restriction within 5 km')).toBeOnTheScreen();
  });

  it('shows the distance from a long-pressed point to the boundary', async () => {
    const app = await renderZones([CONTROL_ZONE]);

    await app.longPressMap({ lat: 40.48, lon: -3.55 });

    expect(await screen.findByText('2.2 km')).toBeOnTheScreen();
  });

  it('opens the glossary entry from a citation', async () => {
    await renderZones([CONTROL_ZONE]);

    await pressControl('link', 'Open the rule: RD 517/2024, art. 42.2');

    expect(await screen.findByText('Controlled airspace and FIZ (Spain)')).toBeOnTheScreen();
  });

  it('keeps a zone above 120 m in a collapsed group', async () => {
    await renderZones([buildZone({ floor: { heightM: 305, reference: 'ground' } })]);
    expect(await screen.findByText('Nothing mapped up to 120 m')).toBeOnTheScreen();
    expect(screen.queryByText('CTR Test')).toBeNull();

    await pressButton('1 zone starts above 120 m');

    expect(screen.getByText('CTR Test')).toBeOnTheScreen();
  });

  it('falls back to Madrid when location permission is denied', async () => {
    await renderZones([], { modes: { gps: 'denied' } });

    expect(await screen.findByText('Madrid · 40.4168, −3.7038')).toBeOnTheScreen();
  });

  it('says that zones were not checked when the data fails to load, and retries', async () => {
    const app = await renderApp({ route: { name: 'Zones' }, modes: { assets: 'failing' } });
    expect(await screen.findByText('Zones not checked')).toBeOnTheScreen();

    await app.setMode('assets', 'normal');
    await pressButton('Try again');

    expect(await screen.findByText('Data coverage')).toBeOnTheScreen();
  });
});

describe("a zone's detail", () => {
  beforeEach(async () => {
    await renderZones([CONTROL_ZONE]);
    await pressButton(CONTROL_ZONE_ROW);
  });

  it('says what the pilot must do', async () => {
    expect(await screen.findByText(/^Fly in sight, no higher than 60 m/)).toBeOnTheScreen();
  });

  it('shows a reliable limit and refers to the official map for the other', async () => {
    expect(await screen.findByText('60 m above ground')).toBeOnTheScreen();
    expect(screen.getByText('See the official map')).toBeOnTheScreen();
  });
});

describe('an empty list', () => {
  it('does not read as permission to fly', async () => {
    await renderZones([]);

    expect(await screen.findByText(/^This doesn’t mean you can fly/)).toBeOnTheScreen();
    expect(
      screen.getByText('Not checked: NOTAMs, urban and infrastructure zones.'),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Data from 26 Nov 2026/)).toBeOnTheScreen();
  });

  it('links to the official map', async () => {
    const app = await renderZones([]);

    await pressButton('Official map: Test map');

    expect(app.device.openedUrls).toEqual(['https://example.com/map']);
  });

  it('counts only the types that both sides of a border have', async () => {
    const app = await renderZones([]);

    await app.longPressMap({ lat: 40.55, lon: -3.02 });

    expect(await screen.findByText('Only partly checked here')).toBeOnTheScreen();
    expect(screen.getByText('Checked: aerodromes, heliports.')).toBeOnTheScreen();
  });

  it('says that there is no data outside the covered countries', async () => {
    const app = await renderZones([]);

    await app.longPressMap({ lat: -33.9, lon: 18.4 });

    expect(await screen.findByText('No zone data here')).toBeOnTheScreen();
  });
});

describe('the map', () => {
  it('draws the geometry that the query tests', async () => {
    const app = await renderZones([CONTROL_ZONE]);

    expect(getLayerFeatures(app, 'controlled')).toMatchObject([
      { geometry: { coordinates: [[createSquare(-3.6, 40.5, 0.1)]] } },
    ]);
  });

  it('hides a layer but keeps its zones in the list', async () => {
    const app = await renderZones([CONTROL_ZONE]);

    await pressButton('Legend and layers');
    await pressControl('switch', 'Controlled airspace');
    await pressButton('Close');

    expect(getLayerFeatures(app, 'controlled')).toEqual([]);
    expect(await screen.findByText('CTR Test')).toBeOnTheScreen();
  });

  it('shows a zoom hint when the viewport is too large to draw', async () => {
    const app = await renderZones([CONTROL_ZONE]);
    const bounds = { southWest: { lat: 35, lon: -10 }, northEast: { lat: 45, lon: 4 } };

    await act(async () =>
      app.getMapProps().onViewportChange({ center: { lat: 40, lon: -3 }, zoom: 4, bounds }),
    );

    expect(screen.getByText('Zoom in to see all zones')).toBeOnTheScreen();
  });
});

it('opens the map from the zone line of the Before tab', async () => {
  const app = await renderZones([CONTROL_ZONE], { route: undefined });

  await pressButton('Inside CTR Test');

  expect(app.getRouteName()).toBe('Zones');
});

it("expands a flight's zones beyond the first three", async () => {
  const restrictions = [1, 2, 3, 4].map((number) => ({
    name: `Area ${number}`,
    type: 'restricted',
    distanceM: number,
    ruleRef: 'restricted-area',
  }));
  const drone = buildDrone();
  const flight = buildFlight({
    droneId: drone.id,
    zoneSnapshot: { restrictions, coveredTypes: [], dataDate: null },
  });
  await renderZones([], {
    route: { name: 'FlightDetail', params: { flightId: flight.id } },
    seed(database) {
      database.getCollection(droneCollection).save(drone);
      database.getCollection(flightCollection).save(flight);
    },
  });
  expect(screen.queryByText('Area 4')).toBeNull();

  await pressButton('Show all 4');

  expect(screen.getByText('Area 4')).toBeOnTheScreen();
});

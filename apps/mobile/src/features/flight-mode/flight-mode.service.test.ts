import { HOUR_MS, MINUTE_MS } from '@hoverbook/core/time';
import { buildWeatherSnapshot, TEST_NOW } from '../../../test/builders';
import { buildForecast } from '../../../test/forecast-builders';
import { createMemoryStorage, createTestDatabase } from '../../../test/memory-storage';
import { createRunContent } from '../checklists/checklist-run.rules';
import { checklistRunCollection } from '../checklists/checklist.schema';
import { createDefaultTemplates } from '../checklists/default-templates';
import { flightCollection } from '../flights/flight.schema';
import { createClosingValues } from './closing-form.rules';
import { closingDraftValue } from './flight-mode.schema';
import {
  completeFlight,
  confirmSite,
  endFlight,
  fillMissingSnapshots,
  startFlight,
} from './flight-mode.service';

const START_MS = Date.parse(TEST_NOW);
const ZONE_SNAPSHOT = { restrictions: [], coveredTypes: ['aerodrome'], dataDate: '2027-01-01' };
const BRIEFING = {
  droneId: 'drone',
  site: { lat: 40.5712, lon: -3.531, name: 'Near Cobeña' },
  isSiteConfirmed: true,
  operationType: 'open',
  weatherSnapshot: buildWeatherSnapshot(),
  zoneSnapshot: ZONE_SNAPSHOT,
  checklistRunIds: [],
  riskAssessmentId: null,
  acknowledgedWarnings: [],
};

let storage;
let database;

beforeEach(() => {
  storage = createMemoryStorage();
  database = createTestDatabase({ storage });
});

function readStoredFlights() {
  return createTestDatabase({ storage }).getCollection(flightCollection).list();
}

function startTestFlight(overrides = {}) {
  return startFlight(database, { ...BRIEFING, ...overrides }, START_MS);
}

function landTestFlight(durationMs) {
  endFlight(database, startTestFlight().id, START_MS + durationMs);
  return readStoredFlights()[0];
}

function createPreFlightRun() {
  const [template] = createDefaultTemplates('en');
  return database
    .getCollection(checklistRunCollection)
    .create(createRunContent(template, null, START_MS));
}

describe('startFlight', () => {
  it('stores a flight in progress in the time zone of its site', () => {
    startTestFlight({ site: { lat: 28.1, lon: -15.4, name: 'Las Palmas' } });

    expect(readStoredFlights()).toMatchObject([
      { status: 'in_progress', startAt: TEST_NOW, endAt: null, timeZone: 'Atlantic/Canary' },
    ]);
  });

  it('does not start a second flight', () => {
    startTestFlight();

    expect(startTestFlight()).toBeNull();
    expect(readStoredFlights()).toHaveLength(1);
  });

  it('does not start a second flight while the closing form of the first is unsaved', () => {
    landTestFlight(MINUTE_MS);

    expect(startTestFlight()).toBeNull();
  });

  it.each([0, 1, 2])(
    'logs one flight with its checklist after a crash at write %d',
    (writeCount) => {
      const run = createPreFlightRun();
      storage.records.remainingWriteCount = writeCount;
      expect(() => startTestFlight({ checklistRunIds: [run.id] })).toThrow(
        'Simulated write failure',
      );
      storage.records.remainingWriteCount = Infinity;
      database = createTestDatabase({ storage });

      startTestFlight({ checklistRunIds: [run.id] });
      endFlight(database, readStoredFlights()[0].id, START_MS + MINUTE_MS);
      const [flight] = readStoredFlights();
      completeFlight(database, flight, createClosingValues(flight));

      expect(readStoredFlights()).toMatchObject([
        { status: 'completed', checklistRunIds: [run.id] },
      ]);
      expect(database.getCollection(checklistRunCollection).get(run.id).flightId).toBe(flight.id);
    },
  );
});

describe('data that arrives after take-off', () => {
  function fillWeather(flight, fetchedAt) {
    const forecast = buildForecast({}, { fetchedAt });
    fillMissingSnapshots(database, flight, { forecast, heightM: 60, zoneSnapshot: null });
    return readStoredFlights()[0].weatherSnapshot;
  }

  it('stores a late Go forecast with the verdict Unknown', () => {
    const flight = startTestFlight({ weatherSnapshot: null });

    expect(fillWeather(flight, '2027-02-16T08:41:08.000Z')).toMatchObject({
      verdict: 'unknown',
      wind10mKmh: 8,
    });
  });

  it('ignores a forecast that arrives more than five minutes late', () => {
    const flight = startTestFlight({ weatherSnapshot: null });

    expect(fillWeather(flight, '2027-02-16T08:46:01.000Z')).toBeNull();
  });

  it('keeps the weather that the briefing showed', () => {
    expect(fillWeather(startTestFlight(), '2027-02-16T08:41:08.000Z')).toEqual(
      BRIEFING.weatherSnapshot,
    );
  });

  it('stores a late zone query', () => {
    const flight = startTestFlight({ zoneSnapshot: null });

    fillMissingSnapshots(database, flight, {
      forecast: null,
      heightM: 60,
      zoneSnapshot: ZONE_SNAPSHOT,
    });

    expect(readStoredFlights()[0].zoneSnapshot).toEqual(ZONE_SNAPSHOT);
  });

  it('drops the snapshots of a fallback site that is far from the GPS fix', () => {
    confirmSite(database, startTestFlight(), { lat: 37.39, lon: -5.99, name: 'Sevilla' });

    expect(readStoredFlights()).toMatchObject([
      { placeName: 'Sevilla', weatherSnapshot: null, zoneSnapshot: null },
    ]);
  });

  it('keeps the snapshots if the GPS fix confirms the site', () => {
    confirmSite(database, startTestFlight(), { ...BRIEFING.site, lat: 40.5713 });

    expect(readStoredFlights()).toMatchObject([
      { weatherSnapshot: BRIEFING.weatherSnapshot, zoneSnapshot: ZONE_SNAPSHOT },
    ]);
  });
});

describe('endFlight', () => {
  it('keeps the endAt of the first swipe', () => {
    const flight = landTestFlight(20 * MINUTE_MS);

    endFlight(database, flight.id, START_MS + HOUR_MS);

    expect(readStoredFlights()[0].endAt).toBe('2027-02-16T09:01:00.000Z');
  });

  it('ends at startAt if the clock was set back', () => {
    expect(landTestFlight(-HOUR_MS).endAt).toBe(TEST_NOW);
  });
});

describe('completeFlight', () => {
  it('rounds the duration up to whole minutes', () => {
    const flight = landTestFlight(20 * MINUTE_MS + 1000);

    completeFlight(database, flight, createClosingValues(flight));

    expect(readStoredFlights()).toMatchObject([{ status: 'completed', durationMin: 21 }]);
  });

  it('keeps the draft if the flight cannot be written', () => {
    const flight = landTestFlight(MINUTE_MS);
    const draft = {
      flightId: flight.id,
      values: { ...createClosingValues(flight), remarks: 'Gusty' },
    };
    database.getValue(closingDraftValue).set(draft);
    storage.records.remainingWriteCount = 0;

    expect(() => completeFlight(database, flight, draft.values)).toThrow('Simulated write failure');

    expect(createTestDatabase({ storage }).getValue(closingDraftValue).get()).toEqual(draft);
  });
});

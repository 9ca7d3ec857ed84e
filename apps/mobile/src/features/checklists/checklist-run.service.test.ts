import { buildFlight, TEST_NOW } from '../../../test/builders';
import { buildRun, buildTemplate } from '../../../test/checklist-builders';
import { createMemoryStorage, createTestDatabase } from '../../../test/memory-storage';
import { flightCollection } from '../flights/flight.schema';
import {
  attachRunsToFlight,
  detachRunsFromFlight,
  removeFlightRuns,
  removeRun,
  saveItemToggle,
} from './checklist-run.service';
import { checklistRunCollection } from './checklist.schema';

const NOW_MS = Date.parse(TEST_NOW);
const POST_FLIGHT_TOGGLE = { template: buildTemplate({ phase: 'post' }), flightId: 'flight' };

let storage;
let database;

beforeEach(() => {
  storage = createMemoryStorage();
  database = createTestDatabase({ storage });
  database.getCollection(flightCollection).save(buildFlight({ id: 'flight' }));
});

function toggleItem(itemId, overrides = {}) {
  saveItemToggle(database, {
    template: buildTemplate(),
    flightId: null,
    itemId,
    nowMs: NOW_MS,
    ...overrides,
  });
}

function saveRun(overrides) {
  return database.getCollection(checklistRunCollection).save(buildRun(overrides));
}

function readStoredRuns() {
  return createTestDatabase({ storage }).getCollection(checklistRunCollection).list();
}

function readStoredFlight() {
  return createTestDatabase({ storage }).getCollection(flightCollection).get('flight');
}

describe('saveItemToggle', () => {
  it('stores consecutive checks in one run', () => {
    toggleItem('propellers');
    toggleItem('battery');

    expect(readStoredRuns()).toMatchObject([{ checked: ['propellers', 'battery'] }]);
  });

  it('keeps the items that the template had at the first check', () => {
    toggleItem('propellers');

    toggleItem('battery', { template: buildTemplate({ items: [] }) });

    expect(readStoredRuns()[0].items.map(({ text }) => text)).toEqual([
      'Propellers',
      'Battery',
      'Lights',
    ]);
  });

  it('starts a new run after the previous one expires', () => {
    toggleItem('propellers');

    toggleItem('battery', { nowMs: Date.parse('2027-02-17T08:41:00Z') });

    expect(readStoredRuns()).toMatchObject([{ checked: ['propellers'] }, { checked: ['battery'] }]);
  });

  it('leaves a pre-flight run unchanged after take-off', () => {
    saveRun({ flightId: 'flight', checked: ['propellers'] });

    toggleItem('battery');

    expect(readStoredRuns()[0].checked).toEqual(['propellers']);
  });

  it('links a post-flight run to its flight once', () => {
    toggleItem('propellers', POST_FLIGHT_TOGGLE);
    toggleItem('battery', POST_FLIGHT_TOGGLE);

    expect(readStoredFlight().checklistRunIds).toEqual([readStoredRuns()[0].id]);
  });

  it('repairs the link after a failure between the two writes', () => {
    storage.records.remainingWriteCount = 1;
    expect(() => toggleItem('propellers', POST_FLIGHT_TOGGLE)).toThrow();
    storage.records.remainingWriteCount = Infinity;

    toggleItem('battery', POST_FLIGHT_TOGGLE);

    expect(readStoredRuns()).toMatchObject([
      { id: readStoredFlight().checklistRunIds[0], checked: ['propellers', 'battery'] },
    ]);
  });
});

describe('attachRunsToFlight', () => {
  it('sets flightId only on runs without one', () => {
    saveRun({ id: 'unattached' });
    saveRun({ id: 'attached', flightId: 'earlier-flight' });

    attachRunsToFlight(database, ['unattached', 'attached', 'deleted'], 'flight');

    expect(readStoredRuns().map(({ flightId }) => flightId)).toEqual(['flight', 'earlier-flight']);
  });
});

describe('detachRunsFromFlight', () => {
  it('keeps only the pre-flight run, without a flight', () => {
    saveRun({ flightId: 'flight' });
    saveRun({ flightId: 'flight', phase: 'post' });

    detachRunsFromFlight(database, readStoredFlight());

    expect(readStoredRuns()).toMatchObject([{ phase: 'pre', flightId: null }]);
  });
});

describe('removeFlightRuns', () => {
  it('keeps the runs of other flights', () => {
    saveRun({ flightId: 'flight' });
    saveRun({ flightId: 'other-flight' });

    removeFlightRuns(database, readStoredFlight());

    expect(readStoredRuns()).toMatchObject([{ flightId: 'other-flight' }]);
  });
});

describe('removeRun', () => {
  it('removes the run and its id in the flight', () => {
    toggleItem('propellers', POST_FLIGHT_TOGGLE);

    removeRun(database, readStoredRuns()[0]);

    expect(readStoredRuns()).toEqual([]);
    expect(readStoredFlight().checklistRunIds).toEqual([]);
  });
});

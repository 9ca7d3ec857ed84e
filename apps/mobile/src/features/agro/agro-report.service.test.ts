import { createMemoryStorage, createTestDatabase } from '../../../test/memory-storage';
import { TEST_FORMATTERS } from '../../../test/pdf';
import { droneCollection } from '../drones/drone.schema';
import { flightCollection } from '../flights/flight.schema';
import { DEFAULT_SETTINGS } from '../settings/settings.schema';
import { AGRO_DRONE, buildAgroFlight, buildAgroReport } from './__fixtures__/agro-builders';
import { createDraftFromReport } from './agro-draft.rules';
import { agroDraftsValue } from './agro-draft.schema';
import { agroReportCollection } from './agro-report.schema';
import {
  detachFlightFromReports,
  linkFlightToReport,
  readJobFlights,
  saveDraft,
  saveReport,
} from './agro-report.service';

const report = buildAgroReport();

function createDatabaseWithDraft() {
  const storage = createMemoryStorage();
  const database = createTestDatabase({ storage });
  database.getCollection(droneCollection).save(AGRO_DRONE);
  database.getCollection(flightCollection).save(buildAgroFlight());
  saveDraft(database, createDraftFromReport(report, DEFAULT_SETTINGS, TEST_FORMATTERS.en));
  return { storage, database };
}

/** Returns the database as it opens after a save that failed after `writeCount` writes. */
function interruptSave(writeCount: number) {
  const { storage, database } = createDatabaseWithDraft();
  storage.records.remainingWriteCount = writeCount;
  expect(() => saveReport(database, report)).toThrow('Simulated write failure');
  storage.records.remainingWriteCount = Number.POSITIVE_INFINITY;
  return createTestDatabase({ storage });
}

describe('saveReport', () => {
  it('removes the draft', () => {
    const { database } = createDatabaseWithDraft();

    saveReport(database, report);

    expect(database.getValue(agroDraftsValue).get()).toEqual([]);
  });

  it.each([0, 1])('keeps the draft if it fails after %i writes', (writeCount) => {
    const drafts = interruptSave(writeCount).getValue(agroDraftsValue).get();

    expect(drafts).toMatchObject([{ grower: 'Test Farm' }]);
  });

  it.each([0, 1])('stores one report if it is retried after %i writes', (writeCount) => {
    const database = interruptSave(writeCount);

    saveReport(database, report);

    expect(database.getCollection(agroReportCollection).list()).toHaveLength(1);
  });
});

describe('readJobFlights', () => {
  it('follows an edit of the flight', () => {
    const { database } = createDatabaseWithDraft();

    database.getCollection(flightCollection).update('agro-flight', { placeName: 'Corrected' });

    expect(readJobFlights(database, report.flightSnapshots)[0].placeName).toBe('Corrected');
  });

  it('keeps the recorded serial number if the drone is unreadable', () => {
    const { storage } = createDatabaseWithDraft();
    storage.records.set(`drones/${AGRO_DRONE.id}`, '{');

    const [flight] = readJobFlights(createTestDatabase({ storage }), report.flightSnapshots);

    expect(flight.droneSerialNumber).toBe('TESTSERIAL000025');
  });
});

describe('linkFlightToReport', () => {
  const secondFlight = { ...report.flightSnapshots[0], id: 'second' };

  it('links the flight once if it is called twice', () => {
    const { database } = createDatabaseWithDraft();
    saveReport(database, report);

    linkFlightToReport(database, report.id, secondFlight);
    linkFlightToReport(database, report.id, secondFlight);

    expect(database.getCollection(agroReportCollection).get(report.id)).toMatchObject({
      additionalFlightIds: ['second'],
      flightSnapshots: [{ id: 'agro-flight' }, { id: 'second' }],
    });
  });

  it('adds the flight to an unsaved edit of the report', () => {
    const { database } = createDatabaseWithDraft();
    database.getCollection(agroReportCollection).save(report);

    linkFlightToReport(database, report.id, secondFlight);

    expect(database.getValue(agroDraftsValue).get()[0].flightSnapshots).toContainEqual(
      secondFlight,
    );
  });
});

describe('detachFlightFromReports', () => {
  it('keeps the latest flight and drone details after both are deleted', () => {
    const { storage, database } = createDatabaseWithDraft();
    saveReport(database, report);
    database.getCollection(flightCollection).update('agro-flight', { placeName: 'Corrected' });

    detachFlightFromReports(database, 'agro-flight');
    database.getCollection(flightCollection).remove('agro-flight');
    database.getCollection(droneCollection).remove(AGRO_DRONE.id);

    const reopenedDatabase = createTestDatabase({ storage });
    const [{ flightSnapshots }] = reopenedDatabase.getCollection(agroReportCollection).list();
    expect(readJobFlights(reopenedDatabase, flightSnapshots)).toMatchObject([
      {
        startAt: '2027-02-13T07:05:00.000Z',
        placeName: 'Corrected',
        droneSerialNumber: 'TESTSERIAL000025',
      },
    ]);
  });

  it('does not rewrite a report that has the current flight details', () => {
    const { database } = createDatabaseWithDraft();
    const savedReport = database.getCollection(agroReportCollection).save(report);

    detachFlightFromReports(database, 'agro-flight');

    expect(database.getCollection(agroReportCollection).get(report.id)).toBe(savedReport);
  });

  it('does not rewrite the report of another flight', () => {
    const { database } = createDatabaseWithDraft();
    const savedReport = database.getCollection(agroReportCollection).save(report);

    detachFlightFromReports(database, 'other-flight');

    expect(database.getCollection(agroReportCollection).get(report.id)).toBe(savedReport);
  });
});

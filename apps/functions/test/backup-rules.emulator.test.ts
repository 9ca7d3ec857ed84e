import { assertFails, assertSucceeds } from '@firebase/rules-unit-testing';
import { serverTimestamp } from 'firebase/firestore';
import { toBackupDocument } from '../../mobile/src/features/cloud-backup/merge.rules';
import { RECORD_BY_COLLECTION_NAME } from '../../mobile/test/whole-logbook';
import { OWNER_ID, setUpRulesEnvironment } from './rules-environment';

const { getFirestore, seedDocument } = setUpRulesEnvironment();

const STATE_PATH = `users/${OWNER_ID}/backup/state`;
const NON_OWNERS = ['another student', 'a signed-out user'];
const NON_WRITERS = [...NON_OWNERS, 'the owner without the student claim'];
const EARLIER = '2027-01-01T00:00:00.000Z';
const LATER = '2028-01-01T00:00:00.000Z';
const TOMBSTONE = { checksum: -1, fields: null };

const INVALID_FIELD_BY_COLLECTION_NAME = {
  pilotProfiles: { priorFlightMin: '12' },
  drones: { maxWindKmh: 38.5 },
  savedSites: { lat: null },
  checklistTemplates: { phase: 'during' },
  checklistRuns: { checked: true },
  riskAssessments: { sail: 'VII' },
  flights: { status: 'in_progress' },
  flightPhotos: { localUri: '../photos/a.jpg' },
  logImports: { outline: Array(130).fill(0) },
  agroReports: { plots: [] },
};

function getDocument(caller, collectionName) {
  return getFirestore(caller).doc(`users/${OWNER_ID}/${collectionName}/1`);
}

function buildData(collectionName) {
  const { generation, schemaVersion, updatedAt, fields } = toBackupDocument(
    RECORD_BY_COLLECTION_NAME[collectionName],
    0,
  );
  return {
    generation,
    schemaVersion,
    updatedAt,
    fields,
    checksum: 100,
    writtenAt: serverTimestamp(),
  };
}

function writeRecord(collectionName, changes, caller = 'the owner') {
  return getDocument(caller, collectionName).set({ ...buildData(collectionName), ...changes });
}

describe.each(Object.keys(RECORD_BY_COLLECTION_NAME))('a document of %s', (name) => {
  beforeEach(() => writeRecord(name));

  it('can be read by the owner', () => assertSucceeds(getDocument('the owner', name).parent.get()));

  it.each(NON_OWNERS)('cannot be read by %s', (caller) =>
    assertFails(getDocument(caller, name).get()),
  );

  it.each(NON_WRITERS)('cannot be written by %s', (caller) =>
    assertFails(writeRecord(name, { updatedAt: LATER }, caller)),
  );

  it('accepts a later tombstone', () =>
    assertSucceeds(writeRecord(name, { ...TOMBSTONE, updatedAt: LATER })));

  it('rejects a stale write', () => assertFails(writeRecord(name, { updatedAt: EARLIER })));

  it('rejects an invalid field', () => {
    const fields = { ...buildData(name).fields, ...INVALID_FIELD_BY_COLLECTION_NAME[name] };
    return assertFails(writeRecord(name, { fields }));
  });

  it('rejects missing fields', () => assertFails(writeRecord(name, { fields: {} })));
});

describe('a stored flight', () => {
  beforeEach(() => writeRecord('flights'));

  it.each([
    ['the same version', {}],
    ['a later version', { updatedAt: LATER, checksum: 1 }],
    ['a tie with a higher checksum', { checksum: 101 }],
  ])('accepts %s', (_title, changes) => assertSucceeds(writeRecord('flights', changes)));

  it.each([
    ['a tie with a lower checksum', { checksum: 99 }],
    ['a tie with a tombstone', TOMBSTONE],
    ['a write time from the client', { writtenAt: new Date(0) }],
    ['an updatedAt that is not an instant', { updatedAt: 'later' }],
    ['an unknown top-level key', { role: 'teacher' }],
    ['another generation', { generation: 1 }],
  ])('rejects %s', (_title, changes) => assertFails(writeRecord('flights', changes)));

  it('rejects a later write with a lower schemaVersion', async () => {
    await writeRecord('flights', { schemaVersion: 2 });

    await assertFails(writeRecord('flights', { updatedAt: LATER }));
  });

  it('cannot be deleted in the current generation', () =>
    assertFails(getDocument('the owner', 'flights').delete()));

  describe('after the generation is incremented', () => {
    beforeEach(() => seedDocument(STATE_PATH, { generation: 1 }));

    it('rejects a write of the earlier generation', () =>
      assertFails(writeRecord('flights', { updatedAt: LATER })));

    it('can be deleted by the owner', () =>
      assertSucceeds(getDocument('the owner', 'flights').delete()));

    it.each(NON_WRITERS)('cannot be deleted by %s', (caller) =>
      assertFails(getDocument(caller, 'flights').delete()),
    );
  });
});

describe('the backup state', () => {
  beforeEach(() => seedDocument(STATE_PATH, { generation: 1 }));

  it('can be incremented by the owner', () =>
    assertSucceeds(getFirestore('the owner').doc(STATE_PATH).set({ generation: 2 })));

  it.each([0, 1, 3])('rejects the generation %d', (generation) =>
    assertFails(getFirestore('the owner').doc(STATE_PATH).set({ generation })),
  );

  it.each(NON_WRITERS)('cannot be incremented by %s', (caller) =>
    assertFails(getFirestore(caller).doc(STATE_PATH).set({ generation: 2 })),
  );

  it.each(NON_OWNERS)('cannot be read by %s', (caller) =>
    assertFails(getFirestore(caller).doc(STATE_PATH).get()),
  );

  it('cannot be deleted', () => assertFails(getFirestore('the owner').doc(STATE_PATH).delete()));
});

import { z } from 'zod';
import { createMemoryStorage, createTestDatabase } from '../../test/memory-storage';
import { defineCollection } from './collection-definition';
import { recordFields } from './record.schema';

const noteCollection = defineCollection({
  name: 'notes',
  schema: z.object({ ...recordFields, text: z.string() }),
});
const UPDATED_AT = '2027-01-01T00:00:00.000Z';
const NEWER_RECORD_TEXT = JSON.stringify({ id: 'a', schemaVersion: 2, updatedAt: UPDATED_AT });

let storage;
let nowMs;

function openNotes(definition = noteCollection) {
  return createTestDatabase({ storage, getNowMs: () => nowMs }).getCollection(definition);
}

beforeEach(() => {
  storage = createMemoryStorage();
  nowMs = Date.parse('2027-02-16T09:00:00Z');
});

describe('save', () => {
  it('keeps a record across a restart', () => {
    openNotes().save({ id: 'a', text: 'first' });

    expect(openNotes().list()).toEqual([
      { id: 'a', text: 'first', schemaVersion: 1, updatedAt: '2027-02-16T09:00:00.000Z' },
    ]);
  });

  it('writes only the key of the saved record', () => {
    const notes = openNotes();
    notes.save({ id: 'a', text: 'first' });
    const setSpy = jest.spyOn(storage.records, 'set');

    notes.save({ id: 'b', text: 'second' });

    expect(setSpy.mock.calls.map(([key]) => key)).toEqual(['notes/b']);
  });

  it('increases updatedAt after the clock is set back', () => {
    const notes = openNotes();
    notes.save({ id: 'a', text: 'first' });
    nowMs = Date.parse('2020-01-01T00:00:00Z');

    expect(notes.update('a', { text: 'second' }).updatedAt).toBe('2027-02-16T09:00:00.001Z');
  });

  it('keeps the previous version in memory when the write fails', () => {
    const notes = openNotes();
    notes.save({ id: 'a', text: 'first' });
    storage.records.remainingWriteCount = 0;

    expect(() => notes.update('a', { text: 'second' })).toThrow('Simulated write failure');
    expect(notes.get('a').text).toBe('first');
  });

  it('rejects a record that it could not read back', () => {
    expect(() => openNotes().save({ id: 'a', text: 5 })).toThrow('notes/a fails validation');
  });
});

describe('remove', () => {
  it('leaves a tombstone without content', () => {
    const notes = openNotes();
    notes.save({ id: 'a', text: 'private' });

    notes.remove('a');

    expect(JSON.parse(storage.records.getString('notes/a'))).toEqual({
      id: 'a',
      deleted: true,
      schemaVersion: 1,
      updatedAt: '2027-02-16T09:00:00.001Z',
    });
  });

  it('hides the record after a restart', () => {
    const notes = openNotes();
    notes.remove(notes.create({ text: 'first' }).id);

    expect(openNotes().list()).toEqual([]);
  });
});

describe.each([
  ['malformed JSON', '{"id":"a', 'invalid'],
  ['a missing field', '{"id":"a","schemaVersion":1}', 'invalid'],
  ['a newer schemaVersion', NEWER_RECORD_TEXT, 'newer'],
])('a stored record with %s', (_title, storedText, reason) => {
  beforeEach(() => storage.records.set('notes/a', storedText));

  it('is reported as unreadable', () => {
    expect(openNotes().listUnreadable()).toEqual([{ id: 'a', reason, storedText }]);
  });

  it('does not prevent the other records from loading', () => {
    openNotes().save({ id: 'b', text: 'intact' });

    expect(openNotes().list()).toMatchObject([{ id: 'b' }]);
  });
});

describe('saving over an unreadable record', () => {
  it('quarantines the text of an invalid record', () => {
    storage.records.set('notes/a', '{"text":"torn');

    openNotes().save({ id: 'a', text: 'new' });

    expect(openNotes().get('a').text).toBe('new');
    expect(storage.records.getString('quarantine/notes/a')).toBe('{"text":"torn');
  });

  it('rejects if the record has a newer schemaVersion', () => {
    storage.records.set('notes/a', '{"schemaVersion":2}');

    expect(() => openNotes().save({ id: 'a', text: 'new' })).toThrow('cannot be overwritten');
    expect(storage.records.getString('notes/a')).toBe('{"schemaVersion":2}');
  });
});

describe('putEntries', () => {
  const entry = { id: 'a', text: 'restored', schemaVersion: 1, updatedAt: UPDATED_AT };

  it('keeps the updatedAt of the entry', () => {
    openNotes().putEntries([entry]);

    expect(openNotes().get('a').updatedAt).toBe(UPDATED_AT);
  });

  it('quarantines the text of an invalid record that it replaces', () => {
    storage.records.set('notes/a', '{"id":"a');

    openNotes().putEntries([entry]);

    expect(storage.records.getString('quarantine/notes/a')).toBe('{"id":"a');
  });

  it('refuses to replace a record with a newer schemaVersion', () => {
    storage.records.set('notes/a', NEWER_RECORD_TEXT);

    expect(() => openNotes().putEntries([entry])).toThrow('newer schemaVersion');
  });
});

it('migrates a record of an earlier schemaVersion on read', () => {
  openNotes().save({ id: 'a', text: 'first' });
  const versionTwoCollection = defineCollection({
    name: 'notes',
    schema: z.object({ ...recordFields, lines: z.array(z.string()) }),
    migrations: [(record) => ({ ...record, lines: [record.text] })],
  });

  expect(openNotes(versionTwoCollection).get('a')).toMatchObject({
    schemaVersion: 2,
    lines: ['first'],
  });
});

it('leaves no entry in an open collection after its area is cleared', () => {
  const database = createTestDatabase();
  const notes = database.getCollection(noteCollection);
  notes.create({ text: 'first' });

  database.clearArea('records');

  expect(notes.listEntries()).toEqual([]);
});

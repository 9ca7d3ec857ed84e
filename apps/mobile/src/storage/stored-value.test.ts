import { z } from 'zod';
import { createMemoryStorage, createTestDatabase } from '../../test/memory-storage';
import { defineStoredValue } from './stored-value';

const countValue = defineStoredValue({
  key: 'count',
  area: 'account',
  schema: z.number(),
  defaultValue: 0,
});

it('keeps a value across a restart', () => {
  const storage = createMemoryStorage();
  createTestDatabase({ storage }).getValue(countValue).set(3);

  expect(createTestDatabase({ storage }).getValue(countValue).get()).toBe(3);
});

it('returns the default when the stored text fails the schema', () => {
  const storage = createMemoryStorage();
  storage.account.set('values/count', '"three"');

  expect(createTestDatabase({ storage }).getValue(countValue).get()).toBe(0);
});

it('keeps the previous value when the write fails', () => {
  const storage = createMemoryStorage();
  const count = createTestDatabase({ storage }).getValue(countValue);
  count.set(3);
  storage.account.remainingWriteCount = 0;

  expect(() => count.set(4)).toThrow('Simulated write failure');
  expect(count.get()).toBe(3);
});

it.each([
  ['account', 0],
  ['caches', 3],
])('after the %s area is cleared, an account value of 3 reads %d', (area, expected) => {
  const database = createTestDatabase();
  database.getValue(countValue).set(3);

  database.clearArea(area);

  expect(database.getValue(countValue).get()).toBe(expected);
});

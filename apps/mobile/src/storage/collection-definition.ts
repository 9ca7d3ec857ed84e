import { z } from 'zod';
import { type Entry, type StoredRecord, tombstoneSchema } from './record.schema';

type JsonObject = Record<string, unknown>;

export type UnreadableReason = 'invalid' | 'newer';
export type EntryParseResult<T extends StoredRecord> =
  { status: 'valid'; entry: Entry<T> } | { status: UnreadableReason };

interface CollectionOptions<T extends StoredRecord> {
  /** The key prefix on the device, and the collection's name in backups. */
  name: string;
  schema: z.ZodType<T>;
  /** The migration at index `n` converts a record of version `n + 1` to version `n + 2`. */
  migrations?: readonly ((record: JsonObject) => JsonObject)[];
  /** Returns the document-relative paths of the files that belong to `record`. */
  listFilePaths?: (record: T) => string[];
}

export interface CollectionDefinition<T extends StoredRecord = StoredRecord> {
  name: string;
  schemaVersion: number;
  /** Migrates and validates a record or tombstone from any source. */
  parseEntry(value: unknown): EntryParseResult<T>;
  listFilePaths(record: T): string[];
}

function isJsonObject(value: unknown): value is JsonObject {
  return typeof value === 'object' && value !== null;
}

export function defineCollection<T extends StoredRecord>({
  name,
  schema,
  migrations = [],
  listFilePaths = () => [],
}: CollectionOptions<T>): CollectionDefinition<T> {
  const schemaVersion = migrations.length + 1;
  // Lazy, so that start-up compiles only the schemas of the collections that it reads.
  let compiledSchema: z.ZodType<T> | undefined;

  function migrateRecord(record: JsonObject, fromVersion: number): JsonObject {
    if (fromVersion === schemaVersion) return record;
    let migratedRecord = record;
    for (const migrate of migrations.slice(fromVersion - 1)) {
      migratedRecord = migrate(migratedRecord);
    }
    return { ...migratedRecord, schemaVersion };
  }

  function parseEntry(value: unknown): EntryParseResult<T> {
    if (
      !isJsonObject(value) ||
      typeof value.schemaVersion !== 'number' ||
      value.schemaVersion < 1
    ) {
      return { status: 'invalid' };
    }
    if (value.schemaVersion > schemaVersion) return { status: 'newer' };

    compiledSchema ??= z.compile(schema);
    try {
      const entry =
        value.deleted === true
          ? tombstoneSchema.parse(value)
          : compiledSchema.parse(migrateRecord(value, value.schemaVersion));
      return { status: 'valid', entry };
    } catch {
      return { status: 'invalid' };
    }
  }

  return { name, schemaVersion, parseEntry, listFilePaths };
}

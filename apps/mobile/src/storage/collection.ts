import { toIsoInstant } from '@hoverbook/core/time';
import { createStore } from 'zustand/vanilla';
import type { CollectionDefinition, UnreadableReason } from './collection-definition';
import type { KeyValueStore } from './key-value-store';
import { parseJson } from './parse-json';
import {
  type Entry,
  isTombstone,
  type RecordContent,
  type RecordInput,
  type StoredRecord,
  type Tombstone,
} from './record.schema';

export interface CollectionEnvironment {
  keyValueStore: KeyValueStore;
  getNowMs: () => number;
  createId: () => string;
}

export interface UnreadableRecord {
  id: string;
  reason: UnreadableReason;
  storedText: string;
}

/**
 * The records of one type, one storage key each. Every write reaches storage before it changes
 * memory, and throws if it fails. A write can replace an invalid record, whose stored text is then
 * kept under a `quarantine/` key, but never a record of a newer schema.
 */
export class Collection<T extends StoredRecord = StoredRecord> {
  /** Notifies subscribers of writes. Records are outside the state, so a write copies nothing. */
  readonly store = createStore(() => ({ revision: 0 }));

  private readonly recordById = new Map<string, T>();
  private readonly tombstoneById = new Map<string, Tombstone>();
  private readonly unreadableById = new Map<string, UnreadableRecord>();
  private cachedRecords: readonly T[] | undefined;

  constructor(
    readonly definition: CollectionDefinition<T>,
    private readonly environment: CollectionEnvironment,
  ) {
    this.reload();
  }

  get(id: string): T | undefined {
    return this.recordById.get(id);
  }

  /** Returns the live records in no defined order. The array is stable until the next write. */
  list(): readonly T[] {
    this.cachedRecords ??= [...this.recordById.values()];
    return this.cachedRecords;
  }

  create(content: RecordContent<T>): T {
    return this.writeRecord(this.environment.createId(), content);
  }

  /** Creates or replaces the record with `input.id`. */
  save(input: RecordInput<T>): T {
    return this.writeRecord(input.id, input);
  }

  update(id: string, changes: Partial<RecordContent<T>>): T {
    return this.writeRecord(id, { ...this.getOrThrow(id), ...changes });
  }

  /** Replaces the record with a tombstone. Does nothing if there is no live record with `id`. */
  remove(id: string): void {
    if (this.recordById.has(id)) this.putEntries([{ ...this.createHeader(id), deleted: true }]);
  }

  getEntry(id: string): Entry<T> | undefined {
    return this.recordById.get(id) ?? this.tombstoneById.get(id);
  }

  listEntries(): Entry<T>[] {
    return [...this.recordById.values(), ...this.tombstoneById.values()];
  }

  /** Returns whether a later release wrote the record, in which case it cannot be replaced. */
  hasNewerSchema(id: string): boolean {
    return this.unreadableById.get(id)?.reason === 'newer';
  }

  listUnreadable(): UnreadableRecord[] {
    return [...this.unreadableById.values()];
  }

  /** Writes entries with their own `updatedAt`, for restore and sync, and notifies once. */
  putEntries(entries: readonly Entry<T>[]): void {
    if (entries.length === 0) return;
    try {
      for (const entry of entries) this.writeEntry(entry);
    } finally {
      this.notifySubscribers();
    }
  }

  reload(): void {
    const { keyValueStore } = this.environment;
    const keyPrefix = this.getKey('');
    this.recordById.clear();
    this.tombstoneById.clear();
    this.unreadableById.clear();

    for (const key of keyValueStore.getAllKeys()) {
      if (!key.startsWith(keyPrefix)) continue;
      const storedText = keyValueStore.getString(key) ?? '';
      const result = this.definition.parseEntry(parseJson(storedText));
      if (result.status === 'valid') {
        this.indexEntry(result.entry);
      } else {
        const id = key.slice(keyPrefix.length);
        this.unreadableById.set(id, { id, reason: result.status, storedText });
      }
    }
    this.notifySubscribers();
  }

  private getKey(id: string): string {
    return `${this.definition.name}/${id}`;
  }

  private getOrThrow(id: string): T {
    const record = this.recordById.get(id);
    if (!record) throw new Error(`Record ${this.getKey(id)} does not exist`);
    return record;
  }

  /** `updatedAt` increases with every write of a record, also after the clock is set back. */
  private createHeader(id: string): StoredRecord {
    const previousEntry = this.getEntry(id);
    const minimumMs = previousEntry ? Date.parse(previousEntry.updatedAt) + 1 : 0;
    const updatedAt = toIsoInstant(Math.max(this.environment.getNowMs(), minimumMs));
    const { schemaVersion } = this.definition;
    return { id, schemaVersion, updatedAt, editedAt: undefined, syncedAt: previousEntry?.syncedAt };
  }

  private writeRecord(id: string, content: object): T {
    this.writeEntry({ ...content, ...this.createHeader(id) });
    this.notifySubscribers();
    return this.getOrThrow(id);
  }

  private writeEntry(value: StoredRecord): void {
    const { keyValueStore } = this.environment;
    const key = this.getKey(value.id);
    const result = this.definition.parseEntry(value);
    if (result.status !== 'valid') {
      throw new TypeError(`Record ${key} fails validation with status "${result.status}"`);
    }

    if (this.hasNewerSchema(value.id)) {
      throw new Error(`Record ${key} has a newer schemaVersion and cannot be overwritten`);
    }
    const unreadableRecord = this.unreadableById.get(value.id);
    if (unreadableRecord) keyValueStore.set(`quarantine/${key}`, unreadableRecord.storedText);

    keyValueStore.set(key, JSON.stringify(result.entry));
    this.unreadableById.delete(value.id);
    this.indexEntry(result.entry);
  }

  private indexEntry(entry: Entry<T>): void {
    if (isTombstone(entry)) {
      this.recordById.delete(entry.id);
      this.tombstoneById.set(entry.id, entry);
    } else {
      this.tombstoneById.delete(entry.id);
      this.recordById.set(entry.id, entry);
    }
  }

  private notifySubscribers(): void {
    this.cachedRecords = undefined;
    this.store.setState(({ revision }) => ({ revision: revision + 1 }));
  }
}

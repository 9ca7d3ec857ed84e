import { createContext, use, useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import type { Collection } from './collection';
import type { CollectionDefinition } from './collection-definition';
import type { Database } from './database';
import type { StoredRecord } from './record.schema';
import type { StoredValue, StoredValueDefinition } from './stored-value';

export const DatabaseContext = createContext<Database | null>(null);

export function useDatabase(): Database {
  const database = use(DatabaseContext);
  if (!database) throw new Error('useDatabase was called outside DatabaseContext');
  return database;
}

/** Returns the collection for writing. It does not subscribe to changes. */
export function useCollection<T extends StoredRecord>(
  definition: CollectionDefinition<T>,
): Collection<T> {
  return useDatabase().getCollection(definition);
}

export function useRecords<T extends StoredRecord>(
  definition: CollectionDefinition<T>,
): readonly T[] {
  const collection = useCollection(definition);
  return useStore(collection.store, () => collection.list());
}

export function useRecord<T extends StoredRecord>(
  definition: CollectionDefinition<T>,
  id: string | null | undefined,
): T | undefined {
  const collection = useCollection(definition);
  return useStore(collection.store, () => (id ? collection.get(id) : undefined));
}

/** Returns the current value and the handle that writes it. */
export function useStoredValue<T>(definition: StoredValueDefinition<T>): [T, StoredValue<T>] {
  const storedValue = useDatabase().getValue(definition);
  return [useStore(storedValue.store, (state) => state.value), storedValue];
}

/** Returns a number that changes with every write to one of the collections. */
export function useCollectionsRevision(definitions: readonly CollectionDefinition[]): number {
  const database = useDatabase();
  const stores = definitions.map((definition) => database.getCollection(definition).store);
  return useSyncExternalStore(
    (listener) => {
      const unsubscribers = stores.map((store) => store.subscribe(listener));
      return () => unsubscribers.forEach((unsubscribe) => unsubscribe());
    },
    () => stores.reduce((sum, store) => sum + store.getState().revision, 0),
  );
}

import { Collection } from './collection';
import type { CollectionDefinition } from './collection-definition';
import type { DeviceStorage, StorageArea } from './key-value-store';
import type { StoredRecord } from './record.schema';
import { StoredValue, type StoredValueDefinition } from './stored-value';

export interface DatabaseEnvironment {
  storage: DeviceStorage;
  getNowMs: () => number;
  createId: () => string;
}

interface OpenInstance {
  area: StorageArea;
  instance: { reload(): void };
}

/** Opens each collection and stored value on first use and keeps one instance of it. */
export class Database {
  private readonly instanceByDefinition = new Map<object, OpenInstance>();

  constructor(private readonly environment: DatabaseEnvironment) {}

  getCollection<T extends StoredRecord>(definition: CollectionDefinition<T>): Collection<T> {
    const { storage, getNowMs, createId } = this.environment;
    return this.openInstance(
      definition,
      'records',
      () => new Collection(definition, { keyValueStore: storage.records, getNowMs, createId }),
    );
  }

  /** `definition` must be a module-level constant: instances are cached by its identity. */
  getValue<T>(definition: StoredValueDefinition<T>): StoredValue<T> {
    return this.openInstance(
      definition,
      definition.area,
      () => new StoredValue(definition, this.environment.storage[definition.area]),
    );
  }

  /** Deletes every key of `area` and leaves no tombstones. */
  clearArea(area: StorageArea): void {
    this.environment.storage[area].clearAll();
    for (const openInstance of this.instanceByDefinition.values()) {
      if (openInstance.area === area) openInstance.instance.reload();
    }
  }

  private openInstance<Instance extends OpenInstance['instance']>(
    definition: object,
    area: StorageArea,
    createInstance: () => Instance,
  ): Instance {
    const cached = this.instanceByDefinition.get(definition);
    // A Map cannot express that the instance type follows from the definition.
    if (cached) return cached.instance as Instance;
    const instance = createInstance();
    this.instanceByDefinition.set(definition, { area, instance });
    return instance;
  }
}

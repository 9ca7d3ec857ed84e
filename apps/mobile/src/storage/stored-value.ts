import type { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStore, StorageArea } from './key-value-store';
import { parseJson } from './parse-json';

/** One value that is not a record: a setting, a selection, a draft or a cached response. */
export interface StoredValueDefinition<T> {
  key: string;
  area: StorageArea;
  schema: z.ZodType<T>;
  /** Applies while the key is absent or its text fails `schema`. */
  defaultValue: NoInfer<T>;
}

export function defineStoredValue<T>(
  definition: StoredValueDefinition<T>,
): StoredValueDefinition<T> {
  return definition;
}

export class StoredValue<T> {
  readonly store: StoreApi<{ value: T }>;
  private readonly key: string;

  constructor(
    readonly definition: StoredValueDefinition<T>,
    private readonly keyValueStore: KeyValueStore,
  ) {
    this.key = `values/${definition.key}`;
    this.store = createStore(() => ({ value: this.readValue() }));
  }

  get(): T {
    return this.store.getState().value;
  }

  /** Throws, and keeps the previous value, if `value` is invalid or the write fails. */
  set(value: T): void {
    const validValue = this.definition.schema.parse(value);
    this.keyValueStore.set(this.key, JSON.stringify(validValue));
    this.store.setState({ value: validValue });
  }

  reset(): void {
    this.keyValueStore.remove(this.key);
    this.reload();
  }

  reload(): void {
    this.store.setState({ value: this.readValue() });
  }

  private readValue(): T {
    const json = parseJson(this.keyValueStore.getString(this.key));
    if (json === undefined) return this.definition.defaultValue;
    const result = this.definition.schema.safeParse(json);
    return result.success ? result.data : this.definition.defaultValue;
  }
}

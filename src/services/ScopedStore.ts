import type { KeyValueStore } from "../types/adapters";

/** JSON values in the key-value store, under one key prefix. */
export class ScopedStore {
  constructor(
    private readonly store: KeyValueStore,
    private readonly prefix: string,
  ) {}

  createScope(name: string): ScopedStore {
    return new ScopedStore(this.store, `${this.prefix}${name}/`);
  }

  async getValue<Value>(key: string): Promise<Value | null> {
    return JSON.parse((await this.store.getItem(this.prefix + key)) ?? "null");
  }

  setValue(key: string, value: unknown): Promise<void> {
    return this.store.setItem(this.prefix + key, JSON.stringify(value));
  }

  /** Lists this scope's keys in ascending order, without the prefix. */
  async listKeys(): Promise<string[]> {
    const keys = await this.store.getAllKeys();
    return keys
      .filter((key) => key.startsWith(this.prefix))
      .map((key) => key.slice(this.prefix.length))
      .sort();
  }

  /** Lists this scope's entries in ascending key order. */
  async listEntries<Value>(): Promise<[key: string, value: Value][]> {
    const keys = await this.listKeys();
    if (keys.length === 0) return [];
    const jsonByKey = new Map(
      await this.store.multiGet(keys.map((key) => this.prefix + key)),
    );
    return keys.map((key) => [
      key,
      JSON.parse(jsonByKey.get(this.prefix + key) ?? "null"),
    ]);
  }

  async setEntries(
    entries: readonly [key: string, value: unknown][],
  ): Promise<void> {
    if (entries.length === 0) return;
    await this.store.multiSet(
      entries.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  async removeKeys(keys: readonly string[]): Promise<void> {
    if (keys.length === 0) return;
    await this.store.multiRemove(keys.map((key) => this.prefix + key));
  }
}

import type { KeyValueStore, SecureStore } from "../../src/types/adapters";

export class FakeKeyValueStore implements KeyValueStore, SecureStore {
  private readonly values = new Map<string, string>();

  async getItem(key: string): Promise<string | null> {
    return this.values.get(key) ?? null;
  }

  async setItem(key: string, value: string): Promise<void> {
    this.values.set(key, value);
  }

  async removeItem(key: string): Promise<void> {
    this.values.delete(key);
  }

  /** Lists the newest key first, because AsyncStorage guarantees no order. */
  async getAllKeys(): Promise<string[]> {
    return [...this.values.keys()].reverse();
  }

  async multiGet(keys: readonly string[]): Promise<[string, string | null][]> {
    return keys.map((key) => [key, this.values.get(key) ?? null]);
  }

  async multiSet(
    entries: readonly (readonly [string, string])[],
  ): Promise<void> {
    for (const [key, value] of entries) this.values.set(key, value);
  }

  async multiRemove(keys: readonly string[]): Promise<void> {
    for (const key of keys) this.values.delete(key);
  }
}

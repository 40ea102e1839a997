import type { SecureStore } from "../../src/types/adapters";

const KEY_PREFIX = "dev/secureStore/";

/** Keeps values unencrypted in `localStorage`. */
export class FakeSecureStore implements SecureStore {
  async getItem(key: string): Promise<string | null> {
    return localStorage.getItem(KEY_PREFIX + key);
  }

  async setItem(key: string, value: string): Promise<void> {
    localStorage.setItem(KEY_PREFIX + key, value);
  }

  async removeItem(key: string): Promise<void> {
    localStorage.removeItem(KEY_PREFIX + key);
  }
}

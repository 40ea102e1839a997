import type { KeyValueStore, SecureStore } from "../types/adapters";

function getMarkerKey(key: string): string {
  return `secureStoreMarker/${key}`;
}

/**
 * Discards values that an earlier installation stored. iOS keeps the keychain after an
 * uninstall, so each value needs a marker in `keyValueStore`, which an uninstall deletes.
 */
export function scopeToInstallation(
  secureStore: SecureStore,
  keyValueStore: KeyValueStore,
): SecureStore {
  return {
    async getItem(key) {
      if (await keyValueStore.getItem(getMarkerKey(key)))
        return secureStore.getItem(key);
      await secureStore.removeItem(key);
      return null;
    },
    async setItem(key, value) {
      // In this order, a crash between the writes cannot mark an earlier installation's value.
      await secureStore.setItem(key, value);
      await keyValueStore.setItem(getMarkerKey(key), "true");
    },
    removeItem: (key) => secureStore.removeItem(key),
  };
}

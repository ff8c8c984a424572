import AsyncStorage from "@react-native-async-storage/async-storage";

import { listStorageKeys } from "@/lib/storage-keys";

export type CappedStorage = {
  entries(): Promise<[key: string, value: string][]>;
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** Lengths are in UTF-16 code units. */
type StorageLimits = { maxEntryLength: number; maxTotalLength: number };

/**
 * A view of the AsyncStorage keys under `keyPrefix` that evicts the entries written longest ago.
 * Call `entries` first: it counts what earlier runs stored.
 */
export function createCappedStorage(keyPrefix: string, limits: StorageLimits): CappedStorage {
  // A Map iterates in insertion order, so its first key is the next one to evict.
  const lengthsByKey = new Map<string, number>();

  function removeItem(key: string): Promise<void> {
    lengthsByKey.delete(key);
    return AsyncStorage.removeItem(key);
  }

  function selectKeysToEvict(): string[] {
    let totalLength = [...lengthsByKey.values()].reduce((sum, length) => sum + length, 0);
    const keys: string[] = [];
    for (const [key, length] of lengthsByKey) {
      if (totalLength <= limits.maxTotalLength) break;
      totalLength -= length;
      keys.push(key);
    }
    return keys;
  }

  return {
    getItem: (key) => AsyncStorage.getItem(key),
    removeItem,

    async entries() {
      const pairs = await AsyncStorage.multiGet(await listStorageKeys(keyPrefix));
      return pairs.flatMap(([key, value]): [string, string][] => {
        if (value === null) return [];
        lengthsByKey.set(key, value.length);
        return [[key, value]];
      });
    },

    async setItem(key, value) {
      if (value.length > limits.maxEntryLength) return removeItem(key);
      lengthsByKey.delete(key);
      lengthsByKey.set(key, value.length);
      await Promise.all([...selectKeysToEvict().map(removeItem), AsyncStorage.setItem(key, value)]);
    },
  };
}

import AsyncStorage from "@react-native-async-storage/async-storage";

import { listStorageKeys } from "@/lib/storage-keys";
import type { SecureStorage } from "@/services";

import type { SessionStore } from "./session-store";

const KEY_PREFIX = "receipt-token.";

/**
 * The credentials of participants who responded with an emailed code instead of a session.
 * Each is visible only to the account, or the signed-out state, in which it was saved.
 */
export type ReceiptTokens = {
  save(agreementId: string, receiptToken: string): Promise<void>;
  /** Reads the stored token into memory. Resolves to false when there is none. */
  restore(agreementId: string): Promise<boolean>;
  remove(agreementId: string): Promise<void>;
  /** Removes every token on the device, including those saved while signed out. */
  clear(): Promise<void>;
  /** Returns the header for a request to `path`, if it names an agreement with a token in memory. */
  getHeaders(path: string): Record<string, string>;
};

export function createReceiptTokens(
  secureStorage: SecureStorage,
  sessionStore: SessionStore,
): ReceiptTokens {
  const tokensByKey = new Map<string, string>();

  function buildKey(agreementId: string): string {
    const accountId = sessionStore.getState().session?.user.id ?? "signed-out";
    return `${KEY_PREFIX}${accountId}.${agreementId}`;
  }

  // The iOS keychain outlives an uninstall. `clear` could not find a token from before it.
  async function readToken(key: string): Promise<string | null> {
    return (await listStorageKeys(KEY_PREFIX)).includes(key) ? secureStorage.getItem(key) : null;
  }

  async function removeToken(key: string): Promise<void> {
    tokensByKey.delete(key);
    await secureStorage.removeItem(key);
    await AsyncStorage.removeItem(key);
  }

  return {
    async save(agreementId, receiptToken) {
      const key = buildKey(agreementId);
      tokensByKey.set(key, receiptToken);
      // The keychain cannot list its keys, so `clear` finds them through these empty entries.
      await AsyncStorage.setItem(key, "");
      await secureStorage.setItem(key, receiptToken);
    },

    async restore(agreementId) {
      const key = buildKey(agreementId);
      const receiptToken = tokensByKey.get(key) ?? (await readToken(key));
      if (receiptToken) tokensByKey.set(key, receiptToken);
      return Boolean(receiptToken);
    },

    remove: (agreementId) => removeToken(buildKey(agreementId)),

    async clear() {
      await Promise.all((await listStorageKeys(KEY_PREFIX)).map(removeToken));
    },

    getHeaders(path): Record<string, string> {
      const agreementId = /^\/agreements\/([^/?]+)/.exec(path)?.[1];
      const receiptToken = agreementId && tokensByKey.get(buildKey(agreementId));
      return receiptToken ? { "X-Receipt-Token": receiptToken } : {};
    },
  };
}

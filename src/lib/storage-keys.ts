import AsyncStorage from "@react-native-async-storage/async-storage";

export const LINK_CODE_KEY_PREFIX = "link-code:";

export async function listStorageKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Returns the key of a value that only this account reads, and that its sign-out removes. */
export function getAccountStorageKey(name: string, accountId: string): string {
  return `${name}:${accountId}`;
}

/** Also removes a signed-out visitor's code step, whose email may be this account's. */
export async function clearAccountStorage(accountId: string): Promise<void> {
  const keySuffix = getAccountStorageKey("", accountId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(
    keys.filter((key) => key.endsWith(keySuffix) || key.startsWith(LINK_CODE_KEY_PREFIX)),
  );
}

import AsyncStorage from "@react-native-async-storage/async-storage";

export async function listStorageKeys(keyPrefix: string): Promise<string[]> {
  return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(keyPrefix));
}

/** Returns the key of a value that only this account reads, and that its sign-out removes. */
export function getAccountStorageKey(name: string, accountId: string): string {
  return `${name}:${accountId}`;
}

export async function clearAccountStorage(accountId: string): Promise<void> {
  const keySuffix = getAccountStorageKey("", accountId);
  const keys = await AsyncStorage.getAllKeys();
  await AsyncStorage.multiRemove(keys.filter((key) => key.endsWith(keySuffix)));
}

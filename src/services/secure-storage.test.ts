import * as SecureStore from "expo-secure-store";

import { secureStorage } from "./secure-storage";

jest.mock("expo-secure-store", () => {
  const items = new Map<string, string>();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 1,
    getItemAsync: jest.fn(async (key: string) => items.get(key) ?? null),
    setItemAsync: jest.fn(async (key: string, value: string) => void items.set(key, value)),
    deleteItemAsync: jest.fn(async (key: string) => void items.delete(key)),
  };
});

describe("secureStorage", () => {
  test("returns a stored item until it is removed", async () => {
    await secureStorage.setItem("session", "token");
    expect(await secureStorage.getItem("session")).toBe("token");

    await secureStorage.removeItem("session");
    expect(await secureStorage.getItem("session")).toBeNull();
  });

  test("keeps items on this device", async () => {
    await secureStorage.setItem("session", "token");

    expect(SecureStore.setItemAsync).toHaveBeenLastCalledWith("session", "token", {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
  });

  test("rejects when the keychain refuses a write", async () => {
    jest.mocked(SecureStore.setItemAsync).mockRejectedValueOnce(new Error("Keychain is locked"));

    await expect(secureStorage.setItem("session", "token")).rejects.toThrow("Keychain is locked");
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import fc from "fast-check";

import { createCappedStorage } from "./capped-storage";

const LIMITS = { maxEntryLength: 4, maxTotalLength: 10 };

test("the entry written longest ago is evicted first, also across restarts", async () => {
  await AsyncStorage.setItem("cache:a", "1111");
  const storage = createCappedStorage("cache:", LIMITS);
  await storage.entries();

  await storage.setItem("cache:b", "2222");
  await storage.setItem("cache:c", "3333");

  expect(await AsyncStorage.getAllKeys()).toEqual(["cache:b", "cache:c"]);
});

test("an oversized value removes the outdated one instead of being stored", async () => {
  const storage = createCappedStorage("cache:", LIMITS);
  await storage.setItem("cache:a", "old");

  await storage.setItem("cache:a", "too long");

  expect(await storage.getItem("cache:a")).toBeNull();
});

test("concurrent writes stay within the total limit and leave other keys alone", async () => {
  const writes = fc.array(fc.tuple(fc.nat(6), fc.string({ maxLength: 6 })));
  const property = fc.asyncProperty(writes, async (entries) => {
    await AsyncStorage.clear();
    await AsyncStorage.setItem("draft", "kept");
    const storage = createCappedStorage("cache:", LIMITS);

    await Promise.all(entries.map(([key, value]) => storage.setItem(`cache:${key}`, value)));

    const storedText = (await storage.entries()).map(([, value]) => value).join("");
    expect(storedText.length).toBeLessThanOrEqual(LIMITS.maxTotalLength);
    expect(await AsyncStorage.getItem("draft")).toBe("kept");
  });
  await fc.assert(property, { seed: 1 });
});

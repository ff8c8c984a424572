import { formatFingerprint } from "./snapshot";

test("formats a content hash as four groups of four", () => {
  expect(formatFingerprint("7c1e90ab44d20f63".padEnd(64, "a"))).toBe("7C1E 90AB 44D2 0F63");
});

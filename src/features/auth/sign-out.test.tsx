import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import type { Session } from "@/api";
import { SESSION_TOKEN_KEY } from "@/api/session-store";
import { interceptRequests, setOnline } from "@test/network";
import { server } from "@test/render-app";
import { addAccountData, renderSettings } from "@test/settings";
import { pressButton, signOut } from "@test/user-steps";

async function waitUntilRevoked(session: Session): Promise<void> {
  await waitFor(() => expect(server.request("GET", "/me", { session })).rejects.toThrow("401"));
}

test("signing out revokes the session", async () => {
  const app = await renderSettings();

  await signOut(app);

  await waitUntilRevoked(app.session);
});

test("signing out, even offline, removes the account's data from the device", async () => {
  const app = await renderSettings();
  const clear = addAccountData(app);
  app.api.queryClient.setQueryData(["cached"], "terms");
  await setOnline(false);

  await signOut(app);

  expect(screen.getByLabelText("Email")).toHaveDisplayValue("");
  expect(clear).toHaveBeenCalledTimes(1);
  expect(app.services.files.clearDownloads).toHaveBeenCalled();
  expect(await app.services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(app.session.user.id);
  });
});

test("sign-out warns about unsynced drafts, and cancelling keeps them", async () => {
  const app = await renderSettings();
  const clear = addAccountData(app, 2);

  await pressButton(app, "Sign out");
  const { message } = await app.services.dialogs.findOpen();
  await app.services.dialogs.press("Cancel");

  expect(message).toContain("2 drafts are only on this phone");
  expect(clear).not.toHaveBeenCalled();
  expect(app.getPathname()).toBe("/settings");
});

test("a session that was left offline is revoked on reconnection", async () => {
  const app = await renderSettings();
  await setOnline(false);
  await signOut(app);

  await setOnline(true);

  await waitUntilRevoked(app.session);
});

test("a revocation that did not reach the server is repeated at the next start", async () => {
  const app = await renderSettings();
  const removeInterception = interceptRequests("POST", "/auth/sign-out", "unreachable");
  await signOut(app);
  removeInterception();

  await app.restart();

  await waitUntilRevoked(app.session);
});

test("signing out removes receipt tokens, also those saved before a restart", async () => {
  const app = await renderSettings();
  await app.api.receiptTokens.save(randomUUID(), "receipt-token");
  const { secureStorage } = app.services;
  const [key = ""] = secureStorage.setItem.mock.lastCall ?? [];
  expect(await secureStorage.getItem(key)).toBe("receipt-token");

  await signOut(await app.restart("/settings"));

  expect(await secureStorage.getItem(key)).toBeNull();
});

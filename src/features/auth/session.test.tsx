import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { SESSION_TOKEN_KEY } from "@/api/session-store";
import { setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";

async function renderSettings(unsyncedDraftCount = 0) {
  const session = await server.createSession();
  const app = await renderApp({ session, route: "/settings" });
  const clear = jest.fn(async () => undefined);
  app.api.accountData.add({ countUnsyncedDrafts: () => unsyncedDraftCount, clear });
  await screen.findByText(session.user.email);
  return { ...app, session, clear };
}

test("a signed-in user's app opens without a connection", async () => {
  const app = await renderSettings();
  await setOnline(false);

  await app.restart("/settings");

  expect(await screen.findByText(app.session.user.email)).toBeOnTheScreen();
});

test("a name changed on another device replaces the stored one", async () => {
  const session = await server.createSession();
  await server.request("PATCH", "/me", { session, body: { displayName: "Maya Ortiz" } });

  await renderApp({ session, route: "/settings" });

  expect(await screen.findByText("Maya Ortiz")).toBeOnTheScreen();
});

test("a 401 returns to sign-in with the email filled in, and keeps the drafts", async () => {
  const { api, session, clear } = await renderSettings(1);
  await server.request("POST", "/auth/sign-out", { session });

  await act(() => api.queryClient.invalidateQueries());

  expect(await screen.findByText(/You were signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(session.user.email);
  expect(clear).not.toHaveBeenCalled();
});

test("a 401 on a nested screen leaves no protected screen to go back to", async () => {
  const { user, session } = await renderSettings();
  await user.press(screen.getByRole("button", { name: "Display name" }));
  await user.paste(await screen.findByLabelText("Your name"), "Maya Ortiz");
  await server.request("POST", "/auth/sign-out", { session });

  await user.press(screen.getByRole("button", { name: "Save" }));

  expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  expect(router.canGoBack()).toBe(false);
});

test("signing out revokes the session", async () => {
  const { user, services, session } = await renderSettings();

  await user.press(screen.getByRole("button", { name: "Sign out" }));
  await services.dialogs.press("Sign out");

  await waitFor(() => expect(server.request("GET", "/me", { session })).rejects.toThrow("401"));
});

test("signing out, even offline, removes the account's data from the device", async () => {
  const { user, services, api, session, clear } = await renderSettings();
  api.queryClient.setQueryData(["cached"], "terms");
  await setOnline(false);

  await user.press(screen.getByRole("button", { name: "Sign out" }));
  await services.dialogs.press("Sign out");

  expect(await screen.findByLabelText("Email")).toHaveDisplayValue("");
  expect(clear).toHaveBeenCalledTimes(1);
  expect(services.files.clearDownloads).toHaveBeenCalled();
  expect(await services.secureStorage.getItem(SESSION_TOKEN_KEY)).toBeNull();
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(entries)).not.toContain(session.user.id);
  });
});

test("sign-out warns about unsynced drafts, and cancelling keeps them", async () => {
  const { user, services, clear, getPathname } = await renderSettings(2);

  await user.press(screen.getByRole("button", { name: "Sign out" }));
  const { message } = await services.dialogs.findOpen();
  await services.dialogs.press("Cancel");

  expect(message).toContain("2 drafts are only on this phone");
  expect(clear).not.toHaveBeenCalled();
  expect(getPathname()).toBe("/settings");
});

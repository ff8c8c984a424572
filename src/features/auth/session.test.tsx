import { act, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";
import { addAccountData, renderSettings } from "@test/settings";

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
  const app = await renderSettings();
  const { api, session } = app;
  const clear = addAccountData(app, 1);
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

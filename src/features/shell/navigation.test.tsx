import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";
import { BackHandler, Platform } from "react-native";

import { createAgreement, saveDraft } from "@test/agreements";
import { renderApp, server } from "@test/render-app";
import { createUniqueEmail } from "@test/server-client";
import { renderSettings } from "@test/settings";
import { pressButton } from "@test/user-steps";

/** Returns a function that presses back. As on Android, the newest listener is called first. */
function mockAndroidBack(): () => Promise<void> {
  const listeners = new Set<Parameters<typeof BackHandler.addEventListener>[1]>();
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_eventName, listener) => {
    listeners.add(listener);
    return { remove: () => void listeners.delete(listener) };
  });
  const event = { type: "hardwareBackPress", timeStamp: 0 };
  return () =>
    act(() => void [...listeners].reverse().some((listener) => listener(event as never)));
}

afterEach(() => jest.restoreAllMocks());

describe("a cold start from a link", () => {
  async function createLinkRoute(): Promise<string> {
    const { shareToken } = await createAgreement(server, await server.createSession());
    return `/a/${shareToken}`;
  }

  test("signed in, the system's back action leads to the tabs", async () => {
    const route = await createLinkRoute();
    const app = await renderApp({ session: await server.createSession(), route });
    await waitFor(() => expect(app.getPathname()).toBe(route));

    await act(() => router.back());

    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });

  test("signed out, the link opens and Back leads to Welcome", async () => {
    const route = await createLinkRoute();
    const app = await renderApp({ route });
    await waitFor(() => expect(app.getPathname()).toBe(route));

    await app.user.press(await screen.findByRole("button", { name: "Back" }));

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
  });
});

test("the tabs appear after sign-in without an unhandled action", async () => {
  const session = await server.createSession();
  const app = await renderApp();
  await screen.findByLabelText("Email");
  const logError = jest.spyOn(console, "error");

  await act(() => app.api.sessionStore.getState().startSession(session));

  await screen.findByText("No agreements yet");
  expect(logError).not.toHaveBeenCalledWith(expect.stringContaining("was not handled"));
});

test.each([
  "/editor?id=DRAFT_ID",
  "/agreements/AGREEMENT_ID",
  "/agreements/AGREEMENT_ID/versions/1",
  "/a/SHARE_TOKEN",
  "/photo-draft",
  "/search",
])("opening %s twice leaves one screen", async (routePattern) => {
  const session = await server.createSession();
  const route = routePattern
    .replace("DRAFT_ID", (await saveDraft(server, session)).id)
    .replace("AGREEMENT_ID", (await createAgreement(server, session)).id)
    .replace(
      "SHARE_TOKEN",
      `${(await createAgreement(server, await server.createSession())).shareToken}`,
    );
  const app = await renderApp({ session });

  await act(() => router.push(route));
  await act(() => router.push(route));
  await act(() => router.back());

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

test("Android's back leaves a link that opened above the code step, and keeps that step", async () => {
  jest.replaceProperty(Platform, "OS", "android");
  const pressBack = mockAndroidBack();
  const { shareToken } = await createAgreement(server, await server.createSession());
  const app = await renderApp();
  await app.user.paste(await screen.findByLabelText("Email"), createUniqueEmail());
  await pressButton(app, "Send me a code");
  await screen.findByLabelText("6-digit code");
  await act(() => router.navigate(`/a/${shareToken}`));
  await screen.findByText("Maya Chen asks you to confirm");

  await pressBack();

  await waitFor(() => expect(app.getPathname()).toBe("/sign-in-code"));
});

test("an open sheet closes when a link opens above its screen", async () => {
  const { shareToken } = await createAgreement(server, await server.createSession());
  const app = await renderSettings();
  await pressButton(app, /Language/);
  await screen.findByRole("radio", { name: "Español" });

  await act(() => router.navigate(`/a/${shareToken}`));
  await screen.findByText("Maya Chen asks you to confirm");

  expect(screen.queryByText("Español", { includeHiddenElements: true })).toBeNull();
});

test("an unknown route offers a way to the start", async () => {
  const app = await renderApp({ session: await server.createSession(), route: "/no-such-route" });

  await app.user.press(await screen.findByRole("button", { name: "Go to the start" }));

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

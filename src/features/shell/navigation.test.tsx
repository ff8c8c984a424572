import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createAgreement, saveDraft } from "@test/agreements";
import { renderApp, server } from "@test/render-app";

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

test("opening a draft twice leaves one Editor", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const app = await renderApp({ session });

  await act(() => router.push(`/editor?id=${id}`));
  await act(() => router.push(`/editor?id=${id}`));
  await act(() => router.back());

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

test("an unknown route offers a way to the start", async () => {
  const app = await renderApp({ session: await server.createSession(), route: "/no-such-route" });

  await app.user.press(await screen.findByRole("button", { name: "Go to the start" }));

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

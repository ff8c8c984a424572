import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/api";
import { createAgreement, respondAsNewUser } from "@test/agreements";
import { setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";

/** Resolves once the socket is ready and nothing is in flight, so only a later signal refetches. */
async function renderPendingAgreement(
  screenName: "list" | "detail",
): Promise<Schemas["Agreement"]> {
  const messages: string[] = [];
  const { WebSocket: RealWebSocket } = globalThis;
  jest.spyOn(globalThis, "WebSocket").mockImplementation((url) => {
    const socket = new RealWebSocket(url);
    socket.addEventListener("message", ({ data }) => messages.push(data));
    return socket;
  });
  const session = await server.createSession();
  const agreement = await createAgreement(server, session);
  const route = screenName === "list" ? "/" : `/agreements/${agreement.id}`;
  const { api } = await renderApp({ session, route });

  await screen.findByText(/0\/1/);
  await waitFor(() => expect(messages).toContain('{"type":"ready"}'));
  await waitFor(() => expect(api.queryClient.isFetching()).toBe(0));
  return agreement;
}

afterEach(() => {
  jest.restoreAllMocks();
  focusManager.setFocused(undefined);
});

test.each(["list", "detail"] as const)(
  "a confirmation appears on the open %s",
  async (screenName) => {
    const agreement = await renderPendingAgreement(screenName);

    await respondAsNewUser(server, agreement);

    expect(await screen.findByText(/1\/1/)).toBeOnTheScreen();
  },
);

test("a confirmation made while offline appears on reconnecting", async () => {
  const agreement = await renderPendingAgreement("list");
  await setOnline(false);
  await respondAsNewUser(server, agreement);

  await setOnline(true);

  expect(await screen.findByText("1/1")).toBeOnTheScreen();
});

test("a confirmation made in the background appears on returning", async () => {
  const agreement = await renderPendingAgreement("list");
  await act(() => focusManager.setFocused(false));
  await respondAsNewUser(server, agreement);

  await act(() => focusManager.setFocused(true));

  expect(await screen.findByText("1/1")).toBeOnTheScreen();
});

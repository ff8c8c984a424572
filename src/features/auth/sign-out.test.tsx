import { randomUUID } from "node:crypto";

import { waitFor } from "@testing-library/react-native";

import type { Session } from "@/api";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";
import { signOut } from "@test/user-steps";

async function waitUntilRevoked(session: Session): Promise<void> {
  await waitFor(() => expect(server.request("GET", "/me", { session })).rejects.toThrow("401"));
}

test("a session that was left offline is revoked on reconnection", async () => {
  const session = await server.createSession();
  const app = await renderApp({ session, route: "/settings" });
  await setOnline(false);
  await signOut(app);

  await setOnline(true);

  await waitUntilRevoked(session);
});

test("a revocation that did not reach the server is repeated at the next start", async () => {
  const session = await server.createSession();
  const app = await renderApp({ session, route: "/settings" });
  const removeInterception = interceptRequests("POST", "/auth/sign-out", "unreachable");
  await signOut(app);
  removeInterception();

  await app.restart();

  await waitUntilRevoked(session);
});

test("signing out removes receipt tokens, also those saved before a restart", async () => {
  const app = await renderApp({ session: await server.createSession(), route: "/settings" });
  await app.api.receiptTokens.save(randomUUID(), "receipt-token");
  const { secureStorage } = app.services;
  const [key = ""] = secureStorage.setItem.mock.lastCall ?? [];
  expect(await secureStorage.getItem(key)).toBe("receipt-token");

  await signOut(await app.restart("/settings"));

  expect(await secureStorage.getItem(key)).toBeNull();
});

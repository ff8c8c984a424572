import { screen } from "@testing-library/react-native";

import type { Session } from "@/api";

import { renderApp, server, type RenderedApp } from "./render-app";

/** Opens Settings as a new user. */
export async function renderSettings(): Promise<RenderedApp & { session: Session }> {
  const session = await server.createSession();
  const app = await renderApp({ session, route: "/settings" });
  await screen.findByText(session.user.email);
  return { ...app, session };
}

/** Registers account data that reports `unsyncedDraftCount`, and returns its `clear` mock. */
export function addAccountData({ api }: RenderedApp, unsyncedDraftCount = 0): jest.Mock {
  const clear = jest.fn(async () => undefined);
  api.accountData.add({ countUnsyncedDrafts: () => unsyncedDraftCount, clear });
  return clear;
}

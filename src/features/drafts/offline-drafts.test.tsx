import { randomUUID } from "node:crypto";

import { focusManager } from "@tanstack/react-query";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Session } from "@/api";
import { finalizeDraft, getAgreement, saveDraft } from "@test/agreements";
import {
  attachPdf,
  fillField,
  listServerAgreements,
  listStoredDraftKeys,
  openEditor,
  renderEditor,
  saveAndClose,
  waitForServerDrafts,
} from "@test/editor";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressControl } from "@test/user-steps";

const SAVE_PATH = /^\/agreements\/[^/]+$/;

async function writeDraft(title: string): Promise<void> {
  await openEditor();
  await fillField("Title", title);
  await saveAndClose();
}

async function renderOffline(session: Session): Promise<RenderedApp> {
  const app = await renderApp({ session });
  await setOnline(false);
  return app;
}

async function restartOffline(app: RenderedApp): Promise<RenderedApp> {
  // Starting the app asks the device for its connectivity again.
  const removeInterception = interceptRequests("PUT", SAVE_PATH, "unreachable");
  const restarted = await app.restart();
  await setOnline(false);
  removeInterception();
  return restarted;
}

async function waitUntilSynced(): Promise<void> {
  await pressControl("Drafts", "tab");
  await waitFor(() => expect(screen.queryAllByText("Not synced yet")).toHaveLength(0));
}

test("a draft saved in airplane mode appears on the server after reconnecting", async () => {
  const session = await server.createSession();
  await renderOffline(session);
  await writeDraft("Car repair loan");
  await pressControl("Drafts", "tab");
  expect(await screen.findByText("Not synced yet")).toBeOnTheScreen();
  expect(await listServerAgreements(session, "drafts")).toEqual([]);

  await setOnline(true);

  await waitForServerDrafts(session, [{ title: "Car repair loan" }]);
  await waitUntilSynced();
});

test("three drafts made offline are exactly three on the server after a restart", async () => {
  const session = await server.createSession();
  const app = await renderOffline(session);
  const titles = ["Draft 1", "Draft 2", "Draft 3"];
  for (const title of titles) await writeDraft(title);

  await restartOffline(app);
  await setOnline(true);

  await waitUntilSynced();
  await waitForServerDrafts(
    session,
    titles.map((title) => ({ title })),
  );
});

test("a restart in mid-edit keeps the text, valid or not", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  const longBody = "x".repeat(5001);
  await fillField("Title", "Half written");
  await fillField("What was agreed", longBody);
  await fillField(/^Amount/, "12,,5");
  await pressControl("Add person");
  await fillField("Name", "Die");

  await app.restart();
  const [draft] = await waitForServerDrafts(session, [{ title: "Half written" }]);
  await openEditor(`?id=${draft?.id}`);

  expect(screen.getByLabelText("What was agreed")).toHaveDisplayValue(longBody);
  expect(screen.getByLabelText(/^Amount/)).toHaveDisplayValue("12,,5");
  expect(screen.getByRole("button", { name: "Edit Die" })).toBeOnTheScreen();
});

test("a restart in mid-upload sends the file once, then frees its device copy", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  const resumeUploads = interceptRequests("POST", /attachments$/, "hang");
  await attachPdf(app, "Quote.pdf");
  await waitFor(() => expect(app.services.files.appendToForm).toHaveBeenCalled());

  await app.restart();
  expect(app.services.files.listLocalNames()).toHaveLength(1);
  resumeUploads();

  await waitForServerDrafts(session, [{ attachments: [{ fileName: "Quote.pdf" }] }]);
  await waitFor(() => expect(app.services.files.listLocalNames()).toEqual([]));
});

test("a save whose response was lost is repeated after a restart, not duplicated", async () => {
  const session = await server.createSession();
  const app = await renderApp({ session });
  const removeInterception = interceptRequests("PUT", SAVE_PATH, "lose-response");
  await writeDraft("First text");
  const [draft] = await waitForServerDrafts(session, [{ title: "First text" }]);
  await openEditor(`?id=${draft?.id}`);
  await fillField("Title", "Second text");
  await setOnline(false);

  await restartOffline(app);
  removeInterception();
  await setOnline(true);

  await waitUntilSynced();
  await waitForServerDrafts(session, [{ id: draft?.id, title: "Second text" }]);
});

test("returning to the foreground syncs a draft that could not reach the server", async () => {
  const session = await server.createSession();
  await renderApp({ session });
  const removeInterception = interceptRequests("PUT", SAVE_PATH, "unreachable");
  await writeDraft("Car repair loan");
  await act(() => focusManager.setFocused(false));
  removeInterception();

  await act(() => focusManager.setFocused(true));

  await waitForServerDrafts(session, [{ title: "Car repair loan" }]);
});

describe("offline edits become a new draft, with their files, when the draft was", () => {
  /** Leaves a draft with one file on the server and, offline, a new title and a second file. */
  async function editOffline(session: Session): Promise<{ id: string; app: RenderedApp }> {
    const { id } = await saveDraft(server, session, { title: "A original" });
    const app = await renderEditor(session, `?id=${id}`);
    await attachPdf(app, "Synced.pdf");
    await waitFor(() => expect(app.services.files.listLocalNames()).toEqual([]));
    await setOnline(false);
    await fillField("Title", "B offline");
    await attachPdf(app, "Offline.pdf");
    await saveAndClose();
    return { id, app };
  }

  const COPY = {
    title: "B offline",
    attachments: [{ fileName: "Synced.pdf" }, { fileName: "Offline.pdf" }],
  };

  test("changed elsewhere", async () => {
    const session = await server.createSession();
    const { id } = await editOffline(session);
    const { lockVersion } = await getAgreement(server, session, id);
    const body = { title: "A changed", lockVersion, mutationId: randomUUID() };
    await server.request("PUT", `/agreements/${id}`, { session, body });

    await setOnline(true);

    expect(await screen.findByText(/your edits are now a separate draft/)).toBeOnTheScreen();
    await waitForServerDrafts(session, [{ id, title: "A changed" }, COPY]);
  });

  test("finalized elsewhere", async () => {
    const session = await server.createSession();
    const { id } = await editOffline(session);
    await finalizeDraft(server, session, await getAgreement(server, session, id));

    await setOnline(true);

    await waitForServerDrafts(session, [COPY]);
    expect((await getAgreement(server, session, id)).title).toBe("A original");
  });

  test("finalized elsewhere, even if downloading a file fails at first", async () => {
    const session = await server.createSession();
    const { id, app } = await editOffline(session);
    await finalizeDraft(server, session, await getAgreement(server, session, id));
    app.services.files.downloadFile.mockRejectedValueOnce(new Error("Connection reset"));

    await setOnline(true);

    await waitForServerDrafts(session, [COPY]);
  });

  test("deleted elsewhere, which took its uploaded file along", async () => {
    const session = await server.createSession();
    const { id } = await editOffline(session);
    await server.request("DELETE", `/agreements/${id}`, { session });

    await setOnline(true);

    await waitForServerDrafts(session, [{ ...COPY, attachments: [{ fileName: "Offline.pdf" }] }]);
  });
});

describe("accounts", () => {
  async function expireSessionWithDraft(session: Session): Promise<RenderedApp> {
    const app = await renderOffline(session);
    await writeDraft("Private draft");
    await server.request("POST", "/auth/sign-out", { session });
    await setOnline(true);
    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
    return app;
  }

  async function signIn({ api }: RenderedApp, session: Session): Promise<void> {
    await act(() => api.sessionStore.getState().startSession(session));
  }

  test("an unsynced draft waits out an expired sign-in", async () => {
    const expiredSession = await server.createSession();
    const app = await expireSessionWithDraft(expiredSession);
    const session = await server.createSession({ email: expiredSession.user.email });

    await signIn(app, session);

    await waitForServerDrafts(session, [{ title: "Private draft" }]);
  });

  test("another account neither sees nor syncs it", async () => {
    const app = await expireSessionWithDraft(await server.createSession());
    const otherSession = await server.createSession();

    await signIn(app, otherSession);
    await pressControl("Drafts", "tab");
    await writeDraft("Own draft");

    await waitForServerDrafts(otherSession, [{ title: "Own draft" }]);
    expect(await screen.findByText("Own draft")).toBeOnTheScreen();
    expect(screen.queryByText("Private draft")).toBeNull();
    expect(await listStoredDraftKeys()).toHaveLength(2);
  });

  test("sign-out warns about an unsynced draft, then removes it and its files", async () => {
    const app = await renderOffline(await server.createSession());
    await openEditor();
    await attachPdf(app, "Quote.pdf");
    await saveAndClose();
    await act(() => router.navigate("/settings"));

    await pressControl("Sign out");
    expect((await app.services.dialogs.findOpen()).message).toMatch(/1 draft/);
    await app.services.dialogs.press("Sign out");

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
    expect(await listStoredDraftKeys()).toEqual([]);
    expect(app.services.files.listLocalNames()).toEqual([]);
  });
});

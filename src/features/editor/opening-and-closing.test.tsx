import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import { createAgreement, saveDraft } from "@test/agreements";
import {
  fillField,
  listServerAgreements,
  listStoredDraftKeys,
  navigateToEditor,
  openEditor,
  renderEditor,
  saveAndClose,
  waitForServerDrafts,
} from "@test/editor";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";
import { pressControl } from "@test/user-steps";

import { fetchAgreement } from "./lib/load-draft";

test("a draft shows a skeleton while it loads", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const resumeRequest = interceptRequests("GET", `/agreements/${id}`, "hang");
  await renderApp({ session });
  await navigateToEditor(`?id=${id}`);
  expect(await screen.findAllByRole("progressbar", { name: "Loading" })).not.toHaveLength(0);

  resumeRequest();

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Car repair loan");
});

test("a draft that failed to load can be tried again", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const removeInterception = interceptRequests("GET", `/agreements/${id}`, "unreachable");
  await renderApp({ session });
  await navigateToEditor(`?id=${id}`);
  await screen.findByText("No connection");
  removeInterception();

  await pressControl("Try again");

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Car repair loan");
});

test("an unknown draft says that it is gone", async () => {
  await renderApp({ session: await server.createSession() });
  await navigateToEditor(`?id=${randomUUID()}`);

  expect(await screen.findByText("This draft is gone")).toBeOnTheScreen();
});

test("a draft that was finalized elsewhere opens as its agreement", async () => {
  const session = await server.createSession();
  const { id } = await createAgreement(server, session);

  const app = await renderApp({ session });
  await navigateToEditor(`?id=${id}`);

  await waitFor(() => expect(app.getPathname()).toBe(`/agreements/${id}`));
});

test("an AI draft is marked for review", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session, { aiDrafted: true });

  await renderEditor(session, `?id=${id}`);

  expect(screen.getByText("AI draft — review before sharing")).toBeOnTheScreen();
});

test("a synced draft opens with the newer text from another device", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await fillField("Title", "This phone");
  await saveAndClose();
  const [draft] = await waitForServerDrafts(session, [{ title: "This phone" }]);
  await waitFor(async () => {
    const [key = ""] = await listStoredDraftKeys();
    expect(await AsyncStorage.getItem(key)).toContain('"lockVersion":1');
  });
  const body = { title: "Other device", lockVersion: 1, mutationId: randomUUID() };
  await server.request("PUT", `/agreements/${draft?.id}`, { session, body });
  // The Editor waits only briefly for the server, and the outcome must not depend on that.
  await fetchAgreement(app.api, draft?.id ?? "");

  await openEditor(`?id=${draft?.id}`);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Other device");
});

test("a draft that was opened before opens offline", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  await renderEditor(session, `?id=${id}`);
  await saveAndClose();
  await setOnline(false);

  await openEditor(`?id=${id}`);

  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Car repair loan");
  expect(screen.getByText(/What you write is saved on this phone/)).toBeOnTheScreen();
});

test("an Editor in which nothing was entered leaves no draft", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await pressControl("Loan", "radio");

  await pressControl("Close");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await listStoredDraftKeys()).toEqual([]);
  expect(await listServerAgreements(session, "drafts")).toEqual([]);
});

test("closing the Editor keeps an incomplete draft", async () => {
  const session = await server.createSession();
  await renderEditor(session);
  await fillField("Title", "Only a title");

  await pressControl("Close");

  expect(await screen.findByText("Draft saved")).toBeOnTheScreen();
  await waitForServerDrafts(session, [{ title: "Only a title" }]);
});

test("a save that the server refuses is reported, and the draft stays on the device", async () => {
  await renderEditor(await server.createSession());
  interceptRequests("PUT", /^\/agreements\//, { status: 409, code: "draft_limit_reached" });
  await fillField("Title", "One too many");

  await saveAndClose();

  expect(await screen.findByText(/^You've reached the limit for drafts/)).toBeOnTheScreen();
  expect(await listStoredDraftKeys()).toHaveLength(1);
});

test("the Editor stays open when neither the device nor the server can save", async () => {
  await renderEditor(await server.createSession());
  await setOnline(false);
  const setItem = jest.mocked(AsyncStorage.setItem);
  const storeItem = setItem.getMockImplementation();
  setItem.mockRejectedValue(new Error("SQLITE_FULL"));

  try {
    await fillField("Title", "Car repair loan");
    await pressControl("Save draft");

    expect(await screen.findByText(/^This draft couldn't be saved/)).toBeOnTheScreen();
    expect(screen.getByText(/couldn't store your latest changes/)).toBeOnTheScreen();
  } finally {
    setItem.mockImplementation(storeItem);
  }
});

test("deleting a draft removes it from the device and the server", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session, `?id=${(await saveDraft(server, session)).id}`);
  await fillField("Title", "Edited");

  await pressControl("Delete draft");
  await app.services.dialogs.press("Delete");

  await waitFor(() => expect(app.getPathname()).toBe("/"));
  expect(await listStoredDraftKeys()).toEqual([]);
  expect(await listServerAgreements(session, "drafts")).toEqual([]);
});

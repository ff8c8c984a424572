import { act, fireEvent, screen, userEvent, waitFor, within } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Schemas, Session } from "@/api";
import { listStorageKeys } from "@/lib/storage-keys";

import { getAgreement, saveDraft, type ContentOverrides } from "./agreements";
import { renderApp, server, type RenderedApp } from "./render-app";
import { pressControl } from "./user-steps";

type Agreement = Schemas["Agreement"];

/** Starts the app and opens the Editor. `query` is the route's query string, such as `?id=…`. */
export async function renderEditor(session: Session, query = ""): Promise<RenderedApp> {
  const app = await renderApp({ session });
  await openEditor(query);
  return app;
}

/** Opens a new account's draft in the Editor. */
export async function renderDraft(content?: ContentOverrides): Promise<[RenderedApp, Session]> {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session, content);
  return [await renderEditor(session, `?id=${id}`), session];
}

export async function navigateToEditor(query: string): Promise<void> {
  await act(async () => router.push(`/editor${query}`));
}

export async function openEditor(query = ""): Promise<void> {
  await navigateToEditor(query);
  await screen.findByLabelText("Title");
}

/** Replaces the field's text in one change, as a paste does. */
export async function fillField(label: string | RegExp, text: string): Promise<void> {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function closeSheet(): Promise<void> {
  // Only a sheet is modal for screen readers.
  const [sheet] = screen.container.queryAll(({ props }) => props["aria-modal"] === true);
  await userEvent.press(within(sheet!).getByRole("button", { name: "Close" }));
}

export async function addPerson(name: string, contact = ""): Promise<void> {
  await pressControl("Add person");
  await fillField("Name", name);
  await fillField(/^Email or phone/, contact);
  await pressControl("Done");
  await waitFor(() => expect(screen.queryByLabelText("Name")).toBeNull());
}

export async function fillValidAgreement(title = "Car repair loan"): Promise<void> {
  await fillField("Title", title);
  await fillField("What was agreed", "I lend Diego the money for the new clutch.");
  await addPerson("Diego Ramos");
}

export async function attachPdf({ services }: RenderedApp, fileName: string): Promise<void> {
  const file = services.files.createPickedFile(fileName, Buffer.from(`%PDF-1.7\n${fileName}`));
  services.pdfPicker.pickPdfs.mockResolvedValueOnce([file]);
  await pressControl(/^Photos and PDFs/);
  await pressControl("Choose PDF");
  await screen.findByText(fileName);
  await closeSheet();
}

export async function saveAndClose(): Promise<void> {
  await pressControl("Save draft");
  await waitFor(() => expect(screen.queryByLabelText("Title")).toBeNull());
}

/** Waits for the Editor to give way to Detail, and returns the agreement from the server. */
export async function waitForDetail(app: RenderedApp, session: Session): Promise<Agreement> {
  await waitFor(() => expect(app.getPathname()).toMatch(/^\/agreements\//));
  return getAgreement(server, session, app.getPathname().replace("/agreements/", ""));
}

export async function finalizeAndRead(app: RenderedApp, session: Session): Promise<Agreement> {
  await pressControl("Finalize & share");
  return waitForDetail(app, session);
}

/** Sorted by title. */
export async function listServerAgreements(
  session: Session,
  scope: "drafts" | "mine",
): Promise<Agreement[]> {
  const path = `/agreements?scope=${scope}`;
  const { items } = await server.request<Schemas["AgreementPage"]>("GET", path, { session });
  const agreements = await Promise.all(items.map(({ id }) => getAgreement(server, session, id)));
  return agreements.sort((first, second) => first.title.localeCompare(second.title));
}

/** Waits until the server's drafts match `expected`, in order of title, and returns them. */
export async function waitForServerDrafts(
  session: Session,
  expected: object[],
): Promise<Agreement[]> {
  return waitFor(async () => {
    const drafts = await listServerAgreements(session, "drafts");
    expect(drafts).toMatchObject(expected);
    return drafts;
  });
}

export function listStoredDraftKeys(): Promise<string[]> {
  return listStorageKeys("draft:");
}

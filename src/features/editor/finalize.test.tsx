import { randomUUID } from "node:crypto";

import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import type { Session } from "@/api";
import { saveDraft } from "@test/agreements";
import {
  addPerson,
  attachPdf,
  closeSheet,
  fillField,
  fillValidAgreement,
  finalizeAndRead,
  listServerAgreements,
  listStoredDraftKeys,
  renderEditor,
  waitForDetail,
  waitForServerDrafts,
} from "@test/editor";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { server, type RenderedApp } from "@test/render-app";
import { pressControl } from "@test/user-steps";

test("finalizing without a participant shows an error and shares nothing", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await fillField("Title", "Car repair loan");
  await fillField("What was agreed", "I lend Diego the money.");

  await pressControl("Finalize & share");

  expect(await screen.findByText("Add at least one participant")).toBeOnTheScreen();
  expect(app.services.shareSheet.shareText).not.toHaveBeenCalled();
  expect(await listServerAgreements(session, "mine")).toEqual([]);
});

test("finalizing a valid draft makes it pending and opens the share sheet with its link", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await fillValidAgreement();

  const agreement = await finalizeAndRead(app, session);

  expect(agreement).toMatchObject({ status: "pending", finalizedAt: expect.any(String) });
  expect(app.services.shareSheet.shareText).toHaveBeenCalledWith({
    subject: "Car repair loan",
    message: expect.stringContaining(agreement.shareUrl ?? "no link"),
  });
  expect(await listStoredDraftKeys()).toEqual([]);
});

test("an invalid allocation that is no longer used leaves no draft behind", async () => {
  const session = await server.createSession();
  const content = { amountMinor: 9000, participants: ["Ana", "Jo"] };
  const app = await renderEditor(session, `?id=${(await saveDraft(server, session, content)).id}`);
  await pressControl(/^Split/);
  await fillField("Share for Ana", "ten");
  await closeSheet();
  await fillField(/^Amount/, "");

  await finalizeAndRead(app, session);

  expect(await listStoredDraftKeys()).toEqual([]);
});

test("an error goes away as soon as its field is corrected", async () => {
  await renderEditor(await server.createSession());
  await pressControl("Finalize & share");
  await screen.findByText("Add a title.");

  await fillField("Title", "Car repair loan");

  await waitFor(() => expect(screen.queryByText("Add a title.")).toBeNull());
  expect(screen.getByText("Write what you agreed.")).toBeOnTheScreen();
});

test("the title's limit counts code points", async () => {
  await renderEditor(await server.createSession());

  await fillField("Title", "🤝".repeat(120));
  expect(screen.queryByText(/too long/)).toBeNull();

  await fillField("Title", "🤝".repeat(121));
  expect(screen.getByText("This is 1 character too long.")).toBeOnTheScreen();
});

test("a field error from the server shows at its field", async () => {
  const session = await server.createSession();
  await renderEditor(session, `?id=${(await saveDraft(server, session)).id}`);
  const errors = [{ field: "participants.0.contact", code: "contact_invalid" }];
  interceptRequests("POST", /finalize$/, { status: 422, code: "validation_failed", errors });

  await pressControl("Finalize & share");

  expect(
    await screen.findByText("Diego Ramos: Enter an email or a phone number."),
  ).toBeOnTheScreen();
});

test("finalizing offline says so and keeps the text", async () => {
  await renderEditor(await server.createSession());
  await fillValidAgreement();
  await setOnline(false);

  await pressControl("Finalize & share");

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Car repair loan");
});

test("reformatting the amount on leaving its field keeps a failure on screen", async () => {
  await renderEditor(await server.createSession());
  await fillValidAgreement();
  await fillField(/^Amount/, "750");
  await setOnline(false);
  await pressControl("Finalize & share");
  await screen.findByText(OFFLINE_MESSAGE);

  await fireEvent(screen.getByLabelText(/^Amount/), "blur", { nativeEvent: {} });

  expect(await screen.findByDisplayValue("750.00")).toBeOnTheScreen();
  expect(screen.getByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test("finalizing again after a lost response yields the same single agreement", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await fillValidAgreement();
  const removeInterception = interceptRequests("POST", /finalize$/, "lose-response");
  await pressControl("Finalize & share");
  await screen.findByText(OFFLINE_MESSAGE);
  const [firstResult] = await listServerAgreements(session, "mine");
  removeInterception();

  await finalizeAndRead(app, session);

  expect(await listServerAgreements(session, "mine")).toEqual([firstResult]);
  expect(await listServerAgreements(session, "drafts")).toEqual([]);
});

test("a draft that changed elsewhere is not shared unseen", async () => {
  const session = await server.createSession();
  const { id, lockVersion } = await saveDraft(server, session);
  const app = await renderEditor(session, `?id=${id}`);
  const body = { title: "Other device", lockVersion, mutationId: randomUUID() };
  await server.request("PUT", `/agreements/${id}`, { session, body });

  await pressControl("Finalize & share");

  expect(await screen.findByText(/so nothing was shared/)).toBeOnTheScreen();
  expect(app.services.shareSheet.shareText).not.toHaveBeenCalled();
  expect(await finalizeAndRead(app, session)).toMatchObject({ title: "Car repair loan" });
  await waitForServerDrafts(session, [{ id, title: "Other device" }]);
});

test("finalizing waits for an upload and says why", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await fillValidAgreement();
  const resumeUpload = interceptRequests("POST", /attachments$/, "hang");
  await attachPdf(app, "Quote.pdf");

  await pressControl("Finalize & share");
  expect(await screen.findByText(/^Waiting for 1 file to upload/)).toBeOnTheScreen();
  resumeUpload();

  const { attachments } = await waitForDetail(app, session);
  expect(attachments).toMatchObject([{ fileName: "Quote.pdf" }]);
  expect(app.services.files.listLocalNames()).toEqual([]);
});

test("a failed upload stops finalizing and says where to retry it", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await fillValidAgreement();
  interceptRequests("POST", /attachments$/, { status: 415, code: "file_type_unsupported" });
  await attachPdf(app, "Quote.pdf");

  await pressControl("Finalize & share");

  expect(await screen.findByText(/^A file didn't upload/)).toBeOnTheScreen();
  expect(await listServerAgreements(session, "mine")).toEqual([]);
});

test("the agreement opens even when the share sheet fails", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session, `?id=${(await saveDraft(server, session)).id}`);
  app.services.shareSheet.shareText.mockRejectedValue(new Error("No activity found"));

  await pressControl("Finalize & share");

  expect(await screen.findByText(/^Your agreement is ready/)).toBeOnTheScreen();
  expect((await waitForDetail(app, session)).status).toBe("pending");
});

describe("after the amount changes under edited template text", () => {
  async function finalizeOutdatedText(session: Session): Promise<RenderedApp> {
    const app = await renderEditor(session);
    await pressControl("Loan", "radio");
    await addPerson("Diego");
    await fillField(/^Amount/, "500");
    await fillField("What was agreed", "I lend Diego $500.00 USD, in cash.");
    await fillField(/^Amount/, "600");
    await pressControl("Finalize & share");
    return app;
  }

  test("finalizing asks first, and declining shares nothing", async () => {
    const session = await server.createSession();
    const { services } = await finalizeOutdatedText(session);

    const { message } = await services.dialogs.findOpen();
    await services.dialogs.press("Keep editing");

    expect(message).toBe("The text still mentions an earlier amount.");
    await screen.findByRole("button", { name: "Save draft", disabled: false });
    expect(await listServerAgreements(session, "mine")).toEqual([]);
  });

  test("the author can share it as it is", async () => {
    const session = await server.createSession();
    const app = await finalizeOutdatedText(session);

    await app.services.dialogs.press("Share anyway");

    expect((await waitForDetail(app, session)).amountMinor).toBe(60_000);
  });
});

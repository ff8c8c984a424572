import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas, Session } from "@/api";
import {
  addPayment,
  cancelAgreement,
  createConfirmedAgreement,
  getAgreement,
  reviseAgreement,
  type ContentOverrides,
} from "@test/agreements";
import {
  attachPdf,
  fillField,
  listStoredDraftKeys,
  openEditor,
  renderEditor,
  waitForDetail,
  waitForServerDrafts,
} from "@test/editor";
import { interceptRequests, OFFLINE_MESSAGE } from "@test/network";
import { server, type RenderedApp } from "@test/render-app";
import { pressControl } from "@test/user-steps";

const BODY_LABEL = "What was agreed";
const NEW_BODY = "Diego pays it back in two parts.";

type RenderedRevision = { app: RenderedApp; author: Session; agreement: Schemas["Agreement"] };

async function renderRevision(content?: ContentOverrides): Promise<RenderedRevision> {
  const { author, agreement } = await createConfirmedAgreement(server, content);
  return { app: await renderEditor(author, `?id=${agreement.id}&revise=1`), author, agreement };
}

/** Returns the warning that the author had to accept. */
async function submitRevision({ services }: RenderedApp): Promise<string | undefined> {
  await pressControl("Share new version");
  const { message } = await services.dialogs.findOpen();
  await services.dialogs.press("Share");
  return message;
}

test("a revision warns that confirmations reset, then becomes version 2 on the same link", async () => {
  const { app, author, agreement } = await renderRevision();
  await fillField(BODY_LABEL, NEW_BODY);

  expect(await submitRevision(app)).toMatch(/^Everyone will need to confirm again/);

  expect(await waitForDetail(app, author)).toMatchObject({
    version: 2,
    status: "pending",
    body: NEW_BODY,
    shareUrl: agreement.shareUrl,
    participants: [{ status: "invited", bound: true }],
  });
  expect(await listStoredDraftKeys()).toEqual([]);
});

test("a revision leaves the terms that were not edited as they were", async () => {
  const { app, author } = await renderRevision({
    amountMinor: 9000,
    dueDate: "2099-09-01",
    handles: { venmo: "maya-chen" },
    participants: [
      { name: "Ana", allocationMinor: 1000 },
      { name: "Jo", allocationMinor: 2550 },
    ],
  });
  await fillField(BODY_LABEL, NEW_BODY);

  await submitRevision(app);

  expect((await waitForDetail(app, author)).differences?.fields).toEqual([]);
});

test("a revision stays private and survives a restart, with its file", async () => {
  const { app, author, agreement } = await renderRevision();
  await fillField(BODY_LABEL, NEW_BODY);
  await attachPdf(app, "Plan.pdf");

  const restarted = await app.restart();
  await openEditor(`?id=${agreement.id}&revise=1`);

  expect(await screen.findByLabelText(BODY_LABEL)).toHaveDisplayValue(NEW_BODY);
  expect(await getAgreement(server, author, agreement.id)).toEqual(agreement);
  await submitRevision(restarted);
  const { attachments } = await waitForDetail(restarted, author);
  expect(attachments).toMatchObject([{ fileName: "Plan.pdf" }]);
});

test("a revision warns when its text still has the previous amount", async () => {
  const { app } = await renderRevision({ body: "I lend Diego $500.", amountMinor: 50_000 });
  await fillField(/^Amount/, "600");

  await pressControl("Share new version");

  const { message } = await app.services.dialogs.findOpen();
  expect(message).toMatch(/^The text still mentions an earlier amount/);
});

test("a revision must change something", async () => {
  await renderRevision();

  await pressControl("Share new version");

  expect(await screen.findByText(/^Nothing has changed yet/)).toBeOnTheScreen();
});

test("the contact of someone who responded cannot be edited", async () => {
  await renderRevision();

  await pressControl("Edit Diego Ramos");

  expect(screen.getByText(/already responded, so their email stays/)).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Email or phone/)).toBeNull();
});

test("removing someone who responded warns, and shares the replacement link", async () => {
  const { app, author, agreement } = await renderRevision({ participants: ["Ana", "Jo"] });

  await pressControl("Remove Jo");

  expect(screen.getByText(/^Removing Jo replaces the link/)).toBeOnTheScreen();
  expect(await submitRevision(app)).toContain("Removing Jo replaces the link");
  const { shareUrl } = await waitForDetail(app, author);
  expect(shareUrl).not.toBe(agreement.shareUrl);
  expect(app.services.shareSheet.shareText.mock.calls[0]?.[0].message).toContain(shareUrl);
});

test("a version shared meanwhile is replaced only after the author is told", async () => {
  const { app, author, agreement } = await renderRevision();
  await fillField(BODY_LABEL, NEW_BODY);
  await pressControl("Share new version");
  await app.services.dialogs.findOpen();
  await reviseAgreement(server, author, agreement, { title: "From another device" });
  await app.services.dialogs.press("Share");
  await screen.findByText(/^There's a newer version/);

  expect(await submitRevision(app)).toMatch(/^Version 2 was shared after you started/);

  expect(await waitForDetail(app, author)).toMatchObject({ version: 3, body: NEW_BODY });
});

test("submitting again after a lost response makes one version", async () => {
  const { app, author } = await renderRevision();
  await fillField(BODY_LABEL, NEW_BODY);
  const removeInterception = interceptRequests("POST", /revise$/, "lose-response");
  await submitRevision(app);
  await screen.findByText(OFFLINE_MESSAGE);
  removeInterception();

  await pressControl("Share new version");

  expect((await waitForDetail(app, author)).version).toBe(2);
});

test("a refusal is explained and keeps the text", async () => {
  const { app, author, agreement } = await renderRevision({ amountMinor: 5000 });
  await addPayment(server, author, agreement, { amountMinor: 1000 });
  await fillField(BODY_LABEL, NEW_BODY);
  await pressControl("I pay them", "radio");

  await submitRevision(app);

  expect(await screen.findByText(/can't change while there are payments/)).toBeOnTheScreen();
  expect(screen.getByLabelText(BODY_LABEL)).toHaveDisplayValue(NEW_BODY);
});

test("a revision of an agreement cancelled meanwhile can be kept as a new draft", async () => {
  const { author, agreement } = await renderRevision();
  await fillField(BODY_LABEL, NEW_BODY);
  await cancelAgreement(server, author, agreement);
  await pressControl("Share new version");

  await pressControl("Keep as a new draft");

  await waitForServerDrafts(author, [{ body: NEW_BODY }]);
});

test("discarding a revision removes it from the device", async () => {
  const { app } = await renderRevision();
  await fillField(BODY_LABEL, NEW_BODY);

  await pressControl("Discard changes");
  await app.services.dialogs.press("Discard");

  await waitFor(() => expect(app.getPathname()).not.toBe("/editor"));
  expect(await listStoredDraftKeys()).toEqual([]);
});

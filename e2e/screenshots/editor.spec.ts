import { randomUUID } from "node:crypto";

import type { Locator, Page } from "@playwright/test";

import {
  cancelAgreement,
  createAgreement,
  createConfirmedAgreement,
  finalizeDraft,
  reviseAgreement,
  saveDraft,
} from "@test/agreements";

import { expect, test } from "../support/fixtures";
import { waitForNoSheet, waitForSheet } from "../support/sheets";

const getButton = (page: Page, name: string): Locator => page.getByRole("button", { name }).last();
const getField = (page: Page, name: string): Locator => page.getByRole("textbox", { name });

test("editor with a loan", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const body = { defaultHandles: { venmo: "maya-chen", zelle: "maya@example.com" } };
  session.user = await server.request("PATCH", "/me", { session, body });
  const participants = [{ name: "Ana Núñez", contact: "ana@example.com" }, "Jo Walker"];
  await createAgreement(server, session, { participants });

  await openApp("/editor", session);
  await expect(getField(page, t("editor.title.label"))).toBeVisible();
  await capture("editor-empty");
  await getButton(page, t("editor.finalize")).tap();
  await expect(page.getByText(t("editor.title.required"))).toBeVisible();
  await capture("editor-errors");

  await page.getByRole("radio", { name: t("templates.loan.name") }).tap();
  await getButton(page, t("editor.people.add")).tap();
  await waitForSheet(page);
  await capture("editor-person-sheet");
  await getField(page, t("editor.people.name")).fill("Diego Ramos");
  await getField(page, t("editor.people.contact")).fill("diego@");
  await getButton(page, t("common.done")).tap();
  await expect(page.getByText(t("errors.fields.contact_invalid"))).toBeVisible();
  await waitForSheet(page);
  await capture("editor-person-sheet-error");
  await getField(page, t("editor.people.contact")).fill("");
  await getButton(page, t("common.done")).tap();
  await waitForNoSheet(page);

  await getField(page, t("editor.amount.label")).fill("750");
  await getButton(page, t("editor.dueDate.label")).tap();
  await waitForSheet(page);
  await capture("editor-due-date-sheet");
  await page.getByRole("radio", { name: t("editor.dueDate.endOfMonth") }).tap();
  await waitForNoSheet(page);
  await page.getByRole("radiogroup").first().scrollIntoViewIfNeeded();
  await capture("editor-loan");
  await getButton(page, t("editor.deletion.action")).scrollIntoViewIfNeeded();
  await capture("editor-loan-end");

  await getButton(page, t("editor.currency.change", { name: "" })).tap();
  await waitForSheet(page);
  await capture("editor-currency-sheet");
  await getField(page, t("editor.currency.search")).fill("zzz");
  await capture("editor-currency-sheet-empty");
  await getField(page, t("editor.currency.search")).fill("eur");
  await page.getByRole("radio", { name: "EUR" }).first().tap();
  await waitForNoSheet(page);

  await getButton(page, t("editor.paymentMethods.label")).tap();
  await waitForSheet(page);
  await getField(page, "PayPal").fill("not a handle");
  await getButton(page, t("common.done")).tap();
  await waitForSheet(page);
  await capture("editor-payment-sheet");
});

test("editor with a shared bill", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const participants = ["Ana Núñez", "Jo Walker", "Sam Kim"];
  const content = { title: "", body: "", participants, amountMinor: 64_000 };
  await openApp(`/editor?id=${(await saveDraft(server, session, content)).id}`, session);

  await page.getByRole("radio", { name: t("templates.sharedBill.name") }).tap();
  await getField(page, t("templates.sharedBill.subjectLabel")).fill("Cabin weekend");
  await capture("editor-shared-bill");
  await getButton(page, t("editor.split.label")).tap();
  await waitForSheet(page);
  await getField(page, t("editor.split.personLabel", { name: "Sam Kim" })).fill("100");
  await waitForSheet(page);
  await capture("editor-split-sheet");
  await getField(page, t("editor.split.personLabel", { name: "Jo Walker" })).fill("600");
  await getButton(page, t("common.done")).tap();
  await waitForNoSheet(page);
  await getButton(page, t("editor.deletion.action")).scrollIntoViewIfNeeded();
  await capture("editor-split-error");
});

test("editor with the longest AI draft", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session, {
    title: "Deposit for the apartment on Avenida de los Insurgentes Sur ".repeat(2),
    body: "Everyone pays their part of the deposit before we get the keys. ".repeat(6),
    participants: [
      "María de los Ángeles Fernández de la Torre y Villaseñor",
      "張偉",
      "محمد",
      ...Array.from({ length: 17 }, (_, index) => `Roommate ${index + 1}`),
    ],
    amountMinor: 100_000_000,
    aiDrafted: true,
  });
  await openApp(`/editor?id=${id}`, session);
  await expect(page.getByText(t("editor.aiDraft"))).toBeVisible();
  await capture("editor-longest");
  await getField(page, t("editor.amount.label")).scrollIntoViewIfNeeded();
  await capture("editor-longest-people");
});

test("editor offline and in conflict", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const draft = await saveDraft(server, session);
  await openApp(`/editor?id=${draft.id}`, session);
  await getField(page, t("editor.title.label")).fill("Clutch repair loan");

  await page.context().setOffline(true);
  await getButton(page, t("editor.finalize")).tap();
  await expect(page.getByText(t("errors.codes.offline"))).toBeVisible();
  await capture("editor-offline");

  await finalizeDraft(server, session, draft);
  await page.context().setOffline(false);
  await expect(page.getByText(t("editor.conflictCopy"))).toBeVisible();
  await capture("editor-conflict");
});

test("editor waiting for an upload", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  await page.route("**/attachments", () => undefined);
  await openApp(`/editor?id=${(await saveDraft(server, session)).id}`, session);
  await getButton(page, t("attachments.title")).tap();
  const fileChooser = page.waitForEvent("filechooser");
  await getButton(page, t("attachments.sources.pdf")).tap();
  const file = { name: "Quote.pdf", mimeType: "application/pdf", buffer: Buffer.from("%PDF-1.7") };
  await (await fileChooser).setFiles(file);
  await expect(page.getByText(file.name)).toBeVisible();
  await getButton(page, t("common.close")).tap();
  await waitForNoSheet(page);

  await getButton(page, t("editor.finalize")).tap();
  await expect(page.getByText(t("editor.uploads.waiting", { count: 1 }))).toBeVisible();
  await capture("editor-waiting-for-upload");
});

test("editor before its draft loads", async ({ page, server, openApp, t, capture }) => {
  await openApp(`/editor?id=${randomUUID()}`, await server.createSession());
  await expect(page.getByText(t("editor.notFound.title"))).toBeVisible();
  await capture("editor-not-found");

  await page.route(`${server.url}/agreements/*`, (route) => route.abort());
  await page.reload();
  await expect(getButton(page, t("common.retry"))).toBeVisible();
  await capture("editor-load-error");

  await page.route(`${server.url}/agreements/*`, () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture("editor-loading");
});

test("editor revising", async ({ page, server, openApp, t, capture }) => {
  const content = { participants: ["Ana Núñez", "Jo Walker"], amountMinor: 48_000 };
  const { author, agreement } = await createConfirmedAgreement(server, content);
  await openApp(`/editor?id=${agreement.id}&revise=1`, author);

  await getButton(page, t("editor.people.editPerson", { name: "Ana Núñez" })).tap();
  await waitForSheet(page);
  await capture("editor-revision-bound-person");
  await getButton(page, t("common.done")).tap();
  await waitForNoSheet(page);
  await getButton(page, t("common.removeItem", { name: "Jo Walker" })).tap();
  await capture("editor-revision");

  await reviseAgreement(server, author, agreement, { title: "Clutch repair loan" });
  await getButton(page, t("editor.revision.submit")).tap();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture("editor-revision-confirm");
  await getButton(page, t("common.keepEditing")).tap();
  await page.getByText(t("editor.revision.outdated", { version: 2 })).scrollIntoViewIfNeeded();
  await capture("editor-revision-outdated");

  await cancelAgreement(server, author, agreement);
  await page.reload();
  await expect(page.getByText(t("editor.revision.unavailable"))).toBeVisible();
  await capture("editor-revision-cancelled");
});

test("editor with outdated text", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const content = { body: "Diego pays back $750 for the car repair.", amountMinor: 75_000 };
  await openApp(`/editor?id=${(await saveDraft(server, session, content)).id}`, session);

  await getField(page, t("editor.amount.label")).fill("600");
  await getButton(page, t("editor.finalize")).tap();
  await expect(page.getByText(t("editor.outdatedText.amount"))).toBeVisible();
  await capture("editor-outdated-text");
});

test("editor leaving a revision unsent", async ({ page, server, openApp, t, capture }) => {
  const { author, agreement } = await createConfirmedAgreement(server);
  await openApp(`/editor?id=${agreement.id}&revise=1`, author);

  await getField(page, t("editor.title.label")).fill("Clutch repair loan");
  await getButton(page, t("common.close")).tap();
  await page.getByRole("tab", { name: t("agreements.scopes.drafts") }).tap();
  await expect(page.getByText(t("editor.revision.unsent"))).toBeVisible();
  await capture("agreements-drafts-unsent-revision");
});

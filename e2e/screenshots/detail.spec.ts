import {
  addPayment,
  cancelAgreement,
  createAgreement,
  createConfirmedAgreement,
  respondAsNewUser,
  reviseAgreement,
} from "@test/agreements";

import { captureTall } from "../support/capture-tall";
import { expect, test } from "../support/fixtures";
import { LOAN, LONGEST_CONTENT, SHARED_BILL } from "../support/sample-content";
import { waitForNoSheet, waitForSheet } from "../support/sheets";

test("a pending group and its sheets", async ({ page, server, openApp, t, capture }) => {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, SHARED_BILL);
  await respondAsNewUser(server, agreement, { participantIndex: 0 });
  await respondAsNewUser(server, agreement, { participantIndex: 1 });
  await addPayment(server, author, agreement, { amountMinor: 16_000 });
  const press = (name: string | RegExp) => page.getByRole("button", { name }).first().click();
  const captureSheet = async (name: string) => {
    await waitForSheet(page);
    await capture(name);
  };

  await openApp(`/agreements/${agreement.id}`, author);
  await expect(page.getByText(agreement.body)).toBeVisible();
  await capture("detail-pending");
  await captureTall(page, capture, "detail-pending-whole");

  await press(t("common.moreActions"));
  await captureSheet("detail-menu");
  await press(t("detail.menu.qrCode"));
  await expect(page.getByRole("dialog", { name: t("common.moreActions") })).toBeHidden();
  await captureSheet("detail-qr-code");

  for (const [person, name] of [
    [/^Sam Kim/, "detail-contact"],
    [/^Jo Walker/, "detail-slot-reset"],
  ] as const) {
    await press(t("common.close"));
    await expect(page.getByRole("dialog")).toBeHidden();
    await press(person);
    await captureSheet(name);
  }
  await press(t("common.close"));

  await respondAsNewUser(server, agreement, { participantIndex: 2 });
  await expect(
    page.getByText(t("detail.people.justConfirmed", { name: "Sam Kim" })).first(),
  ).toBeVisible();
  await capture("detail-live-confirmation");

  await page.context().setOffline(true);
  await page
    .getByText(t("common.offlineBanner"))
    .filter({ visible: true })
    .scrollIntoViewIfNeeded();
  await capture("detail-offline");
});

test("a revision and its versions", async ({ page, server, openApp, t, capture }) => {
  const { author, participants, agreement } = await createConfirmedAgreement(server, LOAN);
  await reviseAgreement(server, author, agreement, {
    body: LOAN.body.replace("February 1", "March 15"),
    amountMinor: 82_000,
    dueDate: "2027-03-15",
  });

  await openApp(`/agreements/${agreement.id}`, participants[0]);
  await expect(page.getByRole("button", { name: t("detail.respond") })).toBeVisible();
  await captureTall(page, capture, "detail-revised");

  await page.getByRole("button", { name: t("detail.notices.openVersion", { version: 1 }) }).click();
  await expect(page.getByText(LOAN.body, { exact: true })).toBeVisible();
  await capture("detail-version");

  await openApp(`/agreements/${agreement.id}/versions/9`);
  await expect(page.getByText(t("detail.notFound.versionTitle"))).toBeVisible();
  await capture("detail-version-not-found");
});

test("a refused contact and a cancellation", async ({ page, server, openApp, app, t, capture }) => {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, LOAN);
  await openApp(`/agreements/${agreement.id}`, author);

  await app.openSheet(/^Diego Ramos/);
  await app.fillField(t("detail.contact.label"), "diego@");
  await app.pressButton(t("common.save"));
  await expect(page.getByText(t("errors.fields.contact_invalid"))).toBeVisible();
  await waitForSheet(page);
  await capture("detail-contact-invalid");

  // The backdrop.
  await page.touchscreen.tap(160, 30);
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture("detail-contact-discard");
  await app.acceptDialog(t("common.discard"));
  await waitForNoSheet(page);

  await app.openSheet(t("common.moreActions"));
  await app.submitSheet(t("detail.menu.cancel"));
  await capture("detail-cancel-confirm");
});

test("an attachment", async ({ page, server, openApp, t, capture }) => {
  await openApp("/", await server.createSession({ email: "maya@example.com" }));
  await page.getByRole("button", { name: /^Car repair loan/ }).click();
  await expect(page.getByRole("heading", { name: t("attachments.title") })).toBeVisible();
  await capture("detail-attachment");
});

test("a decline", async ({ page, server, openApp, capture }) => {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, { title: "Parking spot" });
  const declineReason = "I only need it until March. Can we make it month to month?";
  await respondAsNewUser(server, agreement, { decision: "decline", declineReason });

  await openApp(`/agreements/${agreement.id}`, author);
  await expect(page.getByText(declineReason)).toBeVisible();
  await capture("detail-declined");
});

test("read-only records", async ({ page, server, openApp, capture }) => {
  for (const state of ["cancelled", "removed", "author-deleted"]) {
    const { author, participants, agreement } = await createConfirmedAgreement(server, LOAN);
    if (state === "cancelled") await cancelAgreement(server, author, agreement);
    else if (state === "removed")
      await reviseAgreement(server, author, agreement, { participants: ["Sam Kim"] });
    else await server.request("DELETE", "/me", { session: author });

    await openApp(`/agreements/${agreement.id}`, participants[0]);
    await expect(page.getByText(agreement.body)).toBeVisible();
    await capture(`detail-${state}`);
  }
});

test("the longest content", async ({ page, server, openApp, capture }) => {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, LONGEST_CONTENT);

  await openApp(`/agreements/${agreement.id}`, author);
  await expect(page.getByRole("heading", { name: agreement.title })).toBeVisible();
  await captureTall(page, capture, "detail-longest");
});

test("without a record", async ({ page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const route = `/agreements/${crypto.randomUUID()}`;
  await openApp(route, session);
  await expect(page.getByText(t("detail.notFound.title"))).toBeVisible();
  await capture("detail-not-found");

  await page.route(server.url + route, () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture("detail-loading");

  await page.route(server.url + route, (request) => request.abort());
  await page.reload();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("detail-error");
});

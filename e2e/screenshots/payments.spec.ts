import type { Locator } from "@playwright/test";

import type { Schemas } from "@/api";
import { addPayment, createConfirmedAgreement, reviewLastPayment } from "@test/agreements";

import { expect, test } from "../support/fixtures";
import { waitForSheet } from "../support/sheets";

async function scrollToTop(locator: Locator): Promise<void> {
  await locator.evaluate((element) => element.scrollIntoView({ block: "start" }));
}

/** Resolves when `locator` can be clicked, which is after its sheet has stopped moving. */
async function waitUntilSettled(locator: Locator): Promise<void> {
  await locator.click({ trial: true });
}

test("payments for the side that is paid", async ({ page, server, openApp, t, capture }) => {
  const { author, participants, agreement } = await createConfirmedAgreement(server, {
    title: "Cabin weekend",
    body: "I booked the cabin. Each of you pays me back $160.",
    participants: ["Ana Núñez", "Jo Walker", "Sam Kim"],
    amountMinor: 48_000,
  });
  const mistake = await addPayment(server, author, agreement, { amountMinor: 1600 });
  await reviewLastPayment(server, author, mistake, "voided");
  await addPayment(server, author, agreement, { amountMinor: 16_000 });
  await addPayment(server, author, agreement, { amountMinor: 6000, participantIndex: 2 });
  await addPayment(server, participants[1]!, agreement, { amountMinor: 8000, participantIndex: 1 });

  await openApp(`/agreements/${agreement.id}`, author);
  await expect(page.getByText(t("payments.claim.checkFirst"))).toBeVisible();
  await capture("payments-claim");

  await scrollToTop(page.getByRole("heading", { name: t("payments.title"), exact: true }));
  await capture("payments-group");
  await scrollToTop(page.getByRole("heading", { name: t("activity.timeline"), exact: true }));
  await capture("activity-timeline");

  const recordButton = page.getByRole("button", { name: t("payments.form.recordSubmit") });
  await page.getByRole("button", { name: t("payments.form.record") }).click();
  await page.getByRole("radio", { name: "Jo Walker" }).click();
  await capture("payments-record-with-claim");
  await page.getByRole("radio", { name: "Sam Kim" }).click();
  await page.getByLabel(t("payments.form.amount")).fill("120");
  await waitUntilSettled(recordButton);
  await capture("payments-record-excess");
  await recordButton.click();

  const markPaid = { name: t("payments.markPaid.action") };
  await page.getByRole("button", markPaid).click();
  await capture("payments-mark-paid-confirm");
  await page.getByRole("alertdialog").getByRole("button", markPaid).click();
  await expect(page.getByText(t("payments.markPaid.saved"), { exact: true })).toBeVisible();
  await scrollToTop(page.getByRole("heading", { name: agreement.title }));
  await capture("payments-overpaid");
});

test("payments for the side that pays", async ({ page, server, openApp, t, capture }) => {
  const { participants, agreement } = await createConfirmedAgreement(server, {
    amountMinor: 75_000,
    dueDate: "2030-02-01",
    handles: { venmo: "maya-chen", zelle: "maya@example.com" },
  });
  await page.context().grantPermissions(["clipboard-write"]);
  await openApp(`/agreements/${agreement.id}`, participants[0]);

  const reportButton = page.getByRole("button", { name: t("payments.form.report") });
  await reportButton.evaluate((element) => element.scrollIntoView({ block: "end" }));
  await capture("payments-pay-buttons");

  await page.getByLabel(t("payments.pay.payingNow")).fill("250");
  await page.getByRole("button", { name: t("payments.pay.copy", { provider: "Zelle" }) }).click();
  await page.getByText(t("payments.pay.findBank")).scrollIntoViewIfNeeded();
  await capture("payments-copied");

  await reportButton.click();
  const submitButton = page.getByRole("button", {
    name: t("payments.form.reportSubmit", { name: "Maya Chen" }),
  });
  await waitUntilSettled(submitButton);
  await capture("payments-report");

  await page.route("**/payments/*", (route) => route.abort());
  await submitButton.click();
  await expect(page.getByText(t("errors.codes.offline"))).toBeVisible();
  await waitForSheet(page);
  await capture("payments-report-offline");

  await page.unrouteAll();
  await submitButton.click();
  await expect(page.getByText(t("payments.claim.byViewer"))).toBeVisible();
  await scrollToTop(page.getByRole("heading", { name: agreement.title }));
  await capture("payments-reported");
});

test("payment history menu", async ({ page, server, openApp, t, capture }) => {
  const { author, participants, agreement } = await createConfirmedAgreement(server, {
    amountMinor: 75_000,
  });
  await addPayment(server, participants[0]!, agreement, { amountMinor: 25_000 });
  await openApp(`/agreements/${agreement.id}`, author);

  await page.getByRole("button", { name: t("payments.history.actions", { amount: "" }) }).click();
  await waitForSheet(page);
  await capture("payments-history-menu");
});

test("pay link that fails to open", async ({ page, server, openApp, t, capture }) => {
  const { participants, agreement } = await createConfirmedAgreement(server, {
    amountMinor: 75_000,
    handles: { venmo: "maya-chen" },
  });
  await page.context().grantPermissions(["clipboard-write"]);
  // The preview fails to open every URL whose scheme is not HTTP(S).
  await page.route(`${server.url}/agreements/${agreement.id}`, async (route) => {
    const response = await route.fetch();
    const json = (await response.json()) as Schemas["Agreement"];
    for (const option of json.paymentOptions) option.webUrl = "unsupported://pay";
    await route.fulfill({ response, json });
  });
  await page.addInitScript(() => (window.open = () => null));
  await openApp(`/agreements/${agreement.id}`, participants[0]);

  const provider = "Venmo";
  await page.getByRole("button", { name: t("payments.pay.open", { provider }) }).click();
  await expect(page.getByText(t("payments.pay.openFailed", { provider }))).toBeVisible();
  await page
    .getByRole("button", { name: t("payments.form.report") })
    .evaluate((element) => element.scrollIntoView({ block: "end" }));
  await capture("payments-open-failed");
});

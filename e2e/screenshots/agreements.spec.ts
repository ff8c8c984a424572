import { addDays } from "date-fns";

import { toCalendarDate } from "@/lib/calendar-date";
import { addPayment, cancelAgreement, createConfirmedAgreement } from "@test/agreements";

import { expect, test } from "../support/fixtures";
import { LONGEST_CONTENT, LONGEST_NAME } from "../support/sample-content";

const SAMPLE_USER = { email: "maya@example.com" };
const LIST_REQUESTS = /\/(agreements\?|overview)/;

function getDateInDays(dayCount: number): string {
  return toCalendarDate(addDays(new Date(), dayCount));
}

test("agreements", async ({ page, server, openApp, t, capture }) => {
  await openApp("/", await server.createSession(SAMPLE_USER));
  await expect(page.getByText(t("agreements.overview.receivable"))).toBeVisible();
  await capture("agreements-mine");

  await page.getByRole("tab", { name: t("agreements.scopes.shared") }).click();
  await expect(page.getByText(t("agreements.row.awaitsViewer"))).toBeVisible();
  await capture("agreements-shared");

  await page.getByRole("tab", { name: t("agreements.scopes.drafts") }).click();
  await expect(page.getByText(t("common.status.draft"), { exact: true }).first()).toBeVisible();
  await capture("agreements-drafts");

  await page.getByRole("tab", { name: t("agreements.scopes.mine") }).click();
  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offlineBanner"))).toBeVisible();
  await capture("agreements-offline");

  await page.getByRole("tab", { name: t("agreements.scopes.drafts") }).click();
  await page.getByRole("button", { name: t("agreements.create") }).click();
  await page.getByLabel(t("editor.title.label"), { exact: true }).fill("Ladder on loan");
  await page.getByRole("button", { name: t("editor.saveDraft") }).click();
  await expect(page.getByText(t("agreements.row.notSynced"))).toBeVisible();
  await capture("agreements-drafts-unsynced");
});

test("agreements with the longest content", async ({ page, server, openApp, t, capture }) => {
  const paid = await createConfirmedAgreement(server, { amountMinor: 5000 });
  const { author } = paid;
  await addPayment(server, author, paid.agreement, { amountMinor: 5000 });
  const cancelled = await createConfirmedAgreement(server, { title: "Bike" }, author);
  await cancelAgreement(server, author, cancelled.agreement);
  for (const content of [
    { title: "Rent", amountMinor: 90_000, payer: "author" as const, dueDate: getDateInDays(1) },
    { title: "Asado", amountMinor: 4_500_000, currency: "ARS", participants: ["張偉"] },
    {
      title: "Deposit and first month for the apartment on Avenida de los Insurgentes Sur",
      amountMinor: 100_000_000,
      currency: "MXN",
      dueDate: getDateInDays(-4),
      participants: Array.from({ length: 8 }, (_, index) => `Person ${index + 1}`),
    },
  ]) {
    await createConfirmedAgreement(server, content, author);
  }

  await openApp("/", author);
  await expect(page.getByText(t("agreements.overview.payable"))).toBeVisible();
  await capture("agreements-longest");
  await page.getByTestId("agreement-list").hover();
  await page.mouse.wheel(0, 1000);
  await expect(page.getByText(t("agreements.row.paid"), { exact: true })).toBeInViewport();
  await capture("agreements-longest-scrolled");
});

test("agreements and activity without content", async ({ page, server, openApp, t, capture }) => {
  await openApp("/", await server.createSession());
  await expect(page.getByText(t("agreements.empty.mine.title"))).toBeVisible();
  await capture("agreements-empty");

  await page.getByRole("tab", { name: t("agreements.scopes.shared") }).click();
  await capture("agreements-shared-empty");

  await page.getByRole("tab", { name: t("agreements.scopes.drafts") }).click();
  await capture("agreements-drafts-empty");

  await openApp("/activity");
  await expect(page.getByText(t("activity.empty.title"))).toBeVisible();
  await capture("activity-empty");
});

test("agreements loading and failing", async ({ page, server, openApp, t, capture }) => {
  await page.route(LIST_REQUESTS, () => undefined);
  await openApp("/", await server.createSession());
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture("agreements-loading");

  await page.route(LIST_REQUESTS, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t("errors.title"), { exact: true })).toBeVisible();
  await capture("agreements-error");
});

test("search", async ({ page, server, openApp, t, capture }) => {
  await openApp("/search", await server.createSession(SAMPLE_USER));
  await expect(page.getByText(t("agreements.search.promptTitle"))).toBeVisible();
  await capture("search-prompt");

  await page.getByRole("searchbox").fill("c");
  await expect(page.getByRole("heading", { name: t("agreements.scopes.mine") })).toBeVisible();
  await capture("search-results");

  await page.getByRole("searchbox").fill("trombone");
  await expect(page.getByText(t("agreements.search.emptyTitle"))).toBeVisible();
  await capture("search-empty");

  await page.route(LIST_REQUESTS, (route) => route.fulfill({ status: 500 }));
  await page.getByRole("searchbox").fill("piano");
  await expect(page.getByText(t("errors.title"), { exact: true })).toBeVisible();
  await capture("search-error");

  await page.route(LIST_REQUESTS, () => undefined);
  await page.getByRole("searchbox").fill("violin");
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture("search-loading");

  await page.context().setOffline(true);
  await page.getByRole("searchbox").fill("car");
  await expect(page.getByText(t("errors.codes.offline"))).toBeVisible();
  await capture("search-offline");
});

test("activity", async ({ page, server, openApp, t, capture }) => {
  await openApp("/activity", await server.createSession(SAMPLE_USER));
  await expect(page.getByTestId("activity-list").getByRole("heading").first()).toBeVisible();
  await capture("activity-filled");

  await page.context().setOffline(true);
  await expect(page.getByText(t("common.offlineBanner"))).toBeVisible();
  await capture("activity-offline");
});

test("activity loading, failing and longest", async ({ page, server, openApp, t, capture }) => {
  const { author, participants, agreement } = await createConfirmedAgreement(server, {
    ...LONGEST_CONTENT,
    participants: [LONGEST_NAME],
  });
  await addPayment(server, participants[0]!, agreement, { amountMinor: 99_999_999 });

  await page.route(`${server.url}/activity*`, () => undefined);
  await openApp("/activity", author);
  await expect(page.getByRole("progressbar").first()).toBeVisible();
  await capture("activity-loading");

  await page.route(`${server.url}/activity*`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByText(t("errors.title"), { exact: true })).toBeVisible();
  await capture("activity-error");

  await page.unrouteAll();
  await page.reload();
  await expect(page.getByText(agreement.title).first()).toBeVisible();
  await capture("activity-longest");
});

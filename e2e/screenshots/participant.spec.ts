import { createAgreement, createConfirmedAgreement, reviseAgreement } from "@test/agreements";

import { captureTall } from "../support/capture-tall";
import { expect, test } from "../support/fixtures";
import { LOAN, LONGEST_CONTENT, SHARED_BILL } from "../support/sample-content";
import { waitForSheet } from "../support/sheets";

test("from link to receipt with a code", async ({ page, server, openApp, t, capture }) => {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, LOAN);
  const email = server.createEmail("Diego Ramos");
  const confirmButton = page.getByRole("button", {
    name: t("participant.confirmAs", { name: "Diego Ramos" }),
  });

  await openApp(`/a/${agreement.shareToken}`);
  await expect(page.getByText(agreement.body)).toBeVisible();
  await capture("participant-email");
  await captureTall(page, capture, "participant-email-whole");

  await page.getByLabel(t("participant.email.label")).fill(email);
  await page.context().setOffline(true);
  await page.getByRole("button", { name: t("auth.welcome.sendCode") }).click();
  await expect(page.getByText(t("errors.codes.offline")).last()).toBeVisible();
  await capture("participant-offline");

  await page.context().setOffline(false);
  await page.getByRole("button", { name: t("auth.welcome.sendCode") }).click();
  await expect(confirmButton).toBeVisible();
  const code = await server.readVerificationCode(email);
  const codeField = page.getByLabel(t("common.verificationCode"));
  await codeField.fill(code === "000000" ? "111111" : "000000");
  await confirmButton.click();
  await expect(page.getByText(t("errors.codes.code_invalid"))).toBeVisible();
  await capture("participant-code-wrong");

  await codeField.fill(code);
  await capture("participant-code");

  await reviseAgreement(server, author, agreement, {
    body: LOAN.body.replace("no interest", "in two parts"),
  });
  await confirmButton.click();
  await expect(page.getByText(t("errors.codes.content_hash_mismatch"))).toBeInViewport({
    ratio: 1,
  });
  await capture("participant-revised");

  await page.getByRole("button", { name: t("participant.acknowledgeRevision") }).click();
  await confirmButton.click();
  await expect(page.getByText(t("participant.receipt.copySent"))).toBeVisible();
  await capture("participant-receipt");
  await captureTall(page, capture, "participant-receipt-whole");
});

test("a signed-in decline in a group", async ({ page, server, openApp, t, capture }) => {
  const participants = [{ name: "Ana Núñez", contact: "ana@example.com" }, "Jo Walker", "Sam Kim"];
  const agreement = await createAgreement(server, await server.createSession(), {
    ...SHARED_BILL,
    participants,
  });
  const press = (name: string) => page.getByRole("button", { name, exact: true }).click();

  await openApp(
    `/a/${agreement.shareToken}`,
    await server.createSession({ displayName: "Jo Walker" }),
  );
  await expect(page.getByText(agreement.body)).toBeVisible();
  await capture("participant-group");

  await page.getByRole("radio", { name: "Ana Núñez" }).click();
  await press(t("participant.confirmAs", { name: "Ana Núñez" }));
  await expect(page.getByText(t("errors.codes.slot_email_mismatch"))).toBeVisible();
  await capture("participant-refused");

  await page.getByRole("radio", { name: "Jo Walker" }).click();
  await press(t("participant.decline.title"));
  await waitForSheet(page);
  await page.getByLabel(t("participant.decline.reason")).fill("I'm only staying one night.");
  await capture("participant-decline");

  await press(t("participant.decline.submit", { name: "Jo Walker" }));
  await expect(page.getByText(t("participant.receipt.copySent"))).toBeVisible();
  await expect(page.getByRole("dialog")).toBeHidden();
  await capture("participant-declined");
});

test("a visitor after everyone confirmed", async ({ page, server, openApp, t, capture }) => {
  const { agreement } = await createConfirmedAgreement(server, LOAN);

  await openApp(`/a/${agreement.shareToken}`);
  await expect(page.getByText(t("participant.allConfirmed"))).toBeVisible();
  await capture("participant-closed");

  await page.getByRole("button", { name: t("participant.recovery.paid.title") }).click();
  await waitForSheet(page);
  await capture("participant-recovery");
});

test("the longest content", async ({ page, server, openApp, capture }) => {
  const agreement = await createAgreement(server, await server.createSession(), LONGEST_CONTENT);

  await openApp(`/a/${agreement.shareToken}`, await server.createSession());
  await page.getByRole("radio").first().click();
  await captureTall(page, capture, "participant-longest");
});

test("without a record", async ({ page, server, openApp, t, capture }) => {
  await openApp(`/a/${"x".repeat(32)}`);
  await expect(page.getByText(t("participant.deadLink.title"))).toBeVisible();
  await capture("participant-dead-link");

  await page.route(`${server.url}/links/*`, () => undefined);
  await page.reload();
  await expect(page.getByRole("progressbar").last()).toBeVisible();
  await capture("participant-loading");

  await page.route(`${server.url}/links/*`, (route) => route.fulfill({ status: 500 }));
  await page.reload();
  await expect(page.getByRole("button", { name: t("common.retry") })).toBeVisible();
  await capture("participant-error");
});

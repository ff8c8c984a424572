import { createAgreement, createConfirmedAgreement, reviseAgreement } from "@test/agreements";

import { captureTall } from "../support/capture-tall";
import { expect, test } from "../support/fixtures";
import { LOAN, LONGEST_CONTENT, SHARED_BILL } from "../support/sample-content";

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
  await page.getByRole("button", { name: t("auth.welcome.sendCode") }).click();
  await expect(confirmButton).toBeVisible();
  await page
    .getByLabel(t("common.verificationCode"))
    .fill(await server.readVerificationCode(email));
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
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.9 });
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
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.9 });
  await capture("participant-recovery");
});

test("the longest content", async ({ page, server, openApp, capture }) => {
  const agreement = await createAgreement(server, await server.createSession(), LONGEST_CONTENT);

  await openApp(`/a/${agreement.shareToken}`, await server.createSession());
  await page.getByRole("radio").first().click();
  await captureTall(page, capture, "participant-longest");
});

test("a dead link", async ({ page, openApp, t, capture }) => {
  await openApp(`/a/${"x".repeat(32)}`);
  await expect(page.getByText(t("participant.deadLink.title"))).toBeVisible();
  await capture("participant-dead-link");
});

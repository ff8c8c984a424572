import type { Session } from "@/api";
import {
  addPayment,
  cancelAgreement,
  createAgreement,
  respondToAgreement,
  reviewLastPayment,
  reviseAgreement,
} from "@test/agreements";

import { test as base, expect } from "../support/fixtures";
import { requestCode } from "../support/participant";
import { runWithReminder } from "../support/reminder-email";
import { LOAN, LONGEST_CONTENT, SHARED_BILL } from "../support/sample-content";

type EmailFixtures = {
  /** Signs in a new user, whose emails arrive in the project's language. */
  createRecipient(displayName: string): Promise<Session>;
  /** Waits for the oldest email to `address` that has no capture yet, and leaves it open. */
  captureNextEmail(address: string, name: string): Promise<void>;
};

const test = base.extend<EmailFixtures>({
  async createRecipient({ server, locale, timezoneId }, provide) {
    await provide(async (displayName) => {
      const session = await server.createSession({ displayName });
      const language = locale?.slice(0, 2);
      const body = { language, resolvedLanguage: language, timeZone: timezoneId };
      await server.request("PATCH", "/me", { session, body });
      return session;
    });
  },

  async captureNextEmail({ page, server, capture }, provide) {
    const captureCounts = new Map<string, number>();
    await provide(async (address, name) => {
      const count = (captureCounts.get(address) ?? 0) + 1;
      captureCounts.set(address, count);
      const findEmail = async () => (await server.listMail(address)).at(-count);
      await expect.poll(findEmail, { timeout: 0 }).toBeDefined();
      await page.goto("about:blank");
      await page.setContent((await findEmail())!.html);
      await capture(`email-${name}`, { fullPage: true });
    });
  },
});

test("code emails", async ({ page, server, locale, captureNextEmail }) => {
  const email = server.createEmail("Diego Ramos");
  const agreement = await createAgreement(server, await server.createSession());

  await server.request("POST", "/auth/code", { body: { email, language: locale?.slice(0, 2) } });
  await captureNextEmail(email, "code-sign-in");

  for (const [name, url] of [
    ["code-agreement", String(agreement.shareUrl)],
    ["code-deletion", `${server.url}/account/delete`],
  ] as const) {
    await page.goto(url);
    await requestCode(page, server, email);
    await captureNextEmail(email, name);
  }
});

test("response emails", async ({ server, createRecipient, captureNextEmail }) => {
  const maya = await createRecipient("Maya Chen");
  const ana = await createRecipient("Ana Núñez");
  const jo = await createRecipient("Jo Walker");
  const participants = ["Ana Núñez", "Jo Walker"];
  const agreement = await createAgreement(server, maya, { ...SHARED_BILL, participants });

  await respondToAgreement(server, ana, agreement);
  await captureNextEmail(ana.user.email, "copy-confirmed");
  await captureNextEmail(maya.user.email, "response-confirmed");

  await respondToAgreement(server, jo, agreement, {
    participantIndex: 1,
    decision: "decline",
    declineReason: "I can't make it that weekend.",
  });
  await captureNextEmail(jo.user.email, "copy-declined");
  await captureNextEmail(maya.user.email, "response-declined");

  await reviseAgreement(server, maya, agreement, {
    participants: agreement.participants.slice(0, 1).map(({ id, name }) => ({ id, name })),
  });
  await captureNextEmail(ana.user.email, "revised");
  await captureNextEmail(jo.user.email, "removed");

  await cancelAgreement(server, maya, agreement);
  await captureNextEmail(ana.user.email, "cancelled");
});

test("payment emails", async ({ server, createRecipient, captureNextEmail }) => {
  const maya = await createRecipient("Maya Chen");
  const diego = await createRecipient("Diego Ramos");
  const agreement = await createAgreement(server, maya, LOAN);

  await respondToAgreement(server, diego, agreement);
  await captureNextEmail(diego.user.email, "completed-participant");
  await captureNextEmail(maya.user.email, "completed-author");

  const claimed = await addPayment(server, diego, agreement, { amountMinor: 25_000 });
  await captureNextEmail(maya.user.email, "payment-claimed");

  await reviewLastPayment(server, maya, claimed, "not_received");
  await captureNextEmail(diego.user.email, "payment-not-received");

  const received = await addPayment(server, maya, agreement, { amountMinor: 25_000 });
  await captureNextEmail(diego.user.email, "payment-received");

  await reviewLastPayment(server, maya, received, "voided");
  await captureNextEmail(diego.user.email, "payment-voided");
});

test("longest email", async ({ server, createRecipient, captureNextEmail }) => {
  const author = await server.createSession({ displayName: "Maximiliana ".repeat(6).trim() });
  const maria = await createRecipient("María Fernández");

  await respondToAgreement(server, maria, await createAgreement(server, author, LONGEST_CONTENT));
  await captureNextEmail(maria.user.email, "longest");
});

for (const [name, daysUntilDue] of [
  ["reminder-soon", 3],
  ["reminder-today", 0],
] as const) {
  test(name, async ({ page, locale, capture }) => {
    await runWithReminder({ daysUntilDue, language: locale?.slice(0, 2) }, async ({ html }) => {
      await page.setContent(html);
      await capture(`email-${name}`, { fullPage: true });
    });
  });
}

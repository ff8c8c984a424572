import type { Session } from "@/api";
import {
  addPayment,
  cancelAgreement,
  createAgreement,
  respondToAgreement,
  reviewLastPayment,
  reviseAgreement,
} from "@test/agreements";
import { startDevServer } from "@test/dev-server";
import { createServerClient, type ServerClient } from "@test/server-client";

import { createEmailSequence } from "../support/email-sequence";
import { test as base, expect } from "../support/fixtures";
import { requestCode, submitForm } from "../support/participant";
import { LOAN, SHARED_BILL } from "../support/sample-content";

const REMINDER_HOUR = 10;
const HOUR_MS = 3_600_000;

type EmailFixtures = {
  /** Signs in a new user, whose emails arrive in the project's language. */
  createRecipient(server: ServerClient, name: string, timeZone?: string): Promise<Session>;
  /** Waits for the oldest email to `address` that has no capture yet, and leaves it open. */
  captureNextEmail(server: ServerClient, address: string, name: string): Promise<void>;
};

const test = base.extend<EmailFixtures>({
  async createRecipient({ locale, timezoneId }, provide) {
    await provide(async (server, displayName, timeZone = timezoneId) => {
      const session = await server.createSession({ displayName });
      const language = locale?.slice(0, 2);
      const body = { language, resolvedLanguage: language, timeZone };
      await server.request("PATCH", "/me", { session, body });
      return session;
    });
  },

  async captureNextEmail({ page, capture }, provide) {
    const captureCounts = new Map<string, number>();
    await provide(async (server, address, name) => {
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
  await captureNextEmail(server, email, "code-sign-in");

  for (const [name, url] of [
    ["code-agreement", String(agreement.shareUrl)],
    ["code-deletion", `${server.url}/account/delete`],
  ] as const) {
    await page.goto(url);
    await requestCode(page, server, email);
    await captureNextEmail(server, email, name);
  }
});

test("response emails", async ({ server, createRecipient, captureNextEmail }) => {
  const maya = await createRecipient(server, "Maya Chen");
  const ana = await createRecipient(server, "Ana Núñez");
  const jo = await createRecipient(server, "Jo Walker");
  const participants = ["Ana Núñez", "Jo Walker"];
  const agreement = await createAgreement(server, maya, { ...SHARED_BILL, participants });

  await respondToAgreement(server, ana, agreement);
  await captureNextEmail(server, ana.user.email, "copy-confirmed");
  await captureNextEmail(server, maya.user.email, "response-confirmed");

  await respondToAgreement(server, jo, agreement, {
    participantIndex: 1,
    decision: "decline",
    declineReason: "I can't make it that weekend.",
  });
  await captureNextEmail(server, jo.user.email, "copy-declined");
  await captureNextEmail(server, maya.user.email, "response-declined");

  await reviseAgreement(server, maya, agreement, {
    participants: agreement.participants.slice(0, 1).map(({ id, name }) => ({ id, name })),
  });
  await captureNextEmail(server, ana.user.email, "revised");
  await captureNextEmail(server, jo.user.email, "removed");

  await cancelAgreement(server, maya, agreement);
  await captureNextEmail(server, ana.user.email, "cancelled");
});

test("payment emails", async ({ server, createRecipient, captureNextEmail }) => {
  const maya = await createRecipient(server, "Maya Chen");
  const diego = await createRecipient(server, "Diego Ramos");
  const agreement = await createAgreement(server, maya, LOAN);

  await respondToAgreement(server, diego, agreement);
  await captureNextEmail(server, diego.user.email, "completed-participant");
  await captureNextEmail(server, maya.user.email, "completed-author");

  const claimed = await addPayment(server, diego, agreement, { amountMinor: 25_000 });
  await captureNextEmail(server, maya.user.email, "payment-claimed");

  await reviewLastPayment(server, maya, claimed, "not_received");
  await captureNextEmail(server, diego.user.email, "payment-not-received");

  const received = await addPayment(server, maya, agreement, { amountMinor: 25_000 });
  await captureNextEmail(server, diego.user.email, "payment-received");

  await reviewLastPayment(server, maya, received, "voided");
  await captureNextEmail(server, diego.user.email, "payment-voided");
});

for (const [name, daysUntilDue] of [
  ["reminder-soon", 3],
  ["reminder-today", 0],
] as const) {
  test(name, async ({ page, createRecipient, capture }, testInfo) => {
    // The server sends reminders in the payer's morning, and checks for them when it starts.
    const now = new Date();
    const offsetHours = ((REMINDER_HOUR - now.getUTCHours() + 36) % 24) - 12;
    const timeZone = `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
    const dueTime = now.getTime() + (offsetHours + daysUntilDue * 24) * HOUR_MS;
    const dueDate = new Date(dueTime).toISOString().slice(0, 10);
    const dataDirectory = testInfo.outputPath("data");

    const payer = await runWithServer(dataDirectory, async (server) => {
      const session = await createRecipient(server, "Diego Ramos", timeZone);
      const loan = await createAgreement(server, await server.createSession(), {
        ...LOAN,
        dueDate,
      });
      await respondToAgreement(server, session, loan);
      return session.user;
    });

    await runWithServer(dataDirectory, async (server) => {
      const findReminder = async () =>
        (await server.listMail(payer.email)).find(({ html }) => html.includes("/reminders/"));
      await expect.poll(findReminder, { timeout: 0 }).toBeDefined();
      await page.setContent((await findReminder())!.html);
      await capture(`email-${name}`, { fullPage: true });

      await page.goto(String(await page.locator("a[href*='/reminders/']").getAttribute("href")));
      await capture("web-reminders-on");
      await submitForm(page, "main button");
      await capture("web-reminders-off");
    });
  });
}

async function runWithServer<Result>(
  dataDirectory: string,
  callback: (server: ServerClient) => Promise<Result>,
): Promise<Result> {
  const devServer = await startDevServer({ dataDirectory });
  try {
    return await callback(createServerClient(devServer.url, createEmailSequence()));
  } finally {
    await devServer.stop();
  }
}

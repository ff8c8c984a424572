import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { expect } from "@playwright/test";

import { createAgreement, respondToAgreement } from "@test/agreements";
import { startDevServer } from "@test/dev-server";
import { createServerClient, type Mail, type ServerClient } from "@test/server-client";

import { LOAN } from "./sample-content";

const PAYER_EMAIL = "diego.ramos@example.com";
const REMINDER_HOUR = 10;
const HOUR_MS = 3_600_000;

type ReminderOptions = { daysUntilDue: number; language?: string };

/**
 * Calls `callback` with a due-date reminder, while the server that sent it is running. The server
 * checks for reminders when it starts, so it is started twice on the same data.
 */
export async function runWithReminder(
  options: ReminderOptions,
  callback: (reminder: Mail) => Promise<void>,
): Promise<void> {
  const dataDirectory = await mkdtemp(path.join(tmpdir(), "consta-reminder-"));
  try {
    await runWithServer(dataDirectory, (server) => createDueLoan(server, options));
    await runWithServer(dataDirectory, async (server) => {
      const findReminder = async () =>
        (await server.listMail(PAYER_EMAIL)).find(({ text }) => text.includes("/reminders/"));
      await expect.poll(findReminder, { timeout: 0 }).toBeDefined();
      await callback((await findReminder())!);
    });
  } finally {
    await rm(dataDirectory, { recursive: true, force: true });
  }
}

/** Reminders go out in the payer's morning, so the payer gets a time zone where it is morning now. */
async function createDueLoan(
  server: ServerClient,
  { daysUntilDue, language = "en" }: ReminderOptions,
): Promise<void> {
  const now = new Date();
  const offsetHours = ((REMINDER_HOUR - now.getUTCHours() + 36) % 24) - 12;
  const timeZone = `Etc/GMT${offsetHours > 0 ? "-" : "+"}${Math.abs(offsetHours)}`;
  const dueTime = now.getTime() + (offsetHours + daysUntilDue * 24) * HOUR_MS;
  const dueDate = new Date(dueTime).toISOString().slice(0, 10);

  const session = await server.createSession({ email: PAYER_EMAIL, displayName: "Diego Ramos" });
  const body = { language, resolvedLanguage: language, timeZone };
  await server.request("PATCH", "/me", { session, body });
  const loan = await createAgreement(server, await server.createSession(), { ...LOAN, dueDate });
  await respondToAgreement(server, session, loan);
}

async function runWithServer(
  dataDirectory: string,
  callback: (server: ServerClient) => Promise<void>,
): Promise<void> {
  const devServer = await startDevServer({ dataDirectory });
  try {
    await callback(createServerClient(devServer.url));
  } finally {
    await devServer.stop();
  }
}

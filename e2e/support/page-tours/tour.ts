import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { Schemas, Session } from "@/api";
import { type ContentOverrides, respondToAgreement } from "@test/agreements";
import { createAgreementWithFiles, createPdfBytes } from "@test/attachments";
import type { ServerClient } from "@test/server-client";

import { LOAN, SHARED_BILL } from "../sample-content";

type Agreement = Schemas["Agreement"];

/** Leads `page` through a series of states, and calls `inspect` in each. */
export type Tour = (context: {
  page: Page;
  server: ServerClient;
  inspect(stateName: string): Promise<void>;
}) => Promise<void>;

/** The dev server's mailbox refuses this domain. */
export const UNDELIVERABLE_EMAIL = "diego@mail.invalid";

export const BILL_WITH_CONTACT = {
  ...SHARED_BILL,
  participants: ["Ana Núñez", { name: "Jo Walker", contact: "jo@example.com" }, "Sam Kim"],
} satisfies ContentOverrides;

export async function openLink(page: Page, { shareUrl }: Agreement): Promise<void> {
  await page.goto(shareUrl ?? "");
}

/** Doubles the text size, as the browser's font setting does, for the duration of `callback`. */
export async function runWithLargeText(page: Page, callback: () => Promise<void>): Promise<void> {
  const root = page.locator("html");
  await root.evaluate(({ style }) => style.setProperty("font-size", "200%"));
  await callback();
  await root.evaluate(({ style }) => style.removeProperty("font-size"));
}

export async function confirmAsDiego(
  server: ServerClient,
  agreement: Agreement,
): Promise<Schemas["Receipt"]> {
  const session = await server.createSession({ displayName: "Diego Ramos" });
  return respondToAgreement(server, session, agreement);
}

export async function createLoanWithFiles(
  server: ServerClient,
  session: Session,
): Promise<Agreement> {
  const imageBytes = await readFile(path.join(__dirname, "../../../assets/icon.png"));
  const files = [
    { fileName: "clutch.png", bytes: imageBytes },
    { fileName: "garage-quote.pdf", bytes: createPdfBytes(217_000) },
  ];
  return createAgreementWithFiles(server, session, files, LOAN);
}

import { randomUUID } from "node:crypto";
import { readFile } from "node:fs/promises";
import path from "node:path";

import type { Page } from "@playwright/test";

import type { Schemas, Session } from "@/api";
import {
  addPayment,
  buildContent,
  cancelAgreement,
  type ContentOverrides,
  createAgreement,
  finalizeDraft,
  respondAsNewUser,
  respondToAgreement,
  reviewLastPayment,
  reviseAgreement,
  saveDraft,
} from "@test/agreements";
import type { ServerClient } from "@test/server-client";

import { getWrongCode, requestCode, submitCode, submitEmail, submitForm } from "./participant";
import { LOAN, SHARED_BILL } from "./sample-content";

type Agreement = Schemas["Agreement"];

type TourContext = {
  page: Page;
  server: ServerClient;
  /** Called whenever `page` shows a state. */
  inspect(name: string): Promise<void>;
};

const CABIN = {
  ...SHARED_BILL,
  participants: ["Ana Núñez", { name: "Jo Walker", contact: "jo@example.com" }, "Sam Kim"],
} satisfies ContentOverrides;

const LONGEST = {
  title: "W".repeat(40) + " Préstamo 🤝 <img src=x onerror=alert(1)> " + "reparación ".repeat(3),
  body: `${"A long paragraph of terms. ".repeat(12)}\n\nhttps://example.com/${"x".repeat(90)}`,
  amountMinor: 100_000_000,
  currency: "MXN",
  dueDate: "2027-09-30",
  handles: { ...LOAN.handles, paypal: "mayachen", mercadoPago: "maya.chen.mp" },
  participants: ["張偉", "محمد", "Núñez 🤝", "María de los Ángeles Fernández ".repeat(2).trim()],
} satisfies ContentOverrides;

const REVISION = {
  body: "I lend Diego the money for the new clutch and tires. He pays it back by March 1, no interest.",
  amountMinor: 90_000,
  dueDate: "2027-03-01",
} satisfies ContentOverrides;

/** Together these visit every state of every web page, for the screenshots and for axe. */
export const PAGE_TOURS = {
  async response({ page, server, inspect }) {
    const author = await server.createSession();
    await openLink(page, await createLoanWithFiles(server, author));
    await inspect("link");
    await submitEmail(page, "diego@");
    await inspect("link-invalid-email");
    await submitEmail(page, author.user.email);
    await inspect("link-author-email");
    const code = await requestCode(page, server);
    await inspect("code");
    await submitCode(page, getWrongCode(code));
    await inspect("code-wrong");
    await submitCode(page, code);
    await inspect("receipt");
  },

  async decline({ page, server, inspect }) {
    const agreement = await createAgreement(server, await server.createSession());
    await openLink(page, agreement);
    const code = await requestCode(page, server);
    await openLink(page, agreement);
    await inspect("link-code-requested");
    await page.goBack();
    await page.locator("summary").click();
    await page.locator("#declineReason").fill("Could we make it March 1?");
    await inspect("code-declining");
    await submitCode(page, code, "decline");
    await inspect("receipt-declined");
  },

  async lockedCode({ page, server, inspect }) {
    await openLink(page, await createAgreement(server, await server.createSession()));
    const wrongCode = getWrongCode(await requestCode(page, server));
    for (let attempt = 0; attempt < 5; attempt++) await submitCode(page, wrongCode);
    await inspect("code-locked");
  },

  async revision({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, LOAN);
    await openLink(page, agreement);
    const code = await requestCode(page, server);
    const revised = await reviseAgreement(server, author, agreement, REVISION);
    await submitCode(page, code);
    await inspect("code-revised");
    await submitCode(page, code);
    await reviseAgreement(server, author, revised, { title: "Car loan", amountMinor: 95_000 });
    await page.reload();
    await inspect("receipt-revised");
    await page.locator(".banner a").click();
    await inspect("version");
    await openLink(page, agreement);
    await inspect("link-revised");
  },

  async group({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, CABIN);
    const ana = await server.createSession({ displayName: "Ana Núñez" });
    const { receiptUrl } = await respondToAgreement(server, ana, agreement);
    await openLink(page, agreement);
    await inspect("link-group");
    await page.getByRole("radio", { name: "Jo Walker" }).check();
    await submitEmail(page, server.createEmail("Diego Ramos"));
    await inspect("link-email-mismatch");

    await addPayment(server, author, agreement, { amountMinor: 16_000, participantIndex: 2 });
    const claimed = await addPayment(server, ana, agreement, { amountMinor: 2_000 });
    await reviewLastPayment(server, author, claimed, "not_received");
    await addPayment(server, ana, agreement, { amountMinor: 6_000 });
    await page.goto(receiptUrl);
    await inspect("receipt-payments");
    await submitForm(page, "#pay button[formaction]");
    await inspect("payment-report");

    await reviseAgreement(server, author, agreement, { participants: ["Jo Walker"] });
    await page.goto(receiptUrl);
    await inspect("receipt-removed");
    await openLink(page, agreement);
    await inspect("link-replaced");
  },

  async payee({ page, server, inspect }) {
    const author = await server.createSession();
    const body = "Diego lent me the money for the new clutch.";
    const agreement = await createAgreement(server, author, { ...LOAN, body, payer: "author" });
    const receipt = await respondToAgreement(
      server,
      await server.createSession({ displayName: "Diego Ramos" }),
      agreement,
    );
    await addPayment(server, author, agreement, { amountMinor: 25_000 });
    await page.goto(receipt.receiptUrl);
    await inspect("receipt-payee");
    await page.goto(`${receipt.receiptUrl}/payment?amount=ten`);
    await submitForm(page, "form:has(#amount) button");
    await inspect("payment-record-invalid");
  },

  async recovery({ page, server, inspect }) {
    const agreement = await createAgreement(server, await server.createSession(), LOAN);
    await respondAsNewUser(server, agreement);
    await openLink(page, agreement);
    await inspect("link-confirmed");
    await submitForm(page, "#pay button[formaction]");
    await inspect("recovery-email");
    const code = await requestCode(page, server);
    await inspect("recovery-code");
    await submitCode(page, code, "submit");
    await inspect("recovery-unknown-email");
  },

  async closedRecords({ page, server, inspect }) {
    const author = await server.createSession();
    const [cancelled, orphaned] = [
      await createAgreement(server, author, LOAN),
      await createAgreement(server, author, CABIN),
    ];
    const receipt = await respondToAgreement(
      server,
      await server.createSession({ displayName: "Diego Ramos" }),
      cancelled,
    );
    await cancelAgreement(server, author, cancelled);
    await openLink(page, cancelled);
    await inspect("link-cancelled");
    await page.goto(receipt.receiptUrl);
    await inspect("receipt-cancelled");
    await respondAsNewUser(server, orphaned);
    await server.request("DELETE", "/me", { session: author });
    await openLink(page, orphaned);
    await inspect("link-author-deleted");
  },

  async longestContent({ page, server, inspect }) {
    const author = await server.createSession({ displayName: "Maximiliana ".repeat(6).trim() });
    const agreement = await createAgreement(server, author, LONGEST);
    await openLink(page, agreement);
    await inspect("link-longest");
    await page.getByRole("radio").last().check();
    await submitCode(page, await requestCode(page, server));
    await inspect("receipt-longest");
  },

  async verification({ page, server, inspect }) {
    const agreement = await createAgreement(server, await server.createSession());
    const receipt = await respondToAgreement(
      server,
      await server.createSession({ displayName: "Diego Ramos" }),
      agreement,
    );
    const pdfUrl = `${server.url}/receipts/${receipt.receiptToken}/record.pdf`;
    const pdf = await (await page.request.get(pdfUrl, { timeout: 0 })).body();
    await page.goto(`${server.url}/verify-record`);
    await inspect("verify");
    for (const [name, buffer] of [
      ["verify-genuine", pdf],
      ["verify-changed", Buffer.concat([pdf, Buffer.from("x")])],
      ["verify-not-pdf", Buffer.from("text")],
    ] as const) {
      const file = { name: "record.pdf", mimeType: "application/pdf", buffer };
      await page.locator("#file").setInputFiles(file);
      await submitForm(page, "main button");
      await inspect(name);
    }
  },

  async site({ page, server, inspect }) {
    for (const [name, route] of [
      ["home", "/"],
      ["privacy", "/privacy"],
      ["not-found", "/nothing"],
      ["delete-account", "/account/delete"],
    ] as const) {
      await page.goto(server.url + route);
      await inspect(name);
    }
    const code = await requestCode(page, server);
    await inspect("delete-account-code");
    await submitCode(page, code, "submit");
    await inspect("account-deleted");
  },
} satisfies Record<string, (context: TourContext) => Promise<void>>;

export async function openLink(page: Page, { shareUrl }: Agreement): Promise<void> {
  await page.goto(shareUrl ?? "");
}

export async function createLoanWithFiles(
  server: ServerClient,
  session: Session,
): Promise<Agreement> {
  const { id, lockVersion } = await saveDraft(server, session);
  const files = {
    "clutch.png": await readFile(path.join(__dirname, "../../assets/icon.png")),
    "garage-quote.pdf": Buffer.from("%PDF-1.7\n".padEnd(217_000)),
  };
  const attachmentIds: string[] = [];
  for (const [fileName, content] of Object.entries(files)) {
    const attachmentId = randomUUID();
    const body = new FormData();
    body.append("id", attachmentId);
    body.append("file", new Blob([content]), fileName);
    const headers = { Authorization: `Bearer ${session.sessionToken}` };
    await fetch(`${server.url}/agreements/${id}/attachments`, { method: "POST", headers, body });
    attachmentIds.push(attachmentId);
  }
  const body = {
    ...buildContent({ ...LOAN, attachmentIds }),
    lockVersion,
    mutationId: randomUUID(),
  };
  const draft = await server.request<Agreement>("PUT", `/agreements/${id}`, { session, body });
  return finalizeDraft(server, session, draft);
}

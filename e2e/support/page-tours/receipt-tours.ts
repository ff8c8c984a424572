import {
  addPayment,
  cancelAgreement,
  type ContentOverrides,
  createAgreement,
  respondAsNewUser,
  respondToAgreement,
  reviewLastPayment,
  reviseAgreement,
} from "@test/agreements";

import { BILL_WITH_CONTACT, confirmAsDiego, openLink, type Tour } from "./tour";
import { requestCode, submitCode, submitForm } from "../participant";
import { LOAN } from "../sample-content";

const REVISION = {
  body: "I lend Diego the money for the new clutch and tires. He pays it back by March 1, no interest.",
  amountMinor: 90_000,
  dueDate: "2027-03-01",
} satisfies ContentOverrides;

/** What revisions, payments, cancellation and deletion do to a record. */
export const RECEIPT_TOURS = {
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
    await submitForm(page, ".banner a");
    await inspect("version");
    await openLink(page, agreement);
    await inspect("link-revised");
  },

  async payer({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, BILL_WITH_CONTACT);
    const ana = await server.createSession({ displayName: "Ana Núñez" });
    const { receiptUrl } = await respondToAgreement(server, ana, agreement);
    await page.goto(`${receiptUrl}?amount=ten`);
    await inspect("receipt-invalid-amount");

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
    const { receiptUrl } = await confirmAsDiego(server, agreement);
    await addPayment(server, author, agreement, { amountMinor: 25_000 });
    await page.goto(`${receiptUrl}/payment?amount=ten`);
    await submitForm(page, "form:has(#amount) button");
    await inspect("payment-record-invalid");
    await page.goto(receiptUrl);
    await inspect("receipt-payee");
    await submitForm(page, "form:has([name=mutationId]) button");
    await inspect("receipt-paid");
  },

  async cancellation({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, LOAN);
    const { receiptUrl } = await confirmAsDiego(server, agreement);
    await cancelAgreement(server, author, agreement);
    await openLink(page, agreement);
    await inspect("link-cancelled");
    await page.goto(receiptUrl);
    await inspect("receipt-cancelled");
  },

  async deletedAuthor({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, BILL_WITH_CONTACT);
    const ana = await server.createSession({ displayName: "Ana Núñez" });
    const { receiptUrl } = await respondToAgreement(server, ana, agreement);
    const sam = await respondAsNewUser(server, agreement, { participantIndex: 2 });
    for (const session of [sam, author]) await server.request("DELETE", "/me", { session });
    await openLink(page, agreement);
    await inspect("link-author-deleted");
    await page.goto(receiptUrl);
    await inspect("receipt-author-deleted");
  },
} satisfies Record<string, Tour>;

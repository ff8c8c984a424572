import type { Page } from "@playwright/test";

import { cancelAgreement, createAgreement, reviseAgreement } from "@test/agreements";

import { confirmAsDiego, type Tour } from "./tour";
import { requestCode, submitCode, submitEmail, submitForm } from "../participant";
import { runWithReminder } from "../reminder-email";

async function uploadRecord(page: Page, buffer: Buffer): Promise<void> {
  const file = { name: "record.pdf", mimeType: "application/pdf", buffer };
  await page.locator("#file").setInputFiles(file);
  await submitForm(page, "main button");
}

/** The pages that belong to no agreement. */
export const SITE_TOURS = {
  async site({ page, server, inspect }) {
    for (const [stateName, route] of [
      ["home", "/"],
      ["privacy", "/privacy"],
      ["not-found", "/nothing"],
      ["refused", "/a/unknown?provider=unknown"],
    ] as const) {
      await page.goto(server.url + route);
      await inspect(stateName);
    }
  },

  async accountDeletion({ page, server, inspect }) {
    await page.goto(`${server.url}/account/delete`);
    await inspect("delete-account");
    await submitEmail(page, "diego@");
    await inspect("delete-account-invalid-email");
    const code = await requestCode(page, server);
    await inspect("delete-account-code");
    await submitCode(page, code, "submit");
    await inspect("account-deleted");
  },

  async verification({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author);
    const { receiptToken } = await confirmAsDiego(server, agreement);
    const pdfUrl = `${server.url}/receipts/${receiptToken}/record.pdf`;
    const pdf = await (await page.request.get(pdfUrl, { timeout: 0 })).body();
    await page.goto(`${server.url}/verify-record`);
    await inspect("verify");
    await uploadRecord(page, pdf);
    await inspect("verify-genuine");
    await uploadRecord(page, Buffer.concat([pdf, Buffer.from("x")]));
    await inspect("verify-changed");
    await uploadRecord(page, Buffer.from("text"));
    await inspect("verify-not-pdf");
    await reviseAgreement(server, author, agreement, { title: "Car loan" });
    await cancelAgreement(server, author, agreement);
    await uploadRecord(page, pdf);
    await inspect("verify-outdated");
  },

  async reminders({ page, inspect }) {
    await runWithReminder({ daysUntilDue: 0 }, async ({ text }) => {
      await page.goto(String(/\S+\/reminders\/\S+/.exec(text)));
      await inspect("reminders-on");
      await submitForm(page, "main button");
      await inspect("reminders-off");
    });
  },
} satisfies Record<string, Tour>;

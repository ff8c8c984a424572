import { type ContentOverrides, createAgreement, respondAsNewUser } from "@test/agreements";

import {
  BILL_WITH_CONTACT,
  createLoanWithFiles,
  openLink,
  type Tour,
  UNDELIVERABLE_EMAIL,
} from "./tour";
import { getWrongCode, requestCode, submitCode, submitEmail, submitForm } from "../participant";
import { LOAN } from "../sample-content";

const MAX_CODE_ATTEMPT_COUNT = 5;

const LONGEST_TERMS = {
  title: "W".repeat(40) + " Préstamo 🤝 <img src=x onerror=alert(1)> " + "reparación ".repeat(3),
  body: `${"A long paragraph of terms. ".repeat(12)}\n\nhttps://example.com/${"x".repeat(90)}`,
  amountMinor: 100_000_000,
  currency: "MXN",
  dueDate: "2027-09-30",
  handles: { ...LOAN.handles, paypal: "mayachen", mercadoPago: "maya.chen.mp" },
  participants: ["張偉", "محمد", "Núñez 🤝", "María de los Ángeles Fernández ".repeat(2).trim()],
} satisfies ContentOverrides;

/** The way from a shared link to a receipt. */
export const LINK_TOURS = {
  async response({ page, server, inspect }) {
    const author = await server.createSession();
    const agreement = await createLoanWithFiles(server, author);
    await openLink(page, agreement);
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
    await openLink(page, agreement);
    await inspect("link-remembered");
  },

  async decline({ page, server, inspect }) {
    await openLink(page, await createAgreement(server, await server.createSession()));
    const code = await requestCode(page, server);
    await page.locator("summary").click();
    await page.locator("#declineReason").fill("Could we make it March 1?");
    await inspect("code-declining");
    await submitCode(page, code, "decline");
    await inspect("receipt-declined");
    await submitForm(page, "main > a.button");
    await submitForm(page, "#respond button");
    await inspect("code-postponed");
  },

  async codeRequests({ page, server, inspect }) {
    const agreement = await createAgreement(server, await server.createSession());
    await page.goto(`${agreement.shareUrl}/code`);
    await inspect("link-code-lost");
    await submitEmail(page, UNDELIVERABLE_EMAIL);
    await inspect("link-mail-failure");
    await requestCode(page, server);
    await openLink(page, agreement);
    await inspect("link-code-requested");
    await submitForm(page, "#respond button");
    await inspect("code-already-sent");
    // Without the script's countdown, the button can be pressed during the cooldown.
    await page.locator("[value=resend]").evaluate((button) => {
      button.after(Object.assign(button.cloneNode(true), { id: "resend", disabled: false }));
    });
    await submitForm(page, "#resend");
    await inspect("code-cooldown");
  },

  async lockedCode({ page, server, inspect }) {
    await openLink(page, await createAgreement(server, await server.createSession()));
    const wrongCode = getWrongCode(await requestCode(page, server));
    for (let attempt = 0; attempt < MAX_CODE_ATTEMPT_COUNT; attempt++) {
      await submitCode(page, wrongCode);
    }
    await inspect("code-locked");
  },

  async group({ page, server, inspect }) {
    const agreement = await createAgreement(
      server,
      await server.createSession(),
      BILL_WITH_CONTACT,
    );
    await respondAsNewUser(server, agreement);
    await openLink(page, agreement);
    await inspect("link-group");
    await submitEmail(page, "");
    await inspect("link-empty-form");
    await page.getByRole("radio", { name: "Jo Walker" }).check();
    await submitEmail(page, server.createEmail("Diego Ramos"));
    await inspect("link-email-mismatch");
  },

  async recovery({ page, server, inspect }) {
    const agreement = await createAgreement(server, await server.createSession(), LOAN);
    await respondAsNewUser(server, agreement);
    await page.goto(`${agreement.shareUrl}/receipt`);
    await submitEmail(page, UNDELIVERABLE_EMAIL);
    await inspect("recovery-mail-failure");
    await openLink(page, agreement);
    await inspect("link-confirmed");
    await submitForm(page, "#pay button[formaction]");
    await inspect("recovery-email");
    const code = await requestCode(page, server);
    await inspect("recovery-code");
    await submitCode(page, code, "submit");
    await inspect("recovery-unknown-email");
  },

  async longestContent({ page, server, inspect }) {
    const author = await server.createSession({ displayName: "Maximiliana ".repeat(6).trim() });
    await openLink(page, await createAgreement(server, author, LONGEST_TERMS));
    await inspect("link-longest");
    await page.getByRole("radio").last().check();
    const code = await requestCode(page, server);
    await inspect("code-longest");
    await submitCode(page, code);
    await inspect("receipt-longest");
  },
} satisfies Record<string, Tour>;

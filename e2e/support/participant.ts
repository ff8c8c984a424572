import type { Page } from "@playwright/test";

import type { ServerClient } from "@test/server-client";

// These steps select by field name, so that they work in both languages.

/** Submits the email step of the open page, and returns the emailed code. */
export async function requestCode(
  page: Page,
  server: ServerClient,
  email = server.createEmail("Diego Ramos"),
): Promise<string> {
  await submitEmail(page, email);
  await page.locator("#verificationCode").waitFor();
  return server.readVerificationCode(email);
}

/** Goes from the open link page to the receipt. */
export async function confirmWithCode(
  page: Page,
  server: ServerClient,
  email?: string,
): Promise<void> {
  await submitCode(page, await requestCode(page, server, email));
}

export async function submitEmail(page: Page, email: string): Promise<void> {
  await page.locator("#email").fill(email);
  await submitForm(page, "form:has(#email) button");
}

export async function submitCode(page: Page, code: string, action = "confirm"): Promise<void> {
  await page.locator("#verificationCode").fill(code);
  await submitForm(page, `button[value=${action}]`);
}

/** Presses the button and waits for the page that answers. */
export async function submitForm(page: Page, buttonSelector: string): Promise<void> {
  await Promise.all([page.waitForEvent("load"), page.locator(buttonSelector).click()]);
}

export function getWrongCode(code: string): string {
  return code === "000000" ? "111111" : "000000";
}

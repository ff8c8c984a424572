import type { Locator } from "@playwright/test";

import { expect, test } from "./support/fixtures";

test("a loan goes from Agreements to the share sheet in six taps, a name and an amount", async ({
  page,
  server,
  openApp,
}) => {
  let tapCount = 0;
  async function tap(control: Locator): Promise<void> {
    tapCount += 1;
    await control.tap();
  }
  await openApp("/", await server.createSession());

  await tap(page.getByRole("button", { name: "New agreement" }));
  await tap(page.getByRole("radio", { name: "Loan" }));
  await tap(page.getByRole("button", { name: "Add person" }));
  await expect(page.getByRole("textbox", { name: "Name" })).toBeFocused();
  await page.keyboard.type("Diego Ramos");
  await tap(page.getByRole("button", { name: "Done" }));
  await tap(page.getByRole("textbox", { name: "Amount" }));
  await page.keyboard.type("750");
  await tap(page.getByRole("button", { name: "Finalize & share" }));

  const shareSheet = page.getByRole("dialog", { name: "Share" });
  await expect(shareSheet).toContainText("Loan to Diego Ramos");
  await expect(shareSheet).toContainText(`${server.url}/a/`);
  expect(tapCount).toBeLessThanOrEqual(6);

  await shareSheet.getByRole("button", { name: "Close" }).tap();
  await expect(page).toHaveURL(/\/agreements\//);
  await expect(page.getByText("I lend Diego Ramos $750.00 USD.")).toBeVisible();
});

test("finalizing scrolls the first error into view", async ({ page, server, openApp }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await openApp("/editor", await server.createSession());
  await page.getByRole("button", { name: "Photos and PDFs" }).scrollIntoViewIfNeeded();
  await expect(page.getByRole("textbox", { name: "Title" })).not.toBeInViewport();

  await page.getByRole("button", { name: "Finalize & share" }).tap();

  await expect(page.getByText("Add a title.")).toBeInViewport();
});

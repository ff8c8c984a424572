import { expect, type Page } from "@playwright/test";

export async function waitForSheet(page: Page): Promise<void> {
  // Playwright's own stability check scrolls, which would displace a sheet that is still moving.
  const sheet = await page.getByRole("dialog").elementHandle();
  await expect(page.getByRole("dialog")).toBeInViewport({ ratio: 0.3 });
  await sheet?.waitForElementState("stable");
}

export async function waitForNoSheet(page: Page): Promise<void> {
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

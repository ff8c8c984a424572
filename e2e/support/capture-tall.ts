import type { Page } from "@playwright/test";

const TALL_VIEWPORT_HEIGHT = 1900;

/** Captures more than one screenful. A full-page screenshot misses what an inner view scrolls. */
export async function captureTall(
  page: Page,
  capture: (name: string) => Promise<void>,
  name: string,
): Promise<void> {
  const viewport = page.viewportSize()!;
  await page.setViewportSize({ ...viewport, height: TALL_VIEWPORT_HEIGHT });
  await capture(name);
  await page.setViewportSize(viewport);
}

import { AxeBuilder } from "@axe-core/playwright";
import type { Page, Request } from "@playwright/test";

import { createAgreement, respondAsNewUser } from "@test/agreements";

import { expect, test } from "./support/fixtures";
import { PAGE_TOURS } from "./support/page-states";
import { openLink, runWithLargeText } from "./support/page-tours/tour";

const MAX_PAGE_BYTES = 25_000;

/** Runs every rule in the light theme, and the one that depends on colors in the dark theme too. */
async function listAxeViolations(page: Page): Promise<string[]> {
  // The pages have no frames, so the faster legacy mode misses nothing.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const lightResults = await axe.analyze();
  await page.emulateMedia({ colorScheme: "dark" });
  const darkResults = await axe.withRules("color-contrast").analyze();
  await page.emulateMedia({ colorScheme: "light" });
  return [...lightResults.violations, ...darkResults.violations].flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html}`),
  );
}

/** Lists the elements whose content is wider than they are. Text fields scroll, and widths are rounded. */
function listOverflowingElements(page: Page): Promise<string[]> {
  return page
    .locator("html, body :not(input, textarea, .visually-hidden)")
    .evaluateAll((elements) =>
      elements
        .filter(({ clientWidth, scrollWidth }) => clientWidth > 0 && scrollWidth > clientWidth + 1)
        .map(({ outerHTML }) => outerHTML.slice(0, 120)),
    );
}

function measureLayoutShift(page: Page): Promise<number> {
  return page.evaluate(async () => {
    await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
    const observer = new PerformanceObserver(() => {});
    observer.observe({ type: "layout-shift", buffered: true });
    const entries = observer.takeRecords() as (PerformanceEntry & { value: number })[];
    return entries.reduce((sum, { value }) => sum + value, 0);
  });
}

test.describe("on a narrow screen", () => {
  test.use({ viewport: { width: 320, height: 568 } });

  for (const [name, runTour] of Object.entries(PAGE_TOURS)) {
    test(`every page of the ${name} tour is accessible, fits and obeys its CSP`, async ({
      page,
      server,
    }) => {
      test.slow();
      const errors: string[] = [];
      page.on("pageerror", ({ message }) => errors.push(message));
      page.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) errors.push(message.text());
      });

      await runTour({
        page,
        server,
        async inspect(stateName) {
          expect(errors, stateName).toEqual([]);
          expect.soft(await listOverflowingElements(page), stateName).toEqual([]);
          await runWithLargeText(page, async () => {
            expect.soft(await listOverflowingElements(page), `${stateName} at 200%`).toEqual([]);
          });
          expect.soft(await listAxeViolations(page), stateName).toEqual([]);
        },
      });
    });
  }
});

for (const [name, participantCount, wordCount] of [
  ["usual", 1, 20],
  ["largest", 20, 700],
] as const) {
  test(`the ${name} participant page is one small request and does not shift`, async ({
    page,
    server,
  }) => {
    const agreement = await createAgreement(server, await server.createSession(), {
      body: Array.from({ length: wordCount }, (_, index) => (index ** 3).toString(36)).join(" "),
      participants: Array.from({ length: participantCount }, (_, index) => `Person ${index}`),
      amountMinor: 75_000,
      handles: { venmo: "maya-chen", paypal: "mayachen", zelle: "maya@example.com" },
    });
    await respondAsNewUser(server, agreement, { decision: "decline" });
    const requests: Request[] = [];
    page.on("request", (request) => requests.push(request));

    await openLink(page, agreement);

    expect(await measureLayoutShift(page)).toBe(0);
    expect(requests).toHaveLength(1);
    expect((await requests[0]!.sizes()).responseBodySize).toBeLessThanOrEqual(MAX_PAGE_BYTES);
  });
}

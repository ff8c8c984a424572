import { test } from "../support/fixtures";
import { PAGE_TOURS } from "../support/page-states";
import { runWithLargeText } from "../support/page-tours/tour";

const LARGE_TEXT_STATES = ["link", "link-group", "code-declining", "receipt-payments", "verify"];

test.describe("on a desktop, without JavaScript", () => {
  test.use({ viewport: { width: 1280, height: 800 }, javaScriptEnabled: false });

  test("web pages: desktop", async ({ page, server, capture }) => {
    await PAGE_TOURS.response({
      page,
      server,
      inspect: (stateName) => capture(`web-desktop-${stateName}`, { fullPage: true }),
    });
  });
});

for (const [name, runTour] of Object.entries(PAGE_TOURS)) {
  test(`web pages: ${name}`, async ({ page, server, capture }) => {
    await runTour({
      page,
      server,
      async inspect(stateName) {
        await page.waitForFunction(() => [...document.images].every((image) => image.complete));
        await capture(`web-${stateName}`, { fullPage: true });
        if (!LARGE_TEXT_STATES.includes(stateName)) return;
        await runWithLargeText(page, () =>
          capture(`web-large-text-${stateName}`, { fullPage: true }),
        );
      },
    });
  });
}

import { test } from "../support/fixtures";
import { PAGE_TOURS } from "../support/page-states";

for (const [name, runTour] of Object.entries(PAGE_TOURS)) {
  test(`web pages: ${name}`, async ({ page, server, capture }) => {
    await runTour({
      page,
      server,
      async inspect(stateName) {
        await page.waitForLoadState("networkidle");
        await capture(`web-${stateName}`, { fullPage: true });
      },
    });
  });
}

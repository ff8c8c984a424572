import { writeFile } from "node:fs/promises";
import path from "node:path";
import { pathToFileURL } from "node:url";

import { expect, test, type Page } from "@playwright/test";

import { copyPdfViewer } from "../plugins/with-pdf-viewer";
import { createPdf } from "./support/sample-files";

// Android's WebView is Chromium, and this flag is its `allowFileAccessFromFileURLs`.
test.use({
  launchOptions: async ({ launchOptions }, provide) =>
    provide({ ...launchOptions, args: ["--allow-file-access-from-files"] }),
});

/** Returns the list that collects the page's messages to the app. */
async function openViewer(page: Page, bytes: Buffer): Promise<string[]> {
  const directory = test.info().outputPath("pdf-viewer");
  const filePath = test.info().outputPath("Préstamo 🏠.pdf");
  copyPdfViewer(directory);
  await writeFile(filePath, bytes);

  const messages: string[] = [];
  await page.exposeFunction("postToApp", (message: string) => messages.push(message));
  await page.addInitScript(
    "window.ReactNativeWebView = { postMessage: (data) => postToApp(data) }",
  );
  const pageUrl = pathToFileURL(path.join(directory, "index.html"));
  await page.goto(`${pageUrl}?file=${encodeURIComponent(pathToFileURL(filePath).href)}`);
  return messages;
}

function hasDarkPixel(canvas: HTMLCanvasElement): boolean {
  if (canvas.width === 0) return false;
  const pixels = canvas.getContext("2d")?.getImageData(0, 0, canvas.width, canvas.height).data;
  return pixels !== undefined && pixels.includes(0) && pixels.includes(255);
}

test("the packaged viewer draws a local PDF", async ({ page, browser }) => {
  const messages = await openViewer(page, (await createPdf(browser, "quote.pdf")).buffer);

  await expect.poll(() => page.locator("canvas").evaluate(hasDarkPixel)).toBe(true);
  expect(messages).toEqual([]);
});

test("the packaged viewer reports a damaged PDF", async ({ page }) => {
  const messages = await openViewer(page, Buffer.from("%PDF-1.7 and nothing else"));

  await expect.poll(() => messages).toEqual(["error"]);
});

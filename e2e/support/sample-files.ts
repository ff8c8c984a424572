import type { Browser, Locator, Page } from "@playwright/test";

export type SampleFile = { name: string; mimeType: string; buffer: Buffer };

const CHAT_MESSAGES = [
  { isOwn: false, text: "The garage wants $750 for the new clutch. Could you lend it to me?" },
  { isOwn: true, text: "Sure, Diego. Can you pay me back by February 1?" },
  { isOwn: false, text: "Deal. Thank you!" },
];

const QUOTE_HTML = `<body style="font: 22px/1.6 sans-serif; padding: 24px">
  <h1>Garage quote</h1><p>Clutch kit: $420.00</p><p>Labor: $330.00</p><h2>Total: $750.00</h2>`;

async function renderHtml(
  browser: Browser,
  html: string,
  save: (page: Page) => Promise<Buffer>,
): Promise<Buffer> {
  const page = await browser.newPage({
    viewport: { width: 390, height: 520 },
    deviceScaleFactor: 3,
    isMobile: false,
    colorScheme: "light",
  });
  await page.setContent(html);
  const buffer = await save(page);
  await page.close();
  return buffer;
}

/** A JPEG of 1170 by 1560 pixels. */
export async function createPhoto(
  browser: Browser,
  name: string,
  html = QUOTE_HTML,
): Promise<SampleFile> {
  const buffer = await renderHtml(browser, html, (page) => page.screenshot({ type: "jpeg" }));
  return { name, mimeType: "image/jpeg", buffer };
}

export function createChatScreenshot(browser: Browser): Promise<SampleFile> {
  const bubbles = CHAT_MESSAGES.map(
    ({ isOwn, text }) =>
      `<p style="width: fit-content; max-width: 66%; padding: 9px 13px; border-radius: 16px;
        ${isOwn ? "margin-left: auto; background: #d9fdd3" : "background: white"}">${text}</p>`,
  );
  const html = `<body style="background: #efeae2; font: 17px/22px sans-serif">${bubbles.join("")}`;
  return createPhoto(browser, "chat.jpg", html);
}

export async function createPdf(browser: Browser, name: string): Promise<SampleFile> {
  const buffer = await renderHtml(browser, QUOTE_HTML, (page) => page.pdf());
  return { name, mimeType: "application/pdf", buffer };
}

/** Presses `button` and answers the file chooser that it opens. */
export async function chooseFiles(button: Locator, files: SampleFile[]): Promise<void> {
  const [chooser] = await Promise.all([button.page().waitForEvent("filechooser"), button.click()]);
  await chooser.setFiles(files);
}

// Renders the app icons and the splash image from assets/mark.svg.
// Usage: CHROMIUM_PATH=/usr/bin/chromium node scripts/generate-icons.mjs
import { readFile } from "node:fs/promises";
import { fileURLToPath } from "node:url";

import { chromium } from "@playwright/test";

const ASSETS_URL = new URL("../assets/", import.meta.url);
const SIZE = 1024;
const BRAND_COLOR = "#1D3461";

// Android masks an adaptive icon to the central 61% of its layers, so the mark is smaller there.
const IMAGES = [
  { fileName: "icon.png", css: `body { background: ${BRAND_COLOR} }` },
  { fileName: "android-icon-foreground.png", css: "svg { scale: 0.64 }" },
  { fileName: "android-icon-monochrome.png", css: "svg { scale: 0.64 } path { stroke: white }" },
  { fileName: "splash-icon.png", css: `svg { background: ${BRAND_COLOR}; border-radius: 24% }` },
];

const mark = await readFile(new URL("mark.svg", ASSETS_URL), "utf8");
const browser = await chromium.launch({ executablePath: process.env.CHROMIUM_PATH });
const page = await browser.newPage({ viewport: { width: SIZE, height: SIZE } });
for (const { fileName, css } of IMAGES) {
  await page.setContent(`<style>body { margin: 0 } svg { display: block } ${css}</style>${mark}`);
  const path = fileURLToPath(new URL(fileName, ASSETS_URL));
  await page.screenshot({ path, omitBackground: true });
}
await browser.close();

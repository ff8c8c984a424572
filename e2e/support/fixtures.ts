import path from "node:path";

import { expect, test as base, type Page } from "@playwright/test";

import type { Session } from "@/api";
import { createTranslation, type Translate } from "@/i18n/translation";
import { startDevServer } from "@test/dev-server";
import { createServerClient, type ServerClient } from "@test/server-client";

import { type AppSteps, createAppSteps } from "./app-steps";
import { listControlProblems } from "./control-problems";
import { createEmailSequence } from "./email-sequence";
import { emulateFontScale } from "./font-scale";
import { startPreviewServer } from "./preview-server";
import { exposeReactProps } from "./react-props";

export { expect };

const SCREENSHOT_DIRECTORY = path.join(__dirname, "../../screenshots");

export type ProjectOptions = {
  /** The phone's text size setting, where 2 is 200%. */
  fontScale: number;
};

type WorkerFixtures = {
  /** A seeded dev server, shared by the worker's tests. */
  server: ServerClient;
  previewUrl: string;
};

type TestFixtures = {
  /** Opens the browser preview at `route`, signed in when `session` is given. */
  openApp(route?: string, session?: Session): Promise<void>;
  /** Translates into the project's language, so that one spec serves both. */
  t: Translate;
  /** Drives the app in `page`. */
  app: AppSteps;
  /** Opens `url` as another person: in a browser context with its own cookies. */
  openBrowser(url: string): Promise<Page>;
  /** Opens a share link in another person's app, signed in with `session`. */
  openLinkInApp(link: string, session: Session): Promise<Page>;
  /** Saves `screenshots/<name>.<project>.png`, and checks the controls of an app screen. */
  capture(name: string, options?: { fullPage?: boolean }): Promise<void>;
};

export const test = base.extend<ProjectOptions & TestFixtures, WorkerFixtures>({
  fontScale: [1, { option: true }],

  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
    async ({}, provide) => {
      const devServer = await startDevServer({ seed: true });
      await provide(createServerClient(devServer.url, createEmailSequence()));
      await devServer.stop();
    },
    { scope: "worker" },
  ],

  previewUrl: [
    async ({ server }, provide) => {
      const previewServer = await startPreviewServer(server.url);
      await provide(previewServer.url);
      previewServer.stop();
    },
    { scope: "worker" },
  ],

  async openApp({ page, previewUrl, fontScale }, provide) {
    await exposeReactProps(page);
    if (fontScale !== 1) await emulateFontScale(page, fontScale);
    await provide((route = "/", session) => openPreview(page, previewUrl + route, session));
  },

  async t({ locale }, provide) {
    await provide(createTranslation(locale?.startsWith("es") ? "es" : "en", []).t);
  },

  async app({ page, t }, provide) {
    await provide(createAppSteps(page, t));
  },

  async openBrowser({ browser }, provide) {
    const pages: Page[] = [];
    await provide(async (url) => {
      const page = await browser.newPage();
      pages.push(page);
      await page.goto(url);
      return page;
    });
    await Promise.all(pages.map((page) => page.close()));
  },

  async openLinkInApp({ openBrowser, previewUrl }, provide) {
    await provide(async (link, session) => {
      const page = await openBrowser("about:blank");
      await openPreview(page, previewUrl + new URL(link).pathname, session);
      return page;
    });
  },

  async capture({ page, previewUrl }, provide, testInfo) {
    await provide(async (name, options) => {
      const fileName = `${name}.${testInfo.project.name}.png`;
      await page.screenshot({
        ...options,
        path: path.join(SCREENSHOT_DIRECTORY, fileName),
        animations: "disabled",
      });
      if (page.url().startsWith(previewUrl)) {
        expect.soft(await listControlProblems(page), `Controls of ${name}`).toEqual([]);
      }
    });
  },
});

async function openPreview(page: Page, url: string, session?: Session): Promise<void> {
  if (session) {
    // Any file of the origin gives access to its storage without starting the app.
    await page.goto(new URL("/metadata.json", url).href);
    await page.evaluate(({ sessionToken, user }) => {
      localStorage.setItem("secure:session-token", sessionToken);
      localStorage.setItem("session-user", JSON.stringify(user));
    }, session);
  }
  await page.goto(url);
}

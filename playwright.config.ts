import { existsSync } from "node:fs";
import path from "node:path";

import { defineConfig, type PlaywrightTestOptions, type Project } from "@playwright/test";

import type { ProjectOptions } from "./e2e/support/fixtures";

const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 320, height: 568 },
];

/** Returns undefined when none is found, and Playwright then uses its own download. */
function findChromium(): string | undefined {
  const directories = process.env.PATH?.split(path.delimiter) ?? [];
  const candidates = ["chromium", "chromium-browser", "google-chrome"].flatMap((name) =>
    directories.map((directory) => path.join(directory, name)),
  );
  return process.env.CHROMIUM_PATH ?? candidates.find(existsSync);
}

// Named like "es-dark-320".
const screenshotProjects: Project[] = ["en-US", "es-MX"].flatMap((locale) =>
  (["light", "dark"] as const).flatMap((colorScheme) =>
    VIEWPORTS.map((viewport) => ({
      name: `${locale.slice(0, 2)}-${colorScheme}-${viewport.width}`,
      testMatch: "screenshots/**/*.spec.ts",
      use: { locale, colorScheme, viewport, deviceScaleFactor: 2 },
    })),
  ),
);

const largeTextProject: Project<PlaywrightTestOptions & ProjectOptions> = {
  name: "es-large-text",
  testMatch: "screenshots/**/*.spec.ts",
  testIgnore: ["emails.spec.ts", "web-pages.spec.ts"],
  use: { locale: "es-MX", deviceScaleFactor: 2, isMobile: true, fontScale: 2 },
};

export default defineConfig<ProjectOptions>({
  testDir: "e2e",
  timeout: 240_000,
  expect: { timeout: 30_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    launchOptions: { executablePath: findChromium() },
    viewport: VIEWPORTS[0],
    hasTouch: true,
    locale: "en-US",
    timezoneId: "America/Los_Angeles",
    reducedMotion: "reduce",
    actionTimeout: 30_000,
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testIgnore: ["screenshots/**", "benchmarks/**"] },
    { name: "benchmarks", testMatch: "benchmarks/*.spec.ts" },
    ...screenshotProjects,
    largeTextProject,
  ],
});

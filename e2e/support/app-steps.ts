import { expect, type Page } from "@playwright/test";

import type { Translate } from "@/i18n/translation";

import { waitForNoSheet, waitForSheet } from "./sheets";

export type AppSteps = {
  pressButton(name: string | RegExp): Promise<void>;
  fillField(name: string, text: string): Promise<void>;
  /** Presses the button and waits until its sheet has stopped moving. */
  openSheet(name: string | RegExp): Promise<void>;
  /** Presses a button of the open sheet and waits until the sheet has closed. */
  submitSheet(name: string): Promise<void>;
  acceptDialog(name: string): Promise<void>;
  addPerson(name: string): Promise<void>;
  /** Closes the share sheet and returns the link that its message held. */
  readSharedLink(): Promise<string>;
};

export function createAppSteps(page: Page, t: Translate): AppSteps {
  const steps: AppSteps = {
    pressButton: (name) => page.getByRole("button", { name, exact: true }).tap(),

    fillField: (name, text) => page.getByRole("textbox", { name, exact: true }).fill(text),

    async openSheet(name) {
      await steps.pressButton(name);
      await waitForSheet(page);
    },

    async submitSheet(name) {
      await page.getByRole("dialog").getByRole("button", { name, exact: true }).tap();
      await waitForNoSheet(page);
    },

    acceptDialog: (name) =>
      page.getByRole("alertdialog").getByRole("button", { name, exact: true }).tap(),

    async addPerson(name) {
      await steps.openSheet(t("editor.people.add"));
      await steps.fillField(t("editor.people.name"), name);
      await steps.submitSheet(t("common.done"));
    },

    async readSharedLink() {
      const shareSheet = page.getByRole("dialog", { name: "Share" });
      const message = await shareSheet.getByText("/a/").innerText();
      await shareSheet.getByRole("button", { name: "Close" }).tap();
      await expect(page).toHaveURL(/\/agreements\//);
      return message.slice(message.indexOf("http"));
    },
  };
  return steps;
}

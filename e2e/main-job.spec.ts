import { createUniqueEmail } from "@test/server-client";

import { expect, test } from "./support/fixtures";
import { requestCode, submitCode } from "./support/participant";

const TERMS = "I lend Diego the money for the new clutch.";

test("a confirmation in a browser reaches the author's open Detail with the receipt's time", async ({
  page,
  browser,
  server,
  openApp,
}) => {
  const press = (name: string) => page.getByRole("button", { name, exact: true }).tap();
  const fill = (name: string, text: string) =>
    page.getByRole("textbox", { name, exact: true }).fill(text);

  await test.step("the author signs in with an emailed code", async () => {
    const email = createUniqueEmail();
    await openApp();
    await fill("Email", email);
    await press("Send me a code");
    await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
    await fill("6-digit code", await server.readVerificationCode(email));
    await fill("Your name", "Maya Chen");
    await press("Continue");
    await expect(page.getByText("No agreements yet")).toBeVisible();
  });

  const link = await test.step("the author writes, finalizes and shares", async () => {
    await press("New agreement");
    await fill("Title", "Car repair loan");
    await fill("What was agreed", TERMS);
    await press("Add person");
    await fill("Name", "Diego Ramos");
    await press("Done");
    await press("Finalize & share");

    const shareSheet = page.getByRole("dialog", { name: "Share" });
    const message = await shareSheet.getByText(`${server.url}/a/`).innerText();
    await shareSheet.getByRole("button", { name: "Close" }).tap();
    await expect(page.getByText("Pending · 0/1")).toBeVisible();
    return message.slice(message.indexOf(server.url));
  });

  const confirmedAt = await test.step("the participant confirms without the app", async () => {
    const participantPage = await browser.newPage();
    await participantPage.goto(link);
    await expect(participantPage.getByText(TERMS)).toBeVisible();
    await submitCode(participantPage, await requestCode(participantPage, server));
    await expect(participantPage.getByRole("heading", { name: /It.s on record/ })).toBeVisible();

    const party = participantPage.getByRole("listitem").filter({ hasText: "Diego Ramos" }).first();
    const time = await party.locator("time").innerText();
    await participantPage.close();
    return time;
  });

  await expect(page.getByText("Confirmed · 1/1")).toBeVisible();
  await expect(page.getByText(`Confirmed ${confirmedAt}`)).toBeVisible();
});

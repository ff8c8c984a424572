import { expect, test } from "./support/fixtures";
import { confirmWithCode } from "./support/participant";

const TERMS = "I lend Diego the money for the new clutch.";

test("a confirmation in a browser reaches the author's open Detail with the receipt's time", async ({
  page,
  app,
  openBrowser,
  server,
  openApp,
}) => {
  await test.step("the author signs in with an emailed code", async () => {
    const email = server.createEmail("Maya Chen");
    await openApp();
    await app.fillField("Email", email);
    await app.pressButton("Send me a code");
    await expect(page.getByRole("heading", { name: "Check your email" })).toBeVisible();
    await app.fillField("6-digit code", await server.readVerificationCode(email));
    await app.fillField("Your name", "Maya Chen");
    await app.pressButton("Continue");
    await expect(page.getByText("No agreements yet")).toBeVisible();
  });

  const link = await test.step("the author writes, finalizes and shares", async () => {
    await app.pressButton("New agreement");
    await app.fillField("Title", "Car repair loan");
    await app.fillField("What was agreed", TERMS);
    await app.addPerson("Diego Ramos");
    await app.pressButton("Finalize & share");
    return app.readSharedLink();
  });
  await expect(page.getByText("Pending · 0/1")).toBeVisible();

  const confirmedAt = await test.step("the participant confirms without the app", async () => {
    const participantPage = await openBrowser(link);
    await expect(participantPage.getByText(TERMS)).toBeVisible();
    await confirmWithCode(participantPage, server);
    await expect(participantPage.getByRole("heading", { name: /It.s on record/ })).toBeVisible();

    const party = participantPage.getByRole("listitem").filter({ hasText: "Diego Ramos" }).first();
    return party.locator("time").innerText();
  });

  await expect(page.getByText("Confirmed · 1/1")).toBeVisible();
  await expect(page.getByText(`Confirmed ${confirmedAt}`)).toBeVisible();
});

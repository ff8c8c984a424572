import { expect, test } from "../support/fixtures";
import { confirmWithCode } from "../support/participant";

test("a deposit split three ways recovers from a response under the wrong name", async ({
  page,
  server,
  app,
  openApp,
  openBrowser,
  openLinkInApp,
}) => {
  const jo = await server.createSession({ displayName: "Jo Walker" });
  await openApp("/", await server.createSession());
  await app.pressButton("New agreement");
  await page.getByRole("radio", { name: "Shared bill" }).tap();
  await app.fillField("The expense", "Apartment deposit");
  await app.addPerson("Ana Núñez");
  await app.addPerson("Jo Walker");
  await app.fillField("Amount", "1800");
  await app.pressButton("Finalize & share");
  const link = await app.readSharedLink();
  await expect(page.getByText("$0.00 paid · $1,200.00 to go")).toBeVisible();

  // This response is made in the app, since a second code would wait for the 60-second cooldown.
  await test.step("Jo confirms as Ana", async () => {
    const appPage = await openLinkInApp(link, jo);
    await appPage.getByRole("radio", { name: "Ana Núñez" }).tap();
    await appPage.getByRole("button", { name: "Confirm as Ana Núñez" }).tap();
    await expect(appPage.getByText("It's on record")).toBeVisible();
  });

  const anaPage = await openBrowser(link);
  await expect(anaPage.getByText("Ask Maya Chen to reset it.")).toBeVisible();

  await test.step("the author resets the slot", async () => {
    await expect(page.getByText(jo.user.email)).toBeVisible();
    await app.openSheet(/^Ana Núñez/);
    await app.pressButton("Reset this name");
    await app.acceptDialog("Reset");
    await expect(page.getByText("Pending · 0/2")).toBeVisible();
  });

  await test.step("each participant confirms under their own name", async () => {
    const joPage = await openBrowser(link);
    await joPage.getByRole("radio", { name: "Jo Walker" }).check();
    await confirmWithCode(joPage, server, jo.user.email);
    await anaPage.reload();
    await confirmWithCode(anaPage, server, server.createEmail("Ana Núñez"));
    await expect(anaPage.getByRole("heading", { name: "Pay $600.00" })).toBeVisible();
  });

  await expect(page.getByText("Confirmed · 2/2")).toBeVisible();
  await expect(page.getByText("You reset the response given for Ana Núñez")).toBeVisible();
});

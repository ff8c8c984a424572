import { expect, test } from "../support/fixtures";
import { chooseFiles, createPhoto } from "../support/sample-files";

test("a draft made offline with two photos syncs, and its link shows both", async ({
  browser,
  context,
  page,
  server,
  app,
  openApp,
  openBrowser,
}) => {
  const photos = [await createPhoto(browser, "front.jpg"), await createPhoto(browser, "back.jpg")];
  await openApp("/", await server.createSession());
  await expect(page.getByText("No agreements yet")).toBeVisible();

  await test.step("offline, the draft saves but cannot be finalized", async () => {
    await context.setOffline(true);
    await app.pressButton("New agreement");
    await app.fillField("Title", "Camera on loan");
    await app.fillField("What was agreed", "Sam returns the camera as it is in the photos.");
    await app.addPerson("Sam Kim");
    await app.openSheet(/^Photos and PDFs/);
    await chooseFiles(page.getByRole("button", { name: "Choose photo" }), photos);
    await expect(page.getByText("Uploads when you're online")).toHaveCount(2);
    await app.submitSheet("Close");

    await app.pressButton("Finalize & share");
    await expect(page.getByText("You're offline — try again when connected.")).toBeVisible();
    await app.pressButton("Save draft");
    await app.pressButton("See your draft");
    await expect(page.getByText("Not synced yet")).toBeVisible();
  });

  await context.setOffline(false);
  await expect(page.getByText("Not synced yet")).toBeHidden();
  await app.pressButton(/^Camera on loan/);
  await app.pressButton("Finalize & share");
  const participantPage = await openBrowser(await app.readSharedLink());

  for (const { name } of photos) {
    await expect(participantPage.getByAltText(name)).not.toHaveJSProperty("naturalWidth", 0);
  }
});

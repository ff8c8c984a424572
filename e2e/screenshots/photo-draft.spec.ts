import { expect, test } from "../support/fixtures";
import { chooseFiles, createChatScreenshot, createPhoto } from "../support/sample-files";

test("draft from photo", async ({ browser, page, server, openApp, t, capture }) => {
  const chooseButton = page.getByRole("button", { name: t("photoDraft.chooseScreenshot") });
  await openApp("/photo-draft", await server.createSession());
  await expect(chooseButton).toBeVisible();
  await capture("photo-draft-1-intro");

  await chooseFiles(chooseButton, [await createPhoto(browser, "blank.jpg", "")]);
  await expect(page.getByText(t("photoDraft.noText.title"))).toBeVisible();
  await capture("photo-draft-3-no-text");

  // Holding back the recognizer's script keeps the progress state on screen.
  const { promise: captured, resolve: notifyCaptured } = Promise.withResolvers<void>();
  await page.context().route("**/worker.min.js", (route) => captured.then(() => route.continue()));
  await chooseFiles(chooseButton, [await createChatScreenshot(browser)]);
  await expect(page.getByText(t("photoDraft.recognizing.title"))).toBeVisible();
  await capture("photo-draft-2-recognizing");
  notifyCaptured();

  await expect(page.getByRole("textbox")).toBeVisible();
  await capture("photo-draft-4-text");

  await page.getByRole("button", { name: t("photoDraft.draft"), exact: true }).click();
  await expect(page.getByRole("alertdialog")).toBeVisible();
  await capture("photo-draft-5-consent");

  await page.route("**/ai/draft", (route) => route.abort());
  await page.getByRole("button", { name: t("photoDraft.consent.accept") }).click();
  await expect(page.getByText(t("errors.codes.offline"))).toBeVisible();
  await capture("photo-draft-6-failed");
});

test("a failed recognition, then typing", async ({
  browser,
  page,
  server,
  openApp,
  app,
  t,
  capture,
}) => {
  await page.context().route("**/worker.min.js", (route) => route.abort());
  await openApp("/photo-draft", await server.createSession());

  const chooseButton = page.getByRole("button", { name: t("photoDraft.chooseScreenshot") });
  await chooseFiles(chooseButton, [await createChatScreenshot(browser)]);
  await expect(page.getByText(t("photoDraft.recognitionFailed.title"))).toBeVisible();
  await capture("photo-draft-recognition-failed");

  await app.pressButton(t("photoDraft.typeInstead"));
  await app.pressButton(t("photoDraft.draft"));
  await expect(page.getByText(t("photoDraft.text.required"))).toBeVisible();
  await capture("photo-draft-text-empty");
});

import { saveDraft } from "@test/agreements";
import { createAgreementWithFiles } from "@test/attachments";

import { expect, test } from "../support/fixtures";
import { chooseFiles, createChatScreenshot, createPdf, createPhoto } from "../support/sample-files";
import { waitForSheet } from "../support/sheets";

const LONG_FILE_NAME = "Presupuesto del taller para el embrague, segunda revisión.pdf";

test("attachments in the Editor", async ({ browser, page, server, openApp, t, capture }) => {
  const getButton = (name: string) => page.getByRole("button", { name });
  const session = await server.createSession();
  await openApp(`/editor?id=${(await saveDraft(server, session)).id}`, session);
  await getButton(t("attachments.title")).click();
  await expect(getButton(t("attachments.sources.pdf"))).toBeInViewport();
  await capture("attachments-1-empty");

  const screenshot = await createChatScreenshot(browser);
  await chooseFiles(getButton(t("attachments.sources.library")), [screenshot]);
  await expect(getButton(`chat.jpg ${t("attachments.kinds.image")}`)).toBeVisible();

  const { promise: captured, resolve: notifyCaptured } = Promise.withResolvers<void>();
  await page.route("**/attachments", (route) => captured.then(() => route.abort()));
  const pdf = await createPdf(browser, LONG_FILE_NAME);
  await chooseFiles(getButton(t("attachments.sources.pdf")), [pdf]);
  await expect(page.getByRole("progressbar", { name: LONG_FILE_NAME })).toBeVisible();
  await capture("attachments-2-uploading");

  notifyCaptured();
  await expect(getButton(t("common.retry")).last()).toBeVisible();
  await capture("attachments-3-failed");

  await page.context().setOffline(true);
  const largePdf = { ...pdf, name: "scan.pdf", buffer: Buffer.alloc(16 * 1024 * 1024) };
  await chooseFiles(getButton(t("attachments.sources.pdf")), [largePdf]);
  await expect(page.getByText("scan.pdf")).toBeVisible();
  await capture("attachments-4-offline-too-large");
});

test("attachment viewers", async ({ browser, page, server, openApp, t, capture }) => {
  const files = [
    await createChatScreenshot(browser),
    await createPhoto(browser, "quote.jpg"),
    await createPdf(browser, LONG_FILE_NAME),
  ].map(({ name, buffer }) => ({ fileName: name, bytes: buffer }));
  const session = await server.createSession();
  const { id } = await createAgreementWithFiles(server, session, files);
  const pdfRow = page.getByRole("button", { name: LONG_FILE_NAME });
  const closeButton = page.getByRole("button", { name: t("common.close") });
  await openApp(`/agreements/${id}`, session);
  await pdfRow.scrollIntoViewIfNeeded();
  await expect(page.locator('img[src^="blob:"]')).toHaveCount(2);
  await capture("attachments-5-list");

  await page.getByRole("button", { name: "chat.jpg" }).click();
  await expect(page.getByRole("img", { name: "chat.jpg" })).toBeVisible();
  await expect(page.getByRole("progressbar")).toHaveCount(0);
  await capture("attachments-6-photo");

  await closeButton.click();
  await page.context().setOffline(true);
  await pdfRow.click();
  await expect(page.getByRole("heading", { name: t("errors.offlineTitle") })).toBeVisible();
  await capture("attachments-7-pdf-offline");

  await page.context().setOffline(false);
  await expect(page.getByTitle(LONG_FILE_NAME)).toBeVisible();
  // Chromium draws a PDF in a plugin, which gives the page no signal when it is done.
  await page.waitForTimeout(3000);
  await capture("attachments-8-pdf");
});

test("camera access denied", async ({ context, page, server, openApp, t, capture }) => {
  // Chromium denies every permission that this list leaves out.
  await context.grantPermissions([]);
  const getButton = (name: string) => page.getByRole("button", { name });
  const session = await server.createSession();

  await openApp(`/editor?id=${(await saveDraft(server, session)).id}`, session);
  await getButton(t("attachments.title")).click();
  await waitForSheet(page);
  await getButton(t("attachments.sources.camera")).click();
  await expect(getButton(t("common.openSettings"))).toBeInViewport();
  await capture("attachments-9-denied");

  await openApp("/photo-draft");
  await getButton(t("photoDraft.takePhoto")).click();
  await expect(getButton(t("common.openSettings"))).toBeInViewport();
  await capture("photo-draft-7-denied");
});

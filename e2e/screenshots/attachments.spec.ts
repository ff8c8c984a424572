import { saveDraft } from "@test/agreements";
import { createAgreementWithFiles, createPdfBytes, JPEG_BYTES } from "@test/attachments";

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

test("attachment viewers that fail", async ({ page, server, openApp, app, t, capture }) => {
  const session = await server.createSession();
  const { id } = await createAgreementWithFiles(server, session, [
    { fileName: "quote.jpg", bytes: JPEG_BYTES },
    { fileName: "truncated.pdf", bytes: createPdfBytes() },
  ]);
  await openApp(`/agreements/${id}`, session);

  await page.getByRole("button", { name: "truncated.pdf" }).click();
  await expect(page.getByText(t("attachments.viewer.pdfFailed.title"))).toBeVisible();
  await capture("attachments-pdf-failed");
  await app.pressButton(t("common.close"));

  await page.route("**/attachments/*", (route) => route.abort());
  await page.getByRole("button", { name: "quote.jpg" }).click();
  await expect(page.getByText(t("errors.title"), { exact: true })).toBeVisible();
  await capture("attachments-photo-failed");
});

test("the most attachments", async ({ browser, page, server, openApp, t, capture }) => {
  const session = await server.createSession();
  const pdf = await createPdf(browser, LONG_FILE_NAME);
  await openApp(`/editor?id=${(await saveDraft(server, session)).id}`, session);
  await page.getByRole("button", { name: t("attachments.title") }).click();
  await waitForSheet(page);

  const files = Array.from({ length: 10 }, (_, index) => ({
    ...pdf,
    name: `Page ${index + 1}.pdf`,
  }));
  await chooseFiles(page.getByRole("button", { name: t("attachments.sources.pdf") }), files);
  await expect(page.getByText(t("attachments.fullHint", { maxCount: 10 }))).toBeVisible();
  await waitForSheet(page);
  await capture("attachments-full");
});

test("camera and photo access denied", async ({ context, page, server, openApp, t, capture }) => {
  // Chromium denies every permission that this list leaves out.
  await context.grantPermissions([]);
  const getButton = (name: string) => page.getByRole("button", { name });
  const session = await server.createSession();

  await openApp(`/editor?id=${(await saveDraft(server, session)).id}`, session);
  await getButton(t("attachments.title")).click();
  await waitForSheet(page);
  await getButton(t("attachments.sources.camera")).click();
  await expect(getButton(t("common.openSettings"))).toBeInViewport();
  await capture("attachments-camera-denied");
  await getButton(t("attachments.sources.library")).click();
  await expect(page.getByText(t("attachments.libraryDenied.title"))).toBeVisible();
  await waitForSheet(page);
  await capture("attachments-library-denied");

  await openApp("/photo-draft");
  await getButton(t("photoDraft.takePhoto")).click();
  await expect(getButton(t("common.openSettings"))).toBeInViewport();
  await capture("photo-draft-camera-denied");
  await getButton(t("photoDraft.chooseScreenshot")).click();
  await expect(page.getByText(t("attachments.libraryDenied.title"))).toBeVisible();
  await capture("photo-draft-library-denied");
});

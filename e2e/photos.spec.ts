import { getAgreement, saveDraft } from "@test/agreements";
import { createAgreementWithFiles } from "@test/attachments";

import { expect, test } from "./support/fixtures";
import { chooseFiles, createChatScreenshot, createPhoto } from "./support/sample-files";

const EXIF_SEGMENT = Buffer.from(
  [
    "ffe1 0040 457869660000", // APP1, 64 bytes, "Exif"
    "4d4d 002a 00000008", // big-endian TIFF header
    "0002 0112 0003 00000001 00060000", // two entries; Orientation is 6
    "8825 0004 00000001 00000026 00000000", // the GPS directory's offset
    "0001 0001 0002 00000002 4e000000 00000000", // one entry; GPSLatitudeRef is "N"
  ]
    .join("")
    .replaceAll(" ", ""),
  "hex",
);

function readJpegSize(jpeg: Buffer): { width: number; height: number } {
  const frameOffset = jpeg.indexOf(Buffer.from("ffc00011", "hex"));
  return { height: jpeg.readUInt16BE(frameOffset + 5), width: jpeg.readUInt16BE(frameOffset + 7) };
}

test("a photo with EXIF orientation 6 and GPS tags is stored upright, without location", async ({
  browser,
  page,
  server,
  openApp,
}) => {
  const photo = await createPhoto(browser, "sideways.jpg");
  const buffer = Buffer.concat([
    photo.buffer.subarray(0, 2),
    EXIF_SEGMENT,
    photo.buffer.subarray(2),
  ]);
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const listAttachments = async () => (await getAgreement(server, session, id)).attachments;
  await openApp(`/editor?id=${id}`, session);

  await page.getByRole("button", { name: "Photos and PDFs" }).click();
  await chooseFiles(page.getByRole("button", { name: "Choose photo" }), [{ ...photo, buffer }]);

  await expect.poll(listAttachments).toHaveLength(1);
  const [attachment] = await listAttachments();
  const response = await page.request.get(String(attachment?.url), {
    headers: { Authorization: `Bearer ${session.sessionToken}` },
  });
  const storedJpeg = await response.body();
  expect(readJpegSize(storedJpeg)).toEqual({ width: 1560, height: 1170 });
  expect(storedJpeg.includes("Exif")).toBe(false);
});

test("a chat screenshot becomes an AI draft", async ({ browser, page, server, openApp }) => {
  await openApp("/photo-draft", await server.createSession());

  await chooseFiles(page.getByRole("button", { name: "Choose a screenshot" }), [
    await createChatScreenshot(browser),
  ]);
  await expect(page.getByRole("textbox", { name: "Conversation" })).toHaveValue(
    /^Them: The garage .*\nMe: Sure.*\nThem: Deal/,
  );
  await page.getByRole("button", { name: "Draft", exact: true }).click();
  await page.getByRole("alertdialog").getByRole("button", { name: "Send text" }).click();

  await expect(page.getByText("AI draft — review before sharing")).toBeVisible();
  await expect(page.getByRole("textbox", { name: "Title" })).toHaveValue("Car repair loan");
});

test.describe("the photo viewer", () => {
  test.beforeEach(async ({ browser, page, server, openApp }) => {
    const { buffer } = await createPhoto(browser, "photo.jpg");
    const files = ["front.jpg", "back.jpg"].map((fileName) => ({ fileName, bytes: buffer }));
    const session = await server.createSession();
    const { id } = await createAgreementWithFiles(server, session, files);
    await openApp(`/agreements/${id}`, session);
    await page.getByRole("button", { name: "front.jpg" }).click();
    await expect(page.getByRole("img", { name: "front.jpg" })).toBeVisible();
    await expect(page.getByRole("progressbar")).toHaveCount(0);
  });

  test("a swipe shows the next photo", async ({ page }) => {
    await page.mouse.move(370, 400);
    await page.mouse.down();
    await page.mouse.move(20, 400, { steps: 12 });
    await page.mouse.up();

    await expect(page.getByRole("heading", { name: "back.jpg" })).toBeVisible();
  });

  test("a pinch zooms in", async ({ page }) => {
    const photo = page.getByRole("img", { name: "front.jpg" });
    const devTools = await page.context().newCDPSession(page);

    for (let spread = 20; spread <= 140; spread += 20) {
      await devTools.send("Input.dispatchTouchEvent", {
        type: spread === 20 ? "touchStart" : "touchMove",
        touchPoints: [-spread, spread].map((offset, id) => ({ id, x: 195 + offset, y: 400 })),
      });
    }
    await devTools.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });

    await expect.poll(async () => (await photo.boundingBox())?.width).toBeGreaterThan(600);
  });
});

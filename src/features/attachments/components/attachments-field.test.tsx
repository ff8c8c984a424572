import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/api";
import { getAgreement, saveDraft } from "@test/agreements";
import { createPdfBytes, JPEG_BYTES } from "@test/attachments";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

import { maxAttachmentBytes } from "../lib/draft-attachment";

const UPLOAD_PATH = /\/attachments$/;
// The start of an ISO base media file whose brand is HEIC.
const HEIC_BYTES = Buffer.from("\0\0\0\x18ftypheic\0\0\0\0mif1heic", "latin1");

type OpenedSheet = RenderedApp & {
  route: string;
  waitForSavedFiles(fileNames: string[]): Promise<Schemas["Attachment"][]>;
};

async function openSheet(): Promise<OpenedSheet> {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const route = `/editor?id=${id}`;
  const app = await renderApp({ session, route });
  await pressButton(app, /Photos and PDFs/);

  return {
    ...app,
    route,
    waitForSavedFiles: async (fileNames) =>
      await waitFor(async () => {
        const { attachments } = await getAgreement(server, session, id);
        expect(attachments.map(({ fileName }) => fileName)).toEqual(fileNames);
        return attachments;
      }),
  };
}

async function addPdfs(app: RenderedApp, fileNames: string[], bytes = createPdfBytes()) {
  const { files, pdfPicker } = app.services;
  pdfPicker.pickPdfs.mockResolvedValueOnce(
    fileNames.map((fileName) => files.createPickedFile(fileName, bytes)),
  );
  await pressButton(app, "Choose PDF");
}

async function addPhoto(app: RenderedApp, label: string, bytes = JPEG_BYTES) {
  const photos = [app.services.files.createPickedFile("receipt.jpg", bytes)];
  app.services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: "picked", photos });
  await pressButton(app, label);
}

describe("adding files", () => {
  test.each([
    ["Take photo", "camera"],
    ["Choose photo", "library"],
  ])("%s attaches a photo from the %s", async (label, source) => {
    const app = await openSheet();

    await addPhoto(app, label);

    expect(await app.waitForSavedFiles(["receipt.jpg"])).toMatchObject([{ kind: "image" }]);
    expect(app.services.photoPicker.pickPhotos).toHaveBeenCalledWith(source, 10);
  });

  test("a file name with an accent and an emoji reaches the server intact", async () => {
    const app = await openSheet();

    await addPdfs(app, ["Préstamo 🏠.pdf"]);

    expect(await app.waitForSavedFiles(["Préstamo 🏠.pdf"])).toMatchObject([{ kind: "pdf" }]);
  });

  test("a cancelled picker changes nothing", async () => {
    const app = await openSheet();

    await pressButton(app, "Choose photo");
    await waitFor(() => expect(screen.getByRole("button", { name: "Choose PDF" })).toBeEnabled());
    await pressButton(app, "Choose PDF");

    expect(app.services.pdfPicker.pickPdfs).toHaveBeenCalled();
    expect(screen.getByRole("button", { name: /Photos and PDFs/ })).toHaveTextContent(/None/);
    expect(screen.queryByRole("alert")).toBeNull();
  });

  test.each([
    ["Choose photo", "Photo access is off"],
    ["Take photo", "Camera access is off"],
  ])("%s with access denied explains why and opens Settings", async (label, explanation) => {
    const app = await openSheet();
    app.services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: "denied" });

    await pressButton(app, label);
    expect(await screen.findByText(explanation)).toBeOnTheScreen();
    await pressButton(app, "Open Settings");

    expect(app.services.externalLinks.openSettings).toHaveBeenCalledTimes(1);
  });

  test("a picker that fails says so", async () => {
    const app = await openSheet();
    app.services.pdfPicker.pickPdfs.mockRejectedValueOnce(new Error("Provider crashed"));

    await pressButton(app, "Choose PDF");

    expect(await screen.findByText(/That file couldn't be opened/)).toBeOnTheScreen();
  });

  test("a photo taken while Android destroyed the activity is attached on return", async () => {
    const app = await openSheet();
    const { files, photoPicker } = app.services;
    photoPicker.pickPhotos.mockReturnValueOnce(new Promise(() => {}));
    photoPicker.recoverPendingPhotos.mockResolvedValueOnce([
      files.createPickedFile("receipt.jpg", JPEG_BYTES),
    ]);
    await pressButton(app, "Take photo");
    await waitFor(() => expect(photoPicker.pickPhotos).toHaveBeenCalled());

    await app.restart(app.route);

    expect(await app.waitForSavedFiles(["receipt.jpg"])).toHaveLength(1);
  });

  test("removing a file deletes its device copy", async () => {
    const app = await openSheet();
    await setOnline(false);
    await addPdfs(app, ["quote.pdf"]);

    await pressButton(app, "Remove quote.pdf");

    expect(screen.queryByText("quote.pdf")).toBeNull();
    expect(app.services.files.listLocalNames()).toEqual([]);
  });
});

describe("limits", () => {
  test("a file of exactly 15 MiB is stored", async () => {
    const app = await openSheet();

    await addPdfs(app, ["scan.pdf"], createPdfBytes(maxAttachmentBytes));

    expect(await app.waitForSavedFiles(["scan.pdf"])).toMatchObject([{ sizeBytes: 15_728_640 }]);
  });

  test("a file one byte over 15 MiB is refused and the draft is kept", async () => {
    const app = await openSheet();

    await addPdfs(app, ["scan.pdf"], createPdfBytes(maxAttachmentBytes + 1));

    expect(await screen.findByText(/“scan.pdf” is larger than 15\sMB/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Car repair loan")).toBeOnTheScreen();
    expect(app.services.files.listLocalNames()).toEqual([]);
  });

  test("an empty file is refused", async () => {
    const app = await openSheet();

    await addPdfs(app, ["empty.pdf"], Buffer.alloc(0));

    expect(await screen.findByText(/“empty.pdf” couldn't be added/)).toBeOnTheScreen();
  });

  test("of eleven files the first ten are added", async () => {
    const app = await openSheet();
    const fileNames = Array.from({ length: 11 }, (_, index) => `page-${index + 1}.pdf`);

    await addPdfs(app, fileNames);

    expect(await screen.findByText(/“page-11.pdf” wasn't added/)).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Choose PDF" })).toBeDisabled();
    await app.waitForSavedFiles(fileNames.slice(0, 10));
  });

  test("HEIC bytes named .jpg show the server's refusal", async () => {
    const app = await openSheet();

    await addPhoto(app, "Choose photo", HEIC_BYTES);

    expect(await screen.findByText(/a JPEG, PNG or WebP photo/)).toBeOnTheScreen();
  });
});

describe("uploading", () => {
  test("a running upload shows its progress", async () => {
    const app = await openSheet();
    const removeInterception = interceptRequests("POST", UPLOAD_PATH, "hang");

    await addPdfs(app, ["quote.pdf"]);

    expect(
      await screen.findByRole("progressbar", { name: "Uploading quote.pdf" }),
    ).toBeOnTheScreen();
    removeInterception();
    await app.waitForSavedFiles(["quote.pdf"]);
  });

  test("a failed upload is marked and can be retried", async () => {
    const app = await openSheet();
    const removeInterception = interceptRequests("POST", UPLOAD_PATH, {
      status: 415,
      code: "file_type_unsupported",
    });
    await addPdfs(app, ["quote.pdf"]);
    expect(await screen.findByText("1 file didn't upload")).toBeOnTheScreen();
    removeInterception();

    await pressButton(app, "Try again");

    await app.waitForSavedFiles(["quote.pdf"]);
    expect(screen.queryByText("1 file didn't upload")).toBeNull();
  });

  test("a file added offline uploads on reconnection, and then leaves the device", async () => {
    const app = await openSheet();
    await setOnline(false);
    await addPdfs(app, ["quote.pdf"]);
    expect(await screen.findByText(/Uploads when you're online/)).toBeOnTheScreen();

    await setOnline(true);

    await app.waitForSavedFiles(["quote.pdf"]);
    await waitFor(() => expect(app.services.files.listLocalNames()).toEqual([]));
  });
});

import { Directory, File, Paths } from "expo-file-system";

import { fileStorage } from "./file-storage";

// The library's classes run for real, over the in-memory native module that it ships for Jest.
const DOWNLOAD_REQUEST = { url: "https://consta.test/file", fileName: "quote.pdf" };

function createCachedFile(content: string): File {
  const file = new File(Paths.cache, "picked.pdf");
  file.writeSync(content);
  return file;
}

function mockDownload(): jest.SpiedFunction<typeof File.downloadFileAsync> {
  return jest.spyOn(File, "downloadFileAsync").mockImplementation(async (_url, destination) => {
    const file = new File(destination.uri);
    file.writeSync("%PDF-");
    return file;
  });
}

afterEach(async () => {
  jest.restoreAllMocks();
  await fileStorage.clearDownloads();
});

describe("stored files", () => {
  test("keeps an imported file after the cache is purged", async () => {
    const source = createCachedFile("terms");

    expect(await fileStorage.importFile(source.uri, "a.pdf")).toEqual({ sizeBytes: 5 });
    source.delete();

    const uri = String(await fileStorage.getUri("a.pdf"));
    expect(uri).toContain(Paths.document.uri);
    expect(await new File(uri).text()).toBe("terms");
  });

  test("rejects an import whose source is gone", async () => {
    const sourceUri = new File(Paths.cache, "missing.pdf").uri;

    await expect(fileStorage.importFile(sourceUri, "b.pdf")).rejects.toThrow();
  });

  test("has no URI for a deleted file, and deletes it again without error", async () => {
    await fileStorage.importFile(createCachedFile("terms").uri, "c.pdf");

    await fileStorage.deleteFile("c.pdf");
    await fileStorage.deleteFile("c.pdf");

    expect(await fileStorage.getUri("c.pdf")).toBeNull();
  });

  test("appends React Native's file descriptor to a form", async () => {
    await fileStorage.importFile(createCachedFile("terms").uri, "d.pdf");
    const form = new FormData();
    const append = jest.spyOn(form, "append");
    const part = { localName: "d.pdf", fileName: "quote.pdf", mediaType: "application/pdf" };

    await fileStorage.appendToForm(form, "file", part);

    expect(append).toHaveBeenCalledWith("file", {
      uri: await fileStorage.getUri("d.pdf"),
      name: "quote.pdf",
      type: "application/pdf",
    });
  });
});

describe("downloadFile", () => {
  test("sends the request's headers", async () => {
    const download = mockDownload();
    const headers = { Authorization: "Bearer token" };

    await fileStorage.downloadFile({ ...DOWNLOAD_REQUEST, headers });

    expect(download.mock.calls[0]?.[2]).toMatchObject({ headers });
  });

  test.each([
    ["Préstamo 🏠.pdf", "Préstamo 🏠.pdf"],
    ["50% #1.pdf", "50% #1.pdf"],
    ["../../drafts.pdf", "__.._drafts.pdf"],
    ["line\nbreak.pdf", "line_break.pdf"],
    [`${"🏠".repeat(100)}.pdf`, `${"🏠".repeat(60)}.pdf`],
    ["", "file"],
  ])("saves %j as %j", async (fileName, expected) => {
    mockDownload();

    const uri = await fileStorage.downloadFile({ ...DOWNLOAD_REQUEST, fileName });

    expect(uri).toContain(`${Paths.cache.uri}downloads/`);
    expect(decodeURIComponent(uri.split("/").at(-1) ?? "")).toBe(expected);
  });

  test("leaves no partial file after a refusal", async () => {
    mockDownload().mockRejectedValue(new Error("UnableToDownload: status 404"));

    await expect(fileStorage.downloadFile(DOWNLOAD_REQUEST)).rejects.toThrow("404");

    expect(new Directory(Paths.cache, "downloads").list()).toEqual([]);
  });

  test("is undone by clearDownloads", async () => {
    mockDownload();
    const uri = await fileStorage.downloadFile(DOWNLOAD_REQUEST);

    await fileStorage.clearDownloads();

    expect(new File(uri).exists).toBe(false);
  });
});

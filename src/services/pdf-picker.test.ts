import { getDocumentAsync } from "expo-document-picker";

import { pdfPicker } from "./pdf-picker";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

describe("pickPdfs", () => {
  test("returns the picked files under their own names", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({
      canceled: false,
      assets: [{ uri: "file:///cache/1.pdf", name: "Préstamo 🏠.pdf", lastModified: 0 }],
    });

    expect(await pdfPicker.pickPdfs()).toEqual([
      { uri: "file:///cache/1.pdf", fileName: "Préstamo 🏠.pdf" },
    ]);
    expect(getDocumentAsync).toHaveBeenCalledWith(
      expect.objectContaining({ type: "application/pdf" }),
    );
  });

  test("returns no files when the picker is cancelled", async () => {
    jest.mocked(getDocumentAsync).mockResolvedValue({ canceled: true, assets: null });

    expect(await pdfPicker.pickPdfs()).toEqual([]);
  });
});

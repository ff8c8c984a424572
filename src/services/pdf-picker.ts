import { getDocumentAsync } from "expo-document-picker";

import type { PdfPicker } from "./types";

export const pdfPicker: PdfPicker = {
  async pickPdfs() {
    const result = await getDocumentAsync({
      type: "application/pdf",
      multiple: true,
      copyToCacheDirectory: true,
    });
    if (result.canceled) return [];
    return result.assets.map(({ uri, name }) => ({ uri, fileName: name }));
  },
};

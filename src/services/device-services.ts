import { DatePicker } from "./date-picker";
import { dialogs } from "./dialogs";
import { externalLinks } from "./external-links";
import { fileStorage } from "./file-storage";
import { pdfPicker } from "./pdf-picker";
import { PdfView } from "./pdf-view";
import { photoPicker } from "./photo-picker";
import { secureStorage } from "./secure-storage";
import { shareSheet } from "./share-sheet";
import { NativeTabNavigator } from "./tab-navigator";
import { textRecognizer } from "./text-recognizer";
import type { Services } from "./types";

export const deviceServices: Services = {
  secureStorage,
  photoPicker,
  pdfPicker,
  files: fileStorage,
  textRecognizer,
  shareSheet,
  externalLinks,
  dialogs,
  DatePicker,
  PdfView,
  TabNavigator: NativeTabNavigator,
};

import type { ExternalLinks, SecureStorage, Services } from "@/services";
import { createDialogs } from "@/services/create-dialogs";
import { pdfPicker } from "@/services/pdf-picker";
import { photoPicker } from "@/services/photo-picker";

import { BrowserDatePicker } from "./browser-date-picker";
import { browserFileStorage } from "./browser-file-storage";
import { BrowserPdfView } from "./browser-pdf-view";
import { browserShareSheet } from "./browser-share-sheet";
import { BrowserTabNavigator } from "./browser-tab-navigator";
import { browserTextRecognizer } from "./browser-text-recognizer";
import { showOverlay } from "./overlay";

const dialogs = createDialogs((request) => showOverlay("alertdialog", request));

const secureStorage: SecureStorage = {
  getItem: async (key) => localStorage.getItem(`secure:${key}`),
  setItem: async (key, value) => localStorage.setItem(`secure:${key}`, value),
  removeItem: async (key) => localStorage.removeItem(`secure:${key}`),
};

const externalLinks: ExternalLinks = {
  // A browser behaves like a phone without the app: a custom scheme such as venmo:// fails.
  async openUrl(url) {
    if (!/^https?:/.test(url)) return false;
    window.open(url, "_blank", "noopener");
    return true;
  },

  async openSettings() {
    await dialogs.confirm({
      title: "Settings",
      message: "On a phone, this opens Consta's page in the system settings.",
      confirmLabel: "OK",
    });
  },
};

/** Stand-ins for what a browser lacks. Both pickers work there, so they are the real ones. */
export const browserServices: Services = {
  secureStorage,
  photoPicker,
  pdfPicker,
  files: browserFileStorage,
  textRecognizer: browserTextRecognizer,
  shareSheet: browserShareSheet,
  externalLinks,
  dialogs,
  DatePicker: BrowserDatePicker,
  PdfView: BrowserPdfView,
  TabNavigator: BrowserTabNavigator,
};

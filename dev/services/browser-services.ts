import type { ExternalLinks, PhotoPicker, SecureStorage, Services } from "@/services";
import { pdfPicker } from "@/services/pdf-picker";
import { photoPicker } from "@/services/photo-picker";

import { BrowserDatePicker } from "./browser-date-picker";
import { browserDialogs } from "./browser-dialogs";
import { browserFileStorage } from "./browser-file-storage";
import { BrowserPdfView } from "./browser-pdf-view";
import { browserShareSheet } from "./browser-share-sheet";
import { BrowserTabNavigator } from "./browser-tab-navigator";
import { browserTextRecognizer } from "./browser-text-recognizer";
import { showOverlay } from "./overlay";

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
    await showOverlay("alertdialog", {
      title: "Settings",
      message: "On a phone, this opens Consta's page in the system settings.",
      choices: [{ value: "ok", label: "OK" }],
    });
  },
};

// Expo's web picker always reports access as granted, so the site's camera permission stands in
// for both the camera's and the library's.
const browserPhotoPicker: PhotoPicker = {
  ...photoPicker,
  async pickPhotos(source, selectionLimit) {
    const isDenied = (await navigator.permissions.query({ name: "camera" })).state === "denied";
    return isDenied ? { status: "denied" } : photoPicker.pickPhotos(source, selectionLimit);
  },
};

/** Stand-ins for what a browser lacks. */
export const browserServices: Services = {
  secureStorage,
  photoPicker: browserPhotoPicker,
  pdfPicker,
  files: browserFileStorage,
  textRecognizer: browserTextRecognizer,
  shareSheet: browserShareSheet,
  externalLinks,
  dialogs: browserDialogs,
  DatePicker: BrowserDatePicker,
  PdfView: BrowserPdfView,
  TabNavigator: BrowserTabNavigator,
};

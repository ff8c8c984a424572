import type { Services } from "@/services";
import { NativeTabNavigator } from "@/services/tab-navigator";

import { FakeDatePicker, FakePdfView } from "./fake-components";
import { createFakeDialogs, type FakeDialogs } from "./fake-dialogs";
import { createFakeFileStorage, type FakeFileStorage } from "./fake-file-storage";

type MockedServiceName =
  "secureStorage" | "photoPicker" | "pdfPicker" | "textRecognizer" | "shareSheet" | "externalLinks";

export type FakeServices = Omit<Services, MockedServiceName | "files" | "dialogs"> & {
  [Name in MockedServiceName]: jest.Mocked<Services[Name]>;
} & { files: FakeFileStorage; dialogs: FakeDialogs };

/**
 * In-memory services whose methods are Jest mocks. By default pickers are cancelled, no text is
 * recognized and every URL opens. Render with the same instance again to simulate a restart.
 */
export function createFakeServices(): FakeServices {
  const secureItems = new Map<string, string>();

  return {
    secureStorage: {
      getItem: jest.fn(async (key) => secureItems.get(key) ?? null),
      setItem: jest.fn(async (key, value) => void secureItems.set(key, value)),
      removeItem: jest.fn(async (key) => void secureItems.delete(key)),
    },
    photoPicker: {
      pickPhotos: jest.fn().mockResolvedValue({ status: "cancelled" }),
      recoverPendingPhotos: jest.fn().mockResolvedValue([]),
    },
    pdfPicker: { pickPdfs: jest.fn().mockResolvedValue([]) },
    files: createFakeFileStorage(),
    textRecognizer: { recognizeLines: jest.fn().mockResolvedValue([]) },
    shareSheet: {
      shareText: jest.fn().mockResolvedValue(undefined),
      shareFile: jest.fn().mockResolvedValue(undefined),
    },
    externalLinks: {
      openUrl: jest.fn().mockResolvedValue(true),
      openSettings: jest.fn().mockResolvedValue(undefined),
    },
    dialogs: createFakeDialogs(),
    DatePicker: FakeDatePicker,
    PdfView: FakePdfView,
    TabNavigator: NativeTabNavigator,
  };
}

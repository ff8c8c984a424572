import type Feather from "@expo/vector-icons/Feather";
import type { ComponentType } from "react";

/** Keychain-backed storage for the session token. */
export type SecureStorage = {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
};

/** A file in a purgeable cache. `FileStorage.importFile` makes it durable. */
export type PickedFile = {
  uri: string;
  fileName: string;
};

export type PhotoSource = "camera" | "library";

export type PhotoPickResult =
  { status: "picked"; photos: PickedFile[] } | { status: "cancelled" } | { status: "denied" };

/** Every photo that it returns is an upright JPEG without location metadata. */
export type PhotoPicker = {
  pickPhotos(source: PhotoSource, selectionLimit: number): Promise<PhotoPickResult>;
  /** Returns the photos of a pick during which Android destroyed the activity. */
  recoverPendingPhotos(): Promise<PickedFile[]>;
};

export type PdfPicker = {
  /** Resolves to an empty array when the user cancels. */
  pickPdfs(): Promise<PickedFile[]>;
};

export type UploadPart = {
  localName: string;
  fileName: string;
  mediaType: string;
};

export type DownloadRequest = {
  url: string;
  headers?: Record<string, string>;
  /** The name that other apps see when the file is shared. */
  fileName: string;
};

/**
 * Durable files are addressed by `localName`, relative to the documents directory,
 * because iOS changes that directory's absolute path when the app is updated.
 */
export type FileStorage = {
  importFile(sourceUri: string, localName: string): Promise<{ sizeBytes: number }>;
  /** Resolves to null when the file does not exist. */
  getUri(localName: string): Promise<string | null>;
  /** Does nothing when the file does not exist. */
  deleteFile(localName: string): Promise<void>;
  appendToForm(form: FormData, fieldName: string, part: UploadPart): Promise<void>;
  /** Resolves to a URI in the cache. Rejects on a non-2xx status or a stalled transfer. */
  downloadFile(request: DownloadRequest): Promise<string>;
  /** Also empties the image cache, so that nothing of an account outlives its sign-out. */
  clearDownloads(): Promise<void>;
};

/** Pixel coordinates from the image's top left corner. */
export type TextFrame = { left: number; top: number; width: number; height: number };

export type RecognizedLine = { text: string; frame?: TextFrame };

export type TextRecognizer = {
  /** The lines are in the engine's order, which is not reading order. */
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
};

export type SharedFile = { uri: string; fileName: string; mediaType: string };

/** Neither method reports whether the user completed the share: Android does not tell. */
export type ShareSheet = {
  shareText(content: { message: string; subject?: string }): Promise<void>;
  shareFile(file: SharedFile): Promise<void>;
};

export type ExternalLinks = {
  /** Resolves to false when no installed app handles `url`. */
  openUrl(url: string): Promise<boolean>;
  openSettings(): Promise<void>;
};

export type DialogRequest = {
  title: string;
  message?: string;
  cancelLabel: string;
  confirmLabel: string;
  isDestructive?: boolean;
};

export type Dialogs = {
  /** Resolves to true only when the user presses `confirmLabel`. */
  confirm(request: DialogRequest): Promise<boolean>;
};

/** Mount it only while picking: iOS draws an inline calendar and Android opens a dialog. */
export type DatePickerProps = {
  /** Calendar dates are `YYYY-MM-DD`. */
  value: string;
  locale: string;
  accessibilityLabel: string;
  /** For the button under the inline calendar. The dialog has the system's buttons. */
  confirmLabel: string;
  onSelect(date: string): void;
  onDismiss(): void;
};

export type PdfViewProps = {
  /** A local URI from `FileStorage`. */
  uri: string;
  accessibilityLabel: string;
  onError(): void;
};

export type TabNavigatorProps = {
  /** `name` is the route's file name in the `(tabs)` group. */
  tabs: { name: string; label: string; icon: keyof typeof Feather.glyphMap }[];
};

export type Services = {
  secureStorage: SecureStorage;
  photoPicker: PhotoPicker;
  pdfPicker: PdfPicker;
  files: FileStorage;
  textRecognizer: TextRecognizer;
  shareSheet: ShareSheet;
  externalLinks: ExternalLinks;
  dialogs: Dialogs;
  DatePicker: ComponentType<DatePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
  TabNavigator: ComponentType<TabNavigatorProps>;
};

import { randomUUID } from "expo-crypto";
import { Directory, File, Paths } from "expo-file-system";
import { Image } from "expo-image";

import { runWithStallTimeout } from "@/lib/stall-timeout";

import type { FileStorage } from "./types";

// File systems allow 255 bytes in a name, and a code point takes up to 4.
const MAX_FILE_NAME_CODE_POINTS = 60;

export const fileStorage: FileStorage = {
  async importFile(sourceUri, localName) {
    const destination = getStoredFile(localName);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(sourceUri).copy(destination, { overwrite: true });
    return { sizeBytes: destination.size };
  },

  async getUri(localName) {
    const file = getStoredFile(localName);
    return file.exists ? file.uri : null;
  },

  async deleteFile(localName) {
    const file = getStoredFile(localName);
    if (file.exists) file.delete();
  },

  async appendToForm(form, fieldName, { localName, fileName, mediaType }) {
    // React Native streams this descriptor from disk; the standard type only admits a Blob.
    const part = { uri: getStoredFile(localName).uri, name: fileName, type: mediaType };
    form.append(fieldName, part as unknown as Blob);
  },

  async downloadFile({ url, headers, fileName }) {
    // A directory per download lets equal file names coexist.
    const directory = new Directory(getDownloadsDirectory(), randomUUID());
    directory.create({ intermediates: true });
    const destination = new File(directory, toSafeFileName(fileName));
    try {
      await runWithStallTimeout((signal, onProgress) =>
        File.downloadFileAsync(url, destination, { headers, signal, onProgress }),
      );
      return destination.uri;
    } catch (error) {
      directory.delete();
      throw error;
    }
  },

  async clearDownloads() {
    const directory = getDownloadsDirectory();
    if (directory.exists) directory.delete();
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};

function getStoredFile(localName: string): File {
  return new File(Paths.document, "attachments", localName);
}

function getDownloadsDirectory(): Directory {
  return new Directory(Paths.cache, "downloads");
}

/** `fileName` comes from another user, so it must remain a single path segment. */
function toSafeFileName(fileName: string): string {
  const segment = fileName.replace(/[\p{Cc}/\\:*?"<>|[\]{}^`]/gu, "_").replace(/^\.+/, "_");
  const extension = /\.[a-z0-9]{1,5}$/i.exec(segment)?.[0] ?? "";
  const stem = [...segment.slice(0, segment.length - extension.length)];
  return `${stem.slice(0, MAX_FILE_NAME_CODE_POINTS).join("") || "file"}${extension}`;
}

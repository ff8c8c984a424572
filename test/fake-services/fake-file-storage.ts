import { Blob as NodeBlob } from "node:buffer";
import { randomUUID } from "node:crypto";
import { get, type IncomingMessage } from "node:http";
import { buffer } from "node:stream/consumers";

import type { FileStorage, PickedFile } from "@/services";

const DOCUMENTS_URI = "file:///documents/";
const DOWNLOADS_URI = "file:///downloads/";

export type FakeFileStorage = jest.Mocked<FileStorage> & {
  /** Puts `bytes` in the cache, as a picker does. */
  createPickedFile(fileName: string, bytes: Uint8Array): PickedFile;
  readBytes(uri: string): Uint8Array;
  listLocalNames(): string[];
};

/** Files live in memory; uploads and downloads are real HTTP requests. */
export function createFakeFileStorage(): FakeFileStorage {
  const bytesByUri = new Map<string, Uint8Array>();

  function readBytes(uri: string): Uint8Array {
    const bytes = bytesByUri.get(uri);
    if (!bytes) throw new Error(`No fake file has uri ${uri}`);
    return bytes;
  }

  function listUris(prefix: string): string[] {
    return [...bytesByUri.keys()].filter((uri) => uri.startsWith(prefix));
  }

  return {
    readBytes,

    createPickedFile(fileName, bytes) {
      const uri = `file:///cache/${randomUUID()}`;
      bytesByUri.set(uri, bytes);
      return { uri, fileName };
    },

    listLocalNames: () => listUris(DOCUMENTS_URI).map((uri) => uri.slice(DOCUMENTS_URI.length)),

    importFile: jest.fn(async (sourceUri, localName) => {
      const bytes = readBytes(sourceUri);
      bytesByUri.set(DOCUMENTS_URI + localName, bytes);
      return { sizeBytes: bytes.length };
    }),

    getUri: jest.fn(async (localName) =>
      bytesByUri.has(DOCUMENTS_URI + localName) ? DOCUMENTS_URI + localName : null,
    ),

    deleteFile: jest.fn(async (localName) => {
      bytesByUri.delete(DOCUMENTS_URI + localName);
    }),

    appendToForm: jest.fn(async (form, fieldName, { localName, fileName, mediaType }) => {
      const bytes = new Uint8Array(readBytes(DOCUMENTS_URI + localName));
      const blob = new NodeBlob([bytes], { type: mediaType }) as unknown as Blob;
      // React Native percent-encodes the part's file name, so the server sees the same here.
      form.append(fieldName, blob, encodeURIComponent(fileName));
    }),

    downloadFile: jest.fn(async ({ url, headers, fileName }) => {
      const response = await new Promise<IncomingMessage>((resolve, reject) => {
        get(url, { headers, agent: false }, resolve).on("error", reject);
      });
      const bytes = await buffer(response);
      if (response.statusCode !== 200) {
        throw new Error(`GET ${url} returned status ${response.statusCode}`);
      }
      const uri = `${DOWNLOADS_URI}${randomUUID()}/${fileName}`;
      bytesByUri.set(uri, bytes);
      return uri;
    }),

    clearDownloads: jest.fn(async () => {
      for (const uri of listUris(DOWNLOADS_URI)) bytesByUri.delete(uri);
    }),
  };
}

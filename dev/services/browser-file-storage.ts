import { del, get, set } from "idb-keyval";

import type { FileStorage } from "@/services";

const objectUrlsByLocalName = new Map<string, string>();
const downloadUrls: string[] = [];

async function fetchBlob(url: string, headers?: Record<string, string>): Promise<Blob> {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`GET ${url} returned status ${response.status}`);
  return response.blob();
}

/** Keeps files in IndexedDB, so that they survive a reload as they survive a restart. */
export const browserFileStorage: FileStorage = {
  async importFile(sourceUri, localName) {
    const blob = await fetchBlob(sourceUri);
    await set(localName, blob);
    return { sizeBytes: blob.size };
  },

  async getUri(localName) {
    const blob = await get<Blob>(localName);
    if (!blob) return null;
    const objectUrl = objectUrlsByLocalName.get(localName) ?? URL.createObjectURL(blob);
    objectUrlsByLocalName.set(localName, objectUrl);
    return objectUrl;
  },

  deleteFile: (localName) => del(localName),

  async appendToForm(form, fieldName, { localName, fileName, mediaType }) {
    const blob = await get<Blob>(localName);
    if (!blob) throw new Error(`No stored file has localName ${localName}`);
    form.append(fieldName, new File([blob], fileName, { type: mediaType }));
  },

  async downloadFile({ url, headers }) {
    const objectUrl = URL.createObjectURL(await fetchBlob(url, headers));
    downloadUrls.push(objectUrl);
    return objectUrl;
  },

  async clearDownloads() {
    for (const objectUrl of downloadUrls.splice(0)) URL.revokeObjectURL(objectUrl);
  },
};

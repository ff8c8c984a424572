import { randomUUID } from "expo-crypto";

import type { Schemas } from "@/api";
import constants from "@/api/constants.json";
import type { FileStorage, PickedFile } from "@/services";

import { cancelUpload } from "./upload-store";

export type AttachmentKind = Schemas["AttachmentKind"];

/** An attachment on the device, on the server or both. The API's attachment is assignable to it. */
export type DraftAttachment = {
  id: string;
  fileName: string;
  kind: AttachmentKind;
  contentType: string;
  sizeBytes: number;
  /** Names the device copy in `FileStorage` while one exists. */
  localName?: string;
  /** Set once the server holds the file. */
  url?: string;
};

export const { maxAttachmentBytes, maxAttachmentCount } = constants.limits;

// The photo picker re-encodes every image as JPEG.
const CONTENT_TYPES = { image: "image/jpeg", pdf: "application/pdf" };

export function isUploadPending(attachment: DraftAttachment): boolean {
  return attachment.url === undefined;
}

/** Copies a picked file out of the purgeable cache. */
export async function importAttachment(
  files: FileStorage,
  { uri, fileName }: PickedFile,
  kind: AttachmentKind,
  contentType: string = CONTENT_TYPES[kind],
): Promise<DraftAttachment> {
  const id = randomUUID();
  // Web views and image decoders infer the type from the extension.
  const localName = `${id}.${contentType.split("/").at(-1)}`;
  const { sizeBytes } = await files.importFile(uri, localName);
  return { id, fileName, kind, contentType, sizeBytes, localName };
}

/** Also cancels the uploads that are reading them. */
export async function deleteDeviceCopies(
  files: FileStorage,
  attachments: DraftAttachment[],
): Promise<void> {
  for (const { id } of attachments) cancelUpload(id);
  const localNames = attachments.flatMap(({ localName }) => localName ?? []);
  await Promise.all(localNames.map((localName) => files.deleteFile(localName)));
}

import { downloadFile, type TransferDependencies } from "@/api";

import { importAttachment, type DraftAttachment } from "./draft-attachment";

/** Returns a local URI: that of the device copy, or else that of a new download. */
export async function getAttachmentFileUri(
  dependencies: TransferDependencies,
  { id, fileName, localName, url }: DraftAttachment,
): Promise<string> {
  const localUri = localName && (await dependencies.files.getUri(localName));
  if (localUri) return localUri;
  if (!url) throw new Error(`Attachment ${id} has neither a device copy nor a url`);
  return downloadFile(dependencies, { url, fileName });
}

/** Returns an independent attachment, pending upload, for a draft that is copied to a new id. */
export async function copyAttachment(
  dependencies: TransferDependencies,
  attachment: DraftAttachment,
): Promise<DraftAttachment> {
  const { fileName, kind, contentType } = attachment;
  const uri = await getAttachmentFileUri(dependencies, attachment);
  return importAttachment(dependencies.files, { uri, fileName }, kind, contentType);
}

import { onlineManager } from "@tanstack/react-query";

import { ApiError, type Api } from "@/api";
import type { FileStorage } from "@/services";

import { importAttachment, type DraftAttachment } from "./draft-attachment";

export type TransferDependencies = { api: Api; files: FileStorage };

/** For requests that bypass the API client: images and downloads. */
export function getAuthorizationHeaders({ sessionStore }: Api): Record<string, string> | undefined {
  const { session } = sessionStore.getState();
  return session ? { Authorization: `Bearer ${session.sessionToken}` } : undefined;
}

/** Returns a local URI: that of the device copy, or else that of a new download. */
export async function getAttachmentFileUri(
  { api, files }: TransferDependencies,
  { id, fileName, localName, url }: DraftAttachment,
): Promise<string> {
  const localUri = localName && (await files.getUri(localName));
  if (localUri) return localUri;
  if (!url) throw new Error(`Attachment ${id} has neither a device copy nor a url`);
  if (!onlineManager.isOnline()) throw new ApiError({ code: "offline" });
  return files.downloadFile({ url, fileName, headers: getAuthorizationHeaders(api) });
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

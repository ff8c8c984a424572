import { useShareFile } from "./use-share-file";
import { getAttachmentFileUri } from "../lib/attachment-file";
import type { DraftAttachment } from "../lib/draft-attachment";

type ShareControl = { shareAttachment(): void; isSharing: boolean };

/** Hands the file to another app. Pass `fileUri` when it has already been downloaded. */
export function useShareAttachment(attachment: DraftAttachment, fileUri?: string): ShareControl {
  const { mutate, isPending } = useShareFile(async (dependencies) => ({
    uri: fileUri ?? (await getAttachmentFileUri(dependencies, attachment)),
    fileName: attachment.fileName,
    mediaType: attachment.contentType,
  }));
  return { shareAttachment: () => mutate(), isSharing: isPending };
}

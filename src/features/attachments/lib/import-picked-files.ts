import type { FileStorage, PickedFile } from "@/services";

import {
  deleteDeviceCopies,
  importAttachment,
  maxAttachmentBytes,
  type AttachmentKind,
  type DraftAttachment,
} from "./draft-attachment";

export type ImportRefusal = { fileName: string; reason: "tooLarge" | "tooMany" | "unreadable" };

type ImportResult = { attachments: DraftAttachment[]; refusals: ImportRefusal[] };

/** Imports the files that fit the limits. One refused file does not affect the others. */
export async function importPickedFiles(
  files: FileStorage,
  pickedFiles: PickedFile[],
  kind: AttachmentKind,
  remainingCount: number,
): Promise<ImportResult> {
  const attachments: DraftAttachment[] = [];
  const refusals: ImportRefusal[] = [];

  for (const pickedFile of pickedFiles) {
    const { fileName } = pickedFile;
    if (attachments.length >= remainingCount) {
      refusals.push({ fileName, reason: "tooMany" });
      continue;
    }
    // The size is measured on the copy, because some document providers do not report it.
    const attachment = await importAttachment(files, pickedFile, kind).catch(() => null);
    if (attachment && attachment.sizeBytes > 0 && attachment.sizeBytes <= maxAttachmentBytes) {
      attachments.push(attachment);
      continue;
    }
    refusals.push({ fileName, reason: attachment?.sizeBytes ? "tooLarge" : "unreadable" });
    if (attachment) await deleteDeviceCopies(files, [attachment]);
  }
  return { attachments, refusals };
}

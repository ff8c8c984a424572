import { randomUUID } from "expo-crypto";

import { hasErrorCode } from "@/api";
import { copyAttachment } from "@/features/attachments/lib/attachment-file";
import type { DraftAttachment } from "@/features/attachments/lib/draft-attachment";

import { requireDraft, runAsAccount, updateAttachment, type DraftContext } from "./draft-context";

/** Turns a draft or revision into a new draft that the server has not seen, with its files. */
export async function detachDraft(
  context: DraftContext,
  localId: string,
  { isConflictCopy }: { isConflictCopy: boolean },
): Promise<void> {
  for (const attachment of requireDraft(context, localId).attachments) {
    if (attachment.localName) continue;
    const localName = await downloadDeviceCopy(context, attachment);
    updateAttachment(context, localId, attachment.id, { localName });
  }

  // A single update, so that an interruption cannot leave both the draft and its copy.
  context.store.update(localId, ({ attachments }) => ({
    agreementId: randomUUID(),
    baseVersion: null,
    lockVersion: 0,
    syncedContentJson: null,
    pendingWrite: null,
    isConflictCopy,
    attachments: attachments.map((attachment) => ({ ...attachment, url: undefined })),
  }));
}

/**
 * Resolves to the copy's `localName`, or to undefined when the server no longer has the file.
 * Such a file stays listed, and its upload asks the author to add it again.
 */
async function downloadDeviceCopy(
  context: DraftContext,
  attachment: DraftAttachment,
): Promise<string | undefined> {
  const { url } = attachment;
  if (!url) return undefined;
  try {
    // A failed download has no status, so a request for one byte tells whether the file exists.
    const headers = { Range: "bytes=0-0" };
    await runAsAccount(context, () => context.api.client.get(url, { headers }));
  } catch (error) {
    if (hasErrorCode(error, "not_found")) return undefined;
    throw error;
  }
  return (await runAsAccount(context, () => copyAttachment(context, attachment))).localName;
}

import { hasErrorCode } from "@/api";
import { isUploadPending } from "@/features/attachments/lib/draft-attachment";
import { uploadAttachment } from "@/features/attachments/lib/upload-attachment";

import { detachDraft } from "./detach-draft";
import { requireDraft, runAsAccount, updateAttachment, type DraftContext } from "./draft-context";
import { hasUnsavedContent, isRevision } from "./local-draft";
import { sendContent } from "./send-content";

/**
 * Brings the server up to date with a draft; of a revision, only the files. If the draft was
 * changed, finalized or deleted elsewhere, it continues under a new `agreementId`.
 */
export async function pushDraft(context: DraftContext, localId: string): Promise<void> {
  if (isRevision(requireDraft(context, localId))) return uploadPendingFiles(context, localId);
  try {
    await saveWithFiles(context, localId);
  } catch (error) {
    if (!hasErrorCode(error, "draft_conflict", "agreement_finalized", "not_found")) throw error;
    await detachDraft(context, localId, { isConflictCopy: true });
    await saveWithFiles(context, localId);
  }
}

// Uploads need the agreement to exist, and the content can name only uploaded files.
async function saveWithFiles(context: DraftContext, localId: string): Promise<void> {
  await saveContent(context, localId);
  try {
    await uploadPendingFiles(context, localId);
  } finally {
    await saveContent(context, localId);
  }
}

async function saveContent(context: DraftContext, localId: string): Promise<void> {
  // The first attempt may only repeat an earlier write, and edits can arrive during any attempt.
  for (
    let attempt = 0;
    attempt < 2 && hasUnsavedContent(requireDraft(context, localId));
    attempt++
  ) {
    await sendContent(context, localId);
  }
}

/** One failed file does not hold back the others. Rejects with the first failure. */
async function uploadPendingFiles(context: DraftContext, localId: string): Promise<void> {
  const errorsById = new Map<string, unknown>();
  for (;;) {
    const { agreementId, attachments } = requireDraft(context, localId);
    const file = attachments.find((next) => isUploadPending(next) && !errorsById.has(next.id));
    if (!file) {
      const failedFile = attachments.find(({ id }) => errorsById.has(id));
      if (failedFile) throw errorsById.get(failedFile.id);
      return;
    }
    try {
      const { url } = await runAsAccount(context, () =>
        uploadAttachment(context, agreementId, file),
      );
      updateAttachment(context, localId, file.id, { url });
    } catch (error) {
      errorsById.set(file.id, error);
    }
  }
}

import { randomUUID } from "expo-crypto";

import { hasErrorCode } from "@/api";
import { copyAttachment } from "@/features/attachments/lib/attachment-file";
import { isUploadPending, type DraftAttachment } from "@/features/attachments/lib/draft-attachment";
import { uploadAttachment } from "@/features/attachments/lib/upload-attachment";

import { requireDraft, runAsAccount, type DraftContext } from "./draft-context";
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
    await detachDraft(context, localId);
    context.store.update(localId, () => ({ isConflictCopy: true }));
    await saveWithFiles(context, localId);
  }
}

/** Turns a draft or revision into a new draft that the server has not seen, with its files. */
export async function detachDraft(context: DraftContext, localId: string): Promise<void> {
  const downloadsById = new Map<string, DraftAttachment>();
  for (const attachment of requireDraft(context, localId).attachments) {
    if (attachment.localName) continue;
    try {
      const copy = await runAsAccount(context, () => copyAttachment(context, attachment));
      downloadsById.set(attachment.id, copy);
    } catch (error) {
      // A file that the server no longer has stays listed, and its upload asks to add it again.
      if (hasErrorCode(error, "offline", "session_invalid")) throw error;
    }
  }

  // A single update, so that an interruption cannot leave both the draft and its copy.
  context.store.update(localId, ({ attachments }) => ({
    agreementId: randomUUID(),
    baseVersion: null,
    lockVersion: 0,
    syncedContentJson: null,
    pendingWrite: null,
    attachments: attachments.map(
      (file) => downloadsById.get(file.id) ?? { ...file, url: undefined },
    ),
  }));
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
  // The first round may only repeat an earlier write, and edits can arrive during any round.
  for (let round = 0; round < 2 && hasUnsavedContent(requireDraft(context, localId)); round++) {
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
      const uploaded = await runAsAccount(context, () =>
        uploadAttachment(context, agreementId, file),
      );
      context.store.update(localId, (draft) => ({
        attachments: draft.attachments.map((other) => (other.id === file.id ? uploaded : other)),
      }));
    } catch (error) {
      errorsById.set(file.id, error);
    }
  }
}

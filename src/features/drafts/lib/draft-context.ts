import { ApiError, type Api, type Schemas } from "@/api";
import {
  deleteDeviceCopies,
  type DraftAttachment,
} from "@/features/attachments/lib/draft-attachment";
import type { FileStorage } from "@/services";

import type { DraftStore } from "./draft-store";
import type { LocalDraft } from "./local-draft";

export type Agreement = Schemas["Agreement"];

/** What the operations on one account's drafts share. */
export type DraftContext = {
  api: Api;
  files: FileStorage;
  store: DraftStore;
  /** False once the account is no longer the signed-in one. */
  isActive(): boolean;
};

/**
 * The API client signs with the current session. Checking before and after a request keeps one
 * account's draft from being sent as another, and its response from reaching another's cache.
 */
export async function runAsAccount<Result>(
  context: DraftContext,
  sendRequest: () => Promise<Result>,
): Promise<Result> {
  requireActive(context);
  try {
    return await sendRequest();
  } finally {
    requireActive(context);
  }
}

export function requireDraft({ store }: DraftContext, localId: string): LocalDraft {
  const draft = store.get(localId);
  if (!draft) throw new Error(`No local draft has localId ${localId}`);
  return draft;
}

/** Merges by id, because the author may have added or removed files during a transfer. */
export function updateAttachment(
  { store }: DraftContext,
  localId: string,
  attachmentId: string,
  changes: Partial<DraftAttachment>,
): void {
  store.update(localId, ({ attachments }) => ({
    attachments: attachments.map((file) =>
      file.id === attachmentId ? { ...file, ...changes } : file,
    ),
  }));
}

export async function removeLocalDraft(context: DraftContext, localId: string): Promise<void> {
  const attachments = context.store.get(localId)?.attachments ?? [];
  context.store.remove(localId);
  // A stored draft must never name a deleted file.
  if (await context.store.flush()) await deleteDeviceCopies(context.files, attachments);
}

function requireActive(context: DraftContext): void {
  if (!context.isActive()) throw new ApiError({ code: "session_invalid" });
}

import { ApiError, type Api, type Schemas } from "@/api";
import { deleteDeviceCopies } from "@/features/attachments/lib/draft-attachment";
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

export async function removeLocalDraft(context: DraftContext, localId: string): Promise<void> {
  const attachments = context.store.get(localId)?.attachments ?? [];
  context.store.remove(localId);
  // A stored draft must never name a deleted file.
  if (await context.store.flush()) await deleteDeviceCopies(context.files, attachments);
}

/** Whether the server decided against a request, so that repeating it would change nothing. */
export function isRefusal(error: unknown): boolean {
  if (!(error instanceof ApiError) || error.status === undefined) return false;
  return error.status < 500 && ![401, 408, 429].includes(error.status);
}

function requireActive(context: DraftContext): void {
  if (!context.isActive()) throw new ApiError({ code: "session_invalid" });
}

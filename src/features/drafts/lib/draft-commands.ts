import { ApiError, hasErrorCode, invalidateAgreement, queryKeys } from "@/api";

import { detachDraft } from "./detach-draft";
import {
  removeLocalDraft,
  requireDraft,
  runAsAccount,
  type Agreement,
  type DraftContext,
} from "./draft-context";
import {
  isPendingWriteCurrent,
  isPushed,
  isRevision,
  mayExistOnServer,
  type LocalDraft,
} from "./local-draft";
import { pushDraft } from "./push-draft";
import { sendContent } from "./send-content";

/**
 * Finalizes a draft or submits a revision, and can be repeated after a lost response. `signal`
 * aborts when the Editor closes, after which the draft may be reopened and edited. Rejects with
 * `draft_conflict` if the draft became a conflict copy, so that the author is told before sharing.
 */
export async function submitDraft(
  context: DraftContext,
  { localId, agreementId }: LocalDraft,
  signal: AbortSignal,
): Promise<Agreement> {
  await pushDraft(context, localId);
  if (signal.aborted) throw new Error(`Submission of draft ${localId} was aborted`);
  const draft = requireDraft(context, localId);
  if (draft.agreementId !== agreementId) throw new ApiError({ code: "draft_conflict" });

  const agreement = await (isRevision(draft) ? sendRevision : sendFinalization)(context, draft);

  // The device copy stays if it was edited during the request, or if another Editor may show it.
  const latestDraft = context.store.get(localId);
  if (latestDraft && isPushed(latestDraft) && !signal.aborted) {
    await removeLocalDraft(context, localId);
  }
  void invalidateAgreement(context.api.queryClient, agreementId);
  return agreement;
}

async function sendFinalization(context: DraftContext, draft: LocalDraft): Promise<Agreement> {
  const { client, queryClient } = context.api;
  const { localId, agreementId, lockVersion } = draft;
  try {
    const { data: agreement } = await runAsAccount(context, () =>
      client.post<Agreement>(`/agreements/${agreementId}/finalize`, { lockVersion }),
    );
    queryClient.setQueryData(queryKeys.agreement(agreementId), agreement);
    return agreement;
  } catch (error) {
    if (!hasErrorCode(error, "draft_conflict", "not_found")) throw error;
    await detachDraft(context, localId, { isConflictCopy: true });
    throw new ApiError({ code: "draft_conflict" });
  }
}

function sendRevision(context: DraftContext, revision: LocalDraft): Promise<Agreement> {
  // Repeating an earlier write would publish text that the author has since changed. If that
  // write was applied, the new one is refused with `version_conflict`.
  if (!isPendingWriteCurrent(revision)) {
    context.store.update(revision.localId, () => ({ pendingWrite: null }));
  }
  return sendContent(context, revision.localId);
}

/** Needs a connection unless the draft is a revision or has never left the device. */
export async function deleteDraft(context: DraftContext, agreementId: string): Promise<void> {
  const { api, store } = context;
  const draft = store.find(agreementId);
  if (!draft || (!isRevision(draft) && mayExistOnServer(draft))) {
    try {
      await runAsAccount(context, () => api.client.delete(`/agreements/${agreementId}`));
    } catch (error) {
      const isOnlyLocal = draft !== undefined && hasErrorCode(error, "agreement_finalized");
      if (!isOnlyLocal && !hasErrorCode(error, "not_found")) throw error;
    }
    api.queryClient.removeQueries({ queryKey: queryKeys.agreement(agreementId) });
    await api.queryClient.invalidateQueries({ queryKey: queryKeys.collections });
  }
  if (draft) await removeLocalDraft(context, draft.localId);
}

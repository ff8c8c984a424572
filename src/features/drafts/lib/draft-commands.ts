import { ApiError, hasErrorCode, invalidateAgreement, queryKeys } from "@/api";

import {
  removeLocalDraft,
  requireDraft,
  runAsAccount,
  type Agreement,
  type DraftContext,
} from "./draft-context";
import { isSynced, mayExistOnServer, serializeContent } from "./local-draft";
import { detachDraft, pushDraft } from "./push-draft";
import { sendContent } from "./send-content";

/**
 * Saves and finalizes. Repeating it after a lost response returns the same agreement. After a
 * conflict it rejects with `draft_conflict`, so that the author sees the copy before sharing it.
 */
export async function finalizeDraft(context: DraftContext, localId: string): Promise<Agreement> {
  const { api, store } = context;
  const { agreementId } = requireDraft(context, localId);
  await pushDraft(context, localId);
  const draft = requireDraft(context, localId);
  if (draft.agreementId !== agreementId) throw new ApiError({ code: "draft_conflict" });

  const { data: agreement } = await runAsAccount(context, () =>
    api.client.post<Agreement>(`/agreements/${agreementId}/finalize`, {
      lockVersion: draft.lockVersion,
    }),
  ).catch(async (error: unknown) => {
    if (!hasErrorCode(error, "draft_conflict", "not_found")) throw error;
    await detachDraft(context, localId);
    store.update(localId, () => ({ isConflictCopy: true }));
    throw new ApiError({ code: "draft_conflict" });
  });

  api.queryClient.setQueryData(queryKeys.agreement(agreementId), agreement);
  await finishEditing(context, localId, agreementId);
  return agreement;
}

export async function submitRevision(context: DraftContext, localId: string): Promise<Agreement> {
  await pushDraft(context, localId);
  // Repeating an earlier write would publish text that the author has since changed. If that
  // write was applied, the new one is refused with `version_conflict`.
  context.store.update(localId, (draft) =>
    draft.pendingWrite?.contentJson === serializeContent(draft) ? {} : { pendingWrite: null },
  );
  const agreement = await sendContent(context, localId);
  await finishEditing(context, localId, agreement.id);
  return agreement;
}

/** Needs a connection unless the draft has never left the device. */
export async function deleteDraft(context: DraftContext, agreementId: string): Promise<void> {
  const { api, store } = context;
  const draft = store.find(agreementId, "draft");
  if (!draft || mayExistOnServer(draft)) {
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

// Edits made while the request was in flight stay on the device.
async function finishEditing(
  context: DraftContext,
  localId: string,
  agreementId: string,
): Promise<void> {
  const draft = context.store.get(localId);
  if (draft && isSynced(draft)) await removeLocalDraft(context, localId);
  void invalidateAgreement(context.api.queryClient, agreementId);
}

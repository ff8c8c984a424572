import { hasErrorCode, queryKeys, type Api, type User } from "@/api";
import type { Agreement } from "@/features/drafts/lib/draft-context";
import type { DraftStore } from "@/features/drafts/lib/draft-store";
import {
  createDraftFromAgreement,
  isSynced,
  type LocalDraft,
} from "@/features/drafts/lib/local-draft";

// Opening an outdated copy is safe, since saving it is then treated as a conflict.
const REFRESH_TIMEOUT_MS = 2_000;

type LoadDependencies = { api: Api; store: DraftStore; author: User; locale: string };

export type DraftTarget = { agreementId: string; isRevising: boolean };

/** Resolves to null when the agreement cannot be edited in the requested way. */
export async function loadDraft(
  { api, store, author, locale }: LoadDependencies,
  { agreementId, isRevising }: DraftTarget,
): Promise<LocalDraft | null> {
  await store.load();
  const localDraft = store.find(agreementId, isRevising ? "revision" : "draft");
  if (localDraft && !isSynced(localDraft)) return localDraft;

  const cached = api.queryClient.getQueryData<Agreement>(queryKeys.agreement(agreementId));
  let agreement: Agreement;
  try {
    const timeout = localDraft || cached ? REFRESH_TIMEOUT_MS : undefined;
    agreement = await fetchAgreement(api, agreementId, timeout);
  } catch (error) {
    if (hasErrorCode(error, "not_found")) {
      if (localDraft) store.remove(localDraft.localId);
      throw error;
    }
    if (localDraft) return localDraft;
    if (!cached) throw error;
    agreement = cached;
  }

  const isDraft = agreement.status === "draft";
  if (isDraft && localDraft?.lockVersion === agreement.lockVersion) return localDraft;
  if (localDraft) store.remove(localDraft.localId);
  const isEditable = isDraft || (isRevising && agreement.actions.includes("revise"));
  return isEditable ? createDraftFromAgreement(agreement, author, locale) : null;
}

export function fetchAgreement(
  { client, queryClient }: Api,
  agreementId: string,
  timeout?: number,
): Promise<Agreement> {
  return queryClient.fetchQuery({
    queryKey: queryKeys.agreement(agreementId),
    queryFn: async ({ signal }) =>
      (await client.get<Agreement>(`/agreements/${agreementId}`, { signal, timeout })).data,
  });
}

import { ApiError, hasErrorCode, queryKeys, type Api, type User } from "@/api";
import type { Agreement } from "@/features/drafts/lib/draft-context";
import type { DraftStore } from "@/features/drafts/lib/draft-store";
import {
  createDraftFromAgreement,
  isRevision,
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
  const match = store.find(agreementId);
  // A leftover draft does not stand in for a revision: its edits become a conflict copy.
  const localDraft = match && isRevising && !isRevision(match) ? undefined : match;
  if (localDraft && !isSynced(localDraft)) return localDraft;

  const cached = api.queryClient.getQueryData<Agreement>(queryKeys.agreement(agreementId));
  const request = fetchAgreement(api, agreementId);
  const agreement = await (localDraft || cached ? withRefreshTimeout(request) : request).catch(
    (error: unknown) => {
      const isDeleted = hasErrorCode(error, "not_found");
      if (isDeleted && localDraft) store.remove(localDraft.localId);
      if (isDeleted || !(localDraft || cached)) throw error;
      return cached;
    },
  );
  if (!agreement) return localDraft ?? null;

  const isDraft = agreement.status === "draft";
  if (isDraft && localDraft && localDraft.lockVersion >= agreement.lockVersion) return localDraft;
  if (localDraft) store.remove(localDraft.localId);
  const isEditable = isDraft || (isRevising && agreement.actions.includes("revise"));
  return isEditable ? createDraftFromAgreement(agreement, author, locale) : null;
}

export function fetchAgreement(api: Api, agreementId: string): Promise<Agreement> {
  return api.queryClient.fetchQuery({
    queryKey: queryKeys.agreement(agreementId),
    queryFn: async () => (await api.client.get<Agreement>(`/agreements/${agreementId}`)).data,
  });
}

/** The request itself goes on, since other screens share it. */
function withRefreshTimeout(request: Promise<Agreement>): Promise<Agreement> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new ApiError({ code: "timeout" })), REFRESH_TIMEOUT_MS);
    request.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

import { randomUUID } from "expo-crypto";

import { isRefusal, queryKeys, requireOnline, toApiError } from "@/api";
import { deleteDeviceCopies } from "@/features/attachments/lib/draft-attachment";

import type { AgreementContent } from "./draft-content";
import {
  requireDraft,
  runAsAccount,
  updateAttachment,
  type Agreement,
  type DraftContext,
} from "./draft-context";
import { isRevision, serializeContent, type LocalDraft } from "./local-draft";

/**
 * Saves a draft or submits a revision. The write is stored before it is sent, so that a lost
 * response is resolved by repeating it, even after a restart.
 */
export async function sendContent(context: DraftContext, localId: string): Promise<Agreement> {
  requireOnline();
  const { api, store } = context;
  const draft = requireDraft(context, localId);
  const pendingWrite = draft.pendingWrite ?? {
    mutationId: randomUUID(),
    contentJson: serializeContent(draft),
  };
  store.update(localId, () => ({ pendingWrite }));
  await store.flush();

  const content: AgreementContent = JSON.parse(pendingWrite.contentJson);
  const request = buildRequest(draft, { ...content, mutationId: pendingWrite.mutationId });
  const { data: agreement } = await runAsAccount(context, () =>
    api.client.request<Agreement>(request),
  ).catch((error: unknown) => {
    if (isRefusal(error)) store.update(localId, (current) => discardRefusedWrite(current, error));
    throw error;
  });

  store.update(localId, () => ({
    pendingWrite: null,
    lockVersion: agreement.lockVersion,
    syncedContentJson: pendingWrite.contentJson,
    syncedAtMs: Date.now(),
  }));
  api.queryClient.setQueryData(queryKeys.agreement(agreement.id), agreement);
  void api.queryClient.invalidateQueries({ queryKey: queryKeys.collections });
  await deleteSavedDeviceCopies(context, localId, content.attachmentIds);
  return agreement;
}

function buildRequest(
  draft: LocalDraft,
  data: AgreementContent & { mutationId: string },
): { method: string; url: string; data: object } {
  const { agreementId, baseVersion, lockVersion } = draft;
  return isRevision(draft)
    ? { method: "POST", url: `/agreements/${agreementId}/revise`, data: { ...data, baseVersion } }
    : { method: "PUT", url: `/agreements/${agreementId}`, data: { ...data, lockVersion } };
}

// The server removes uploads that no content names in time. Their device copies are sent again.
function discardRefusedWrite({ attachments }: LocalDraft, error: unknown): Partial<LocalDraft> {
  const { fieldErrors } = toApiError(error);
  const isUploadMissing = fieldErrors.some(({ code }) => code === "attachment_not_uploaded");
  return {
    pendingWrite: null,
    attachments: attachments.map((file) =>
      isUploadMissing && file.localName ? { ...file, url: undefined } : file,
    ),
  };
}

async function deleteSavedDeviceCopies(
  context: DraftContext,
  localId: string,
  attachmentIds: string[],
): Promise<void> {
  const { files, store } = context;
  const savedFiles = (store.get(localId)?.attachments ?? []).filter(
    ({ id, localName }) => localName && attachmentIds.includes(id),
  );
  if (savedFiles.length === 0) return;
  for (const { id } of savedFiles) updateAttachment(context, localId, id, { localName: undefined });
  if (await store.flush()) await deleteDeviceCopies(files, savedFiles);
}

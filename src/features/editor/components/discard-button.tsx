import type { ReactElement } from "react";

import { Button } from "@/components";
import { useDeleteDraft } from "@/features/drafts";
import { useDraftManager, useDraftState } from "@/features/drafts/hooks/use-draft-manager";
import { isRevision } from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { useServices } from "@/services";

import type { DraftSession } from "../hooks/use-draft-session";

/** Deletes a draft or discards a revision. Renders nothing while there is none to remove. */
export function DiscardButton({ session }: { session: DraftSession }): ReactElement | null {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const manager = useDraftManager();
  const { deleteDraft, isDeleting } = useDeleteDraft();
  const { initialDraft } = session;
  const isStored = useDraftState((state) => initialDraft.localId in state.drafts);
  const isRevising = isRevision(initialDraft);
  if (!isStored && (isRevising || initialDraft.lockVersion === 0)) return null;

  async function discardRevision(): Promise<boolean> {
    const isConfirmed = await dialogs.confirm({
      title: t("editor.revision.discardTitle"),
      message: t("editor.revision.discardMessage"),
      confirmLabel: t("editor.revision.discardConfirm"),
      cancelLabel: t("common.keepEditing"),
      isDestructive: true,
    });
    if (isConfirmed) await manager.discard(initialDraft.localId);
    return isConfirmed;
  }

  async function discardAndClose(): Promise<void> {
    const removal = isRevising ? discardRevision() : deleteDraft(session.storeDraft().agreementId);
    if (await removal) goBack();
  }

  return (
    <Button
      variant="destructive"
      icon="trash-2"
      label={t(isRevising ? "editor.revision.discard" : "editor.deletion.action")}
      isLoading={isDeleting}
      onPress={discardAndClose}
    />
  );
}

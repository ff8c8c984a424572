import { useMutation } from "@tanstack/react-query";

import { getErrorMessage } from "@/api";
import { showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

import { useDraftManager } from "./use-draft-manager";

type DraftDeletion = {
  /** Asks first and reports the outcome. Resolves to whether the draft was deleted. */
  deleteDraft(agreementId: string): Promise<boolean>;
  isDeleting: boolean;
};

/** Deletes a draft from the device, the server or both. */
export function useDeleteDraft(): DraftDeletion {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const manager = useDraftManager();
  const { mutateAsync, isPending } = useMutation({
    mutationFn: (agreementId: string) => manager.deleteDraft(agreementId),
    onSuccess: () => showToast(t("editor.deletion.done")),
    onError(error) {
      playHaptic("error");
      showToast(getErrorMessage(t, error), "error");
    },
  });

  async function deleteDraft(agreementId: string): Promise<boolean> {
    const isConfirmed = await dialogs.confirm({
      title: t("editor.deletion.title"),
      message: t("editor.deletion.message"),
      confirmLabel: t("common.delete"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    return mutateAsync(agreementId).then(
      () => true,
      () => false,
    );
  }

  return { deleteDraft, isDeleting: isPending };
}

import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";

import { Button, showToast } from "@/components";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";

import type { DraftSession } from "../hooks/use-draft-session";

type SaveDraftButtonProps = { session: DraftSession; disabled: boolean };

/** Edits are on the device already, and closing the Editor sends them to the server. */
export function SaveDraftButton({ session, disabled }: SaveDraftButtonProps): ReactElement {
  const { t } = useTranslation();
  const manager = useDraftManager();
  const { localId, lockVersion } = session.initialDraft;

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      // Where the device cannot store the draft, it is safe only once the server has it.
      if (!(await manager.store.flush())) await manager.sync(localId);
    },
    onError: () => showToast(t("editor.saveFailed"), "error"),
  });

  function saveDraft(): void {
    const isBlank = lockVersion === 0 && !manager.store.get(localId);
    if (isBlank) showToast(t("editor.nothingToSave"), "info");
    else mutate(undefined, { onSuccess: goBack });
  }

  return (
    <Button
      variant="text"
      isInHeader
      size="small"
      label={t("editor.saveDraft")}
      disabled={disabled}
      isLoading={isPending}
      onPress={saveDraft}
    />
  );
}

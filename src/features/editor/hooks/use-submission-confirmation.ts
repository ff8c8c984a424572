import { ApiError, useApi } from "@/api";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import {
  isPendingWriteCurrent,
  isRevision,
  isSynced,
  type LocalDraft,
} from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { fetchAgreement } from "../lib/load-draft";
import { listOutdatedDetails } from "../lib/outdated-details";
import { listRevisionEffects } from "../lib/revision-effects";

/** The returned function shows any warnings, and resolves to false when the author cancels. */
export function useSubmissionConfirmation(): (draft: LocalDraft) => Promise<boolean> {
  const { t } = useTranslation();
  const api = useApi();
  const { dialogs } = useServices();
  const { store } = useDraftManager();

  function listTextWarnings(draft: LocalDraft): string[] {
    return listOutdatedDetails(draft).map((detail) => t(`editor.outdatedText.${detail}`));
  }

  async function confirmFinalization(draft: LocalDraft): Promise<boolean> {
    const warnings = listTextWarnings(draft);
    if (warnings.length === 0) return true;
    return dialogs.confirm({
      title: t("editor.outdatedText.title"),
      message: warnings.join("\n\n"),
      confirmLabel: t("editor.outdatedText.confirm"),
      cancelLabel: t("common.keepEditing"),
    });
  }

  async function confirmRevision(revision: LocalDraft): Promise<boolean> {
    if (isSynced(revision)) throw new ApiError({ code: "revision_unchanged" });
    // The author confirmed this content before its response was lost.
    if (isPendingWriteCurrent(revision)) return true;

    const latest = await fetchAgreement(api, revision.agreementId);
    if (latest.status === "cancelled") throw new ApiError({ code: "agreement_cancelled" });
    const warnings = [...listTextWarnings(revision), ...listRevisionEffects(revision, latest, t)];
    const isConfirmed = await dialogs.confirm({
      title: t("editor.revision.confirmTitle", { version: latest.version + 1 }),
      message: warnings.join("\n\n"),
      confirmLabel: t("editor.revision.confirm"),
      cancelLabel: t("common.keepEditing"),
    });
    if (isConfirmed) store.update(revision.localId, () => ({ baseVersion: latest.version }));
    return isConfirmed;
  }

  return (draft) => (isRevision(draft) ? confirmRevision(draft) : confirmFinalization(draft));
}

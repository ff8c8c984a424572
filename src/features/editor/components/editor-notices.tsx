import type { ReactElement } from "react";

import { Banner, OfflineBanner } from "@/components";
import { useDraftState } from "@/features/drafts/hooks/use-draft-manager";
import { isRevision, type LocalDraft } from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";

export function EditorNotices({ initialDraft }: { initialDraft: LocalDraft }): ReactElement {
  const { t } = useTranslation();
  const hasWriteFailed = useDraftState((state) => state.hasWriteFailed);
  const isConflictCopy = useDraftState(
    (state) => state.drafts[initialDraft.localId]?.isConflictCopy,
  );

  return (
    <>
      {hasWriteFailed ? (
        <Banner tone="danger" icon="alert-circle" message={t("editor.storageFailed")} />
      ) : (
        <OfflineBanner message={t("editor.offline")} />
      )}
      {isConflictCopy && <Banner tone="pending" icon="copy" message={t("editor.conflictCopy")} />}
      {initialDraft.values.aiDrafted && !isRevision(initialDraft) && (
        <Banner tone="pending" icon="zap" message={t("editor.aiDraft")} />
      )}
    </>
  );
}

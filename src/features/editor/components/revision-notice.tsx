import type { ReactElement } from "react";

import { getErrorMessage } from "@/api";
import { Banner, showToast } from "@/components";
import { openVersion } from "@/features/detail/lib/navigation";
import { useDraftManager, useDraftState } from "@/features/drafts/hooks/use-draft-manager";
import type { Agreement } from "@/features/drafts/lib/draft-context";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";

import type { DraftSession } from "../hooks/use-draft-session";

type RevisionNoticeProps = { session: DraftSession; latest: Agreement | undefined };

export function RevisionNotice({ session, latest }: RevisionNoticeProps): ReactElement {
  const { t } = useTranslation();
  const manager = useDraftManager();
  const { localId } = session.initialDraft;
  const baseVersion = useDraftState((state) => state.drafts[localId]?.baseVersion);

  async function keepAsDraft(): Promise<void> {
    try {
      await manager.convertToNewDraft(session.storeDraft().localId);
      goBack();
    } catch (error) {
      showToast(getErrorMessage(t, error), "error");
    }
  }

  if (latest && !latest.actions.includes("revise")) {
    return (
      <Banner
        tone="pending"
        icon="slash"
        message={t("editor.revision.unavailable")}
        action={{ label: t("editor.revision.keepAsDraft"), onPress: keepAsDraft }}
      />
    );
  }
  if (latest && baseVersion && latest.version > baseVersion) {
    return (
      <Banner
        tone="pending"
        icon="git-branch"
        message={t("editor.revision.outdated", { version: latest.version })}
        action={{
          label: t("editor.revision.seeVersion", { version: latest.version }),
          onPress: () => openVersion(latest.id, latest.version),
        }}
      />
    );
  }
  return <Banner icon="edit-3" message={t("editor.revision.intro")} />;
}

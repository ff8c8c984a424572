import type { ReactElement } from "react";

import { getErrorMessage, hasErrorCode } from "@/api";
import { Banner, Button, Text, useAnnouncement } from "@/components";
import { useFailedUploadCount } from "@/features/attachments/hooks/use-upload-states";
import { isUploadPending } from "@/features/attachments/lib/draft-attachment";
import { useDraftState } from "@/features/drafts/hooks/use-draft-manager";
import { isRevision } from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";

import type { DraftSession } from "../hooks/use-draft-session";
import type { Submission } from "../hooks/use-submission";

type EditorFooterProps = Submission & { session: DraftSession };

export function EditorFooter({
  session: { initialDraft },
  submit,
  isSubmitting,
  error,
}: EditorFooterProps): ReactElement {
  const { t } = useTranslation();
  const attachments = useDraftState(
    (state) => (state.drafts[initialDraft.localId] ?? initialDraft).attachments,
  );
  const failedCount = useFailedUploadCount(attachments);
  const pendingCount = attachments.filter(isUploadPending).length;
  const waitingMessage =
    isSubmitting && pendingCount > 0
      ? t("editor.uploads.waiting", { count: pendingCount })
      : undefined;
  useAnnouncement(waitingMessage);

  function describeError(): string {
    if (hasErrorCode(error, "draft_conflict")) return t("editor.conflictStoppedFinalize");
    if (failedCount > 0) return t("editor.uploads.failed", { count: failedCount });
    return getErrorMessage(t, error);
  }

  return (
    <>
      {error && <Banner tone="danger" icon="alert-circle" message={describeError()} />}
      {waitingMessage && (
        <Text variant="caption" color="textMuted" align="center">
          {waitingMessage}
        </Text>
      )}
      <Button
        icon="share"
        label={t(isRevision(initialDraft) ? "editor.revision.submit" : "editor.finalize")}
        isLoading={isSubmitting}
        onPress={() => submit()}
      />
    </>
  );
}

import { onlineManager, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { ApiError, toApiError, useApi } from "@/api";
import { showToast } from "@/components";
import { buildShareMessage } from "@/features/detail/lib/share-messages";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import { toContent } from "@/features/drafts/lib/draft-content";
import type { Agreement } from "@/features/drafts/lib/draft-context";
import {
  isRevision,
  isSynced,
  serializeContent,
  type LocalDraft,
} from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

import type { DraftSession } from "./use-draft-session";
import { showServerErrors, type EditorForm } from "../lib/editor-form";
import { fetchAgreement } from "../lib/load-draft";
import { describeRevisionEffects } from "../lib/revision-warning";

export type Submission = {
  submit(): Promise<void>;
  /** Stays true after success, until the Editor is gone. */
  isSubmitting: boolean;
  /** The failure of the last attempt, until the next edit or reconnection. */
  error: Error | null;
};

/** Finalizes a draft or submits a revision, shares the link, and goes to the agreement. */
export function useSubmission(
  form: EditorForm,
  session: DraftSession,
  onFieldErrors: (fieldNames: string[]) => void,
): Submission {
  const { t } = useTranslation();
  const api = useApi();
  const { dialogs, shareSheet } = useServices();
  const manager = useDraftManager();
  // A second press can arrive before the button is rendered as busy.
  const isAttemptRunning = useRef(false);

  const { mutate, reset, isPending, data, error } = useMutation({
    mutationFn() {
      const draft = session.storeDraft();
      return isRevision(draft) ? confirmRevision(draft) : manager.finalize(draft.localId);
    },
  });

  useEffect(() => {
    if (!error) return;
    // Values are compared as content, because leaving a field also reformats its text.
    const readContent = (): string => JSON.stringify(toContent(form.getValues(), []));
    const failedContent = readContent();
    const subscriptions = [
      form.subscribe({
        formState: { values: true },
        callback: () => readContent() !== failedContent && reset(),
      }),
      onlineManager.subscribe((isOnline) => isOnline && reset()),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }, [error, form, reset]);

  /** Resolves to null when the author cancels. */
  async function confirmRevision(draft: LocalDraft): Promise<Agreement | null> {
    if (isSynced(draft)) throw new ApiError({ code: "revision_unchanged" });
    const isRetry = draft.pendingWrite?.contentJson === serializeContent(draft);
    if (!isRetry) {
      const latest = await fetchAgreement(api, draft.agreementId);
      if (latest.status === "cancelled") throw new ApiError({ code: "agreement_cancelled" });
      const isConfirmed = await dialogs.confirm({
        title: t("editor.revision.confirmTitle", { version: latest.version + 1 }),
        message: describeRevisionEffects(draft, latest, t),
        confirmLabel: t("editor.revision.confirm"),
        cancelLabel: t("editor.revision.keepEditing"),
      });
      if (!isConfirmed) return null;
      manager.store.update(draft.localId, () => ({ baseVersion: latest.version }));
    }
    return manager.submitRevision(draft.localId);
  }

  async function shareAgreement(agreement: Agreement): Promise<void> {
    playHaptic("success");
    // On iOS, dismissing the Editor first would dismiss the share sheet with it.
    await shareSheet
      .shareText(buildShareMessage(t, agreement))
      .catch(() => showToast(t("editor.shareFailed"), "info"));
    router.dismissTo(`/agreements/${agreement.id}`);
  }

  function reportFailure(fieldNames: string[]): void {
    isAttemptRunning.current = false;
    playHaptic("error");
    onFieldErrors(fieldNames);
  }

  async function submit(): Promise<void> {
    if (isAttemptRunning.current) return;
    isAttemptRunning.current = true;
    Keyboard.dismiss();
    reset();
    await form.handleSubmit(
      // These callbacks are skipped if the Editor was closed in the meantime.
      () =>
        mutate(undefined, {
          onSuccess(agreement) {
            if (agreement) void shareAgreement(agreement);
            else isAttemptRunning.current = false;
          },
          onError: (cause) =>
            reportFailure(showServerErrors(form, toApiError(cause).fieldErrors, t)),
        }),
      (errors) => reportFailure(Object.keys(errors)),
    )();
  }

  return { submit, isSubmitting: isPending || Boolean(data), error };
}

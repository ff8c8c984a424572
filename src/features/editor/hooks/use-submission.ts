import { onlineManager, useMutation } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect, useRef } from "react";
import { Keyboard } from "react-native";

import { toApiError } from "@/api";
import { showToast } from "@/components";
import { buildShareMessage } from "@/features/detail/lib/share-messages";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import { toContent } from "@/features/drafts/lib/draft-content";
import type { Agreement } from "@/features/drafts/lib/draft-context";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

import type { DraftSession } from "./use-draft-session";
import { useSubmissionConfirmation } from "./use-submission-confirmation";
import { showServerErrors, type EditorForm } from "../lib/editor-form";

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
  const { shareSheet } = useServices();
  const manager = useDraftManager();
  const confirmSubmission = useSubmissionConfirmation();
  // Not state, because a second press can arrive before the button is rendered as busy.
  const runningAttempt = useRef<AbortController | null>(null);
  useEffect(() => () => runningAttempt.current?.abort(), []);

  const { mutate, reset, isPending, data, error } = useMutation({
    async mutationFn(signal: AbortSignal) {
      const draft = session.storeDraft();
      return (await confirmSubmission(draft)) ? manager.submit(draft, signal) : null;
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

  async function shareAgreement(agreement: Agreement): Promise<void> {
    playHaptic("success");
    // On iOS, dismissing the Editor first would dismiss the share sheet with it.
    await shareSheet
      .shareText(buildShareMessage(t, agreement))
      .catch(() => showToast(t("editor.shareFailed"), "info"));
    router.dismissTo(`/agreements/${agreement.id}`);
  }

  function reportFailure(fieldNames: string[]): void {
    runningAttempt.current = null;
    playHaptic("error");
    onFieldErrors(fieldNames);
  }

  async function submit(): Promise<void> {
    if (runningAttempt.current) return;
    runningAttempt.current = new AbortController();
    const { signal } = runningAttempt.current;
    Keyboard.dismiss();
    reset();
    await form.handleSubmit(
      // These callbacks are skipped if the Editor was closed in the meantime.
      () =>
        mutate(signal, {
          onSuccess(agreement) {
            if (agreement) void shareAgreement(agreement);
            else runningAttempt.current = null;
          },
          onError: (cause) =>
            reportFailure(showServerErrors(form, toApiError(cause).fieldErrors, t)),
        }),
      (errors) => reportFailure(Object.keys(errors)),
    )();
  }

  return { submit, isSubmitting: isPending || Boolean(data), error };
}

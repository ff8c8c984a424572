import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useEffect, useEffectEvent, useState } from "react";

import { getErrorMessage, invalidateAgreement, useApi, useOptionalUser } from "@/api";
import { CODE_LENGTH } from "@/components";
import { isCodeRefused, requestCode, type CodeRequest } from "@/features/auth/lib/code-request";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { getAccountStorageKey, LINK_CODE_KEY_PREFIX } from "@/lib/storage-keys";

/** `participantId` and `name` are absent when the code is for recovering a receipt. */
export type CodeRecipient = { email: string; participantId?: string; name?: string };
export type SentCode = CodeRecipient & CodeRequest & { agreementId: string };

export type LinkCode = {
  /** Null until a code was sent. */
  sent: SentCode | null;
  request: UseMutationResult<SentCode, Error, CodeRecipient>;
  value: string;
  error: string | undefined;
  change(value: string): void;
  /** Returns whether all digits were entered, and shows an error otherwise. */
  validate(): boolean;
  /** Shows `error` at the field if it is a refusal of the code. */
  reportFailure(error: unknown): void;
  discard(): void;
};

/**
 * The state of an emailed code. It is stored, because the system may end the app while the user
 * reads the code in the mail app.
 */
export function useLinkCode(
  { id: agreementId, shareToken }: FinalizedAgreement,
  purpose: "response" | "receipt",
  onRestore?: (sent: SentCode) => void,
): LinkCode {
  const { client, queryClient } = useApi();
  const { t, language } = useTranslation();
  const [sent, setSent] = useState<SentCode | null>(null);
  const [entry, setEntry] = useState<{ value: string; error?: string }>({ value: "" });
  const accountId = useOptionalUser()?.id;
  const storageName = LINK_CODE_KEY_PREFIX + purpose;
  const storageKey = accountId ? getAccountStorageKey(storageName, accountId) : storageName;

  const restore = useEffectEvent((json: string | null) => {
    const stored: SentCode | null = JSON.parse(json ?? "null");
    if (stored?.agreementId !== agreementId || stored.expiresAtMs <= Date.now()) return;
    setSent(stored);
    onRestore?.(stored);
  });
  useEffect(
    () => void AsyncStorage.getItem(storageKey).then((json) => restore(json)),
    [storageKey],
  );

  const request = useMutation({
    async mutationFn(recipient: CodeRecipient) {
      const { email, participantId } = recipient;
      const codeRequest = await requestCode(client, `/links/${shareToken}/code`, {
        email,
        participantId,
        language,
      });
      return { ...recipient, ...codeRequest, agreementId };
    },
    onSuccess(sentCode) {
      setSent(sentCode);
      setEntry({ value: "" });
      void AsyncStorage.setItem(storageKey, JSON.stringify(sentCode));
    },
    onError() {
      playHaptic("error");
      void invalidateAgreement(queryClient, agreementId);
    },
  });

  return {
    sent,
    request,
    value: entry.value,
    error: entry.error,
    change: (value) => setEntry({ value }),
    validate() {
      const isComplete = entry.value.length === CODE_LENGTH;
      if (!isComplete) setEntry({ ...entry, error: t("auth.code.incomplete") });
      return isComplete;
    },
    reportFailure(error) {
      if (isCodeRefused(error)) setEntry({ value: "", error: getErrorMessage(t, error) });
    },
    discard() {
      setSent(null);
      request.reset();
      void AsyncStorage.removeItem(storageKey);
    },
  };
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { useMutation } from "@tanstack/react-query";

import { useApiClient, useCurrentUser, type Schemas } from "@/api";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { getDefaultCurrencyCode } from "@/lib/money";
import { getAccountStorageKey } from "@/lib/storage-keys";
import { useServices } from "@/services";

type AiDraft = {
  requestDraft(text: string): void;
  isDrafting: boolean;
  error: Error | null;
};

/** Asks for consent before an account's first request, because the text leaves the device. */
export function useAiDraft(onDraft: (suggestion: Schemas["DraftSuggestion"]) => void): AiDraft {
  const { t, language } = useTranslation();
  const client = useApiClient();
  const { dialogs } = useServices();
  const consentKey = getAccountStorageKey("drafting-consent", useCurrentUser().id);

  async function requestConsent(): Promise<boolean> {
    if (await AsyncStorage.getItem(consentKey)) return true;
    const isGranted = await dialogs.confirm({
      title: t("photoDraft.consent.title"),
      message: t("photoDraft.consent.message"),
      cancelLabel: t("photoDraft.consent.decline"),
      confirmLabel: t("photoDraft.consent.accept"),
    });
    if (isGranted) await AsyncStorage.setItem(consentKey, "granted");
    return isGranted;
  }

  const { mutate, isPending, error } = useMutation({
    async mutationFn(text: string) {
      if (!(await requestConsent())) return null;
      const body = { text, language, defaultCurrency: getDefaultCurrencyCode() };
      return (await client.post<Schemas["DraftSuggestion"]>("/ai/draft", body)).data;
    },
    onError: () => playHaptic("error"),
  });

  return {
    // A callback passed to `mutate` is skipped once the user has left the screen.
    requestDraft: (text) =>
      mutate(text, { onSuccess: (suggestion) => suggestion && onDraft(suggestion) }),
    isDrafting: isPending,
    error,
  };
}

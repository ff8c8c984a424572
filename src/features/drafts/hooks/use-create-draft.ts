import { useCurrentUser } from "@/api";
import constants from "@/api/constants.json";
import { useTranslation } from "@/i18n";
import { formatAmount } from "@/lib/money";

import { useDraftManager } from "./use-draft-manager";
import { createEmptyValues, createParticipant } from "../lib/draft-values";
import { createLocalDraft } from "../lib/local-draft";

export type DraftPrefill = {
  title?: string;
  body: string;
  amountMinor?: number | null;
  currency?: string | null;
  participantNames?: string[];
  aiDrafted?: boolean;
};

/** The returned function stores a draft on the device, and returns the id for `/editor?id=`. */
export function useCreateDraft(): (prefill: DraftPrefill) => string {
  const author = useCurrentUser();
  const { locale } = useTranslation();
  const { store } = useDraftManager();

  return ({ title = "", body, amountMinor, participantNames = [], ...prefill }) => {
    const emptyValues = createEmptyValues(author);
    const currency = prefill.currency ?? emptyValues.currency;
    const draft = createLocalDraft({
      ...emptyValues,
      title,
      body,
      participants: participantNames
        .slice(0, constants.limits.maxParticipantCount)
        .map((name) => createParticipant(name)),
      amountText: amountMinor ? formatAmount(amountMinor, currency, locale) : "",
      currency,
      aiDrafted: prefill.aiDrafted ?? false,
    });
    store.put(draft);
    return draft.agreementId;
  };
}

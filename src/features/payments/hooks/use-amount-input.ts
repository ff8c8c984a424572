import { useState } from "react";

import { useTranslation } from "@/i18n";
import { formatAmount, parseAmount } from "@/lib/money";

export type AmountInput = {
  currency: string;
  text: string;
  /** Undefined while `text` is not a valid amount. */
  amountMinor: number | undefined;
  error: string | undefined;
  setText(text: string): void;
  setAmount(amountMinor: number): void;
  /** Shows back what was read from `text`. */
  normalizeText(): void;
  /** Shows the error of an invalid `text` until it is edited. */
  showError(): void;
};

/** The text follows `defaultMinor` until the user edits it. */
export function useAmountInput(
  defaultMinor: number | null | undefined,
  currency: string,
): AmountInput {
  const { t, locale } = useTranslation();
  const [editedText, setEditedText] = useState<string>();
  const [isErrorShown, setIsErrorShown] = useState(false);
  const text = editedText ?? (defaultMinor ? formatAmount(defaultMinor, currency, locale) : "");
  const result = parseAmount(text, currency);

  function setText(nextText: string): void {
    setEditedText(nextText);
    setIsErrorShown(false);
  }

  function setAmount(amountMinor: number): void {
    setText(formatAmount(amountMinor, currency, locale));
  }

  function normalizeText(): void {
    if (editedText === undefined) return;
    if (result.ok) setAmount(result.amountMinor);
    else if (result.error !== "empty") setIsErrorShown(true);
  }

  return {
    currency,
    text,
    amountMinor: result.ok ? result.amountMinor : undefined,
    error:
      isErrorShown && !result.ok ? t(`errors.amount.${result.error}`, { currency }) : undefined,
    setText,
    setAmount,
    normalizeText,
    showError: () => setIsErrorShown(true),
  };
}

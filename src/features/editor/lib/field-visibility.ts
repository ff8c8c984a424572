import type { DraftValues } from "@/features/drafts/lib/draft-values";

/** A borrowed item has no amount, but one that was typed earlier stays visible. */
export function isAmountShown({ templateId, amountText }: DraftValues): boolean {
  return templateId !== "borrowedItem" || amountText !== "";
}

export function isSplitShown(values: DraftValues): boolean {
  const { payer, participants, templateId, isAuthorInSplit, allocationTexts } = values;
  if (payer === "author" || !isAmountShown(values)) return false;
  return (
    participants.length > 1 ||
    templateId === "sharedBill" ||
    isAuthorInSplit ||
    participants.some(({ id }) => id in allocationTexts)
  );
}

import { isRevision, type LocalDraft } from "@/features/drafts/lib/local-draft";
import { getTermsDetails, type TermsDetails } from "@/features/drafts/lib/terms-details";
import { parseAmount } from "@/lib/money";

import { formatTermsDate } from "./templates";

export type OutdatedDetail = "amount" | "dueDate" | "people" | "payer";

const NUMBER_PATTERN = /\d(?:[.,’\u00a0\u202f]?\d)*/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

/** Lists the fields that changed after the text was written, and that the text may contradict. */
export function listOutdatedDetails(draft: LocalDraft): OutdatedDetail[] {
  const { values, textBasis: basis } = draft;
  if (!basis) return [];
  const text = `${values.title}\n${values.body}`;
  const current = getTermsDetails(values);
  // Other text, such as an AI draft, was written without regard to the payer field.
  const isPayerStated = values.templateId !== null || isRevision(draft);

  const details: OutdatedDetail[] = [];
  if (hasOutdatedAmount(text, basis, current)) details.push("amount");
  if (hasOutdatedDate(text, basis, current)) details.push("dueDate");
  if (hasOutdatedNames(text, basis, current)) details.push("people");
  if (isPayerStated && basis.payer !== current.payer) details.push("payer");
  return details;
}

function hasOutdatedAmount(text: string, basis: TermsDetails, current: TermsDetails): boolean {
  if (basis.currency !== current.currency && containsWords(text, basis.currency)) return true;
  const previousAmounts = basis.amountsMinor.filter(
    (amountMinor) => !current.amountsMinor.includes(amountMinor),
  );
  return (text.match(NUMBER_PATTERN) ?? []).some((numberText) => {
    const amount = parseAmount(numberText, basis.currency);
    return amount.ok && previousAmounts.includes(amount.amountMinor);
  });
}

function hasOutdatedDate(text: string, { dueDate }: TermsDetails, current: TermsDetails): boolean {
  if (dueDate === null || dueDate === current.dueDate) return false;
  return (["en", "es"] as const).some((language) =>
    containsWords(text, formatTermsDate(dueDate, language)),
  );
}

function hasOutdatedNames(text: string, basis: TermsDetails, current: TermsDetails): boolean {
  const mentionedNames = basis.names.filter((name) => containsWords(text, name));
  const mentionsRemovedName = mentionedNames.some(
    (name) => !containsWords(current.names.join(" "), name),
  );
  const omitsAddedName = current.names.some(
    (name) => !basis.names.includes(name) && !containsWords(text, name),
  );
  return mentionsRemovedName || (mentionedNames.length > 0 && omitsAddedName);
}

/** Matches whole words, so that "Jo" is not found in "Job". */
function containsWords(text: string, phrase: string): boolean {
  const joinWords = (source: string): string => ` ${source.match(WORD_PATTERN)?.join(" ")} `;
  return joinWords(text).includes(joinWords(phrase));
}

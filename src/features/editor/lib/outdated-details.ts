import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

import type { DraftValues } from "@/features/drafts/lib/draft-values";
import { isRevision, type LocalDraft } from "@/features/drafts/lib/local-draft";
import { getTermsDetails, type TermsDetails } from "@/features/drafts/lib/terms-details";
import { parseCalendarDate } from "@/lib/calendar-date";
import { getCurrency, parseAmount } from "@/lib/money";

import { isBodyGenerated } from "./templates";

export type OutdatedDetail = "amount" | "dueDate" | "people" | "payer";

const NUMBER_PATTERN = /\d(?:[.,’\u00a0\u202f]?\d)*\s?%?/g;
const WORD_PATTERN = /[\p{L}\p{N}]+/gu;

// A form with the year precedes the same form without it, so that removing a date leaves no year.
const DATE_FORMS = [
  { locale: enUS, patterns: ["MMMM d, yyyy", "MMMM d", "MMMM do", "MMM d", "MMM do", "d MMMM"] },
  { locale: es, patterns: ["PPP", "d 'de' MMMM", "d MMM"] },
  { locale: enUS, patterns: ["yyyy-MM-dd", "M/d/yyyy", "MM/dd/yyyy", "d/M/yyyy", "dd/MM/yyyy"] },
];

/** Lists the fields that changed after the text was written, and that the text may contradict. */
export function listOutdatedDetails(draft: LocalDraft): OutdatedDetail[] {
  const { values, textBasis: basis } = draft;
  if (!basis || (isBodyGenerated(values) && values.title === values.generated.title)) return [];
  const text = `${values.title}\n${values.body}`;
  const current = getTermsDetails(values);
  // Other text was written without regard to the payer field, and need not name every participant.
  const isStructured = values.templateId !== null || isRevision(draft);

  const details: OutdatedDetail[] = [];
  if (hasOutdatedAmount(text, basis, current)) details.push("amount");
  if (hasOutdatedDate(text, basis, current)) details.push("dueDate");
  if (
    hasRemovedName(text, basis, current) ||
    (isStructured && omitsAddedName(text, basis, current))
  ) {
    details.push("people");
  }
  if (isStructured && !isBodyGenerated(values) && basis.payer !== current.payer)
    details.push("payer");
  return details;
}

/**
 * Returns the `textBasis` of `draft` after an edit of `previousValues`. Each detail takes its
 * current value unless the text still has the earlier one.
 */
export function getNextTextBasis(
  draft: LocalDraft,
  previousValues: DraftValues,
): TermsDetails | null {
  const current = getTermsDetails(draft.values);
  const basis = draft.textBasis;
  // A detail that this edit changed may be half typed, such as the "5" of "500". A date cannot.
  const previous = { ...getTermsDetails(previousValues), dueDate: current.dueDate };
  if (JSON.stringify(current) !== JSON.stringify(previous)) return basis;
  if (!basis) return current;

  const outdatedDetails = listOutdatedDetails(draft);
  const selectSource = (detail: OutdatedDetail): TermsDetails =>
    outdatedDetails.includes(detail) ? basis : current;
  return {
    amountsMinor: selectSource("amount").amountsMinor,
    currency: selectSource("amount").currency,
    dueDate: selectSource("dueDate").dueDate,
    names: selectSource("people").names,
    payer: isBodyGenerated(previousValues) ? current.payer : selectSource("payer").payer,
  };
}

function hasOutdatedAmount(text: string, basis: TermsDetails, current: TermsDetails): boolean {
  if (hasOutdatedCurrency(text, basis.currency, current.currency)) return true;
  const mentionedAmounts = listAmounts(removeDates(text, [basis, current]), basis.currency);
  const [previousTotal = 0] = basis.amountsMinor;
  const [currentTotal = 0] = current.amountsMinor;
  // The previous total can equal a current allocation, as when 500 becomes 1,000 for two people.
  if (mentionedAmounts.includes(previousTotal) && !mentionedAmounts.includes(currentTotal)) {
    return true;
  }
  return mentionedAmounts.some(
    (amount) => basis.amountsMinor.includes(amount) && !current.amountsMinor.includes(amount),
  );
}

function hasOutdatedCurrency(text: string, previousCode: string, currentCode: string): boolean {
  if (previousCode === currentCode) return false;
  const { symbol } = getCurrency(previousCode);
  const isSymbolOutdated =
    /\p{Sc}/u.test(symbol) && !getCurrency(currentCode).symbol.includes(symbol);
  return containsWords(text, previousCode) || (isSymbolOutdated && text.includes(symbol));
}

/** A percentage is not an amount. */
function listAmounts(text: string, currency: string): number[] {
  return (text.match(NUMBER_PATTERN) ?? []).flatMap((numberText) => {
    const amount = parseAmount(numberText, currency);
    return amount.ok ? amount.amountMinor : [];
  });
}

function removeDates(text: string, details: TermsDetails[]): string {
  return details
    .flatMap(({ dueDate }) => listDateTexts(dueDate))
    .reduce((rest, dateText) => rest.replace(createDatePattern(dateText), " "), text);
}

function hasOutdatedDate(text: string, basis: TermsDetails, current: TermsDetails): boolean {
  const currentTexts = listDateTexts(current.dueDate);
  return listDateTexts(basis.dueDate).some(
    (dateText) => !currentTexts.includes(dateText) && createDatePattern(dateText).test(text),
  );
}

function listDateTexts(calendarDate: string | null): string[] {
  if (calendarDate === null) return [];
  const date = parseCalendarDate(calendarDate);
  return DATE_FORMS.flatMap(({ locale, patterns }) =>
    patterns.map((pattern) => format(date, pattern, { locale })),
  );
}

function createDatePattern(dateText: string): RegExp {
  return new RegExp(`\\b${dateText}\\b`, "gi");
}

function hasRemovedName(text: string, basis: TermsDetails, current: TermsDetails): boolean {
  return basis.names.some((name) => {
    // The text may use the whole name or only its first word.
    const mention = containsWords(text, name) ? name : getFirstWord(name);
    const isListed = current.names.some(
      (currentName) => containsWords(currentName, mention) || containsWords(mention, currentName),
    );
    return containsWords(text, mention) && !isListed;
  });
}

function omitsAddedName(text: string, basis: TermsDetails, current: TermsDetails): boolean {
  const isMentioned = (name: string): boolean => containsWords(text, getFirstWord(name));
  return (
    basis.names.length > 0 && basis.names.every(isMentioned) && !current.names.every(isMentioned)
  );
}

function getFirstWord(name: string): string {
  return name.match(WORD_PATTERN)?.[0] ?? name;
}

/** Matches whole words, so that "Jo" is not found in "Job". */
function containsWords(text: string, phrase: string): boolean {
  const joinWords = (source: string): string => ` ${source.match(WORD_PATTERN)?.join(" ")} `;
  return joinWords(text).includes(joinWords(phrase));
}

import { formatAmount, parseAmount, splitEqually } from "@/lib/money";

import type { DraftValues } from "./draft-values";

export type SplitValues = Pick<
  DraftValues,
  "allocationTexts" | "amountText" | "currency" | "isAuthorInSplit" | "participants" | "payer"
>;

export type Split = {
  /** In the order of `participants`. */
  allocationsMinor: number[];
  /** What the allocations leave of the amount. Negative when they exceed it. */
  authorPartMinor: number;
};

/** Returns null when the amount is blank or invalid. */
export function readAmountMinor(
  values: Pick<DraftValues, "amountText" | "currency">,
): number | null {
  const amount = parseAmount(values.amountText, values.currency);
  return amount.ok ? amount.amountMinor : null;
}

/** Returns null when `text` is blank or invalid. */
export function readAllocationMinor(text: string | undefined, currency: string): number | null {
  const allocation = parseAmount(text ?? "", currency, { allowZero: true });
  return allocation.ok ? allocation.amountMinor : null;
}

/** Those without a typed allocation split the rest equally, the author last. */
export function calculateSplit(values: SplitValues): Split | null {
  const amountMinor = readAmountMinor(values);
  // An author who pays has a single payee, who gets the whole amount.
  if (amountMinor === null || values.payer === "author") return null;

  const typedAllocations = values.participants.map(({ id }) =>
    readAllocationMinor(values.allocationTexts[id], values.currency),
  );
  const untypedCount = typedAllocations.filter((allocation) => allocation === null).length;
  const restMinor = Math.max(amountMinor - sumAllocations(typedAllocations), 0);
  const equalParts =
    untypedCount > 0 ? splitEqually(restMinor, untypedCount + Number(values.isAuthorInSplit)) : [];
  const allocationsMinor = typedAllocations.map((typed) => typed ?? equalParts.shift() ?? 0);
  return { allocationsMinor, authorPartMinor: amountMinor - sumAllocations(allocationsMinor) };
}

/**
 * The inverse of `calculateSplit`. An equal split is recognized as such, so that it keeps
 * following the amount and the participants.
 */
export function inferSplitValues(
  values: SplitValues,
  allocationsMinor: (number | null)[],
  locale: string,
): Pick<DraftValues, "allocationTexts" | "isAuthorInSplit"> {
  for (const isAuthorInSplit of [false, true]) {
    const equalSplit = calculateSplit({ ...values, isAuthorInSplit, allocationTexts: {} });
    if (!equalSplit || equalSplit.allocationsMinor.join() === allocationsMinor.join()) {
      return { isAuthorInSplit, allocationTexts: {} };
    }
  }
  const entries = values.participants.flatMap(({ id }, index) => {
    const allocationMinor = allocationsMinor[index] ?? null;
    if (allocationMinor === null) return [];
    return [[id, formatAmount(allocationMinor, values.currency, locale)]];
  });
  return { isAuthorInSplit: false, allocationTexts: Object.fromEntries(entries) };
}

function sumAllocations(allocationsMinor: (number | null)[]): number {
  return allocationsMinor.reduce<number>((sum, allocation) => sum + (allocation ?? 0), 0);
}

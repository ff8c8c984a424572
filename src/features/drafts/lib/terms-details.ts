import { z } from "zod";

import { draftValuesSchema, type DraftValues } from "./draft-values";
import { calculateSplit, readAmountMinor } from "./split";

/** The field values that the text of the terms may repeat. It is part of the stored format. */
export const termsDetailsSchema = draftValuesSchema
  .pick({ currency: true, dueDate: true, payer: true })
  .extend({
    /** The amount, then each part of its split. */
    amountsMinor: z.array(z.number()),
    names: z.array(z.string()),
  });

export type TermsDetails = z.infer<typeof termsDetailsSchema>;

export function getTermsDetails(values: DraftValues): TermsDetails {
  const { currency, dueDate, payer, participants } = values;
  const split = calculateSplit(values);
  const partsMinor = split ? [...split.allocationsMinor, split.authorPartMinor] : [];
  return {
    currency,
    dueDate,
    payer,
    amountsMinor: [readAmountMinor(values) ?? 0, ...partsMinor].filter((amount) => amount > 0),
    names: participants.map(({ name }) => name.trim()).filter(Boolean),
  };
}

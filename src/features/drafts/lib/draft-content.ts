import type { Schemas, User } from "@/api";
import constants from "@/api/constants.json";
import { isUploadPending, type DraftAttachment } from "@/features/attachments/lib/draft-attachment";
import { toHandles, toHandleTexts } from "@/features/payment-methods";
import { formatAmount } from "@/lib/money";
import { countCodePoints, truncateCodePoints } from "@/lib/text";

import {
  createEmptyValues,
  getHandlesFieldName,
  isBlankParticipant,
  type DraftValues,
} from "./draft-values";
import { calculateSplit, inferSplitValues, readAllocationMinor, readAmountMinor } from "./split";

const { maxBodyLength, maxContactLength, maxHandleLength, maxNameLength, maxTitleLength } =
  constants.limits;

export type AgreementContent = Required<Schemas["AgreementContent"]>;

/** Returns as much of a draft as the server accepts. See `hasUnsendableText` for the rest. */
export function toContent(values: DraftValues, attachments: DraftAttachment[]): AgreementContent {
  const participants = values.participants.filter((person) => !isBlankParticipant(person));
  const split = calculateSplit({ ...values, participants });
  const handles = Object.entries(toHandles(values[getHandlesFieldName(values.payer)]));

  return {
    title: truncateCodePoints(values.title, maxTitleLength),
    body: truncateCodePoints(values.body, maxBodyLength),
    participants: participants.map(({ id, name, contact }, index) => ({
      id,
      name: truncateCodePoints(name, maxNameLength),
      contact: truncateCodePoints(contact.trim(), maxContactLength) || null,
      allocationMinor: split?.allocationsMinor[index] ?? null,
    })),
    amountMinor: readAmountMinor(values),
    currency: values.currency,
    dueDate: values.dueDate,
    handles: Object.fromEntries(
      handles.map(([provider, handle]) => [provider, truncateCodePoints(handle, maxHandleLength)]),
    ),
    payer: values.payer,
    attachmentIds: attachments.filter((file) => !isUploadPending(file)).map(({ id }) => id),
    aiDrafted: values.aiDrafted,
  };
}

/** Whether `toContent` leaves out typed text, which then exists only on this device. */
export function hasUnsendableText(values: DraftValues): boolean {
  const hasUnsendableParticipant = values.participants.some(({ id, name, contact }) => {
    const allocationText = values.allocationTexts[id]?.trim();
    return (
      countCodePoints(name) > maxNameLength ||
      countCodePoints(contact) > maxContactLength ||
      (Boolean(allocationText) && readAllocationMinor(allocationText, values.currency) === null)
    );
  });
  return (
    hasUnsendableParticipant ||
    countCodePoints(values.title) > maxTitleLength ||
    countCodePoints(values.body) > maxBodyLength ||
    (values.amountText.trim() !== "" && readAmountMinor(values) === null)
  );
}

export function toValues(
  agreement: Schemas["Agreement"],
  author: User,
  locale: string,
): DraftValues {
  const emptyValues = createEmptyValues(author);
  const currency = agreement.currency ?? emptyValues.currency;
  const values: DraftValues = {
    ...emptyValues,
    title: agreement.title,
    body: agreement.body,
    participants: agreement.participants.map(({ id, name, contact }) => ({
      id,
      name,
      contact: contact ?? "",
    })),
    amountText: agreement.amountMinor ? formatAmount(agreement.amountMinor, currency, locale) : "",
    currency,
    payer: agreement.payer,
    dueDate: agreement.dueDate ?? null,
    aiDrafted: agreement.aiDrafted,
  };
  // A version without an amount has no handles, so the defaults stay for an amount added later.
  if (agreement.status === "draft" || agreement.amountMinor) {
    values[getHandlesFieldName(agreement.payer)] = toHandleTexts(agreement.handles);
  }
  const allocations = agreement.participants.map(({ allocationMinor }) => allocationMinor ?? null);
  return { ...values, ...inferSplitValues(values, allocations, locale) };
}

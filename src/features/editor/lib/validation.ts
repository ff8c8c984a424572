import constants from "@/api/constants.json";
import {
  draftValuesSchema,
  getHandlesFieldName,
  isBlankParticipant,
  type DraftValues,
  type ParticipantValues,
} from "@/features/drafts/lib/draft-values";
import { calculateSplit, type SplitValues } from "@/features/drafts/lib/split";
import { listInvalidProviders } from "@/features/payment-methods";
import type { Translate } from "@/i18n";
import { canonicalizeContact } from "@/lib/contact";
import { isEmailAddress } from "@/lib/email-address";
import { parseAmount } from "@/lib/money";
import { countCodePoints } from "@/lib/text";

import { hasSubject, isBodyGenerated, needsAmount } from "./templates";

const { maxBodyLength, maxContactLength, maxNameLength, maxTitleLength } = constants.limits;

/** `message` is undefined when the field is valid. */
type FieldCheck = { path: (string | number)[]; message: string | undefined };

export type ValidationContext = {
  t: Translate;
  authorEmail: string;
  /** Their contacts cannot be edited, so they are not checked. */
  boundParticipantIds: string[];
};

/** Accepts values that can become a version. A draft is saved without it. */
export function createEditorSchema(context: ValidationContext): typeof draftValuesSchema {
  return draftValuesSchema.superRefine((values, refinement) => {
    const checks = [
      ...checkTexts(values, context.t),
      ...checkParticipants(values, context),
      ...checkPayment(values, context.t),
    ];
    for (const { path, message } of checks) {
      if (message) refinement.addIssue({ code: "custom", path, message });
    }
  });
}

export function getLengthError(text: string, maxLength: number, t: Translate): string | undefined {
  const count = countCodePoints(text) - maxLength;
  return count > 0 ? t("editor.errors.tooLong", { count }) : undefined;
}

/** Blank text is not an error. */
export function getAmountError(
  text: string,
  currency: string,
  t: Translate,
  options?: { allowZero: boolean },
): string | undefined {
  const amount = parseAmount(text, currency, options);
  if (amount.ok || amount.error === "empty") return undefined;
  return t(`errors.amount.${amount.error}`, { currency });
}

function getSplitError(values: SplitValues, t: Translate): string | undefined {
  const split = calculateSplit(values);
  if (!split) return undefined;
  const hasInvalidText = values.participants.some(({ id }) =>
    getAmountError(values.allocationTexts[id] ?? "", values.currency, t, { allowZero: true }),
  );
  if (hasInvalidText) return t("editor.split.invalid");
  return split.authorPartMinor < 0 ? t("errors.fields.allocations_exceed_amount") : undefined;
}

function checkTexts(values: DraftValues, t: Translate): FieldCheck[] {
  const { templateId, subject, title, body } = values;
  const isSubjectMissing = hasSubject(templateId) && isBodyGenerated(values) && !subject.trim();
  return [
    {
      path: ["subject"],
      message: isSubjectMissing ? t(`templates.${templateId}.subjectRequired`) : undefined,
    },
    {
      path: ["title"],
      message: title.trim() ? getLengthError(title, maxTitleLength, t) : t("editor.title.required"),
    },
    {
      path: ["body"],
      message: body.trim() ? getLengthError(body, maxBodyLength, t) : t("editor.body.required"),
    },
  ];
}

function checkParticipants(
  { participants }: DraftValues,
  context: ValidationContext,
): FieldCheck[] {
  const { t } = context;
  if (participants.every(isBlankParticipant)) {
    return [{ path: ["participants"], message: t("errors.fields.participants_required") }];
  }

  return participants.flatMap((participant, index) => {
    if (isBlankParticipant(participant)) return [];
    const { id, name } = participant;
    return [
      {
        path: ["participants", index, "name"],
        message: name.trim()
          ? getLengthError(name, maxNameLength, t)
          : t("editor.people.nameRequired"),
      },
      {
        path: ["participants", index, "contact"],
        message: context.boundParticipantIds.includes(id)
          ? undefined
          : getContactError(participant, participants.slice(0, index), context),
      },
    ];
  });
}

function getContactError(
  { contact: text }: ParticipantValues,
  earlierParticipants: ParticipantValues[],
  { t, authorEmail }: ValidationContext,
): string | undefined {
  if (text.trim() === "") return undefined;
  const contact = canonicalizeContact(text);
  if (contact === null) return t("errors.fields.contact_invalid");
  if (contact === authorEmail) return t("errors.fields.contact_is_author");
  // People may share a phone number, but an email address reserves one slot.
  const isDuplicate =
    isEmailAddress(contact) &&
    earlierParticipants.some((other) => canonicalizeContact(other.contact) === contact);
  return isDuplicate ? t("errors.fields.duplicate") : getLengthError(text, maxContactLength, t);
}

function checkPayment(values: DraftValues, t: Translate): FieldCheck[] {
  const { amountText, currency, payer, participants, templateId } = values;
  if (amountText.trim() === "") {
    const isRequired = needsAmount(templateId) && isBodyGenerated(values);
    return isRequired ? [{ path: ["amountText"], message: t("errors.amount.empty") }] : [];
  }

  const handlesName = getHandlesFieldName(payer);
  const hasSeveralPayees = payer === "author" && participants.length > 1;
  return [
    { path: ["amountText"], message: getAmountError(amountText, currency, t) },
    {
      path: ["payer"],
      message: hasSeveralPayees ? t("errors.fields.single_payee_required") : undefined,
    },
    { path: ["allocationTexts"], message: getSplitError(values, t) },
    ...listInvalidProviders(values[handlesName]).map((provider) => ({
      path: [handlesName, provider],
      message: t(`editor.handles.${provider}.invalid`),
    })),
  ];
}

import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { User } from "@/api";
import { handleTextsSchema, toHandleTexts } from "@/features/payment-methods";
import { getDefaultCurrencyCode } from "@/lib/money";

export const TEMPLATE_IDS = ["loan", "freelance", "sharedBill", "borrowedItem", "sale"] as const;

export type TemplateId = (typeof TEMPLATE_IDS)[number];

const participantSchema = z.object({ id: z.string(), name: z.string(), contact: z.string() });

/** The Editor's fields exactly as typed, valid or not. It is part of the stored format. */
export const draftValuesSchema = z.object({
  templateId: z.enum(TEMPLATE_IDS).nullable(),
  /** The job, expense or item that the template's text is about. */
  subject: z.string(),
  /** The template's latest text. `title` and `body` follow it for as long as they equal it. */
  generated: z.object({ title: z.string(), body: z.string() }),
  title: z.string(),
  body: z.string(),
  participants: z.array(participantSchema),
  amountText: z.string(),
  currency: z.string(),
  payer: z.enum(["participants", "author"]),
  isAuthorInSplit: z.boolean(),
  /** Keyed by participant id. A participant without text gets an equal part. */
  allocationTexts: z.record(z.string(), z.string()),
  dueDate: z.string().nullable(),
  // Handles belong to whoever is paid. Both sets are kept, so that changing `payer` loses neither.
  authorHandles: handleTextsSchema,
  participantHandles: handleTextsSchema,
  aiDrafted: z.boolean(),
});

export type DraftValues = z.infer<typeof draftValuesSchema>;

export type ParticipantValues = z.infer<typeof participantSchema>;

export function createEmptyValues(author: User): DraftValues {
  return {
    templateId: null,
    subject: "",
    generated: { title: "", body: "" },
    title: "",
    body: "",
    participants: [],
    amountText: "",
    currency: getDefaultCurrencyCode(),
    payer: "participants",
    isAuthorInSplit: false,
    allocationTexts: {},
    dueDate: null,
    authorHandles: toHandleTexts(author.defaultHandles),
    participantHandles: toHandleTexts(),
    aiDrafted: false,
  };
}

export function createParticipant(name = ""): ParticipantValues {
  return { id: randomUUID(), name, contact: "" };
}

export function isBlankParticipant({ name, contact }: ParticipantValues): boolean {
  return (name + contact).trim() === "";
}

export function getHandlesFieldName(
  payer: DraftValues["payer"],
): "authorHandles" | "participantHandles" {
  return payer === "author" ? "participantHandles" : "authorHandles";
}

/** Template text and default handles do not count, since the author did not enter them. */
export function hasAuthoredValues(values: DraftValues, author: User): boolean {
  const texts = [
    values.title === values.generated.title ? "" : values.title,
    values.body === values.generated.body ? "" : values.body,
    values.subject,
    values.amountText,
    values.dueDate ?? "",
    ...Object.values(values.participantHandles),
  ];
  return (
    texts.some((text) => text.trim() !== "") ||
    !values.participants.every(isBlankParticipant) ||
    JSON.stringify(values.authorHandles) !== JSON.stringify(toHandleTexts(author.defaultHandles))
  );
}

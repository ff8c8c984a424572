import { randomUUID } from "expo-crypto";
import { z } from "zod";

import type { Schemas, User } from "@/api";
import { isUploadPending } from "@/features/attachments/lib/draft-attachment";

import { hasUnsendableText, toContent, toValues } from "./draft-content";
import { draftValuesSchema, hasAuthoredValues, type DraftValues } from "./draft-values";
import { getTermsDetails, termsDetailsSchema } from "./terms-details";

const attachmentSchema = z.object({
  id: z.string(),
  fileName: z.string(),
  kind: z.enum(["image", "pdf"]),
  contentType: z.string(),
  sizeBytes: z.number(),
  localName: z.string().optional(),
  url: z.string().optional(),
});

/** The stored format. Later releases must keep reading it: give every new member a default. */
export const localDraftSchema = z.object({
  formatVersion: z.literal(1),
  /** The storage key. Unlike `agreementId`, it survives a conflict. */
  localId: z.string(),
  agreementId: z.string(),
  /** Set for a revision, which stays on the device until it is submitted. */
  baseVersion: z.number().nullable(),
  values: draftValuesSchema,
  /** The field values that the text last agreed with. Null until there is an edit to compare. */
  textBasis: termsDetailsSchema.nullable().default(null),
  attachments: z.array(attachmentSchema),
  editedAt: z.string(),
  /** The server's lock version that the edits build on; 0 before the first save. */
  lockVersion: z.number(),
  /** `serializeContent` of what the server is known to hold. */
  syncedContentJson: z.string().nullable(),
  /** Device time in milliseconds, or 0. */
  syncedAtMs: z.number(),
  /** A write whose response has not arrived. It is repeated unchanged. */
  pendingWrite: z.object({ mutationId: z.string(), contentJson: z.string() }).nullable(),
  isConflictCopy: z.boolean(),
});

export type LocalDraft = z.infer<typeof localDraftSchema>;

export function createLocalDraft(values: DraftValues): LocalDraft {
  return {
    formatVersion: 1,
    localId: randomUUID(),
    agreementId: randomUUID(),
    baseVersion: null,
    values,
    textBasis: values.body ? getTermsDetails(values) : null,
    attachments: [],
    editedAt: new Date().toISOString(),
    lockVersion: 0,
    syncedContentJson: null,
    syncedAtMs: 0,
    pendingWrite: null,
    isConflictCopy: false,
  };
}

/** A finalized `agreement` gives a revision. */
export function createDraftFromAgreement(
  agreement: Schemas["Agreement"],
  author: User,
  locale: string,
): LocalDraft {
  const draft: LocalDraft = {
    ...createLocalDraft(toValues(agreement, author, locale)),
    agreementId: agreement.id,
    baseVersion: agreement.status === "draft" ? null : agreement.version,
    attachments: z.array(attachmentSchema).parse(agreement.attachments),
    lockVersion: agreement.lockVersion,
  };
  return { ...draft, syncedContentJson: serializeContent(draft) };
}

export function serializeContent({ values, attachments }: LocalDraft): string {
  return JSON.stringify(toContent(values, attachments));
}

export function isRevision(draft: LocalDraft): boolean {
  return draft.baseVersion !== null;
}

export function hasUnsavedContent(draft: LocalDraft): boolean {
  return draft.pendingWrite !== null || serializeContent(draft) !== draft.syncedContentJson;
}

/** Whether a write is awaiting its response and nothing has been edited since. */
export function isPendingWriteCurrent(draft: LocalDraft): boolean {
  return draft.pendingWrite?.contentJson === serializeContent(draft);
}

/** Whether the server holds the content and every file. */
export function isPushed(draft: LocalDraft): boolean {
  return !hasUnsavedContent(draft) && !draft.attachments.some(isUploadPending);
}

/** Whether deleting the device's copy would lose nothing. */
export function isSynced(draft: LocalDraft): boolean {
  return isPushed(draft) && !hasUnsendableText(draft.values);
}

export function mayExistOnServer(draft: LocalDraft): boolean {
  return draft.lockVersion > 0 || draft.pendingWrite !== null;
}

/** False for a blank new draft and for a revision that changes nothing. */
export function shouldStoreDraft(draft: LocalDraft, author: User): boolean {
  if (isRevision(draft)) return !isSynced(draft);
  return (
    mayExistOnServer(draft) ||
    draft.attachments.length > 0 ||
    hasAuthoredValues(draft.values, author)
  );
}

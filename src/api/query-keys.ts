import type { QueryClient } from "@tanstack/react-query";

/** Every key is built here, so that `invalidateAgreement` knows what an agreement appears in. */
export const queryKeys = {
  profile: ["profile"],

  /** The prefix of everything that spans agreements. */
  collections: ["collections"],
  list: (scope: string) => ["collections", "list", scope],
  search: (scope: string, query: string) => ["collections", "search", scope, query],
  summary: ["collections", "summary"],
  activity: ["collections", "activity"],
  people: ["collections", "people"],

  agreements: ["agreement"],
  /** Also the prefix of the agreement's other keys. */
  agreement: (agreementId: string) => ["agreement", agreementId],
  events: (agreementId: string) => ["agreement", agreementId, "events"],
  version: (agreementId: string, version: number) => ["agreement", agreementId, "version", version],

  links: ["link"],
  link: (shareToken: string) => ["link", shareToken],

  editorDraft: (editorId: string) => ["editor-draft", editorId],
  deviceCopy: (localName: string | undefined) => ["device-copy", localName],
  attachmentFile: (attachmentId: string) => ["attachment-file", attachmentId],
} as const;

/** Refetches whatever shows the agreement. Links are keyed by share token, so all are included. */
export async function invalidateAgreement(
  queryClient: QueryClient,
  agreementId: string,
): Promise<void> {
  const prefixes = [queryKeys.agreement(agreementId), queryKeys.collections, queryKeys.links];
  await Promise.all(prefixes.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

/** For when it is not known which agreements changed. */
export async function invalidateAllAgreements(queryClient: QueryClient): Promise<void> {
  const prefixes = [queryKeys.agreements, queryKeys.collections, queryKeys.links];
  await Promise.all(prefixes.map((queryKey) => queryClient.invalidateQueries({ queryKey })));
}

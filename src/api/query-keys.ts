/**
 * Every key is built here, so that `invalidateAgreement` knows what an agreement appears in. The
 * cache on the device is stored under these values, so they do not change between releases.
 */
export const queryKeys = {
  profile: ["profile"],

  /** The prefix of everything that spans agreements. */
  collections: ["collections"],
  list: (scope: string) => ["collections", "list", scope],
  search: (scope: string, query: string) => ["collections", "search", scope, query],
  overview: ["collections", "summary"],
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

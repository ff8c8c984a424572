import type { Schemas } from "@/api";

export const SCOPES = ["mine", "shared", "drafts"] as const;

export type Scope = (typeof SCOPES)[number];

/** Only a draft from the device has `isSynced` and `isRevision`. */
export type ListItem = Schemas["AgreementSummary"] & { isSynced?: boolean; isRevision?: boolean };

/** Puts `localDrafts` first, each in place of the server's copy of it. */
export function mergeDrafts(localDrafts: ListItem[], serverItems: ListItem[]): ListItem[] {
  const localIds = new Set(localDrafts.map(({ id }) => id));
  return [...localDrafts, ...serverItems.filter(({ id }) => !localIds.has(id))];
}

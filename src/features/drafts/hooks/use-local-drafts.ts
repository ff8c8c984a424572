import { useMemo } from "react";
import { useShallow } from "zustand/react/shallow";

import type { Schemas } from "@/api";

import { useDraftState } from "./use-draft-manager";
import { toContent } from "../lib/draft-content";
import { isRevision, isSynced, type LocalDraft } from "../lib/local-draft";

export type LocalDraftSummary = Schemas["AgreementSummary"] & {
  isSynced: boolean;
  isRevision: boolean;
  /** The title, the body and the participants' names, as typed. */
  searchText: string;
};

/**
 * Returns, newest first, the drafts for which the device knows better than a server list that
 * was fetched at `listFetchedAtMs`: unsent revisions, unsynced drafts, and those synced since.
 */
export function useLocalDrafts(listFetchedAtMs: number): LocalDraftSummary[] {
  // The open draft is left out, so that typing does not render the list behind the Editor.
  const drafts = useDraftState(
    useShallow((state) =>
      Object.values(state.drafts).filter(({ localId }) => localId !== state.openLocalId),
    ),
  );
  return useMemo(
    () =>
      drafts
        .filter(
          (draft) => !isSynced(draft) || (!isRevision(draft) && draft.syncedAtMs > listFetchedAtMs),
        )
        .sort((first, second) => second.editedAt.localeCompare(first.editedAt))
        .map(summarizeDraft),
    [drafts, listFetchedAtMs],
  );
}

function summarizeDraft(draft: LocalDraft): LocalDraftSummary {
  const { title, body, participants, amountMinor, currency, dueDate } = toContent(draft.values, []);
  const names = participants.map(({ name }) => name);
  return {
    id: draft.agreementId,
    title: title.trim(),
    status: "draft",
    updatedAt: draft.editedAt,
    viewerRole: "author",
    counterpartyName: names[0] ?? null,
    participantCount: names.length,
    confirmedCount: 0,
    declinedCount: 0,
    awaitsViewer: false,
    amountMinor,
    currency,
    dueDate,
    outstandingMinor: null,
    paid: false,
    hasOpenClaim: false,
    isSynced: isSynced(draft),
    isRevision: isRevision(draft),
    searchText: [title, body, ...names].join("\n"),
  };
}

import { useState, type ReactElement } from "react";

import { AttachmentsField } from "@/features/attachments/components/attachments-field";
import { useDraftManager, useDraftState } from "@/features/drafts/hooks/use-draft-manager";

import type { DraftSession } from "../hooks/use-draft-session";

/** Attachments are outside the form, because the sync changes them while the Editor is open. */
export function AttachmentsRow({ session }: { session: DraftSession }): ReactElement {
  const manager = useDraftManager();
  const { initialDraft } = session;
  const { localId } = initialDraft;
  const storedAttachments = useDraftState((state) => state.drafts[localId]?.attachments);
  const agreementId = useDraftState((state) => (state.drafts[localId] ?? initialDraft).agreementId);

  // A finalized draft leaves the store while the Editor is still visible behind the share sheet.
  const [attachments, setAttachments] = useState(initialDraft.attachments);
  if (storedAttachments && storedAttachments !== attachments) setAttachments(storedAttachments);

  return (
    <AttachmentsField
      agreementId={agreementId}
      value={attachments}
      onChange={(nextAttachments) => {
        session.autosave({ attachments: nextAttachments });
        manager.syncInBackground(localId);
      }}
      onRetry={() => manager.syncInBackground(localId)}
    />
  );
}

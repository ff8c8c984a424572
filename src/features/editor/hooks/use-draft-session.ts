import { useEffect, useEffectEvent, useMemo, useRef } from "react";

import { getErrorMessage, isRefusal, useCurrentUser, useIsOnline } from "@/api";
import { showToast } from "@/components";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import { isRevision, isWorthKeeping, type LocalDraft } from "@/features/drafts/lib/local-draft";
import { getTermsDetails } from "@/features/drafts/lib/terms-details";
import { useTranslation } from "@/i18n";

import { isBodyGenerated } from "../lib/templates";

/** The Editor's hold on one draft, which reaches the store only once it is worth keeping. */
export type DraftSession = {
  initialDraft: LocalDraft;
  autosave(changes: Partial<Pick<LocalDraft, "attachments" | "values">>): void;
  /** Stores the draft even if nothing was edited, for an operation that needs it there. */
  storeDraft(): LocalDraft;
};

export function useDraftSession(initialDraft: LocalDraft): DraftSession {
  const { t } = useTranslation();
  const author = useCurrentUser();
  const isOnline = useIsOnline();
  const manager = useDraftManager();
  const { store } = manager;
  const { localId } = initialDraft;
  const progress = useRef({ draft: initialDraft, isEdited: false, wasStored: false });

  // Closing is the one path shared by Save draft, the close button, a swipe and Android's back.
  const closeDraft = useEffectEvent(() => {
    const draft = store.get(localId);
    if (!draft) return;
    if (!isWorthKeeping(draft, author)) return void manager.discard(localId);

    if (progress.current.isEdited && !store.state.getState().hasWriteFailed) {
      const draftMessage = t(isOnline ? "editor.saved" : "editor.savedOffline");
      showToast(isRevision(draft) ? t("editor.revision.kept") : draftMessage);
    }
    manager.sync(localId).catch((error: unknown) => {
      if (isRefusal(error)) showToast(getErrorMessage(t, error), "error");
    });
  });

  useEffect(() => {
    progress.current.wasStored = store.get(localId) !== undefined;
    store.state.setState({ openLocalId: localId });
    return () => {
      store.state.setState({ openLocalId: null });
      closeDraft();
    };
  }, [store, localId]);

  return useMemo(() => {
    function putDraft(draft: LocalDraft): void {
      // A late event, such as a blur, must not bring back a draft that was finalized or deleted.
      if (progress.current.wasStored && !store.get(localId)) return;
      progress.current.wasStored = true;
      store.put(draft);
    }

    return {
      initialDraft,

      autosave(changes) {
        const storedDraft = store.get(localId);
        const editedAt = new Date().toISOString();
        const draft = { ...(storedDraft ?? progress.current.draft), ...changes, editedAt };
        if (isBodyGenerated(draft.values)) draft.textBasis = getTermsDetails(draft.values);
        progress.current = { ...progress.current, draft, isEdited: true };
        if (storedDraft || isWorthKeeping(draft, author)) putDraft(draft);
      },

      storeDraft() {
        const draft = store.get(localId) ?? progress.current.draft;
        putDraft(draft);
        return draft;
      },
    };
  }, [author, initialDraft, localId, store]);
}

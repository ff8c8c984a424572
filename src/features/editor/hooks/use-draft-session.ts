import { useEffect, useEffectEvent, useMemo, useRef } from "react";

import { getErrorMessage, isRefusal, useCurrentUser, useIsOnline } from "@/api";
import { showToast } from "@/components";
import { useDraftManager } from "@/features/drafts/hooks/use-draft-manager";
import { isRevision, shouldStoreDraft, type LocalDraft } from "@/features/drafts/lib/local-draft";
import { useTranslation } from "@/i18n";

import { getNextTextBasis } from "../lib/outdated-details";

/** The draft that an Editor has open. It is stored only once it has content. */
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
  const editState = useRef({ draft: initialDraft, isEdited: false, wasStored: false });

  // Closing is the one path shared by Save draft, the close button, a swipe and Android's back.
  const closeDraft = useEffectEvent(() => {
    const draft = store.get(localId);
    if (!draft) return;
    if (!shouldStoreDraft(draft, author)) return void manager.discard(localId);

    if (editState.current.isEdited && !store.state.getState().hasWriteFailed) {
      const draftMessage = t(isOnline ? "editor.saved" : "editor.savedOffline");
      showToast(isRevision(draft) ? t("editor.revision.kept") : draftMessage);
    }
    manager.sync(localId).catch((error: unknown) => {
      if (isRefusal(error)) showToast(getErrorMessage(t, error), "error");
    });
  });

  useEffect(() => {
    editState.current.wasStored = store.get(localId) !== undefined;
    store.state.setState({ openLocalId: localId });
    return () => {
      store.state.setState({ openLocalId: null });
      closeDraft();
    };
  }, [store, localId]);

  return useMemo(() => {
    function putDraft(draft: LocalDraft): void {
      // A late event, such as a blur, must not bring back a draft that was finalized or deleted.
      if (editState.current.wasStored && !store.get(localId)) return;
      editState.current.wasStored = true;
      store.put(draft);
    }

    return {
      initialDraft,

      autosave(changes) {
        const storedDraft = store.get(localId);
        const editedAt = new Date().toISOString();
        const previousDraft = storedDraft ?? editState.current.draft;
        const draft = { ...previousDraft, ...changes, editedAt };
        draft.textBasis = getNextTextBasis(draft, previousDraft.values);
        editState.current = { ...editState.current, draft, isEdited: true };
        if (storedDraft || shouldStoreDraft(draft, author)) putDraft(draft);
      },

      storeDraft() {
        const draft = store.get(localId) ?? editState.current.draft;
        putDraft(draft);
        return draft;
      },
    };
  }, [author, initialDraft, localId, store]);
}

import { onlineManager } from "@tanstack/react-query";

import { isRefusal, subscribeToResume, type AccountData, type Api } from "@/api";
import { deleteDeviceCopies } from "@/features/attachments/lib/draft-attachment";
import type { FileStorage } from "@/services";

import { detachDraft } from "./detach-draft";
import { deleteDraft, submitDraft } from "./draft-commands";
import { removeLocalDraft, type Agreement, type DraftContext } from "./draft-context";
import { createDraftStore, type DraftStore } from "./draft-store";
import { isSynced, type LocalDraft } from "./local-draft";
import { pushDraft } from "./push-draft";

const FIRST_RETRY_DELAY_MS = 5_000;
const MAX_RETRY_DELAY_MS = 300_000;
/** Synced drafts are kept only so that they open offline and keep following their template. */
const MAX_SYNCED_DRAFT_COUNT = 30;

export type DraftManager = Required<AccountData> & {
  store: DraftStore;
  /** Syncs now, on reconnection and on foreground, until the returned function is called. */
  start(): () => void;
  sync(localId: string): Promise<void>;
  /** A failure leaves the draft marked as not synced, and is retried unless it is a refusal. */
  syncInBackground(localId: string): void;
  submit(draft: LocalDraft, signal: AbortSignal): Promise<Agreement>;
  convertToNewDraft(localId: string): Promise<void>;
  discard(localId: string): Promise<void>;
  deleteDraft(agreementId: string): Promise<void>;
};

export function createDraftManager(api: Api, files: FileStorage, accountId: string): DraftManager {
  const store = createDraftStore(accountId);
  const queuesById = new Map<string, Promise<unknown>>();
  let isStarted = false;
  let retryTimer: ReturnType<typeof setTimeout> | undefined;
  let retryDelayMs = FIRST_RETRY_DELAY_MS;

  const context: DraftContext = {
    api,
    files,
    store,
    isActive: () => isStarted && api.sessionStore.getState().session?.user.id === accountId,
  };

  /** Operations on one draft run in order, since each builds on the previous lock version. */
  function enqueue<Result>(localId: string, operation: () => Promise<Result>): Promise<Result> {
    const result = (queuesById.get(localId) ?? Promise.resolve()).then(operation, operation);
    queuesById.set(localId, result);
    return result;
  }

  async function sync(localId: string): Promise<void> {
    try {
      await enqueue(localId, async () => store.get(localId) && pushDraft(context, localId));
    } catch (error) {
      if (!isRefusal(error)) scheduleRetry();
      throw error;
    }
  }

  function syncInBackground(localId: string): void {
    if (onlineManager.isOnline()) sync(localId).catch(() => undefined);
  }

  // The device can be online while the server is unreachable, and no event marks its return.
  function scheduleRetry(): void {
    if (retryTimer !== undefined || !context.isActive()) return;
    retryTimer = setTimeout(() => {
      retryTimer = undefined;
      retryDelayMs = Math.min(retryDelayMs * 2, MAX_RETRY_DELAY_MS);
      syncAll();
    }, retryDelayMs);
  }

  function syncAll(): void {
    store.load().then(() => {
      const unsyncedDrafts = store.list().filter((draft) => !isSynced(draft));
      if (unsyncedDrafts.length === 0) retryDelayMs = FIRST_RETRY_DELAY_MS;
      for (const { localId } of unsyncedDrafts) syncInBackground(localId);
      pruneSyncedDrafts();
    }, scheduleRetry);
  }

  function pruneSyncedDrafts(): void {
    const { openLocalId } = store.state.getState();
    const syncedDrafts = store
      .list()
      .filter((draft) => draft.localId !== openLocalId && isSynced(draft))
      .sort((first, second) => second.syncedAtMs - first.syncedAtMs);
    for (const { localId } of syncedDrafts.slice(MAX_SYNCED_DRAFT_COUNT)) store.remove(localId);
  }

  return {
    store,
    sync,
    syncInBackground,
    submit: (draft, signal) => enqueue(draft.localId, () => submitDraft(context, draft, signal)),
    convertToNewDraft: (localId) =>
      enqueue(localId, () => detachDraft(context, localId, { isConflictCopy: false })),
    discard: (localId) => removeLocalDraft(context, localId),

    async deleteDraft(agreementId) {
      await store.load();
      const localId = store.find(agreementId)?.localId ?? agreementId;
      // A sync that is queued ahead may move the draft to a new agreement id.
      await enqueue(localId, () =>
        deleteDraft(context, store.get(localId)?.agreementId ?? agreementId),
      );
    },

    start() {
      isStarted = true;
      syncAll();
      const unsubscribe = subscribeToResume(syncAll);
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        retryTimer = undefined;
        unsubscribe();
      };
    },

    async countUnsyncedDrafts() {
      await store.load();
      return store.list().filter((draft) => !isSynced(draft)).length;
    },

    async clear() {
      await store.load();
      const attachments = store.list().flatMap((draft) => draft.attachments);
      await store.clear();
      await deleteDeviceCopies(files, attachments);
    },
  };
}

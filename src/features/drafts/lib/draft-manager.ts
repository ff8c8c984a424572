import { focusManager, onlineManager } from "@tanstack/react-query";

import type { AccountData, Api } from "@/api";
import { deleteDeviceCopies } from "@/features/attachments/lib/draft-attachment";
import type { FileStorage } from "@/services";

import { deleteDraft, finalizeDraft, submitRevision } from "./draft-commands";
import { isRefusal, removeLocalDraft, type Agreement, type DraftContext } from "./draft-context";
import { createDraftStore, type DraftStore } from "./draft-store";
import { isSynced } from "./local-draft";
import { detachDraft, pushDraft } from "./push-draft";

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
  finalize(localId: string): Promise<Agreement>;
  submitRevision(localId: string): Promise<Agreement>;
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
  function enqueue<Result>(
    localId: string,
    operation: (context: DraftContext, localId: string) => Promise<Result>,
  ): Promise<Result> {
    const run = (): Promise<Result> => operation(context, localId);
    const result = (queuesById.get(localId) ?? Promise.resolve()).then(run, run);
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
    finalize: (localId) => enqueue(localId, finalizeDraft),
    submitRevision: (localId) => enqueue(localId, submitRevision),
    convertToNewDraft: (localId) => enqueue(localId, detachDraft),
    discard: (localId) => removeLocalDraft(context, localId),

    async deleteDraft(agreementId) {
      await store.load();
      const localId = store.find(agreementId, "draft")?.localId ?? agreementId;
      // A sync that is queued ahead may move the draft to a new agreement id.
      await enqueue(localId, () =>
        deleteDraft(context, store.get(localId)?.agreementId ?? agreementId),
      );
    },

    start() {
      isStarted = true;
      syncAll();
      const subscriptions = [onlineManager, focusManager].map((manager) =>
        manager.subscribe((isAvailable) => isAvailable && syncAll()),
      );
      return () => {
        isStarted = false;
        clearTimeout(retryTimer);
        retryTimer = undefined;
        for (const unsubscribe of subscriptions) unsubscribe();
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

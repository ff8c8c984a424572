import AsyncStorage from "@react-native-async-storage/async-storage";
import { createStore, type StoreApi } from "zustand";

import { listStorageKeys } from "@/lib/storage-keys";

import { isRevision, localDraftSchema, type LocalDraft } from "./local-draft";

export type DraftState = {
  /** Keyed by `localId`. */
  drafts: Record<string, LocalDraft>;
  /** The draft that the Editor shows. */
  openLocalId: string | null;
  /** True while the latest edits are only in memory. */
  hasWriteFailed: boolean;
};

/** One account's drafts. Changes apply in memory at once and are written behind. */
export type DraftStore = {
  state: StoreApi<DraftState>;
  /** Reads the stored drafts on the first call. */
  load(): Promise<void>;
  list(): LocalDraft[];
  get(localId: string): LocalDraft | undefined;
  /** Prefers a revision to a draft that is left over from before finalizing. */
  find(agreementId: string): LocalDraft | undefined;
  put(draft: LocalDraft): void;
  /** Does nothing when the draft has been removed. */
  update(localId: string, getChanges: (draft: LocalDraft) => Partial<LocalDraft>): void;
  remove(localId: string): void;
  /** Resolves to whether every change so far is stored. */
  flush(): Promise<boolean>;
  clear(): Promise<void>;
};

export function createDraftStore(accountId: string): DraftStore {
  const keyPrefix = `draft:${accountId}:`;
  const state = createStore<DraftState>(() => ({
    drafts: {},
    openLocalId: null,
    hasWriteFailed: false,
  }));
  const dirtyIds = new Set<string>();
  let loadPromise: Promise<void> | undefined;
  let lastWrite = Promise.resolve(true);

  const list = (): LocalDraft[] => Object.values(state.getState().drafts);
  const get = (localId: string): LocalDraft | undefined => state.getState().drafts[localId];

  async function readDrafts(): Promise<void> {
    const entries = await AsyncStorage.multiGet(await listStorageKeys(keyPrefix));
    const drafts = entries.flatMap(([key, json]) => parseDraft(key, json) ?? []);
    const stored = Object.fromEntries(drafts.map((draft) => [draft.localId, draft]));
    state.setState((current) => ({ drafts: { ...stored, ...current.drafts } }));
  }

  // Writes run one at a time and take the latest value, so a burst of keystrokes coalesces.
  async function writeDirtyDrafts(): Promise<boolean> {
    let hasWriteFailed = false;
    for (const localId of [...dirtyIds]) {
      dirtyIds.delete(localId);
      const draft = get(localId);
      try {
        if (draft) await AsyncStorage.setItem(keyPrefix + localId, JSON.stringify(draft));
        else await AsyncStorage.removeItem(keyPrefix + localId);
      } catch {
        dirtyIds.add(localId);
        hasWriteFailed = true;
      }
    }
    if (hasWriteFailed !== state.getState().hasWriteFailed) state.setState({ hasWriteFailed });
    return !hasWriteFailed;
  }

  function flush(): Promise<boolean> {
    lastWrite = lastWrite.then(writeDirtyDrafts);
    return lastWrite;
  }

  function commit(localId: string, drafts: DraftState["drafts"]): void {
    state.setState({ drafts });
    dirtyIds.add(localId);
    void flush();
  }

  function put(draft: LocalDraft): void {
    commit(draft.localId, { ...state.getState().drafts, [draft.localId]: draft });
  }

  return {
    state,
    list,
    get,
    put,
    flush,

    load() {
      loadPromise ??= readDrafts().catch((error: unknown) => {
        loadPromise = undefined;
        throw error;
      });
      return loadPromise;
    },

    find(agreementId) {
      const matches = list().filter((draft) => draft.agreementId === agreementId);
      return matches.find(isRevision) ?? matches[0];
    },

    update(localId, getChanges) {
      const draft = get(localId);
      if (draft) put({ ...draft, ...getChanges(draft) });
    },

    remove(localId) {
      const { [localId]: removedDraft, ...drafts } = state.getState().drafts;
      if (removedDraft) commit(localId, drafts);
    },

    async clear() {
      state.setState({ drafts: {} });
      await flush();
      await AsyncStorage.multiRemove(await listStorageKeys(keyPrefix));
    },
  };
}

// An unreadable entry stays in storage, where a later release may be able to read it.
function parseDraft(key: string, json: string | null): LocalDraft | null {
  try {
    return localDraftSchema.parse(JSON.parse(json ?? ""));
  } catch (error) {
    console.warn(`Stored draft "${key}" is unreadable`, error);
    return null;
  }
}

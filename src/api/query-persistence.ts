import {
  experimental_createQueryPersister as createQueryPersister,
  type PersistedQuery,
} from "@tanstack/query-persist-client-core";
import type { InfiniteData, QueryCacheNotifyEvent, QueryClient } from "@tanstack/react-query";

import { toApiError } from "./api-error";
import { createCappedStorage } from "./capped-storage";

// Android gives AsyncStorage 6 MB in all. Even at three bytes per code unit, half stays free
// for drafts.
const STORAGE_LIMITS = { maxEntryLength: 200_000, maxTotalLength: 1_000_000 };
const MAX_PERSISTED_PAGE_COUNT = 3;
/** Change it when a cached response's shape changes incompatibly. */
const CACHE_FORMAT_VERSION = "1";

export type QueryPersistence = {
  /** Resolves when the stored queries are in the query client. */
  restored: Promise<void>;
  stop(): void;
  /** Stops, then deletes the stored queries. */
  erase(): Promise<void>;
};

/** Stores each successful query under its own key, unless it has `meta: { persist: false }`. */
export function persistQueries(queryClient: QueryClient, accountId: string): QueryPersistence {
  const prefix = `query-cache:${accountId}`;
  const storage = createCappedStorage(prefix, STORAGE_LIMITS);
  const persister = createQueryPersister({
    storage,
    prefix,
    buster: CACHE_FORMAT_VERSION,
    maxAge: Infinity,
    serialize: serializeQuery,
  });

  async function storeChange(event: QueryCacheNotifyEvent): Promise<void> {
    const { query } = event;
    const action = event.type === "updated" ? event.action : undefined;
    const isNotFound = action?.type === "error" && toApiError(action.error).status === 404;
    if (event.type === "removed" || isNotFound) {
      await storage.removeItem(`${prefix}-${query.queryHash}`);
    } else if (action?.type === "success" && query.meta?.persist !== false) {
      // Only a restored query arrives with its own timestamp, and it is stored already.
      if (action.dataUpdatedAt === undefined) await persister.persistQuery(query);
    }
  }

  const stop = queryClient.getQueryCache().subscribe((event) => {
    storeChange(event).catch(reportCacheFailure);
  });

  return {
    restored: persister.restoreQueries(queryClient).catch(reportCacheFailure),
    stop,
    erase() {
      stop();
      return persister.removeQueries().catch(reportCacheFailure);
    },
  };
}

function serializeQuery(query: PersistedQuery): string {
  const { data } = query.state;
  if (!isInfiniteData(data)) return JSON.stringify(query);
  const firstPages = {
    pages: data.pages.slice(0, MAX_PERSISTED_PAGE_COUNT),
    pageParams: data.pageParams.slice(0, MAX_PERSISTED_PAGE_COUNT),
  };
  return JSON.stringify({ ...query, state: { ...query.state, data: firstPages } });
}

function isInfiniteData(data: unknown): data is InfiniteData<unknown> {
  return typeof data === "object" && data !== null && "pageParams" in data;
}

// The cache only saves a request, so its failure must not fail the caller.
function reportCacheFailure(error: unknown): void {
  console.warn("Query cache storage failed", error);
}

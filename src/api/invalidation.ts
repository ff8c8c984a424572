import type { QueryClient, QueryKey } from "@tanstack/react-query";

import { queryKeys } from "./query-keys";

/** Refetches whatever shows the agreement. Links are keyed by share token, so all are included. */
export function invalidateAgreement(queryClient: QueryClient, agreementId: string): Promise<void> {
  return invalidateWithCollections(queryClient, queryKeys.agreement(agreementId));
}

/** For when it is not known which agreements changed. */
export function invalidateAllAgreements(queryClient: QueryClient): Promise<void> {
  return invalidateWithCollections(queryClient, queryKeys.agreements);
}

async function invalidateWithCollections(
  queryClient: QueryClient,
  queryKey: QueryKey,
): Promise<void> {
  const prefixes = [queryKey, queryKeys.collections, queryKeys.links];
  await Promise.all(prefixes.map((prefix) => invalidatePrefix(queryClient, prefix)));
}

async function invalidatePrefix(queryClient: QueryClient, queryKey: QueryKey): Promise<void> {
  const loadingQueries = queryClient
    .getQueryCache()
    .findAll({ queryKey, fetchStatus: "fetching" })
    .filter(({ state }) => state.data === undefined);
  await queryClient.invalidateQueries({ queryKey });
  // An invalidation restarts a refetch but only awaits a first fetch, which may predate the change.
  await queryClient.invalidateQueries({ predicate: (query) => loadingQueries.includes(query) });
}

import type { QueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { getCachedItems, queryKeys, useApi, usePagedQuery, type PagedQuery } from "@/api";
import { useLocalDrafts } from "@/features/drafts";

import { mergeDrafts, type ListItem, type Scope } from "../lib/list-item";
import { matchesQuery } from "../lib/match-query";

export type AgreementList = { scope: Scope; query: PagedQuery<ListItem>; items: ListItem[] };

/** With `searchQuery`, lists only its matches, from the cached list if the search fails. */
export function useAgreementList(scope: Scope, searchQuery?: string): AgreementList {
  const { queryClient } = useApi();
  const isSearch = searchQuery !== undefined;
  const query = usePagedQuery<ListItem>({
    queryKey: isSearch ? queryKeys.search(scope, searchQuery) : queryKeys.list(scope),
    path: "/agreements",
    params: { scope, query: searchQuery },
    isTransient: isSearch,
  });
  const localDrafts = useLocalDrafts(query.dataUpdatedAt);

  const items = useMemo(() => {
    const serverItems =
      searchQuery !== undefined && query.isLoadingError
        ? searchCachedList(queryClient, scope, searchQuery)
        : (query.data ?? []);
    if (scope !== "drafts") return serverItems;
    const matches = localDrafts.filter(({ searchText }) =>
      matchesQuery(searchText, searchQuery ?? ""),
    );
    return mergeDrafts(matches, serverItems);
  }, [queryClient, scope, searchQuery, localDrafts, query.data, query.isLoadingError]);

  return { scope, query, items };
}

/** A list row holds no terms, so only its title and name can match. */
function searchCachedList(queryClient: QueryClient, scope: Scope, searchQuery: string): ListItem[] {
  return getCachedItems<ListItem>(queryClient, queryKeys.list(scope)).filter(
    ({ title, counterpartyName }) =>
      matchesQuery(`${title} ${counterpartyName ?? ""}`, searchQuery),
  );
}

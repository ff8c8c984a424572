import { useMemo } from "react";

import { queryKeys, usePagedQuery, type PagedQuery } from "@/api";
import { useLocalDrafts } from "@/features/drafts";

import { mergeDrafts, type ListItem, type Scope } from "../lib/list-item";
import { matchesQuery } from "../lib/match-query";

export type AgreementList = { scope: Scope; query: PagedQuery<ListItem>; items: ListItem[] };

/** With `searchQuery`, lists only its matches. */
export function useAgreementList(scope: Scope, searchQuery?: string): AgreementList {
  const isSearch = searchQuery !== undefined;
  const query = usePagedQuery<ListItem>({
    queryKey: isSearch ? queryKeys.search(scope, searchQuery) : queryKeys.list(scope),
    path: "/agreements",
    params: { scope, query: searchQuery },
    isTransient: isSearch,
  });
  const localDrafts = useLocalDrafts(query.dataUpdatedAt);

  const items = useMemo(() => {
    if (scope !== "drafts") return query.data ?? [];
    const matches = localDrafts.filter(({ searchText }) =>
      matchesQuery(searchText, searchQuery ?? ""),
    );
    return mergeDrafts(matches, query.data);
  }, [scope, searchQuery, localDrafts, query.data]);

  return { scope, query, items };
}

import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryClient,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";

import { useApiClient } from "./api-context";

const TRANSIENT_OPTIONS = {
  meta: { persist: false },
  gcTime: 60_000,
  placeholderData: keepPreviousData,
};

type Page<Item> = { items: Item[]; nextCursor?: string | null };

type PagedQueryOptions = {
  queryKey: QueryKey;
  path: string;
  params?: Record<string, string | undefined>;
  /** For results that follow typing: they are not stored, and stay until the next ones arrive. */
  isTransient?: boolean;
};

/** `data` holds the items of every loaded page. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Item[]>;

/** Reads a route that responds with `items` and `nextCursor`. */
export function usePagedQuery<Item>({
  queryKey,
  path,
  params,
  isTransient,
}: PagedQueryOptions): PagedQuery<Item> {
  const client = useApiClient();
  return useInfiniteQuery({
    queryKey,
    queryFn: async ({ pageParam: cursor, signal }) =>
      (await client.get<Page<Item>>(path, { params: { ...params, cursor }, signal })).data,
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Item>,
    ...(isTransient && TRANSIENT_OPTIONS),
  });
}

/** Returns the items of the pages that the cache holds under `queryKey`, without fetching. */
export function getCachedItems<Item>(queryClient: QueryClient, queryKey: QueryKey): Item[] {
  const data = queryClient.getQueryData<InfiniteData<Page<Item>>>(queryKey);
  return data ? flattenPages(data) : [];
}

function flattenPages<Item>({ pages }: { pages: Page<Item>[] }): Item[] {
  return pages.flatMap(({ items }) => items);
}

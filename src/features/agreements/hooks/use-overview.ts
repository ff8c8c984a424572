import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys, useApiClient, type Schemas } from "@/api";

export function useOverview(): UseQueryResult<Schemas["Overview"]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.overview,
    queryFn: async ({ signal }) =>
      (await client.get<Schemas["Overview"]>("/overview", { signal })).data,
  });
}

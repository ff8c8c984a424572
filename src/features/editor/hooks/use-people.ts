import { useQuery } from "@tanstack/react-query";

import { queryKeys, useApiClient, type Schemas } from "@/api";

/** People from earlier agreements, most recent first. A failure only means no suggestions. */
export function usePeople(): Schemas["Person"][] {
  const client = useApiClient();
  const { data } = useQuery({
    queryKey: queryKeys.people,
    queryFn: async ({ signal }) =>
      (await client.get<Schemas["PersonList"]>("/people", { signal })).data,
  });
  return data?.items ?? [];
}

import { useQuery, type UseQueryResult } from "@tanstack/react-query";

import { queryKeys, useApiClient, type Schemas } from "@/api";

export function useAgreement(agreementId: string): UseQueryResult<Schemas["Agreement"]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.agreement(agreementId),
    queryFn: async ({ signal }) =>
      (await client.get(`/agreements/${agreementId}`, { signal })).data,
  });
}

export function useAgreementVersion(
  agreementId: string,
  version: number,
): UseQueryResult<Schemas["AgreementVersion"]> {
  const client = useApiClient();
  return useQuery({
    queryKey: queryKeys.version(agreementId, version),
    queryFn: async ({ signal }) =>
      (await client.get(`/agreements/${agreementId}/versions/${version}`, { signal })).data,
  });
}

import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import type { AxiosRequestConfig } from "axios";

import { playHaptic } from "@/lib/haptics";

import { useApi } from "./api-context";
import { invalidateAgreement } from "./invalidation";
import { queryKeys } from "./query-keys";
import type { Schemas } from "./types";

type Agreement = Schemas["Agreement"];

type AgreementMutationOptions<Variables> = {
  /** The `url` is relative to the agreement's own. */
  buildRequest(variables: Variables): AxiosRequestConfig;
  onSuccess(variables: Variables): void;
  onError?(error: Error): void;
};

export type AgreementMutation<Variables> = UseMutationResult<Agreement, Error, Variables>;

/** Sends a write whose response is the agreement, and updates every query that shows it. */
export function useAgreementMutation<Variables>(
  agreementId: string,
  { buildRequest, onSuccess, onError }: AgreementMutationOptions<Variables>,
): AgreementMutation<Variables> {
  const { client, queryClient } = useApi();

  return useMutation({
    async mutationFn(variables) {
      const request = buildRequest(variables);
      const url = `/agreements/${agreementId}${request.url}`;
      return (await client.request<Agreement>({ ...request, url })).data;
    },
    onSuccess(agreement, variables) {
      queryClient.setQueryData(queryKeys.agreement(agreementId), agreement);
      onSuccess(variables);
    },
    onError(error) {
      playHaptic("error");
      onError?.(error);
    },
    // A failure can mean that the agreement changed elsewhere, or that only the response was lost.
    onSettled: () => void invalidateAgreement(queryClient, agreementId),
  });
}

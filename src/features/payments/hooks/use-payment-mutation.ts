import { useMutation, useQueryClient, type UseMutationResult } from "@tanstack/react-query";
import type { AxiosRequestConfig } from "axios";

import { getErrorMessage, invalidateAgreement, queryKeys, useApiClient, type Schemas } from "@/api";
import { showToast } from "@/components";
import { useTranslation, type TranslationKey } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

type Agreement = Schemas["Agreement"];

type PaymentMutationOptions<Variables> = {
  /** The `url` is relative to the agreement's own. */
  buildRequest(variables: Variables): AxiosRequestConfig;
  getSuccessKey(variables: Variables): TranslationKey;
  /** Set it when the caller shows the error itself. */
  isErrorInline?: boolean;
};

export type PaymentMutation<Variables> = UseMutationResult<Agreement, Error, Variables>;

/** The cache update, haptic and toast that every payment write shares. */
export function usePaymentMutation<Variables>(
  agreementId: string,
  { buildRequest, getSuccessKey, isErrorInline }: PaymentMutationOptions<Variables>,
): PaymentMutation<Variables> {
  const { t } = useTranslation();
  const client = useApiClient();
  const queryClient = useQueryClient();

  return useMutation({
    async mutationFn(variables) {
      const request = buildRequest(variables);
      const url = `/agreements/${agreementId}${request.url}`;
      return (await client.request<Agreement>({ ...request, url })).data;
    },
    onSuccess(agreement, variables) {
      queryClient.setQueryData(queryKeys.agreement(agreementId), agreement);
      playHaptic("success");
      showToast(t(getSuccessKey(variables)), "success");
    },
    onError(error) {
      playHaptic("error");
      if (!isErrorInline) showToast(getErrorMessage(t, error), "error");
    },
    // A failure can mean that the payment changed elsewhere, or that only the response was lost.
    onSettled: () => void invalidateAgreement(queryClient, agreementId),
  });
}

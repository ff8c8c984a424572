import type { AxiosRequestConfig } from "axios";

import { getErrorMessage, useAgreementMutation, type AgreementMutation } from "@/api";
import { showToast } from "@/components";
import { useTranslation, type TranslationKey } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

type PaymentMutationOptions<Variables> = {
  /** The `url` is relative to the agreement's own. */
  buildRequest(variables: Variables): AxiosRequestConfig;
  getSuccessKey(variables: Variables): TranslationKey;
  /** Set it when the caller shows the error itself. */
  isErrorInline?: boolean;
};

/** Adds the haptic and the toasts that every payment write shares. */
export function usePaymentMutation<Variables>(
  agreementId: string,
  { buildRequest, getSuccessKey, isErrorInline }: PaymentMutationOptions<Variables>,
): AgreementMutation<Variables> {
  const { t } = useTranslation();

  return useAgreementMutation(agreementId, {
    buildRequest,
    onSuccess(variables) {
      playHaptic("success");
      showToast(t(getSuccessKey(variables)), "success");
    },
    onError(error) {
      if (!isErrorInline) showToast(getErrorMessage(t, error), "error");
    },
  });
}

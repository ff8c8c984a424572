import type { Schemas } from "@/api";
import { useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";
import { useServices } from "@/services";

import { usePaymentMutation } from "./use-payment-mutation";

type PaymentStatus = Schemas["PaymentStatus"];

export type ReviewAction = { status: PaymentStatus; label: string; isLoading: boolean };

type PaymentReview = {
  /** One for each of the payment's `nextStatuses`. */
  actions: ReviewAction[];
  isPending: boolean;
  /** Resolves to whether the status was saved. */
  review(status: PaymentStatus): Promise<boolean>;
};

export function useReviewPayment(agreementId: string, payment: Schemas["Payment"]): PaymentReview {
  const { t, locale } = useTranslation();
  const { dialogs } = useServices();
  const mutation = usePaymentMutation<PaymentStatus>(agreementId, {
    buildRequest: (status) => ({
      method: "POST",
      url: `/payments/${payment.id}/review`,
      data: { status },
    }),
    getSuccessKey: (status) => `payments.saved.${status}`,
  });

  function getLabel(status: PaymentStatus): string {
    if (status === "received" || status === "not_received") return t(`payments.review.${status}`);
    return t(payment.status === "claimed" ? "payments.review.withdraw" : "payments.review.voided");
  }

  function confirmVoid(): Promise<boolean> {
    const amount = formatMoneyWithCode(payment.amountMinor, payment.currency, locale);
    return dialogs.confirm({
      title: t("payments.review.voidTitle", { amount }),
      message: t("payments.review.voidMessage"),
      confirmLabel: t("payments.review.voided"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
  }

  return {
    actions: payment.nextStatuses.map((status) => ({
      status,
      label: getLabel(status),
      isLoading: mutation.isPending && mutation.variables === status,
    })),
    isPending: mutation.isPending,
    async review(status) {
      if (status === "voided" && !(await confirmVoid())) return false;
      return mutation.mutateAsync(status).then(
        () => true,
        () => false,
      );
    },
  };
}

import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Banner, showToast, useAnnouncement } from "@/components";
import { PROVIDER_NAMES } from "@/features/payment-methods";
import { useTranslation } from "@/i18n";
import { formatMoneyWithCode } from "@/lib/money";
import { useServices } from "@/services";

type CopiedHandleBannerProps = {
  option: Schemas["PaymentOption"];
  amountMinor: number | undefined;
  currency: string;
};

/** Says what was copied and where to paste it. An `open` option is copied only when it failed. */
export function CopiedHandleBanner({
  option,
  amountMinor,
  currency,
}: CopiedHandleBannerProps): ReactElement {
  const { t, locale } = useTranslation();
  const { externalLinks } = useServices();
  const provider = PROVIDER_NAMES[option.provider];
  const isZelle = option.provider === "zelle";
  const destination = isZelle ? t("payments.pay.bankApp") : provider;
  const hasOpenFailed = option.action === "open";
  const failure = t("payments.pay.openFailed", { provider });

  const title = t("payments.pay.copied", { handle: option.handle });
  const instruction = amountMinor
    ? t("payments.pay.sendAmount", {
        amount: formatMoneyWithCode(amountMinor, currency, locale),
        provider: destination,
      })
    : t("payments.pay.sendAny", { provider: destination });
  const message = hasOpenFailed ? `${failure} ${instruction}` : instruction;
  useAnnouncement(`${title}. ${message}`);

  async function openSite(): Promise<void> {
    if (!(await externalLinks.openUrl(option.webUrl))) showToast(failure, "error");
  }

  if (hasOpenFailed) return <Banner tone="pending" icon="copy" title={title} message={message} />;
  const label = isZelle ? t("payments.pay.findBank") : t("payments.pay.openProvider", { provider });
  return (
    <Banner icon="copy" title={title} message={message} action={{ label, onPress: openSite }} />
  );
}

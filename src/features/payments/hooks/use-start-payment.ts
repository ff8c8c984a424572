import { useMutation, type UseMutationResult } from "@tanstack/react-query";
import { setStringAsync } from "expo-clipboard";

import { ApiError, useApiClient, type Schemas } from "@/api";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

type Agreement = Schemas["Agreement"];
type PaymentOption = Schemas["PaymentOption"];

type PaymentStart = { option: PaymentOption; amountMinor: number | undefined };

type PaymentOutcome = "opened" | "copied";

/** Opens the provider's app, then its site, and otherwise copies the handle. */
export function useStartPayment(
  agreement: Agreement,
): UseMutationResult<PaymentOutcome, Error, PaymentStart> {
  const client = useApiClient();
  const { externalLinks } = useServices();

  async function resolveOption({ option, amountMinor }: PaymentStart): Promise<PaymentOption> {
    if (amountMinor === (agreement.payingMinor ?? undefined)) return option;
    const path =
      agreement.viewerRole === "visitor"
        ? `/links/${agreement.shareToken}`
        : `/agreements/${agreement.id}`;
    const { data } = await client.get<Agreement>(path, { params: { payingMinor: amountMinor } });
    const current = data.paymentOptions.find(({ provider }) => provider === option.provider);
    // A revision can change the payee's handle or the currency while the screen is open.
    if (current?.handle !== option.handle || data.payingCurrency !== agreement.payingCurrency) {
      throw new ApiError({ code: "payment_conflict" });
    }
    return current;
  }

  async function openOption({ appUrl, webUrl }: PaymentOption): Promise<boolean> {
    if (appUrl && (await externalLinks.openUrl(appUrl))) return true;
    return externalLinks.openUrl(webUrl);
  }

  return useMutation({
    async mutationFn(start): Promise<PaymentOutcome> {
      const { action, handle } = start.option;
      if (action === "open" && (await openOption(await resolveOption(start)))) return "opened";
      await setStringAsync(handle);
      return "copied";
    },
    onError: () => playHaptic("error"),
  });
}

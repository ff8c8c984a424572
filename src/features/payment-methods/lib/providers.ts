import type { Schemas } from "@/api";
import constants from "@/api/constants.json";

export type PaymentProvider = Schemas["PaymentProvider"];

/** In display order. */
export const PAYMENT_PROVIDERS: PaymentProvider[] = ["venmo", "paypal", "mercadoPago", "zelle"];

export const PROVIDER_NAMES: Record<PaymentProvider, string> = {
  venmo: "Venmo",
  paypal: "PayPal",
  mercadoPago: "Mercado Pago",
  zelle: "Zelle",
};

export function isCurrencySupported(provider: PaymentProvider, currencyCode: string): boolean {
  return constants.providerCurrencies[provider].includes(currencyCode);
}

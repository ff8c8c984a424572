import { getLocales } from "expo-localization";

import constants from "@/api/constants.json";

export type Currency = {
  code: string;
  /** The number of decimal digits of the minor unit, from ISO 4217. */
  exponent: number;
  /** Empty for a currency that is written with its code alone. */
  symbol: string;
  names: { en: string; es: string };
};

const FALLBACK_CURRENCY_CODE = "USD";

export const CURRENCIES: readonly Currency[] = constants.currencies;

const currenciesByCode = new Map(CURRENCIES.map((currency) => [currency.code, currency]));

/** A code that a newer server knows and this build does not gets the most common exponent. */
export function getCurrency(code: string): Currency {
  return (
    currenciesByCode.get(code) ?? { code, exponent: 2, symbol: "", names: { en: code, es: code } }
  );
}

/** Returns the code of the device region's currency. */
export function getDefaultCurrencyCode(): string {
  const code = getLocales()[0]?.currencyCode;
  return code && currenciesByCode.has(code) ? code : FALLBACK_CURRENCY_CODE;
}

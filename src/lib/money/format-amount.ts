import { getCurrency } from "./currencies";

const NO_BREAK_SPACE = "\u00a0";

// Constructing a formatter crosses into native code on Hermes, and lists format many rows.
const formattersByKey = new Map<string, Intl.NumberFormat>();

function getFormatter(locale: string, options: Intl.NumberFormatOptions): Intl.NumberFormat {
  const key = JSON.stringify([locale, options]);
  const formatter = formattersByKey.get(key) ?? new Intl.NumberFormat(locale, options);
  formattersByKey.set(key, formatter);
  return formatter;
}

/** Formats without a symbol, for the amount field: `1,659.84`. */
export function formatAmount(amountMinor: number, currencyCode: string, locale: string): string {
  // The digits are explicit because CLDR shows none for COP, HUF and IDR, unlike ISO 4217.
  const { exponent } = getCurrency(currencyCode);
  const options = { minimumFractionDigits: exponent, maximumFractionDigits: exponent };
  return getFormatter(locale, options).format(amountMinor / 10 ** exponent);
}

/** Formats with the currency's symbol on the side where `locale` puts it: `$1,659.84`. */
export function formatMoney(amountMinor: number, currencyCode: string, locale: string): string {
  const symbol = getCurrency(currencyCode).symbol || currencyCode;
  const sign = amountMinor < 0 ? "-" : "";
  const amount = formatAmount(Math.abs(amountMinor), currencyCode, locale);
  if (isSymbolTrailing(locale)) return `${sign}${amount}${NO_BREAK_SPACE}${symbol}`;
  return `${sign}${symbol}${/\p{Sc}$/u.test(symbol) ? "" : NO_BREAK_SPACE}${amount}`;
}

/** Adds the code, since many currencies share a symbol: `$1,659.84 USD`. */
export function formatMoneyWithCode(
  amountMinor: number,
  currencyCode: string,
  locale: string,
): string {
  const format = getCurrency(currencyCode).symbol ? formatMoney : formatAmount;
  return `${format(amountMinor, currencyCode, locale)} ${currencyCode}`;
}

// A sample is inspected because Hermes lacks `formatToParts` on iOS.
function isSymbolTrailing(locale: string): boolean {
  return /^\d/.test(getFormatter(locale, { style: "currency", currency: "EUR" }).format(1));
}

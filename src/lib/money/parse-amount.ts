import constants from "@/api/constants.json";

import { getCurrency, type Currency } from "./currencies";

export type AmountError =
  | "empty"
  | "malformed"
  | "negative"
  | "zero"
  | "decimalsNotAllowed"
  | "tooManyDecimals"
  | "tooLarge";

export type ParsedAmount = { ok: true; amountMinor: number } | { ok: false; error: AmountError };

type DigitParts = { integerDigits: string; fractionDigits: string };

// Groups of two occur in the Indian system: 1,00,000.
const GROUPED_INTEGER_PATTERN = /^[1-9]\d{0,2}([., ])(\d{2,3}\1)*\d{3}$/;
const GENERIC_SYMBOL_PATTERN = /^[A-Z]{0,3}\p{Sc}|[A-Z]{0,3}\p{Sc}$/u;

/**
 * Reads a typed or pasted amount into minor units. It takes no locale, because the keypad's
 * decimal key follows the device region and pasted text follows whoever wrote it.
 */
export function parseAmount(
  text: string,
  currencyCode: string,
  { allowZero = false }: { allowZero?: boolean } = {},
): ParsedAmount {
  if (text.trim() === "") return { ok: false, error: "empty" };

  const currency = getCurrency(currencyCode);
  const unsignedText = text.replace(/^(\D*)[-−–]/, "$1");
  const parts = splitDigits(stripCurrency(unsignedText, currency), currency.exponent);
  if (!parts) return { ok: false, error: "malformed" };
  if (unsignedText !== text) return { ok: false, error: "negative" };

  const fractionDigits = parts.fractionDigits.replace(/0+$/, "");
  const { exponent } = currency;
  if (fractionDigits.length > exponent) {
    return { ok: false, error: exponent === 0 ? "decimalsNotAllowed" : "tooManyDecimals" };
  }

  const amountMinor = Number(parts.integerDigits + fractionDigits.padEnd(exponent, "0"));
  if (amountMinor === 0 && !allowZero) return { ok: false, error: "zero" };
  if (amountMinor > getMaxAmountMinor(currencyCode)) return { ok: false, error: "tooLarge" };
  return { ok: true, amountMinor };
}

export function getMaxAmountMinor(currencyCode: string): number {
  return constants.limits.maxAmountMajor * 10 ** getCurrency(currencyCode).exponent;
}

/** Removes only known marks, so that `5k` or `2 x 50` is refused instead of misread. */
function stripCurrency(text: string, { code, symbol }: Currency): string {
  let result = text.toUpperCase().trim();
  for (const mark of [code, GENERIC_SYMBOL_PATTERN, symbol.toUpperCase()]) {
    result = stripAffix(result, mark).trim();
  }
  return result.replace(/[\s'’]/g, " ");
}

function stripAffix(text: string, affix: string | RegExp): string {
  if (affix instanceof RegExp) return text.replace(affix, "");
  if (text.startsWith(affix)) return text.slice(affix.length);
  return text.endsWith(affix) ? text.slice(0, text.length - affix.length) : text;
}

function splitDigits(text: string, exponent: number): DigitParts | null {
  if (!/\d/.test(text)) return null;

  // In `1.500` the three digits are thousands, unless the currency has three decimals.
  const isAmbiguous = /^\d+[.,]\d{3}$/.test(text);
  const wholeDigits = isAmbiguous && exponent >= 3 ? null : readIntegerDigits(text);
  if (wholeDigits !== null) return { integerDigits: wholeDigits, fractionDigits: "" };

  const [, integerText = "", separator, fractionDigits = ""] = /^(.*)([.,])(\d*)$/.exec(text) ?? [];
  if (!separator || integerText.includes(separator)) return null;
  const integerDigits = readIntegerDigits(integerText);
  return integerDigits === null ? null : { integerDigits, fractionDigits };
}

function readIntegerDigits(text: string): string | null {
  const isInteger = /^\d*$/.test(text) || GROUPED_INTEGER_PATTERN.test(text);
  return isInteger ? text.replace(/\D/g, "") : null;
}

import fc from "fast-check";

import { CURRENCIES } from "./currencies";
import { formatAmount, formatMoney, formatMoneyWithCode } from "./format-amount";
import { getMaxAmountMinor, parseAmount } from "./parse-amount";

const SEED = 20270110;

// The app combines its language with the device's region, so any pairing can occur.
const REGIONS = "US GB CA MX AR CO CL PE UY CR BO ES DE FR CH IN ZA BR JP AE".split(" ");
const LOCALES = ["en", "es"].flatMap((language) => [
  language,
  ...REGIONS.map((region) => `${language}-${region}`),
]);

describe("parseAmount", () => {
  it.each([
    ["15,38", "EUR", 1538],
    ["15.38", "EUR", 1538],
    ["$1,659.84", "USD", 165984],
    ["1.659,84", "USD", 165984],
    ["1 659,84", "USD", 165984],
    ["1\u202f659,84\u00a0€", "EUR", 165984],
    ["1’659.84", "CHF", 165984],
    ["US$ 20", "USD", 2000],
    [" 20 usd\n", "USD", 2000],
    ["1,00,000", "INR", 10000000],
    ["1.500", "USD", 150000],
    ["1,500", "USD", 150000],
    ["1.500", "CLP", 1500],
    ["1.500", "KWD", 1500],
    ["1,000,000", "KWD", 1000000000],
    [".5", "USD", 50],
    ["5,", "USD", 500],
    ["10.00", "JPY", 10],
    ["1.15", "USD", 115],
    ["1000000", "USD", 100000000],
  ])("reads %j in %s as %i minor units", (text, currencyCode, amountMinor) => {
    expect(parseAmount(text, currencyCode)).toEqual({ ok: true, amountMinor });
  });

  it.each([
    [" ", "USD", "empty"],
    ["10.5", "JPY", "decimalsNotAllowed"],
    ["0", "USD", "zero"],
    ["0,00", "USD", "zero"],
    ["-5", "USD", "negative"],
    ["-$5", "USD", "negative"],
    ["$−5", "USD", "negative"],
    ["1000000.01", "USD", "tooLarge"],
    ["9".repeat(400), "USD", "tooLarge"],
    ["0.125", "USD", "tooManyDecimals"],
    ["1234.567", "USD", "tooManyDecimals"],
    ["5k", "USD", "malformed"],
    ["1e3", "USD", "malformed"],
    ["10-20", "USD", "malformed"],
    ["10 20", "USD", "malformed"],
    ["1.2.3", "USD", "malformed"],
    ["1,659,84", "USD", "malformed"],
    ["$.", "USD", "malformed"],
  ])("refuses %j in %s as %s", (text, currencyCode, error) => {
    expect(parseAmount(text, currencyCode)).toEqual({ ok: false, error });
  });

  it("accepts zero where it is allowed", () => {
    expect(parseAmount("0", "USD", { allowZero: true })).toEqual({ ok: true, amountMinor: 0 });
  });

  it.each([formatAmount, formatMoney, formatMoneyWithCode])(
    "reads back the output of %p for every currency and locale",
    (format) => {
      for (const { code } of CURRENCIES) {
        const amounts = fc.oneof(
          fc.integer({ min: 1, max: 99_999 }),
          fc.integer({ min: 1, max: getMaxAmountMinor(code) }),
        );
        fc.assert(
          fc.property(amounts, (amountMinor) =>
            LOCALES.every((locale) => {
              const parsed = parseAmount(format(amountMinor, code, locale), code);
              return parsed.ok && parsed.amountMinor === amountMinor;
            }),
          ),
          { seed: SEED, numRuns: 6 },
        );
      }
    },
  );

  it("returns an integer within the limits or an error for any text", () => {
    const texts = fc.string({ unit: fc.constantFrom(..."0123456789.,' -$kE") });
    fc.assert(
      fc.property(texts, fc.constantFrom("USD", "JPY", "KWD"), (text, code) => {
        const parsed = parseAmount(text, code);
        if (!parsed.ok) return true;
        const { amountMinor } = parsed;
        return (
          Number.isInteger(amountMinor) && amountMinor > 0 && amountMinor <= getMaxAmountMinor(code)
        );
      }),
      { seed: SEED, numRuns: 2000 },
    );
  });
});

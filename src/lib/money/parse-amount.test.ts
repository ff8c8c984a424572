import fc from "fast-check";

import amountCases from "@test/fixtures/input-rules/amounts.json";

import { CURRENCIES } from "./currencies";
import { formatAmount, formatMoney, formatMoneyWithCode } from "./format-amount";
import { getMaxAmountMinor, parseAmount, type AmountError } from "./parse-amount";

const SEED = 20270110;

// The app combines its language with the device's region, so any pairing can occur.
const REGIONS = "US GB CA MX AR CO CL PE UY CR BO ES DE FR CH IN ZA BR JP AE".split(" ");
const LOCALES = ["en", "es"].flatMap((language) => [
  language,
  ...REGIONS.map((region) => `${language}-${region}`),
]);

// The server's tests read the same cases, which name each refusal by the server's code.
const SERVER_ERROR_CODES: Record<AmountError, string> = {
  empty: "required",
  malformed: "invalid",
  negative: "amount_negative",
  zero: "amount_zero",
  decimalsNotAllowed: "amount_too_precise",
  tooManyDecimals: "amount_too_precise",
  tooLarge: "amount_too_large",
};

describe("parseAmount", () => {
  test.each(amountCases)(
    "reads $text in $currency as $expected",
    ({ text, currency, expected }) => {
      const parsed = parseAmount(text, currency);

      expect(parsed.ok ? parsed.amountMinor : SERVER_ERROR_CODES[parsed.error]).toBe(expected);
    },
  );

  test.each([
    ["JPY", "decimalsNotAllowed"],
    ["USD", "tooManyDecimals"],
  ])("refuses excess decimals in %s as %s", (currencyCode, error) => {
    expect(parseAmount("0.125", currencyCode)).toEqual({ ok: false, error });
  });

  test("accepts zero where it is allowed", () => {
    expect(parseAmount("0", "USD", { allowZero: true })).toEqual({ ok: true, amountMinor: 0 });
  });

  test.each([formatAmount, formatMoney, formatMoneyWithCode])(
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

  test("returns an integer within the limits or an error for any text", () => {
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

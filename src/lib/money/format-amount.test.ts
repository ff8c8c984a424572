import { formatAmount, formatMoney, formatMoneyWithCode } from "./format-amount";

describe("formatAmount", () => {
  test.each([
    [123450, "USD", "en-US", "1,234.50"],
    [123450, "MXN", "es-MX", "1,234.50"],
    [123450, "ARS", "es-AR", "1.234,50"],
    [123450, "COP", "es-CO", "1.234,50"],
    [1500, "JPY", "en-US", "1,500"],
    [1500, "KWD", "en-US", "1.500"],
  ])("formats %i %s in %s as %s", (amountMinor, currencyCode, locale, expected) => {
    expect(formatAmount(amountMinor, currencyCode, locale)).toBe(expected);
  });
});

describe("formatMoney", () => {
  test("puts the symbol first in American English", () => {
    expect(formatMoney(75000, "USD", "en-US")).toBe("$750.00");
  });

  test("puts the symbol last in Spain", () => {
    expect(formatMoney(75000, "EUR", "es-ES")).toBe("750,00\u00a0€");
  });

  test("puts the sign before the symbol", () => {
    expect(formatMoney(-500, "USD", "en-US")).toBe("-$5.00");
  });

  test("shows the code of a currency that it does not know", () => {
    expect(formatMoney(500, "ZZZ", "en-US")).toBe("ZZZ\u00a05.00");
  });
});

describe("formatMoneyWithCode", () => {
  test("names the currency after the amount", () => {
    expect(formatMoneyWithCode(75000, "USD", "en-US")).toBe("$750.00 USD");
  });

  test("names a currency without a symbol once", () => {
    expect(formatMoneyWithCode(500, "CHF", "en-US")).toBe("5.00 CHF");
  });
});

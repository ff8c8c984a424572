import { getLocales } from "expo-localization";

import { getDefaultCurrencyCode } from "./currencies";

jest.mock("expo-localization", () => ({ getLocales: jest.fn(() => [{ languageTag: "en-US" }]) }));

describe("getDefaultCurrencyCode", () => {
  test.each([
    ["MXN", "MXN"],
    ["XAU", "USD"],
    [null, "USD"],
  ])("maps the region's currency %s to %s", (currencyCode, expected) => {
    jest.mocked(getLocales).mockReturnValueOnce([{ ...getLocales()[0], currencyCode }]);

    expect(getDefaultCurrencyCode()).toBe(expected);
  });
});

import fc from "fast-check";

import { canonicalizeHandle } from "./handle-formats";
import { PAYMENT_PROVIDERS } from "./providers";

test.each([
  ["venmo", " @sam-k ", "sam-k"],
  ["venmo", "https://venmo.com/u/sam-k", "sam-k"],
  ["venmo", "account.venmo.com/u/sam-k/?txn=pay", "sam-k"],
  ["paypal", "paypal.me/samk", "samk"],
  ["paypal", "https://www.paypal.com/paypalme/samk/25USD", "samk"],
  ["paypal", "Sam@Example.com", "sam@example.com"],
  ["mercadoPago", "mpago.la/2aBc", "https://mpago.la/2aBc"],
  ["mercadoPago", "ana.nunez.mp", "ana.nunez.mp"],
  ["mercadoPago", "0000003100 010000000001", "0000003100010000000001"],
  ["mercadoPago", "032 180 00011835971 9", "032180000118359719"],
  ["zelle", "+1 (415) 555-0134", "415-555-0134"],
  ["zelle", "Sam@Example.com", "sam@example.com"],
] as const)("%s handle %j becomes %j", (provider, text, expected) => {
  expect(canonicalizeHandle(provider, text)).toBe(expected);
});

test.each([
  ["venmo", "samk"],
  ["venmo", "sam-k&amount=999"],
  ["venmo", "https://example.com/u/sam-k"],
  ["paypal", "sam-k"],
  ["paypal", "a23456789012345678901"],
  ["mercadoPago", "ana"],
  ["mercadoPago", "https://mpago.la.example.com/x"],
  ["mercadoPago", "https://mpago.la@example.com/x"],
  ["mercadoPago", "https://mpago.la:8443/x"],
  ["zelle", "+52 55 5555 0134"],
  ["zelle", "sam@localhost"],
] as const)("%s handle %j is refused", (provider, text) => {
  expect(canonicalizeHandle(provider, text)).toBeNull();
});

test("a canonical handle is its own canonical form", () => {
  const texts = fc.stringMatching(
    /^(@|venmo\.com\/u\/|paypal\.me\/|mpago\.la\/|\+1)?([a-zA-Z0-9._/-]{1,12}(@a\.co)?|[0-9]{10})$/,
  );
  fc.assert(
    fc.property(fc.constantFrom(...PAYMENT_PROVIDERS), texts, (provider, text) => {
      const handle = canonicalizeHandle(provider, text);
      fc.pre(handle !== null);

      expect(canonicalizeHandle(provider, handle)).toBe(handle);
    }),
    { seed: 1 },
  );
});

import fc from "fast-check";

import handleCases from "@test/fixtures/input-rules/handles.json";

import { canonicalizeHandle } from "./handle-formats";
import { PAYMENT_PROVIDERS, type PaymentProvider } from "./providers";

// The server's tests read the same cases.
test.each(handleCases)("$provider handle $text is read as $expected", (handleCase) => {
  const { provider, text, expected } = handleCase;

  expect(canonicalizeHandle(provider as PaymentProvider, text)).toBe(expected);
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

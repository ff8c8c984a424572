import contactCases from "@test/fixtures/input-rules/contacts.json";

import { canonicalizeContact } from "./contact";

test.each(contactCases)("contact $text is read as $expected", ({ text, expected }) => {
  expect(canonicalizeContact(text)).toBe(expected);
});

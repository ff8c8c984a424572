import { isEmailAddress } from "./email-address";
import { normalizeLine } from "./text";

// Address books wrap a copied contact in invisible direction marks.
const DIRECTION_MARK_PATTERN = /[\u200e\u200f\u202a-\u202e]/g;
const PHONE_PATTERN = /^[\d +.()\u2011\u2013-]+$/;

/** Returns an email address or a phone number as the server stores it, and null for other text. */
export function canonicalizeContact(text: string): string | null {
  const contact = normalizeLine(text).replace(DIRECTION_MARK_PATTERN, "");
  if (isEmailAddress(contact)) return contact.toLowerCase();
  const digitCount = contact.replace(/\D/g, "").length;
  return digitCount >= 7 && digitCount <= 15 && PHONE_PATTERN.test(contact) ? contact : null;
}

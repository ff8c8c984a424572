import constants from "@/api/constants.json";
import { isEmailAddress } from "@/lib/email-address";
import { countCodePoints, normalizeLine } from "@/lib/text";

import type { PaymentProvider } from "./providers";

// These mirror the server's `handle_formats.rs`, so that a handle can be checked offline.

const VENMO_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.|account\.)?venmo\.com\/(?:u\/)?([^/?#]+)\/?(?:[?#]\S*)?$/i;
const PAYPAL_URL_PATTERN =
  /^(?:https?:\/\/)?(?:www\.)?(?:paypal\.me|paypal\.com\/paypalme)\/([^/?#]+)\S*$/i;
const MERCADO_PAGO_URL_PATTERN =
  /^(?:https?:\/\/)?(mpago\.la|link\.mercadopago\.(?:cl|com\.(?:ar|br|co|mx|pe|uy)))(\/[^\s?#]\S*)$/i;

const PARSERS: Record<PaymentProvider, (text: string) => string | null> = {
  venmo: (text) => parseUsername(text, VENMO_URL_PATTERN, /^[\w-]{5,30}$/),
  paypal: (text) => parseUsername(text, PAYPAL_URL_PATTERN, /^[a-z\d]{1,20}$/i) ?? parseEmail(text),
  mercadoPago: (text) => parseMercadoPagoLink(text) ?? parseAccountNumber(text) ?? parseAlias(text),
  zelle: (text) => parseEmail(text) ?? parseUsPhone(text),
};

/** Returns the canonical form of `text`, or null if `provider` has no such handle. */
export function canonicalizeHandle(provider: PaymentProvider, text: string): string | null {
  const handle = PARSERS[provider](normalizeLine(text));
  return handle && countCodePoints(handle) <= constants.limits.maxHandleLength ? handle : null;
}

function parseUsername(text: string, urlPattern: RegExp, usernamePattern: RegExp): string | null {
  const username = (urlPattern.exec(text)?.[1] ?? text).replace(/^@+/, "");
  return usernamePattern.test(username) ? username : null;
}

function parseMercadoPagoLink(text: string): string | null {
  const [, host, path] = MERCADO_PAGO_URL_PATTERN.exec(text) ?? [];
  return host ? `https://${host.toLowerCase()}${path}` : null;
}

/** Reads a CLABE (18 digits) or a CVU (22 digits). */
function parseAccountNumber(text: string): string | null {
  const digits = text.replaceAll(" ", "");
  return /^(\d{18}|\d{22})$/.test(digits) ? digits : null;
}

function parseAlias(text: string): string | null {
  return /^[a-z\d.-]{6,20}$/i.test(text) ? text : null;
}

function parseUsPhone(text: string): string | null {
  const groups = /^(?:\+?1)?([2-9]\d\d)(\d{3})(\d{4})$/.exec(text.replace(/[ ().-]/g, ""));
  return groups ? groups.slice(1).join("-") : null;
}

function parseEmail(text: string): string | null {
  return isEmailAddress(text) && !text.includes("/") ? text.toLowerCase() : null;
}

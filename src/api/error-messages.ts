import type { Translate } from "@/i18n";
import { errors } from "@/i18n/en/errors";

import { toApiError } from "./api-error";

export function getErrorMessage(t: Translate, error: unknown): string {
  const { code } = toApiError(error);
  return t(`errors.codes.${isKeyOf(errors.codes, code) ? code : "unknown"}`);
}

export function getFieldErrorMessage(t: Translate, code: string): string {
  return t(`errors.fields.${isKeyOf(errors.fields, code) ? code : "invalid"}`);
}

// A newer server may send codes that this build has no text for.
function isKeyOf<Messages extends object>(
  messages: Messages,
  code: string,
): code is keyof Messages & string {
  return Object.hasOwn(messages, code);
}

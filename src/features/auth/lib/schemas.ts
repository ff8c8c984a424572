import { z } from "zod";

import { limits } from "@/api/constants.json";
import type { Translate } from "@/i18n";
import { isEmailAddress } from "@/lib/email-address";
import { countCodePoints } from "@/lib/text";

type EmailValues = { email: string };
export type NameValues = { displayName: string };

export function createEmailField(t: Translate): z.ZodString {
  return z.string().trim().toLowerCase().refine(isEmailAddress, t("errors.fields.email_invalid"));
}

export function createNameField(t: Translate): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, t("auth.name.required"))
    .refine(
      (name) => countCodePoints(name) <= limits.maxNameLength,
      t("auth.name.tooLong", { limit: limits.maxNameLength }),
    );
}

export function createEmailSchema(t: Translate): z.ZodType<EmailValues, EmailValues> {
  return z.object({ email: createEmailField(t) });
}

export function createNameSchema(t: Translate): z.ZodType<NameValues, NameValues> {
  return z.object({ displayName: createNameField(t) });
}

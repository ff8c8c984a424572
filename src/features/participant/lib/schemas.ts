import { z } from "zod";

import { limits } from "@/api/constants.json";
import { createEmailField, createNameField } from "@/features/auth/lib/schemas";
import type { Translate } from "@/i18n";
import { countCodePoints } from "@/lib/text";

export type ResponseValues = { name: string; email: string };
export type DeclineValues = { reason: string };

export function createResponseSchema(t: Translate): z.ZodType<ResponseValues, ResponseValues> {
  return z.object({ name: createNameField(t), email: createEmailField(t) });
}

export function createDeclineSchema(t: Translate): z.ZodType<DeclineValues, DeclineValues> {
  const limit = limits.maxDeclineReasonLength;
  return z.object({
    reason: z
      .string()
      .trim()
      .refine((reason) => countCodePoints(reason) <= limit, t("auth.name.tooLong", { limit })),
  });
}

import { z } from "zod";

import type { Schemas } from "@/api";
import type { Translate } from "@/i18n";

import { canonicalizeHandle } from "./handle-formats";
import { PAYMENT_PROVIDERS, PROVIDER_NAMES, type PaymentProvider } from "./providers";

/** Accepts any text, as a draft must. */
export const handleTextsSchema = z.object({
  venmo: z.string(),
  paypal: z.string(),
  mercadoPago: z.string(),
  zelle: z.string(),
});

/** The values of `HandleFields`. An unused provider has an empty string. */
export type HandleTexts = z.infer<typeof handleTextsSchema>;

/** Accepts only blank and valid handles. */
export function createHandlesSchema(t: Translate): typeof handleTextsSchema {
  return handleTextsSchema.superRefine((texts, context) => {
    for (const provider of listInvalidProviders(texts)) {
      const message = t(`editor.handles.${provider}.invalid`);
      context.addIssue({ code: "custom", path: [provider], message });
    }
  });
}

export function toHandleTexts(handles: Schemas["Handles"] = {}): HandleTexts {
  return {
    venmo: handles.venmo ?? "",
    paypal: handles.paypal ?? "",
    mercadoPago: handles.mercadoPago ?? "",
    zelle: handles.zelle ?? "",
  };
}

/** Leaves out blank handles and canonicalizes valid ones. An invalid one is only trimmed. */
export function toHandles(texts: HandleTexts): Partial<HandleTexts> {
  return Object.fromEntries(
    listFilledProviders(texts).map((provider) => [
      provider,
      canonicalizeHandle(provider, texts[provider]) ?? texts[provider].trim(),
    ]),
  );
}

export function listFilledProviders(texts: HandleTexts): PaymentProvider[] {
  return PAYMENT_PROVIDERS.filter((provider) => texts[provider].trim() !== "");
}

export function listInvalidProviders(texts: HandleTexts): PaymentProvider[] {
  return listFilledProviders(texts).filter(
    (provider) => canonicalizeHandle(provider, texts[provider]) === null,
  );
}

/** Returns "Venmo, Zelle", or "" when no handle is filled in. */
export function formatProviderNames(texts: HandleTexts): string {
  return listFilledProviders(texts)
    .map((provider) => PROVIDER_NAMES[provider])
    .join(", ");
}

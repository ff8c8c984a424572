import { I18n } from "i18n-js";

import type { LanguagePreference } from "@/lib/preferences";

import { en } from "./en";
import { es } from "./es";

export type Language = "en" | "es";

type PluralForms = { one: string; other: string };

type KeyPaths<Messages> = {
  [Key in keyof Messages & string]: Messages[Key] extends string | PluralForms
    ? Key
    : `${Key}.${KeyPaths<Messages[Key]>}`;
}[keyof Messages & string];

export type TranslationKey = KeyPaths<typeof en>;

/** `values` fill the `%{name}` placeholders, and `count` also selects the plural form. */
export type Translate = (key: TranslationKey, values?: Record<string, string | number>) => string;

export type Translation = {
  t: Translate;
  language: Language;
  /** The language plus the device region, such as `es-MX`, for formatting numbers. */
  locale: string;
  regionCode: string | null;
};

type DeviceLocale = { languageCode: string | null; regionCode: string | null };

// The default pluralizer (one, other) fits both languages and needs no `Intl.PluralRules`.
const i18n = new I18n({ en, es });

// The default substitutes once per placeholder, and so also inside a value that a user typed.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (placeholder, name: string) =>
    String(values[name] ?? placeholder),
  );

export function createTranslation(
  preference: LanguagePreference,
  deviceLocales: readonly DeviceLocale[],
): Translation {
  const language = preference === "system" ? findSupportedLanguage(deviceLocales) : preference;
  const regionCode = deviceLocales[0]?.regionCode ?? null;
  return {
    t: (key, values) => keepLeftToRight(i18n.t(key, { ...values, locale: language })),
    language,
    locale: regionCode ? `${language}-${regionCode}` : language,
    regionCode,
  };
}

/** A sentence that starts with a Hebrew or Arabic name would be laid out from right to left. */
function keepLeftToRight(text: string): string {
  return /^\P{L}*[\u0590-\u08FF]/u.test(text) ? `\u200E${text}` : text;
}

function findSupportedLanguage(deviceLocales: readonly DeviceLocale[]): Language {
  const languageCodes = deviceLocales.map((locale) => locale.languageCode);
  return languageCodes.find((code) => code === "en" || code === "es") ?? "en";
}

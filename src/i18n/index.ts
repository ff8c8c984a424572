export { createDateFormat, type DateFormat } from "./date-format";
export { createTranslation } from "./translation";
export type { Language, Translate, Translation, TranslationKey } from "./translation";
export { TranslationProvider, useDateFormat, useTranslation } from "./translation-context";

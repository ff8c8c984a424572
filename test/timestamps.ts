import { createDateFormat, type DateFormat } from "@/i18n/date-format";
import { createTranslation } from "@/i18n/translation";

/** Formats a server timestamp the way that an English screen shows it. */
export const dateFormat: DateFormat = createDateFormat(createTranslation("en", []));

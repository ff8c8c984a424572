import { format } from "date-fns/format";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

import constants from "@/api/constants.json";
import type { DraftValues, TemplateId } from "@/features/drafts/lib/draft-values";
import { calculateSplit, readAmountMinor } from "@/features/drafts/lib/split";
import type { Language, Translation } from "@/i18n/translation";
import { parseCalendarDate } from "@/lib/calendar-date";
import { formatMoneyWithCode } from "@/lib/money";
import { truncateCodePoints } from "@/lib/text";

type TemplateText = DraftValues["generated"];

export type SubjectTemplateId = Exclude<TemplateId, "loan">;

const DATE_FORMATS = {
  en: { pattern: "MMMM d, yyyy", locale: enUS },
  es: { pattern: "PPP", locale: es },
};

export function hasSubject(templateId: TemplateId | null): templateId is SubjectTemplateId {
  return templateId !== null && templateId !== "loan";
}

export function needsAmount(templateId: TemplateId | null): boolean {
  return templateId !== null && templateId !== "borrowedItem";
}

/** Whether the template still writes the terms, which it stops doing once they are edited. */
export function isBodyGenerated(
  values: Pick<DraftValues, "body" | "generated" | "templateId">,
): boolean {
  return values.templateId !== null && values.body === values.generated.body;
}

/**
 * Writes the title and the terms from the other fields. A missing detail is worded in general
 * terms instead of as a blank, so that the text reads properly wherever the author takes over.
 */
export function generateTemplateText(values: DraftValues, translation: Translation): TemplateText {
  const { templateId, payer, currency, dueDate } = values;
  if (!templateId) return { title: "", body: "" };

  const { t, language, locale } = translation;
  const participants = values.participants.filter(({ name }) => name.trim() !== "");
  const names = participants.map(({ name }) => name.trim());
  const subject = values.subject.trim().replace(/\.+$/, "");
  const amountMinor = readAmountMinor(values);
  const dueText = dueDate && formatTermsDate(dueDate, language);
  const details = {
    names: joinNames(names, translation) || t("templates.unnamedPerson"),
    subject: subject || (hasSubject(templateId) ? t(`templates.${templateId}.anySubject`) : ""),
    amount: amountMinor
      ? formatMoneyWithCode(amountMinor, currency, locale)
      : t("templates.anyAmount"),
    due: dueText ? ` ${t("templates.due", { date: dueText })}` : "",
  };

  const paragraphs = [t(`templates.${templateId}.${payer}`, details)];
  if (templateId === "borrowedItem" && amountMinor) {
    paragraphs.push(t("templates.borrowedItem.charge", details));
  }
  if (payer === "participants") {
    paragraphs.push(describeSplit({ ...values, participants }, translation));
  }

  const title =
    templateId === "loan" && names.length > 0
      ? t(`templates.loan.titles.${payer}`, details)
      : (hasSubject(templateId) && subject) || t(`templates.${templateId}.name`);
  return {
    title: truncateCodePoints(title, constants.limits.maxTitleLength),
    body: paragraphs.filter(Boolean).join("\n\n"),
  };
}

function formatTermsDate(calendarDate: string, language: Language): string {
  const { pattern, locale } = DATE_FORMATS[language];
  return format(parseCalendarDate(calendarDate), pattern, { locale });
}

/** Returns "" when a single participant pays the whole amount. */
function describeSplit(values: DraftValues, { t, locale }: Translation): string {
  const split = calculateSplit(values);
  if (!split || values.participants.length === 0) return "";
  const parts = values.participants.map(({ name }, index) => ({
    name: name.trim(),
    amountMinor: split.allocationsMinor[index] ?? 0,
  }));
  if (split.authorPartMinor > 0) {
    parts.push({ name: t("templates.ownPart"), amountMinor: split.authorPartMinor });
  }
  if (parts.length === 1) return "";
  return parts
    .map(
      (part) => `${part.name}: ${formatMoneyWithCode(part.amountMinor, values.currency, locale)}`,
    )
    .join("\n");
}

function joinNames(names: string[], { t }: Translation): string {
  const last = names.at(-1) ?? "";
  if (names.length < 2) return last;
  // Spanish changes "y" to "e" before the sound "i".
  const key = /^h?[ií](?![aeou])/i.test(last) ? "templates.listBeforeI" : "templates.list";
  return t(key, { others: names.slice(0, -1).join(", "), last });
}

import type { Schemas } from "@/api";
import { PROVIDER_NAMES } from "@/features/payment-methods/lib/providers";
import type { Translate } from "@/i18n";

type Formatters = {
  t: Translate;
  formatMoney(money: Schemas["Money"]): string;
  formatDate(calendarDate: string): string;
};

/** A value that was added has no `before`, and one that was removed has no `after`. */
export type ChangeDescription = { label: string; before?: string | null; after?: string | null };

export function describeFieldChange(
  change: Schemas["FieldChange"],
  { t, formatMoney, formatDate }: Formatters,
): ChangeDescription {
  switch (change.type) {
    case "amount":
      return formatValues(t("detail.changes.amount"), change, formatMoney);
    case "allocation":
      return formatValues(
        t("detail.changes.allocation", { name: change.name }),
        change,
        formatMoney,
      );
    case "due_date":
      return formatValues(t("detail.changes.dueDate"), change, formatDate);
    case "payer":
      return formatValues(t("detail.changes.payer"), change, (payer) =>
        t(`detail.changes.payers.${payer}`),
      );
    case "handle":
      return formatValues(PROVIDER_NAMES[change.provider], change, String);
    case "author_renamed":
      return formatValues(t("detail.changes.authorName"), change, String);
    case "participant_renamed":
      return formatValues(t("detail.changes.participantName"), change, String);
    case "participant_added":
      return { label: t("detail.changes.participantAdded"), after: change.name };
    case "participant_removed":
      return { label: t("detail.changes.participantRemoved"), before: change.name };
    case "attachment_added":
      return { label: t("detail.changes.attachmentAdded"), after: change.name };
    case "attachment_removed":
      return { label: t("detail.changes.attachmentRemoved"), before: change.name };
  }
}

function formatValues<Value>(
  label: string,
  { before, after }: { before?: Value | null; after?: Value | null },
  format: (value: Value) => string,
): ChangeDescription {
  return { label, before: before ? format(before) : null, after: after ? format(after) : null };
}

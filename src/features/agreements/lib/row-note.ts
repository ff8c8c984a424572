import type { IconName } from "@/components";
import type { Translate } from "@/i18n";
import { countDaysUntil } from "@/lib/calendar-date";
import type { ColorName } from "@/styles/colors";

import type { ListItem } from "./list-item";

const DUE_SOON_DAY_COUNT = 3;

export type RowNote = { text: string; icon: IconName; color: ColorName };

type RowNoteContext = { t: Translate; formatCalendarDate(date: string): string; now: Date };

/** Returns the one thing about `item` that most needs the viewer's attention, if any. */
export function getRowNote(item: ListItem, context: RowNoteContext): RowNote | undefined {
  const { t } = context;
  if (item.isRevision) {
    return { text: t("editor.revision.unsent"), icon: "git-branch", color: "textMuted" };
  }
  if (item.isSynced === false) {
    return { text: t("agreements.row.notSynced"), icon: "cloud-off", color: "textMuted" };
  }
  if (item.awaitsViewer) {
    return { text: t("agreements.row.awaitsViewer"), icon: "edit-3", color: "primary" };
  }
  if (item.hasOpenClaim) {
    return { text: t("agreements.row.claimed"), icon: "clock", color: "pending" };
  }
  if (item.paid) return { text: t("agreements.row.paid"), icon: "check", color: "success" };
  return getDueNote(item, context);
}

function getDueNote(
  { dueDate, status, outstandingMinor }: ListItem,
  { t, formatCalendarDate, now }: RowNoteContext,
): RowNote | undefined {
  if (!dueDate || (status !== "pending" && status !== "confirmed")) return undefined;
  const dayCount = countDaysUntil(dueDate, now);
  if (dayCount > DUE_SOON_DAY_COUNT) return undefined;
  if (dayCount >= 0) {
    const key = dayCount === 0 ? "agreements.row.dueToday" : "agreements.row.dueSoon";
    return { text: t(key, { count: dayCount }), icon: "calendar", color: "pending" };
  }
  // Without an amount nothing can mark the agreement as done, so it would stay overdue forever.
  if (!outstandingMinor) return undefined;
  const text = t("agreements.row.overdue", { date: formatCalendarDate(dueDate) });
  return { text, icon: "alert-circle", color: "danger" };
}

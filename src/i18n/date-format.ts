import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { isSameYear } from "date-fns/isSameYear";
import { enUS } from "date-fns/locale/en-US";
import { es } from "date-fns/locale/es";

import { parseCalendarDate } from "@/lib/calendar-date";

import type { Translation } from "./translation";

// A no-break space keeps "PM" on the line of its time.
const FORMATS = {
  en: { locale: enUS, day: "MMM d", dayWithYear: "MMM d, yyyy", time: "h:mm\u00A0a" },
  es: { locale: es, day: "d MMM", dayWithYear: "d MMM yyyy", time: "h:mm\u00A0aaaa" },
};

type DateOptions = { withWeekday?: boolean; withYear?: boolean };

/** Timestamps are RFC 3339 and show in local time. The year shows when it is not this one. */
export type DateFormat = {
  /** "6:12 PM" */
  formatTime(timestamp: string): string;
  /** "Jan 9" */
  formatDate(timestamp: string, options?: DateOptions): string;
  /** "Jan 9, 6:12 PM" */
  formatDateTime(timestamp: string, options?: DateOptions): string;
  /** "Today", "Yesterday", "Jan 7" */
  formatRelativeDay(timestamp: string, now?: Date): string;
  /** "Just now", "2 min ago", "3 h ago", "Yesterday", "Jan 7" */
  formatRelativeTime(timestamp: string, now?: Date): string;
  /** "Feb 1" or "Mon, Feb 1" for a `YYYY-MM-DD` date, the same in every time zone. */
  formatCalendarDate(calendarDate: string, options?: DateOptions): string;
};

export function createDateFormat({ t, language }: Translation): DateFormat {
  const { locale, day, dayWithYear, time } = FORMATS[language];

  function formatDate(date: string | Date, { withWeekday, withYear }: DateOptions = {}): string {
    const pattern = withYear || !isSameYear(date, new Date()) ? dayWithYear : day;
    return format(date, withWeekday ? `EEE, ${pattern}` : pattern, { locale });
  }

  function formatTime(timestamp: string): string {
    return format(timestamp, time, { locale });
  }

  function formatRelativeDay(timestamp: string, now = new Date()): string {
    const dayCount = differenceInCalendarDays(now, timestamp);
    if (dayCount === 0) return t("common.time.today");
    return dayCount === 1 ? t("common.time.yesterday") : formatDate(timestamp);
  }

  function formatRelativeTime(timestamp: string, now = new Date()): string {
    // The count is negative when the device clock is behind the server's.
    const minuteCount = differenceInMinutes(now, timestamp);
    if (minuteCount < 1) return t("common.time.justNow");
    if (minuteCount < 60) return t("common.time.minutesAgo", { count: minuteCount });
    if (differenceInCalendarDays(now, timestamp) > 0) return formatRelativeDay(timestamp, now);
    return t("common.time.hoursAgo", { count: Math.floor(minuteCount / 60) });
  }

  return {
    formatTime,
    formatDate,
    formatDateTime: (timestamp, options) =>
      `${formatDate(timestamp, options)}, ${formatTime(timestamp)}`,
    formatRelativeDay,
    formatRelativeTime,
    formatCalendarDate: (calendarDate, options) =>
      formatDate(parseCalendarDate(calendarDate), options),
  };
}

import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";

// A calendar date is a `YYYY-MM-DD` string. `new Date(string)` would read it as midnight UTC,
// which is the previous day west of Greenwich.

/** Returns local midnight of `calendarDate`. */
export function parseCalendarDate(calendarDate: string): Date {
  return parseISO(calendarDate);
}

export function toCalendarDate(date: Date): string {
  return lightFormat(date, "yyyy-MM-dd");
}

/** Returns 0 throughout the local day of `calendarDate`, and a negative count after it. */
export function countDaysUntil(calendarDate: string, now: Date = new Date()): number {
  return differenceInCalendarDays(parseCalendarDate(calendarDate), now);
}

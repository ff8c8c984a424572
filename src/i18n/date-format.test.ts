import { createDateFormat } from "./date-format";
import { createTranslation } from "./translation";

const english = createDateFormat(createTranslation("en", []));
const spanish = createDateFormat(createTranslation("es", []));

/** `localTime` has no offset, so the expected texts hold in any time zone. */
function toTimestamp(localTime: string): string {
  return new Date(localTime).toISOString();
}

beforeEach(() => jest.useFakeTimers({ now: new Date("2027-01-10T15:00:00") }));
afterEach(() => jest.useRealTimers());

test.each([
  ["2027-01-10T15:03:00", "Just now", "Ahora"],
  ["2027-01-10T14:59:30", "Just now", "Ahora"],
  ["2027-01-10T14:58:00", "2 min ago", "hace 2 min"],
  ["2027-01-10T11:30:00", "3 h ago", "hace 3 h"],
  ["2027-01-09T23:00:00", "Yesterday", "Ayer"],
  ["2027-01-07T09:00:00", "Jan 7", "7 ene"],
  ["2026-12-28T09:00:00", "Dec 28, 2026", "28 dic 2026"],
])("at 15:00 on 10 January, %s reads %s", (localTime, expectedEnglish, expectedSpanish) => {
  expect(english.formatRelativeTime(toTimestamp(localTime))).toBe(expectedEnglish);
  expect(spanish.formatRelativeTime(toTimestamp(localTime))).toBe(expectedSpanish);
});

test("a timestamp shows in local time", () => {
  expect(english.formatDateTime(toTimestamp("2027-01-09T18:12:00"))).toBe("Jan 9, 6:12\u00A0PM");
});

test.each([
  ["2027-01-09T00:05:00", "9 ene, 12:05\u00A0a.m."],
  ["2027-01-09T18:14:00", "9 ene, 6:14\u00A0p.m."],
])("Spanish shows %s on the 12-hour clock, as the emails do", (localTime, expected) => {
  expect(spanish.formatDateTime(toTimestamp(localTime))).toBe(expected);
});

test("a calendar date shows as written", () => {
  expect(english.formatCalendarDate("2027-09-01", { withWeekday: true })).toBe("Wed, Sep 1");
});

import { createDateFormat } from "@/i18n/date-format";
import { createTranslation } from "@/i18n/translation";
import { setTimeZoneForSuite } from "@test/time-zone";

import type { ListItem } from "./list-item";
import { getRowNote } from "./row-note";

const translation = createTranslation("en", []);
const { formatCalendarDate } = createDateFormat(translation);

const LOAN: ListItem = {
  id: "loan",
  title: "Loan",
  status: "confirmed",
  updatedAt: "2030-08-01T12:00:00Z",
  viewerRole: "author",
  participantCount: 1,
  confirmedCount: 1,
  declinedCount: 0,
  awaitsViewer: false,
  dueDate: "2030-09-01",
  outstandingMinor: 5000,
  paid: false,
  hasOpenClaim: false,
};

function getNoteText(time: string, overrides: Partial<ListItem> = {}): string | undefined {
  const context = { t: translation.t, formatCalendarDate, now: new Date(time) };
  return getRowNote({ ...LOAN, ...overrides }, context)?.text;
}

test.each([
  ["2030-08-28T12:00", undefined],
  ["2030-08-29T12:00", "Due in 3 days"],
  ["2030-08-31T23:59", "Due tomorrow"],
  ["2030-09-01T00:00", "Due today"],
])("at %s, a loan due on 1 September reads %p", (time, expected) => {
  expect(getNoteText(time)).toBe(expected);
});

test.each<[string, Partial<ListItem>, string | undefined]>([
  ["paid", { paid: true, outstandingMinor: 0 }, "Paid"],
  ["reported as paid", { hasOpenClaim: true }, "Says paid, not reviewed yet"],
  ["cancelled", { status: "cancelled" }, undefined],
  ["without an amount", { outstandingMinor: null }, undefined],
  ["an unsynced draft", { status: "draft", isSynced: false }, "Not synced yet"],
])("an agreement that is %s is not overdue", (_, overrides, expected) => {
  expect(getNoteText("2030-09-10T12:00", overrides)).toBe(expected);
});

describe.each([
  ["Etc/GMT+8", "-08:00"],
  ["Pacific/Kiritimati", "+14:00"],
])("a due date of 1 September in %s", (timeZone, offset) => {
  setTimeZoneForSuite(timeZone);

  test.each(["00:00", "17:31", "23:59"])("is not overdue at %s local time that day", (time) => {
    expect(getNoteText(`2030-09-01T${time}:00${offset}`)).toBe("Due today");
  });

  test("is overdue from local midnight, and still reads 1 September", () => {
    expect(getNoteText(`2030-09-02T00:00:00${offset}`)).toMatch(/^Overdue since Sep 1\b/);
  });
});

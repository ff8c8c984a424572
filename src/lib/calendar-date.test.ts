import { setTimeZoneForSuite } from "@test/time-zone";

import { countDaysUntil, parseCalendarDate, toCalendarDate } from "./calendar-date";

describe.each(["America/Los_Angeles", "Pacific/Kiritimati"])("in %s", (timeZone) => {
  setTimeZoneForSuite(timeZone);

  test("1 September stays 1 September", () => {
    expect(toCalendarDate(parseCalendarDate("2027-09-01"))).toBe("2027-09-01");
  });

  test("a date is not past at 17:31 local time on that day", () => {
    expect(countDaysUntil("2027-09-01", new Date("2027-09-01T17:31:00"))).toBe(0);
  });

  test("a date is past from the next local midnight", () => {
    expect(countDaysUntil("2027-09-01", new Date("2027-09-02T00:00:00"))).toBe(-1);
  });
});

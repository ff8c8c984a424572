import { execFileSync } from "node:child_process";

import { countDaysUntil } from "./calendar-date";

// A process reads its time zone once, so each zone needs a process of its own.
function evaluateInTimeZone(timeZone: string, expression: string): string {
  const script = `import * as dates from "./calendar-date.ts"; console.log(${expression});`;
  const args = ["--experimental-strip-types", "--no-warnings", "--input-type=module", "-e", script];
  const env = { ...process.env, TZ: timeZone, FORCE_COLOR: "0" };
  return execFileSync(process.execPath, args, { cwd: __dirname, env }).toString().trim();
}

describe.each(["America/Los_Angeles", "Pacific/Kiritimati"])("in %s", (timeZone) => {
  test("1 September stays 1 September", () => {
    const expression = `dates.toCalendarDate(dates.parseCalendarDate("2027-09-01"))`;

    expect(evaluateInTimeZone(timeZone, expression)).toBe("2027-09-01");
  });

  test("a date is not past at 17:31 local time on that day", () => {
    const expression = `dates.countDaysUntil("2027-09-01", new Date("2027-09-01T17:31:00"))`;

    expect(evaluateInTimeZone(timeZone, expression)).toBe("0");
  });
});

test("a date is past from the next local midnight", () => {
  expect(countDaysUntil("2027-09-01", new Date("2027-09-02T00:00:00"))).toBe(-1);
});

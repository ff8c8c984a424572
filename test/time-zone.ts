import { runInThisContext } from "node:vm";

// Jest gives each test file a copy of `process`, and only the real one resets Node's time zone.
const { env }: NodeJS.Process = runInThisContext("process");

/** Runs the tests of the enclosing `describe` in the IANA `timeZone`. */
export function setTimeZoneForSuite(timeZone: string): void {
  const originalTimeZone = env.TZ;
  beforeAll(() => {
    env.TZ = timeZone;
  });
  afterAll(() => {
    if (originalTimeZone === undefined) delete env.TZ;
    else env.TZ = originalTimeZone;
  });
}

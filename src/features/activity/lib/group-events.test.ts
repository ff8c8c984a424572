import type { Schemas } from "@/api";
import { setTimeZoneForSuite } from "@test/time-zone";

import { groupEventsByDay } from "./group-events";

setTimeZoneForSuite("Etc/GMT+8");

test("starts a group at local midnight, not at midnight UTC", () => {
  const times = ["2030-09-02T08:00:00Z", "2030-09-02T07:59:00Z", "2030-09-01T23:00:00Z"];

  const rows = groupEventsByDay(times.map((at) => ({ at }) as Schemas["Event"]));

  expect(rows.map(({ kind }) => kind)).toEqual(["day", "event", "day", "event", "event"]);
});

import { isSameDay } from "date-fns/isSameDay";

import type { Schemas } from "@/api";

export type ActivityRow = {
  kind: "day" | "event";
  /** For a day heading, the first event under it. */
  event: Schemas["Event"];
};

/** Inserts a heading before each local calendar day of `events`. */
export function groupEventsByDay(events: Schemas["Event"][]): ActivityRow[] {
  return events.flatMap((event, index): ActivityRow[] => {
    const previous = events[index - 1];
    const row = { kind: "event", event } as const;
    return previous && isSameDay(previous.at, event.at) ? [row] : [{ kind: "day", event }, row];
  });
}

import fc from "fast-check";

import { splitEqually } from "./split-equally";

const SEED = 20270110;
const totals = fc.integer({ min: 0, max: 10_000_000_000 });
const partCounts = fc.integer({ min: 1, max: 21 });

describe("splitEqually", () => {
  test("gives the remainder out in order", () => {
    expect(splitEqually(1000, 3)).toEqual([334, 333, 333]);
  });

  test("returns no parts for no people", () => {
    expect(splitEqually(1000, 0)).toEqual([]);
  });

  test("returns parts that sum to the total", () => {
    fc.assert(
      fc.property(totals, partCounts, (totalMinor, partCount) => {
        const parts = splitEqually(totalMinor, partCount);
        expect(parts.reduce((sum, part) => sum + part, 0)).toBe(totalMinor);
      }),
      { seed: SEED },
    );
  });

  test("returns parts that differ by at most one unit", () => {
    fc.assert(
      fc.property(totals, partCounts, (totalMinor, partCount) => {
        const parts = splitEqually(totalMinor, partCount);
        expect(Math.max(...parts) - Math.min(...parts)).toBeLessThanOrEqual(1);
      }),
      { seed: SEED },
    );
  });
});

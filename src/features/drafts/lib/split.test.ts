import fc from "fast-check";

import { calculateSplit, inferSplitValues, type SplitValues } from "./split";

const toText = (amountMinor: number): string => (amountMinor / 100).toFixed(2);

const splitValues: fc.Arbitrary<SplitValues> = fc
  .record({
    amountMinor: fc.integer({ min: 1, max: 100_000_000 }),
    isAuthorInSplit: fc.boolean(),
    allocations: fc.array(fc.option(fc.nat(100_000), { freq: 2 }), { minLength: 1, maxLength: 20 }),
  })
  .map(({ amountMinor, isAuthorInSplit, allocations }) => ({
    amountText: toText(amountMinor),
    currency: "USD",
    payer: "participants",
    isAuthorInSplit,
    participants: allocations.map((_, index) => ({ id: `id-${index}`, name: "Ana", contact: "" })),
    allocationTexts: Object.fromEntries(
      allocations.map((minor, index) => [`id-${index}`, minor === null ? "" : toText(minor)]),
    ),
  }));

test("values inferred from allocations give the same allocations again", () => {
  fc.assert(
    fc.property(splitValues, fc.constantFrom("en-US", "es-AR"), (values, locale) => {
      const split = calculateSplit(values);
      const inferred = inferSplitValues(values, split?.allocationsMinor ?? [], locale);

      expect(calculateSplit({ ...values, ...inferred })).toEqual(split);
    }),
    { seed: 1 },
  );
});

test("an equal split is inferred as equal, so that it follows a later amount", () => {
  fc.assert(
    fc.property(splitValues, (typedValues) => {
      const values = { ...typedValues, allocationTexts: {} };
      const allocations = calculateSplit(values)?.allocationsMinor ?? [];

      expect(inferSplitValues(values, allocations, "en-US").allocationTexts).toEqual({});
    }),
    { seed: 1 },
  );
});

import type { Schemas } from "@/api";
import { createTranslation } from "@/i18n/translation";

import { describeEvent, EVENT_APPEARANCES } from "./describe-event";

const EVENT: Schemas["Event"] = {
  id: 1,
  type: "paid",
  at: "2030-08-01T12:00:00Z",
  actor: "Maya",
  actorIsViewer: false,
  participantName: "Diego",
  amountMinor: 5000,
  currency: "USD",
  agreementId: "loan",
  version: 1,
  title: "Loan",
};

const EVENT_TYPES = Object.keys(EVENT_APPEARANCES) as Schemas["EventType"][];

test.each<[Partial<Schemas["Event"]>, string]>([
  [{ type: "confirmed" }, "Maya confirmed"],
  [{ type: "confirmed", actorIsViewer: true }, "You confirmed"],
  [{ type: "viewed", actor: null }, "Someone opened the agreement"],
  [{ type: "paid" }, "Maya marked $50.00 USD from Diego as received"],
  [{ type: "paid", actor: "Diego" }, "Diego marked $50.00 USD as received"],
  [{ type: "paid_claim" }, "Maya says they paid $50.00 USD"],
  [{ type: "slot_reset" }, "Maya reset the response given for Diego"],
])("%j reads %p", (overrides, expected) => {
  expect(describeEvent(createTranslation("en", []), { ...EVENT, ...overrides })).toBe(expected);
});

test.each(["en", "es"] as const)("every event has its own complete text in %s", (language) => {
  const translation = createTranslation(language, []);

  const texts = EVENT_TYPES.flatMap((type) =>
    [true, false].map((actorIsViewer) =>
      describeEvent(translation, { ...EVENT, type, actorIsViewer }),
    ),
  );

  expect(new Set(texts).size).toBe(texts.length);
  expect(texts.join()).not.toMatch(/missing|%\{/);
});

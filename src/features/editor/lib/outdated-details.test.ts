import type { User } from "@/api";
import {
  createEmptyValues,
  createParticipant,
  type DraftValues,
} from "@/features/drafts/lib/draft-values";
import { createLocalDraft } from "@/features/drafts/lib/local-draft";

import { listOutdatedDetails } from "./outdated-details";

const diego = createParticipant("Diego");
const ana = createParticipant("Ana");

const draft = createLocalDraft({
  ...createEmptyValues({ defaultHandles: {} } as User),
  templateId: "loan",
  title: "Car repair",
  body: "I lend Diego $1,500.00 USD until September 1, 2027.",
  participants: [diego],
  amountText: "1500",
  currency: "USD",
  dueDate: "2027-09-01",
});

function listAfter(changes: Partial<DraftValues>): string[] {
  return listOutdatedDetails({ ...draft, values: { ...draft.values, ...changes } });
}

test.each<[string, Partial<DraftValues>, string]>([
  ["another amount", { amountText: "600" }, "amount"],
  ["a removed amount", { amountText: "" }, "amount"],
  ["another currency", { currency: "EUR" }, "amount"],
  ["another due date", { dueDate: "2027-10-01" }, "dueDate"],
  ["a date in Spanish", { dueDate: null, body: "Hasta el 1 de septiembre de 2027." }, "dueDate"],
  ["a replaced person", { participants: [ana] }, "people"],
  ["an added person", { participants: [diego, ana] }, "people"],
  ["another payer", { payer: "author" }, "payer"],
])("%s is reported", (_, changes, expected) => {
  expect(listAfter(changes)).toEqual([expected]);
});

test.each<[string, Partial<DraftValues>]>([
  ["a reformatted amount", { amountText: "1.500,00" }],
  ["an amount that the text follows", { amountText: "600", body: "I lend Diego $600." }],
  ["people that the text follows", { participants: [diego, ana], body: "For Diego and Ana." }],
  ["a name inside another word", { participants: [ana], body: "For the Diegos." }],
  ["the payer of text that no template wrote", { payer: "author", templateId: null }],
])("%s is not reported", (_, changes) => {
  expect(listAfter(changes)).toEqual([]);
});

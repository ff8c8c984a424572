import type { User } from "@/api";
import {
  createEmptyValues,
  createParticipant,
  type DraftValues,
} from "@/features/drafts/lib/draft-values";
import { createLocalDraft, type LocalDraft } from "@/features/drafts/lib/local-draft";

import { getNextTextBasis, listOutdatedDetails } from "./outdated-details";

const diego = createParticipant("Diego");
const diegoRamos = createParticipant("Diego Ramos");
const ana = createParticipant("Ana");

const emptyValues = createEmptyValues({ defaultHandles: {} } as User);
const draft = createLocalDraft({
  ...emptyValues,
  templateId: "loan",
  title: "Car repair",
  body: "I lend Diego $1,500.00 USD until September 1, 2027.",
  participants: [diego],
  amountText: "1500",
  currency: "USD",
  dueDate: "2027-09-01",
});

/** Applies each edit as the Editor's autosave does. */
function listAfterEdits(initialDraft: LocalDraft, ...edits: Partial<DraftValues>[]): string[] {
  const finalDraft = edits.reduce<LocalDraft>((previous, changes) => {
    const edited = { ...previous, values: { ...previous.values, ...changes } };
    return { ...edited, textBasis: getNextTextBasis(edited, previous.values) };
  }, initialDraft);
  return listOutdatedDetails(finalDraft);
}

type Edits = Partial<DraftValues>[];

describe("edited template text", () => {
  test.each<[string, string, Edits]>([
    ["another amount", "amount", [{ amountText: "600" }]],
    ["a removed amount", "amount", [{ amountText: "" }]],
    [
      "an amount that an unrelated edit left outdated",
      "amount",
      [{ amountText: "600" }, { title: "Clutch" }],
    ],
    [
      "a second change of the amount",
      "amount",
      [{ amountText: "600" }, { body: "I lend Diego $600." }, { amountText: "700" }],
    ],
    [
      "a total that became an allocation",
      "amount",
      [{ body: "I lend $1,500." }, { amountText: "3000", participants: [diego, ana] }],
    ],
    [
      "a date that was picked to match the text, and then changed",
      "dueDate",
      [{ body: "Repay by March 3." }, { dueDate: "2027-03-03" }, { dueDate: "2027-03-10" }],
    ],
    ["another currency", "amount", [{ currency: "EUR" }]],
    [
      "a currency that only its symbol names",
      "amount",
      [{ body: "I lend $1,500." }, { currency: "EUR" }],
    ],
    ["another due date", "dueDate", [{ dueDate: "2027-10-01" }]],
    ["another year", "dueDate", [{ dueDate: "2028-09-01" }]],
    ["a replaced person", "people", [{ participants: [ana] }]],
    [
      "a replaced person named by first name",
      "people",
      [{ participants: [diegoRamos] }, { title: "Clutch" }, { participants: [ana] }],
    ],
    ["an added person", "people", [{ participants: [diego, ana] }]],
    ["another payer", "payer", [{ payer: "author" }]],
  ])("%s is reported as %s", (_, expected, edits) => {
    expect(listAfterEdits(draft, ...edits)).toEqual([expected]);
  });

  test.each(["September 1", "sep 1st", "1 de septiembre de 2027", "1 de septiembre", "9/1/2027"])(
    "a due date written as %p is reported when it changes",
    (dateText) => {
      const edits = [{ body: `Due: ${dateText}.` }, { dueDate: "2027-10-01" }];

      expect(listAfterEdits(draft, ...edits)).toEqual(["dueDate"]);
    },
  );

  test.each<[string, Edits]>([
    ["a reformatted amount", [{ amountText: "1.500,00" }]],
    ["an amount that the text follows", [{ amountText: "600" }, { body: "I lend Diego $600." }]],
    [
      "an earlier amount that equals the day of the due date",
      [
        { amountText: "1" },
        { body: "$1 by September 1, 2027." },
        { amountText: "2" },
        { body: "$2 by September 1, 2027." },
      ],
    ],
    [
      "an earlier amount that equals a percentage",
      [{ amountText: "10" }, { body: "At 10% interest." }, { amountText: "20" }],
    ],
    ["a currency with the same symbol", [{ body: "I lend $1,500." }, { currency: "MXN" }]],
    [
      "a date that only starts like the earlier one",
      [{ body: "By September 15." }, { dueDate: "2027-09-15" }],
    ],
    ["people that the text follows", [{ participants: [diego, ana], body: "For Diego and Ana." }]],
    ["an added surname", [{ participants: [diegoRamos] }]],
    ["a name inside another word", [{ participants: [ana], body: "For the Diegos." }]],
  ])("%s is not reported", (_, edits) => {
    expect(listAfterEdits(draft, ...edits)).toEqual([]);
  });
});

describe("generated terms", () => {
  const generateBody = (body: string): Partial<DraftValues> => ({
    body,
    generated: { title: "Loan", body },
  });

  test("an earlier amount in an edited title is reported", () => {
    const edits = [
      { ...generateBody("I lend $1,500."), title: "The $1,500 loan" },
      { ...generateBody("I lend $600."), amountText: "600" },
    ];

    expect(listAfterEdits(draft, ...edits)).toEqual(["amount"]);
  });

  test("a payer that changed before the terms were edited is not reported", () => {
    const edits: Edits = [
      { ...generateBody("I borrow it."), payer: "author" },
      { body: "I borrow it all." },
    ];

    expect(listAfterEdits(draft, ...edits)).toEqual([]);
  });
});

describe("text without a template", () => {
  const emptyDraft = createLocalDraft(emptyValues);

  test("an amount that changes after it was entered is reported", () => {
    const amounts = ["500", "500.00", "600"].map((amountText) => ({ amountText }));

    expect(listAfterEdits(emptyDraft, { body: "I lend $500." }, ...amounts)).toEqual(["amount"]);
  });

  test.each<[string, Edits]>([
    ["a half-typed amount", [{ body: "In 5 parts." }, { amountText: "5" }, { amountText: "500" }]],
    [
      "an added person",
      [{ participants: [diego] }, { body: "Diego drives." }, { participants: [diego, ana] }],
    ],
    ["another payer", [{ body: "I borrow it." }, { payer: "author" }]],
  ])("%s is not reported", (_, edits) => {
    expect(listAfterEdits(emptyDraft, ...edits)).toEqual([]);
  });
});

import { fireEvent, screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import type { Session } from "@/api";
import { toCalendarDate } from "@/lib/calendar-date";
import { saveDraft, type ContentOverrides } from "@test/agreements";
import { fillField, finalizeAndRead, pressControl, renderEditor } from "@test/editor";
import { server, type RenderedApp } from "@test/render-app";

const AMOUNT_LABEL = /^Amount/;

async function renderDraft(content?: ContentOverrides): Promise<[RenderedApp, Session]> {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session, content);
  return [await renderEditor(session, `?id=${id}`), session];
}

async function blurAmountField(): Promise<void> {
  await fireEvent(screen.getByLabelText(AMOUNT_LABEL), "blur", { nativeEvent: {} });
}

async function selectCurrency(query: string, code: string): Promise<void> {
  await pressControl(/^Currency:/);
  await fillField("Search by name or code", query);
  await pressControl(new RegExp(`^${code}`), "radio");
}

describe("amount", () => {
  test.each([
    ["15,38", "EUR", "15.38", "€15.38 EUR"],
    ["1 659,84", "USD", "1,659.84", "$1,659.84 USD"],
    ["1.500", "USD", "1,500.00", "$1,500.00 USD"],
  ])("%s in %s is shown back as %s", async (text, currency, formatted, reading) => {
    await renderDraft({ currency });

    await fillField(AMOUNT_LABEL, text);
    expect(screen.getByText(reading, { exact: false })).toBeOnTheScreen();
    await blurAmountField();

    expect(screen.getByLabelText(AMOUNT_LABEL)).toHaveDisplayValue(formatted);
  });

  test("each refused amount has its own reason", async () => {
    await renderDraft();

    for (const [text, reason] of [
      ["0", "Enter an amount above zero."],
      ["-5", "The amount can't be negative."],
      ["1000000.01", "The amount can be one million at most."],
    ] as const) {
      await fillField(AMOUNT_LABEL, text);
      await blurAmountField();
      expect(await screen.findByText(reason)).toBeOnTheScreen();
    }
  });

  test("choosing a currency without decimals refuses an amount that has them", async () => {
    await renderDraft();
    await fillField(AMOUNT_LABEL, "10.5");

    await selectCurrency("yen", "JPY");

    expect(await screen.findByText("JPY has no decimals. Enter a whole number.")).toBeOnTheScreen();
  });

  test("an author who pays can have only one payee", async () => {
    await renderDraft({ amountMinor: 5000, participants: ["Ana", "Jo"] });
    await pressControl("I pay them", "radio");

    await pressControl("Finalize & share");

    expect(await screen.findByText(/add just one person/)).toBeOnTheScreen();
  });
});

describe("split", () => {
  async function readAllocations(app: RenderedApp, session: Session): Promise<unknown[]> {
    const { participants } = await finalizeAndRead(app, session);
    return participants.map(({ allocationMinor }) => allocationMinor);
  }

  test("1000 CLP among three people is 334, 333 and 333", async () => {
    const [app, session] = await renderDraft({ participants: ["Ana", "Jo", "Sam"] });
    await selectCurrency("clp", "CLP");
    await fillField(AMOUNT_LABEL, "1000");

    expect(await readAllocations(app, session)).toEqual([334, 333, 333]);
  });

  test("a shared bill includes the author by default", async () => {
    const [app, session] = await renderDraft({ amountMinor: 9000, participants: ["Ana", "Jo"] });

    await pressControl("Shared bill", "radio");

    expect(screen.getByText("Your own share is $30.00")).toBeOnTheScreen();
    expect(await readAllocations(app, session)).toEqual([3000, 3000]);
  });

  test("a typed allocation, zero included, leaves the rest to the others", async () => {
    const participants = ["Ana", "Jo", "Sam"];
    const [app, session] = await renderDraft({ amountMinor: 9000, participants });
    await pressControl(/^Split/);

    await fillField("Share for Jo", "0");

    expect(await readAllocations(app, session)).toEqual([4500, 0, 4500]);
  });

  test("allocations above the amount stop finalizing", async () => {
    await renderDraft({ amountMinor: 9000, participants: ["Ana", "Jo"] });
    await pressControl(/^Split/);
    await fillField("Share for Jo", "100");
    expect(screen.getByText("The shares are $10.00 over the amount.")).toBeOnTheScreen();

    await pressControl("Finalize & share");

    expect(await screen.findByText("The shares add up to more than the amount.")).toBeOnTheScreen();
  });
});

describe("due date", () => {
  test("a picked date reaches the record as that calendar date", async () => {
    const [app, session] = await renderDraft();
    await pressControl(/^Due date/);
    await pressControl("Pick a date");

    await fireEvent.changeText(screen.getByTestId("date-picker"), "2099-09-01");

    expect(screen.getByText("Tue, Sep 1, 2099")).toBeOnTheScreen();
    expect((await finalizeAndRead(app, session)).dueDate).toBe("2099-09-01");
  });

  test("a quick choice counts from today", async () => {
    const [app, session] = await renderDraft();
    const getNextWeek = (): string => toCalendarDate(addDays(new Date(), 7));
    const expectedAtStart = getNextWeek();
    await pressControl(/^Due date/);

    await pressControl("In a week", "radio");

    const { dueDate } = await finalizeAndRead(app, session);
    expect([expectedAtStart, getNextWeek()]).toContain(dueDate);
  });
});

describe("payment methods", () => {
  test("pasted handles become bare names", async () => {
    const [app, session] = await renderDraft({ amountMinor: 5000 });
    await pressControl(/^Payment methods/);

    await fillField("Venmo", "https://venmo.com/u/sam-k");
    await fillField("PayPal", "paypal.me/samk");

    expect(screen.getByLabelText("Venmo")).toHaveDisplayValue("sam-k");
    expect((await finalizeAndRead(app, session)).handles).toEqual({
      venmo: "sam-k",
      paypal: "samk",
    });
  });

  test("an invalid handle is explained at its field", async () => {
    await renderDraft({ amountMinor: 5000 });
    await pressControl(/^Payment methods/);
    await fillField("Zelle", "+52 55 5555 0134");

    await pressControl("Done");

    expect(await screen.findAllByText(/US phone number used with Zelle/)).not.toHaveLength(0);
    expect(screen.getByLabelText("Zelle")).toHaveDisplayValue("+52 55 5555 0134");
  });

  test("the row says who sees the handles and which cannot take the currency", async () => {
    await renderDraft({ amountMinor: 5000, currency: "EUR", handles: { venmo: "sam-k" } });

    expect(
      screen.getByText("Anyone with the link can see them. EUR can't be sent with Venmo."),
    ).toBeOnTheScreen();
  });

  test("default handles apply only while the author is the one paid", async () => {
    const session = await server.createSession();
    const body = { defaultHandles: { venmo: "maya-chen" } };
    session.user = await server.request("PATCH", "/me", { session, body });
    await renderEditor(session);
    expect(screen.getByText("Venmo")).toBeOnTheScreen();

    await pressControl("I pay them", "radio");
    expect(screen.queryByText("Venmo")).toBeNull();

    await pressControl("They pay me", "radio");
    expect(screen.getByText("Venmo")).toBeOnTheScreen();
  });
});

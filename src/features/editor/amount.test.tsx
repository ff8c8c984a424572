import { fireEvent, screen } from "@testing-library/react-native";

import type { Session } from "@/api";
import { fillField, finalizeAndRead, renderDraft } from "@test/editor";
import { type RenderedApp } from "@test/render-app";
import { pressControl } from "@test/user-steps";

const AMOUNT_LABEL = /^Amount/;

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

  test.each([
    ["0", "Enter an amount above zero."],
    ["-5", "The amount can't be negative."],
    ["1000000.01", "The amount can be one million at most."],
  ])("%s is refused with its own reason", async (text, expectedMessage) => {
    await renderDraft();

    await fillField(AMOUNT_LABEL, text);
    await blurAmountField();

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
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

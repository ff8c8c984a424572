import { screen, waitFor, within } from "@testing-library/react-native";

import type { Schemas, Session } from "@/api";
import {
  addPayment,
  cancelAgreement,
  createConfirmedAgreement,
  getAgreement,
  reviseAgreement,
  type ContentOverrides,
} from "@test/agreements";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

type Loan = { author: Session; participant: Session; agreement: Schemas["Agreement"] };

async function createLoan(overrides?: ContentOverrides): Promise<Loan> {
  const { participants, ...loan } = await createConfirmedAgreement(server, {
    amountMinor: 5000,
    ...overrides,
  });
  return { ...loan, participant: participants[0]! };
}

async function createClaimedLoan(amountMinor: number): Promise<Loan> {
  const loan = await createLoan();
  await addPayment(server, loan.participant, loan.agreement, { amountMinor });
  return loan;
}

function renderDetail({ agreement }: Loan, session: Session): Promise<RenderedApp> {
  return renderApp({ session, route: `/agreements/${agreement.id}` });
}

async function enterAmount({ user }: RenderedApp, text: string): Promise<void> {
  await user.paste(await screen.findByLabelText("Amount paid"), text);
}

async function expectPayments(
  { author, agreement }: Loan,
  expected: Partial<Schemas["Payment"]>[],
): Promise<void> {
  await waitFor(async () => {
    expect((await getAgreement(server, author, agreement.id)).payments).toMatchObject(expected);
  });
}

describe("the side that pays", () => {
  test("reports the whole amount, which does not count yet", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.participant);

    await pressButton(app, "I've paid");
    expect(screen.getByText(/someone's word, not proof/)).toBeOnTheScreen();
    await pressButton(app, "Tell Maya Chen");

    expect(await screen.findByText("You said it's paid")).toBeOnTheScreen();
    expect(screen.getByText("$0.00 paid · $50.00 to go")).toBeOnTheScreen();
    await expectPayments(loan, [{ amountMinor: 5000, status: "claimed" }]);
  });

  test("reports the Paying now amount", async () => {
    const loan = await createLoan({ handles: { venmo: "maya-chen" } });
    const app = await renderDetail(loan, loan.participant);

    await app.user.paste(await screen.findByLabelText("Paying now"), "20");
    await pressButton(app, "I've paid");
    expect(screen.getByText("$30.00 will be left to pay.")).toBeOnTheScreen();
    await pressButton(app, "Tell Maya Chen");

    await expectPayments(loan, [{ amountMinor: 2000 }]);
  });

  test("reports two equal payments as two", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.participant);

    for (let index = 0; index < 2; index++) {
      await pressButton(app, "I've paid");
      await enterAmount(app, "10");
      await pressButton(app, "Tell Maya Chen");
      await waitFor(() => expect(screen.queryByLabelText("Amount paid")).toBeNull());
    }

    await expectPayments(loan, [{ amountMinor: 1000 }, { amountMinor: 1000 }]);
  });

  test("takes a claim back", async () => {
    const loan = await createClaimedLoan(5000);
    const app = await renderDetail(loan, loan.participant);

    await pressButton(app, "Take it back");
    await app.services.dialogs.press("Void payment");

    expect(await screen.findByText("Voided")).toBeOnTheScreen();
    expect(screen.queryByText("You said it's paid")).toBeNull();
  });

  test("is asked before closing the sheet drops a typed amount", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.participant);
    await pressButton(app, "I've paid");
    await enterAmount(app, "20");

    await pressButton(app, "Close");
    await app.services.dialogs.press("Keep editing");

    expect(screen.getByLabelText("Amount paid")).toHaveDisplayValue("20.00");
  });

  test("closes an unchanged sheet without a question", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.participant);
    await pressButton(app, "I've paid");

    await pressButton(app, "Close");

    expect(screen.queryByLabelText("Amount paid")).toBeNull();
  });

  test("keeps the typed amount when offline", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.participant);
    await pressButton(app, "I've paid");
    await enterAmount(app, "20");
    await setOnline(false);

    await pressButton(app, "Tell Maya Chen");

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByLabelText("Amount paid")).toHaveDisplayValue("20.00");
  });
});

describe("the side that is paid", () => {
  test('sees "Participant says paid" until marking it received', async () => {
    const loan = await createClaimedLoan(2000);
    const app = await renderDetail(loan, loan.author);
    expect(await screen.findByText("Participant says paid")).toBeOnTheScreen();

    await pressButton(app, "Mark received");

    expect(await screen.findByText("$20.00 paid · $30.00 to go")).toBeOnTheScreen();
    expect(screen.queryByText("Participant says paid")).toBeNull();
  });

  test("marks a claim not received, then received when it arrives", async () => {
    const loan = await createClaimedLoan(5000);
    const app = await renderDetail(loan, loan.author);

    await pressButton(app, "Not received");
    await waitFor(() => expect(screen.queryByText("Participant says paid")).toBeNull());
    expect(screen.getByText("$0.00 paid · $50.00 to go")).toBeOnTheScreen();
    await pressButton(app, "Change the payment of $50.00 USD");
    await pressButton(app, "Mark received");

    expect(await screen.findByText(/^Paid in full on/)).toBeOnTheScreen();
  });

  test("records a payment from one person of a group", async () => {
    const loan = await createLoan({ participants: ["Ana", "Jo"] });
    const app = await renderDetail(loan, loan.author);

    await pressButton(app, "Record a payment");
    await app.user.press(screen.getByRole("radio", { name: "Jo" }));
    await enterAmount(app, "10");
    await pressButton(app, "Record payment");

    expect(await screen.findByText("$10.00 of $25.00 paid")).toBeOnTheScreen();
    await expectPayments(loan, [{ participantName: "Jo", amountMinor: 1000, status: "received" }]);
  });

  test("is offered an open claim before recording a payment", async () => {
    const loan = await createClaimedLoan(2000);
    const app = await renderDetail(loan, loan.author);

    await pressButton(app, "Record a payment");
    const sheet = within(screen.getByText(/^Is it one of these\?/).parent!);
    await app.user.press(sheet.getByRole("button", { name: "Mark received" }));

    await waitFor(() => expect(screen.queryByLabelText("Amount paid")).toBeNull());
    await expectPayments(loan, [{ amountMinor: 2000, status: "received" }]);
  });

  test("counts a payment once when it is retried after a lost response", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.author);
    await pressButton(app, "Record a payment");
    await enterAmount(app, "20");
    interceptRequests("GET", /agreements/, "unreachable");
    const removeInterception = interceptRequests("PUT", /payments/, "lose-response");
    await pressButton(app, "Record payment");
    await within(screen.getByText(/^For money that/).parent!).findByRole("alert");
    removeInterception();

    await pressButton(app, "Close");
    await app.services.dialogs.press("Discard");
    await pressButton(app, "Record a payment");
    await enterAmount(app, "20");
    await pressButton(app, "Record payment");

    await waitFor(() => expect(screen.queryByLabelText("Amount paid")).toBeNull());
    await expectPayments(loan, [{ amountMinor: 2000 }]);
  });

  test("sees the sheet close when a payment arrived and only its response was lost", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.author);
    await pressButton(app, "Record a payment");
    await enterAmount(app, "20");
    interceptRequests("PUT", /payments/, "lose-response");

    await pressButton(app, "Record payment");

    expect(await screen.findByText("$20.00 paid · $30.00 to go")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Amount paid")).toBeNull();
  });

  test("is told about an overpayment before and after recording it", async () => {
    const loan = await createLoan();
    const app = await renderDetail(loan, loan.author);

    await pressButton(app, "Record a payment");
    await enterAmount(app, "60");
    expect(screen.getByText("That's $10.00 more than what's left.")).toBeOnTheScreen();
    await pressButton(app, "Record payment");

    expect(await screen.findByText("$10.00 more than agreed")).toBeOnTheScreen();
  });

  test("voids a payment, which stays in the history", async () => {
    const loan = await createLoan();
    await addPayment(server, loan.author, loan.agreement, { amountMinor: 2000 });
    const app = await renderDetail(loan, loan.author);

    await pressButton(app, "Change the payment of $20.00 USD");
    await pressButton(app, "Void payment");
    await app.services.dialogs.press("Void payment");

    expect(await screen.findByText("Voided")).toBeOnTheScreen();
    expect(screen.getByText("$0.00 paid · $50.00 to go")).toBeOnTheScreen();
  });

  test("marks everything paid without counting an open claim twice", async () => {
    const loan = await createClaimedLoan(2000);
    const app = await renderDetail(loan, loan.author);

    await pressButton(app, "Mark paid");
    await app.services.dialogs.press("Mark paid");

    expect(await screen.findByText(/^Paid in full on/)).toBeOnTheScreen();
    await expectPayments(loan, [{ amountMinor: 2000 }, { amountMinor: 3000 }]);
  });

  test("is the participant when the author pays", async () => {
    const loan = await createLoan({ payer: "author" });
    await addPayment(server, loan.author, loan.agreement, { amountMinor: 5000 });
    await renderDetail(loan, loan.participant);

    expect(await screen.findByText("Maya Chen says paid")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Mark paid" })).toBeOnTheScreen();
  });
});

test("the balance follows the confirmed version until a revision is confirmed", async () => {
  const loan = await createLoan({ payer: "author" });
  await reviseAgreement(server, loan.author, loan.agreement, { amountMinor: 1000 });
  await renderDetail(loan, loan.author);

  expect(await screen.findByText("$0.00 paid · $50.00 to go")).toBeOnTheScreen();
  expect(screen.getByText(/^Counted from version 1/)).toBeOnTheScreen();
});

test("a cancelled agreement keeps its history and offers no payment action", async () => {
  const loan = await createClaimedLoan(2000);
  await cancelAgreement(server, loan.author, loan.agreement);
  await renderDetail(loan, loan.author);

  expect(await screen.findByText("Payment history")).toBeOnTheScreen();
  expect(screen.queryByText(/to go/)).toBeNull();
  expect(screen.queryByRole("button", { name: /Mark|Record a|Change the payment/ })).toBeNull();
});

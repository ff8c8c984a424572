import { act, fireEvent, screen, within } from "@testing-library/react-native";

import { queryKeys, type Schemas } from "@/api";
import { findRow } from "@test/agreement-list";
import {
  addPayment,
  createAgreement,
  createConfirmedAgreement,
  respondAsNewUser,
} from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";

function scrollList(offset: number): Promise<void> {
  return fireEvent.scroll(screen.getByTestId("agreement-list"), {
    nativeEvent: { contentOffset: { x: 0, y: offset } },
  });
}

disableLiveUpdatesForSuite();

test("shows the status, confirmations, amount and last change", async () => {
  const session = await server.createSession();
  const agreement = await createAgreement(server, session, {
    title: "Cabin weekend",
    participants: ["Ana", "Jo", "Sam"],
    amountMinor: 48_000,
  });
  await respondAsNewUser(server, agreement, { participantIndex: 0 });
  await respondAsNewUser(server, agreement, { participantIndex: 1 });
  await renderApp({ session });

  const row = within(await findRow("Cabin weekend"));
  expect(row.getByText("Pending")).toBeOnTheScreen();
  expect(row.getByText("2/3")).toBeOnTheScreen();
  expect(row.getByText("$480.00")).toBeOnTheScreen();
  expect(row.getByText(/^(Just now|\d+ min ago)$/)).toBeOnTheScreen();
});

test("names a currency other than the device's", async () => {
  const session = await server.createSession();
  await createAgreement(server, session, { amountMinor: 50_000, currency: "MXN" });
  await renderApp({ session });

  expect(await findRow("Car repair loan")).toHaveTextContent(/\$500\.00 MXN/);
});

test("marks a reported payment until it is reviewed", async () => {
  const { author, participants, agreement } = await createConfirmedAgreement(server, {
    amountMinor: 5000,
  });
  await addPayment(server, participants[0]!, agreement, { amountMinor: 5000 });
  await renderApp({ session: author });

  expect(await findRow("Car repair loan")).toHaveTextContent(/Says paid/);
});

test("opens the agreement", async () => {
  const session = await server.createSession();
  const agreement = await createAgreement(server, session);
  const app = await renderApp({ session });

  await app.user.press(await findRow("Car repair loan"));

  expect(app.getPathname()).toBe(`/agreements/${agreement.id}`);
});

test("loads the next page at the end of the list", async () => {
  const session = await server.createSession();
  for (let index = 0; index < 32; index++) {
    await createAgreement(server, session, { title: `Loan ${index}` });
  }
  await renderApp({ session });
  await findRow("Loan 31");

  // FlashList's mock measures each row as 100 high, once it has been scrolled into view.
  for (let offset = 400; offset <= 2400; offset += 400) await scrollList(offset);

  expect(await findRow("Loan 0")).toBeOnTheScreen();
});

test("mounts only the visible part of 2,000 rows", async () => {
  const session = await server.createSession();
  await createAgreement(server, session);
  const page = await server.request<Schemas["AgreementPage"]>("GET", "/agreements", { session });
  const items = Array.from({ length: 2000 }, (_, index) => ({
    ...page.items[0],
    id: String(index),
    title: `Loan ${index}`,
  }));
  await setOnline(false);
  const app = await renderApp({ session });
  await act(() => {
    app.api.queryClient.setQueryData(queryKeys.list("mine"), {
      pages: [{ items }],
      pageParams: [null],
    });
  });
  await findRow("Loan 0");

  await scrollList(100_000);

  expect(await screen.findAllByText(/^Loan \d{3,}$/)).not.toHaveLength(0);
  expect(screen.getAllByText(/^Loan \d+$/).length).toBeLessThan(50);
});

import { screen } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { toCalendarDate } from "@/lib/calendar-date";
import { createConfirmedAgreement } from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { renderApp, server } from "@test/render-app";

disableLiveUpdatesForSuite();

test("totals what is owed to and by the user per currency", async () => {
  const { author } = await createConfirmedAgreement(server, { amountMinor: 75_000 });
  await createConfirmedAgreement(server, { amountMinor: 25_000 }, author);
  await createConfirmedAgreement(server, { amountMinor: 4000, currency: "EUR" }, author);
  await createConfirmedAgreement(server, { amountMinor: 1200, payer: "author" }, author);
  await renderApp({ session: author });

  expect((await screen.findByText("Owed to you")).parent).toHaveTextContent(
    "Owed to you$1,000.00 USD€40.00 EUR",
  );
  expect(screen.getByText("You owe").parent).toHaveTextContent("You owe$12.00 USD");
});

test("opens the agreement that is due next", async () => {
  const dueDate = toCalendarDate(addDays(new Date(), 20));
  const { author, agreement } = await createConfirmedAgreement(server, {
    amountMinor: 5000,
    dueDate,
  });
  const app = await renderApp({ session: author });

  await app.user.press(await screen.findByText(/^Next due: Car repair loan/));

  expect(app.getPathname()).toBe(`/agreements/${agreement.id}`);
});

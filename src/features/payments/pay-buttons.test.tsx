import { screen, waitFor } from "@testing-library/react-native";
import { setStringAsync } from "expo-clipboard";

import {
  addPayment,
  createAgreement,
  createConfirmedAgreement,
  type ContentOverrides,
} from "@test/agreements";
import { setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn().mockResolvedValue(true) }));

const LOAN = { amountMinor: 5000, handles: { venmo: "maya-chen" } };

async function renderAsVisitor(content: ContentOverrides = LOAN): Promise<RenderedApp> {
  const agreement = await createAgreement(server, await server.createSession(), content);
  return renderApp({ route: `/a/${agreement.shareToken}` });
}

async function expectOpenedUrls({ services }: RenderedApp, ...prefixes: string[]): Promise<void> {
  await waitFor(() => {
    const urls = services.externalLinks.openUrl.mock.calls.map(([url]) => url.split("&note=")[0]);
    expect(urls).toEqual(prefixes);
  });
}

beforeEach(() => jest.mocked(setStringAsync).mockClear());

test("a link for 50.00 USD with only a Venmo handle shows one Venmo button, which opens Venmo", async () => {
  const app = await renderAsVisitor();

  expect(await screen.findAllByRole("button", { name: /Venmo|PayPal|Mercado|Zelle/ })).toHaveLength(
    1,
  );
  await pressButton(app, "Pay with Venmo");

  await expectOpenedUrls(app, "venmo://paycharge?txn=pay&recipients=maya-chen&amount=50.00");
});

test("opens the provider's site when its app is not installed", async () => {
  const app = await renderAsVisitor();
  app.services.externalLinks.openUrl.mockResolvedValueOnce(false);

  await pressButton(app, "Pay with Venmo");

  await expectOpenedUrls(
    app,
    "venmo://paycharge?txn=pay&recipients=maya-chen&amount=50.00",
    "https://venmo.com/maya-chen?txn=pay&amount=50.00",
  );
});

test("copies the handle and says so when nothing opens", async () => {
  const app = await renderAsVisitor();
  app.services.externalLinks.openUrl.mockResolvedValue(false);

  await pressButton(app, "Pay with Venmo");

  expect(await screen.findByText(/^We couldn't open Venmo, so we copied/)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith("maya-chen");
});

test.each([
  ["Zelle", { zelle: "maya@example.com" }, "Paste it in your bank's app and send $50.00 USD."],
  [
    "Mercado Pago",
    { mercadoPago: "maya.chen.mp" },
    "Paste it in Mercado Pago and send $50.00 USD.",
  ],
])("copies a %s handle, which has no pay link", async (provider, handles, instruction) => {
  const app = await renderAsVisitor({ ...LOAN, handles });

  await pressButton(app, `Copy ${provider} details`);

  expect(await screen.findByText(instruction)).toBeOnTheScreen();
  expect(setStringAsync).toHaveBeenCalledWith(Object.values(handles)[0]);
  expect(app.services.externalLinks.openUrl).not.toHaveBeenCalled();
});

test("carries an edited amount to the provider", async () => {
  const app = await renderAsVisitor({
    amountMinor: 5000,
    currency: "EUR",
    handles: { paypal: "mayachen" },
  });

  await app.user.paste(await screen.findByLabelText("Paying now"), "15,38");
  await pressButton(app, "Pay with PayPal");

  await expectOpenedUrls(app, "https://paypal.me/mayachen/15.38EUR");
});

test("opens nothing while the amount is invalid", async () => {
  const app = await renderAsVisitor();

  await app.user.paste(await screen.findByLabelText("Paying now"), "0");
  await pressButton(app, "Pay with Venmo");

  expect(await screen.findByText("Enter an amount above zero.")).toBeOnTheScreen();
  expect(app.services.externalLinks.openUrl).not.toHaveBeenCalled();
});

test("does not open the original amount when the edited one cannot be fetched", async () => {
  const app = await renderAsVisitor();
  await app.user.paste(await screen.findByLabelText("Paying now"), "20");
  await setOnline(false);

  await pressButton(app, "Pay with Venmo");

  expect(await screen.findByRole("alert")).toHaveTextContent(/You're offline/);
  expect(app.services.externalLinks.openUrl).not.toHaveBeenCalled();
});

test("leaves the amount out while a group's visitor is unknown", async () => {
  const app = await renderAsVisitor({ ...LOAN, participants: ["Ana", "Jo"] });

  await pressButton(app, "Pay with Venmo");

  await expectOpenedUrls(app, "venmo://paycharge?txn=pay&recipients=maya-chen");
});

test("says when a provider does not take the currency", async () => {
  await renderAsVisitor({ ...LOAN, currency: "EUR" });

  expect(await screen.findByText(/^Venmo doesn't take EUR/)).toBeOnTheScreen();
});

test("starts at what the participant has left to pay", async () => {
  const { author, participants, agreement } = await createConfirmedAgreement(server, LOAN);
  await addPayment(server, author, agreement, { amountMinor: 2000 });
  await renderApp({ session: participants[0], route: `/agreements/${agreement.id}` });

  expect(await screen.findByLabelText("Paying now")).toHaveDisplayValue("30.00");
});

test("shows no pay button to the side that is paid", async () => {
  const { author, agreement } = await createConfirmedAgreement(server, LOAN);
  await renderApp({ session: author, route: `/agreements/${agreement.id}` });

  await screen.findByRole("button", { name: "Mark paid" });
  expect(screen.queryByRole("button", { name: /Pay with|I've paid/ })).toBeNull();
});

import { screen } from "@testing-library/react-native";

import { fillField, finalizeAndRead, renderDraft, renderEditor } from "@test/editor";
import { server } from "@test/render-app";
import { pressControl } from "@test/user-steps";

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

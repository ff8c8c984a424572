import { screen } from "@testing-library/react-native";

import { addPerson, fillField, finalizeAndRead, renderEditor } from "@test/editor";
import { server } from "@test/render-app";
import { pressControl } from "@test/user-steps";

const getBodyField = (): ReturnType<typeof screen.getByLabelText> =>
  screen.getByLabelText("What was agreed");

test("a loan needs only a name and an amount", async () => {
  const session = await server.createSession();
  const app = await renderEditor(session);
  await pressControl("Loan", "radio");
  await addPerson("Diego");
  await fillField("Amount", "750");

  expect(await finalizeAndRead(app, session)).toMatchObject({
    title: "Loan to Diego",
    body: "I lend Diego $750.00 USD. They will pay me back in full, with no interest.",
    amountMinor: 75_000,
  });
});

test("terms stop following the fields once edited, until the author asks again", async () => {
  const app = await renderEditor(await server.createSession());
  await pressControl("Loan", "radio");
  await fillField("What was agreed", "My own words.");
  await fillField("Amount", "20");
  expect(getBodyField()).toHaveDisplayValue("My own words.");

  await pressControl("Use the template's text");
  await app.services.dialogs.press("Replace");

  expect(await screen.findByDisplayValue(/\$20\.00 USD/)).toBe(getBodyField());
});

test("choosing a template keeps the text that was already written", async () => {
  await renderEditor(await server.createSession());
  await fillField("What was agreed", "My own words.");

  await pressControl("Sale", "radio");

  expect(getBodyField()).toHaveDisplayValue("My own words.");
  expect(screen.getByLabelText("Title")).toHaveDisplayValue("Sale");
});

test("terms with a missing detail cannot be finalized", async () => {
  const app = await renderEditor(await server.createSession());
  await pressControl("Sale", "radio");
  await addPerson("Diego");

  await pressControl("Finalize & share");

  expect(await screen.findByText("Say what's being sold.")).toBeOnTheScreen();
  expect(screen.getByText("Enter the amount.")).toBeOnTheScreen();
  expect(app.services.shareSheet.shareText).not.toHaveBeenCalled();
});

test("a borrowed item asks who lends it instead of an amount", async () => {
  await renderEditor(await server.createSession());
  await pressControl("Borrowed item", "radio");
  await fillField("The item", "Camera");

  await pressControl("I borrow it", "radio");

  expect(screen.queryByLabelText(/^Amount/)).toBeNull();
  expect(getBodyField()).toHaveDisplayValue(/^I borrow this from the other person: Camera\./);
});

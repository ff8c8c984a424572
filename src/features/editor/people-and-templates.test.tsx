import { screen, waitFor } from "@testing-library/react-native";

import { createAgreement, saveDraft } from "@test/agreements";
import {
  addPerson,
  closeSheet,
  fillField,
  finalizeAndRead,
  pressControl,
  renderEditor,
} from "@test/editor";
import { server } from "@test/render-app";

const getBodyField = (): ReturnType<typeof screen.getByLabelText> =>
  screen.getByLabelText("What was agreed");

describe("templates", () => {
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
});

describe("people", () => {
  test("someone from an earlier agreement is suggested, accents aside", async () => {
    const session = await server.createSession();
    const participants = [{ name: "Ana Núñez", contact: "ana@example.com" }];
    await createAgreement(server, session, { participants });
    const { id } = await saveDraft(server, session, { participants: [] });
    const app = await renderEditor(session, `?id=${id}`);
    await pressControl("Add person");
    await fillField("Name", "nunez");

    await pressControl(/Ana Núñez ana@example.com/);

    expect((await finalizeAndRead(app, session)).participants).toMatchObject(participants);
  });

  test("the sheet stays open on a contact that cannot be used", async () => {
    const session = await server.createSession();
    await renderEditor(session);
    await addPerson("Ana", "ana@example.com");
    await pressControl("Add person");
    await fillField("Name", "Jo");

    for (const [contact, message] of [
      ["jo@", "Enter an email or a phone number."],
      [" Ana@Example.com ", "This is already on the list."],
      [session.user.email, "That's your own email. Enter theirs."],
    ] as const) {
      await fillField(/^Email or phone/, contact);
      await pressControl("Done");
      expect(await screen.findByText(message)).toBeOnTheScreen();
    }
  });

  test("closing the sheet keeps a typed name and drops a blank one", async () => {
    await renderEditor(await server.createSession());
    await pressControl("Add person");
    await fillField("Name", "Ana");
    await pressControl("Add another");
    await waitFor(() => expect(screen.getByLabelText("Name")).toHaveDisplayValue(""));

    await closeSheet();

    expect(screen.getAllByRole("button", { name: /^Edit / })).toHaveLength(1);
    expect(screen.getByRole("button", { name: "Edit Ana" })).toBeOnTheScreen();
  });

  test("a 21st person can be added only after removing one", async () => {
    const session = await server.createSession();
    const participants = Array.from({ length: 20 }, (_, index) => `Person ${index + 1}`);
    await renderEditor(session, `?id=${(await saveDraft(server, session, { participants })).id}`);
    expect(screen.queryByRole("button", { name: "Add person" })).toBeNull();

    await pressControl("Remove Person 20");

    expect(screen.getByRole("button", { name: "Add person" })).toBeOnTheScreen();
  });
});

test("the title's limit counts code points", async () => {
  await renderEditor(await server.createSession());

  await fillField("Title", "🤝".repeat(120));
  expect(screen.queryByText(/too long/)).toBeNull();

  await fillField("Title", "🤝".repeat(121));
  expect(screen.getByText("This is 1 character too long.")).toBeOnTheScreen();
});

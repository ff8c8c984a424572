import { screen, waitFor } from "@testing-library/react-native";

import { createAgreement, saveDraft } from "@test/agreements";
import { addPerson, closeSheet, fillField, finalizeAndRead, renderEditor } from "@test/editor";
import { server } from "@test/render-app";
import { pressControl } from "@test/user-steps";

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

test.each([
  ["malformed", () => "jo@", "Enter an email or a phone number."],
  ["already listed", () => " Ana@Example.com ", "This is already on the list."],
  ["the author's", (authorEmail: string) => authorEmail, "That's your own email. Enter theirs."],
])("the sheet stays open on a contact that is %s", async (_, getContact, expectedMessage) => {
  const session = await server.createSession();
  await renderEditor(session);
  await addPerson("Ana", "ana@example.com");
  await pressControl("Add person");
  await fillField("Name", "Jo");

  await fillField(/^Email or phone/, getContact(session.user.email));
  await pressControl("Done");

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(screen.getByLabelText("Name")).toHaveDisplayValue("Jo");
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

import { screen } from "@testing-library/react-native";

import { OFFLINE_MESSAGE, setOnline } from "@test/network";
import {
  CONFIRM_LABEL,
  createReaderSession,
  enterCode,
  enterEmail,
  findReceipt,
  openNewLink,
} from "@test/participant";
import { createUniqueEmail } from "@test/server-client";
import { pressButton } from "@test/user-steps";

const DECLINE_LABEL = "Decline or ask for a change";

test("confirming needs no code", async () => {
  const reader = await createReaderSession();
  const { app, getParticipants } = await openNewLink({}, reader);

  await pressButton(app, CONFIRM_LABEL);

  await findReceipt();
  expect(await getParticipants()).toMatchObject([
    { status: "confirmed", verifiedEmail: reader.user.email },
  ]);
});

test("a slot that is reserved for another email is confirmed with a code for that one", async () => {
  const contact = createUniqueEmail();
  const content = { participants: [{ name: "Diego Ramos", contact }] };
  const { app, getParticipants } = await openNewLink(content, await createReaderSession());
  await pressButton(app, CONFIRM_LABEL);
  await screen.findByText(/^This name is reserved for another email/);

  await app.user.press(screen.getAllByRole("button", { name: "Use another email" }).at(-1)!);
  await enterCode(app, await enterEmail(app, contact));
  await pressButton(app, CONFIRM_LABEL);

  await findReceipt();
  expect(await getParticipants()).toMatchObject([{ verifiedEmail: contact }]);
});

test("a decline carries its reason", async () => {
  const { app, getParticipants } = await openNewLink({}, await createReaderSession());

  await pressButton(app, DECLINE_LABEL);
  await app.user.paste(await screen.findByLabelText("Reason (optional)"), "Make it March");
  await pressButton(app, "Decline as Diego Ramos");

  await screen.findByText(/^You declined on .* A copy/);
  expect(await getParticipants()).toMatchObject([
    { status: "declined", declineReason: "Make it March" },
  ]);
});

test("a decline can become a confirmation", async () => {
  const { app } = await openNewLink({}, await createReaderSession());
  await pressButton(app, DECLINE_LABEL);
  await pressButton(app, "Decline as Diego Ramos");
  await screen.findByText(/^You declined on .* A copy/);

  await pressButton(app, "Changed your mind? Confirm it");
  await pressButton(app, CONFIRM_LABEL);

  expect(await findReceipt()).toBeOnTheScreen();
});

test("a reason above the limit is refused at its field", async () => {
  const { app } = await openNewLink({}, await createReaderSession());
  await pressButton(app, DECLINE_LABEL);

  await app.user.paste(await screen.findByLabelText("Reason (optional)"), "a".repeat(501));
  await pressButton(app, "Decline as Diego Ramos");

  expect(await screen.findByText("Use 500 characters or fewer.")).toBeOnTheScreen();
});

test("confirming needs a connection", async () => {
  const { app } = await openNewLink({}, await createReaderSession());
  await setOnline(false);

  await pressButton(app, CONFIRM_LABEL);

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

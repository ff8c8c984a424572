import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import { GROUP_NAMES } from "@test/agreements";
import { interceptRequests, OFFLINE_MESSAGE } from "@test/network";
import {
  CONFIRM_LABEL,
  createReaderSession,
  enterCode,
  enterEmail,
  findReceipt,
  openNewLink,
} from "@test/participant";
import { renderApp, server } from "@test/render-app";
import { createUniqueEmail, createWrongCode } from "@test/server-client";
import { dateFormat } from "@test/timestamps";
import { pressButton, signOut } from "@test/user-steps";

test("confirming shows a receipt with the time that the author sees", async () => {
  const { app, getParticipants } = await openNewLink();

  await enterCode(app, await enterEmail(app));
  await pressButton(app, CONFIRM_LABEL);

  const message = await screen.findByText(/A copy is on its way to your email\.$/);
  const [participant] = await getParticipants();
  expect(message).toHaveTextContent(` at ${dateFormat.formatTime(participant!.respondedAt!)}.`, {
    exact: false,
  });
});

test("a malformed email is refused at its field", async () => {
  const { app } = await openNewLink();

  await enterEmail(app, "diego@");

  expect(await screen.findByText("Enter an email like you@example.com.")).toBeOnTheScreen();
});

test("five wrong codes lock the code", async () => {
  const { app } = await openNewLink();
  const email = await enterEmail(app);
  const codeField = await screen.findByLabelText("6-digit code");
  const wrongCode = createWrongCode(await server.readVerificationCode(email));

  for (let attempt = 1; attempt <= 5; attempt++) {
    await app.user.paste(codeField, wrongCode);
    await pressButton(app, CONFIRM_LABEL);
    await screen.findByText(/^That code isn't right|^Too many wrong tries/);
  }

  expect(screen.getByText("Too many wrong tries. Ask for a new code.")).toBeOnTheScreen();
});

test("an incomplete code is refused before a decision is sent", async () => {
  const { app } = await openNewLink();
  await enterEmail(app);

  await pressButton(app, CONFIRM_LABEL);

  expect(await screen.findByText("Enter all 6 digits.")).toBeOnTheScreen();
});

test("the code step survives a restart", async () => {
  const { app, agreement } = await openNewLink({ participants: GROUP_NAMES });
  await app.user.press(screen.getByRole("radio", { name: /Jo Walker/ }));
  const email = await enterEmail(app);
  await screen.findByLabelText("6-digit code");

  const restarted = await app.restart(`/a/${agreement.shareToken}`);
  await enterCode(restarted, email);
  await pressButton(restarted, "Confirm as Jo Walker");

  expect(await findReceipt()).toBeOnTheScreen();
});

test("the code step of one account is not restored for another", async () => {
  const { app, agreement } = await openNewLink({}, await createReaderSession());
  await pressButton(app, "Use another email");
  const email = await enterEmail(app);
  await screen.findByLabelText("6-digit code");
  await screen.unmount();

  const session = await server.createSession();
  await renderApp({ session, route: `/a/${agreement.shareToken}` });

  await screen.findByText(session.user.email, { exact: false });
  expect(screen.queryByText(email, { exact: false })).toBeNull();
});

test("signing out removes the email of an unfinished code step", async () => {
  const { app } = await openNewLink({}, await createReaderSession());
  await pressButton(app, "Use another email");
  const email = await enterEmail(app);
  await screen.findByLabelText("6-digit code");

  await signOut(await app.restart("/settings"));

  const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(entries)).not.toContain(email);
});

test("a lost response is retried with the same code", async () => {
  const { app } = await openNewLink();
  await enterCode(app, await enterEmail(app));
  const removeInterception = interceptRequests("POST", /response$/, "lose-response");
  await pressButton(app, CONFIRM_LABEL);
  await screen.findByText(OFFLINE_MESSAGE);
  removeInterception();

  await pressButton(app, CONFIRM_LABEL);

  expect(await findReceipt()).toBeOnTheScreen();
});

test("a mail failure is reported and keeps the email", async () => {
  const { app } = await openNewLink();
  interceptRequests("POST", /code$/, { status: 503, code: "mail_unavailable" });

  const email = await enterEmail(app);

  expect(await screen.findByText(/^We couldn't send the email/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Your email")).toHaveDisplayValue(email);
});

test("a slot that is reserved for another email names the way out", async () => {
  const { app } = await openNewLink({
    participants: [{ name: "Diego Ramos", contact: createUniqueEmail() }],
  });
  expect(screen.getByText(/^Use your email /)).toBeOnTheScreen();

  await enterEmail(app);

  expect(
    await screen.findByText(/Use that one, or ask the author to correct it/),
  ).toBeOnTheScreen();
});

test("the author's own email is refused", async () => {
  const { app, author } = await openNewLink();

  await enterEmail(app, author.user.email);

  expect(await screen.findByText(/^You wrote this agreement/)).toBeOnTheScreen();
});

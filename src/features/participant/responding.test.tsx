import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen } from "@testing-library/react-native";

import { invalidateAgreement, type Schemas, type Session } from "@/api";
import {
  cancelAgreement,
  createAgreement,
  getAgreement,
  respondAsNewUser,
  reviseAgreement,
  type ContentOverrides,
} from "@test/agreements";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { createUniqueEmail } from "@test/server-client";
import { dateFormat } from "@test/timestamps";
import { enterCode, enterEmail, pressButton, signOut } from "@test/user-steps";

const GROUP = ["Ana Núñez", "Jo Walker", "Sam Kim"];
const CONFIRM = "Confirm as Diego Ramos";
const DECLINE = "Decline or ask for a change";

type OpenedLink = {
  app: RenderedApp;
  author: Session;
  agreement: Schemas["Agreement"];
  getParticipants(): Promise<Schemas["Participant"][]>;
};

async function openNewLink(content?: ContentOverrides, session?: Session): Promise<OpenedLink> {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, content);
  const app = await renderApp({ session, route: `/a/${agreement.shareToken}` });
  await screen.findByText("Maya Chen asks you to confirm");
  const getParticipants = async () =>
    (await getAgreement(server, author, agreement.id)).participants;
  return { app, author, agreement, getParticipants };
}

function createReaderSession(): Promise<Session> {
  return server.createSession({ displayName: "Diego Ramos" });
}

function findReceipt(): Promise<unknown> {
  return screen.findByRole("heading", { name: "It's on record" });
}

describe("with a code", () => {
  test("confirming shows a receipt with the time that the author sees", async () => {
    const { app, getParticipants } = await openNewLink();

    await enterCode(app, await enterEmail(app));
    await pressButton(app, CONFIRM);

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
    const wrongCode = (await server.readVerificationCode(email)) === "000000" ? "111111" : "000000";

    for (let attempt = 1; attempt <= 5; attempt++) {
      await app.user.paste(codeField, wrongCode);
      await pressButton(app, CONFIRM);
      await screen.findByText(/^That code isn't right|^Too many wrong tries/);
    }

    expect(screen.getByText("Too many wrong tries. Ask for a new code.")).toBeOnTheScreen();
  });

  test("an incomplete code is refused before a decision is sent", async () => {
    const { app } = await openNewLink();
    await enterEmail(app);

    await pressButton(app, CONFIRM);

    expect(await screen.findByText("Enter all 6 digits.")).toBeOnTheScreen();
  });

  test("the code step survives a restart", async () => {
    const { app, agreement } = await openNewLink({ participants: GROUP });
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
    await pressButton(app, CONFIRM);
    await screen.findByText("You're offline — try again when connected.");
    removeInterception();

    await pressButton(app, CONFIRM);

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
});

describe("with a session", () => {
  test("confirming needs no code", async () => {
    const reader = await createReaderSession();
    const { app, getParticipants } = await openNewLink({}, reader);

    await pressButton(app, CONFIRM);

    await findReceipt();
    expect(await getParticipants()).toMatchObject([
      { status: "confirmed", verifiedEmail: reader.user.email },
    ]);
  });

  test("a slot that is reserved for another email is confirmed with a code for that one", async () => {
    const contact = createUniqueEmail();
    const content = { participants: [{ name: "Diego Ramos", contact }] };
    const { app, getParticipants } = await openNewLink(content, await createReaderSession());
    await pressButton(app, CONFIRM);
    await screen.findByText(/^This name is reserved for another email/);

    await app.user.press(screen.getAllByRole("button", { name: "Use another email" }).at(-1)!);
    await enterCode(app, await enterEmail(app, contact));
    await pressButton(app, CONFIRM);

    await findReceipt();
    expect(await getParticipants()).toMatchObject([{ verifiedEmail: contact }]);
  });

  test("a decline carries its reason and can become a confirmation", async () => {
    const { app, getParticipants } = await openNewLink({}, await createReaderSession());
    await pressButton(app, DECLINE);
    await app.user.paste(await screen.findByLabelText("Reason (optional)"), "Make it March");
    await pressButton(app, "Decline as Diego Ramos");
    await screen.findByText(/^You declined on .* A copy/);
    expect(await getParticipants()).toMatchObject([
      { status: "declined", declineReason: "Make it March" },
    ]);

    await pressButton(app, "Changed your mind? Confirm it");
    await pressButton(app, CONFIRM);

    expect(await findReceipt()).toBeOnTheScreen();
  });

  test("a reason above the limit is refused at its field", async () => {
    const { app } = await openNewLink({}, await createReaderSession());
    await pressButton(app, DECLINE);

    await app.user.paste(await screen.findByLabelText("Reason (optional)"), "a".repeat(501));
    await pressButton(app, "Decline as Diego Ramos");

    expect(await screen.findByText("Use 500 characters or fewer.")).toBeOnTheScreen();
  });

  test("confirming needs a connection", async () => {
    const { app } = await openNewLink({}, await createReaderSession());
    await setOnline(false);

    await pressButton(app, CONFIRM);

    expect(await screen.findByText("You're offline — try again when connected.")).toBeOnTheScreen();
  });
});

describe("in a group", () => {
  test("a name must be picked first", async () => {
    const { app } = await openNewLink({ participants: GROUP }, await createReaderSession());
    expect(screen.getByRole("heading", { name: "Which one are you?" })).toBeOnTheScreen();

    await pressButton(app, "Confirm");

    expect(screen.getByText("Pick your name first.")).toBeOnTheScreen();
  });

  test("picking a name fills it in and shows that person's allocation", async () => {
    const { app } = await openNewLink({ participants: GROUP, amountMinor: 48_000 });

    await app.user.press(screen.getByRole("radio", { name: /Jo Walker/ }));

    expect(screen.getByLabelText("Your name")).toHaveDisplayValue("Jo Walker");
    expect(screen.getByText("You pay Maya Chen").parent).toHaveTextContent(/\$160\.00/);
  });

  test("the last open slot does not replace one that someone else just took", async () => {
    const content = { participants: ["Jo Walker", "Sam Kim"] };
    const { app, agreement } = await openNewLink(content);
    await app.user.press(screen.getByRole("radio", { name: /Jo Walker/ }));
    await enterCode(app, await enterEmail(app));
    await respondAsNewUser(server, agreement);

    await pressButton(app, "Confirm as Jo Walker");

    expect(await screen.findByText(/^Someone already responded under this name/)).toBeOnTheScreen();
    expect(await screen.findByRole("radio", { name: /Sam Kim/, checked: false })).toBeOnTheScreen();
  });
});

describe("when the terms on screen are not the current ones", () => {
  test("a refused confirmation shows what changed and asks again with the same code", async () => {
    const { app, author, agreement, getParticipants } = await openNewLink({ body: "Due in May." });
    await enterCode(app, await enterEmail(app));
    const revision = await reviseAgreement(server, author, agreement, { body: "Due in June." });

    await pressButton(app, CONFIRM);

    expect(await screen.findByLabelText("Due in (removed: May)(added: June).")).toBeOnTheScreen();
    expect(await getParticipants()).toMatchObject([{ status: "invited" }]);
    await pressButton(app, "I've read the changes");
    await pressButton(app, CONFIRM);
    await findReceipt();
    expect(await getParticipants()).toMatchObject([{ confirmedHash: revision.contentHash }]);
  });

  test("a refetched revision cannot be confirmed until it is acknowledged", async () => {
    const { app, author, agreement } = await openNewLink({}, await createReaderSession());

    await reviseAgreement(server, author, agreement, { body: "New terms." });
    await act(() => invalidateAgreement(app.api.queryClient, agreement.id));

    expect(await screen.findByText(/^The terms changed since you opened them/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: CONFIRM })).toBeNull();
  });

  test("a cancellation replaces the form", async () => {
    const { app, author, agreement } = await openNewLink();
    await enterCode(app, await enterEmail(app));
    await cancelAgreement(server, author, agreement);

    await pressButton(app, CONFIRM);

    expect(await screen.findByText(/^Cancelled by Maya Chen on/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: CONFIRM })).toBeNull();
  });

  test("a snapshot that does not match the content hash is not confirmed", async () => {
    const author = await server.createSession();
    const { id, shareToken } = await createAgreement(server, author);
    const linked = await server.request<Schemas["Agreement"]>("GET", `/links/${shareToken}`);
    const altered = { ...linked, snapshot: linked.snapshot?.replace("I lend", "I give") };
    interceptRequests("GET", `/links/${shareToken}`, Response.json(altered));
    const app = await renderApp({
      session: await createReaderSession(),
      route: `/a/${shareToken}`,
    });
    await screen.findByText(/^I give Diego/);

    await pressButton(app, CONFIRM);

    expect(await screen.findByText(/^These terms don't match their fingerprint/)).toBeOnTheScreen();
    expect(await getAgreement(server, author, id)).toMatchObject({ status: "pending" });
  });
});

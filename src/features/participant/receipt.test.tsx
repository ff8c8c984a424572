import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas, Session } from "@/api";
import {
  createAgreement,
  createConfirmedAgreement,
  getAgreement,
  resetSlot,
  reviseAgreement,
  type ContentOverrides,
} from "@test/agreements";
import { enterCode, enterEmail, findReceipt } from "@test/participant";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

const LOAN = { amountMinor: 5000, handles: { venmo: "maya-chen" } };

type OpenedReceipt = {
  app: RenderedApp;
  author: Session;
  agreement: Schemas["Agreement"];
  route: string;
  email: string;
};

/** Confirms as Diego Ramos, signed out. */
async function confirmWithCode(content?: ContentOverrides): Promise<OpenedReceipt> {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, content);
  const route = `/a/${agreement.shareToken}`;
  const app = await renderApp({ route });
  if (agreement.participants.length > 1) {
    await app.user.press(await screen.findByRole("radio", { name: /Diego Ramos/ }));
  }
  const email = await enterEmail(app);
  await enterCode(app, email);
  await pressButton(app, "Confirm as Diego Ramos");
  await screen.findByText(/A copy is on its way/);
  return { app, author, agreement, route, email };
}

describe("a receipt without a session", () => {
  test("opens again after a restart", async () => {
    const { app, route } = await confirmWithCode();

    await app.restart(route);

    expect(await findReceipt()).toBeOnTheScreen();
  });

  test("does not outlive an uninstall, although the iOS keychain does", async () => {
    const { app, route } = await confirmWithCode();
    await AsyncStorage.clear();

    await app.restart(route);

    expect(await screen.findByText("Written by Maya Chen")).toBeOnTheScreen();
  });

  test("is not shown to an account that signs in later", async () => {
    const { app, route } = await confirmWithCode();
    await screen.unmount();

    await renderApp({ services: app.services, session: await server.createSession(), route });

    expect(await screen.findByText("Written by Maya Chen")).toBeOnTheScreen();
  });

  test("shares the PDF", async () => {
    const { app } = await confirmWithCode();

    await pressButton(app, "Share the record (PDF)");

    await waitFor(() => expect(app.services.shareSheet.shareFile).toHaveBeenCalled());
  });

  test("reports a payment", async () => {
    const { app, author, agreement } = await confirmWithCode(LOAN);

    await pressButton(app, "I've paid");
    await pressButton(app, "Tell Maya Chen");

    await waitFor(async () => {
      const { payments } = await getAgreement(server, author, agreement.id);
      expect(payments).toMatchObject([{ status: "claimed", amountMinor: 5000 }]);
    });
  });

  test("asks about a revision with the verified email filled in", async () => {
    const { app, author, agreement, route, email } = await confirmWithCode();
    await reviseAgreement(server, author, agreement, { body: "New terms." });

    await app.restart(route);

    expect(await screen.findByLabelText("Your email")).toHaveDisplayValue(email);
  });

  test("opens the last fully confirmed version", async () => {
    const { app, author, agreement, route } = await confirmWithCode();
    await reviseAgreement(server, author, agreement, { body: "New terms." });

    await pressButton(await app.restart(route), "Open version 1");

    expect(await screen.findByText(/^Confirmed by everyone on/)).toBeOnTheScreen();
  });

  test("ends when the author resets the slot", async () => {
    const { app, author, agreement, route } = await confirmWithCode({
      participants: ["Diego Ramos", "Sam Kim"],
    });
    await resetSlot(server, author, agreement);

    await app.restart(route);

    expect(await screen.findByRole("heading", { name: "Which one are you?" })).toBeOnTheScreen();
  });
});

describe("a visitor who responded elsewhere", () => {
  test.each(["Already responded?", "I've paid"])("gets their receipt through %s", async (label) => {
    const { participants, agreement } = await createConfirmedAgreement(server, LOAN);
    const app = await renderApp({ route: `/a/${agreement.shareToken}` });

    await pressButton(app, label);
    await enterCode(app, await enterEmail(app, participants[0]!.user.email));
    await pressButton(app, "Open my record");

    expect(await findReceipt()).toBeOnTheScreen();
  });

  test("is told when their email has not responded", async () => {
    const { agreement } = await createConfirmedAgreement(server);
    const app = await renderApp({ route: `/a/${agreement.shareToken}` });

    await pressButton(app, "Already responded?");
    await enterCode(app, await enterEmail(app));
    await pressButton(app, "Open my record");

    expect(
      await screen.findByText(/^This email hasn't responded to this agreement/),
    ).toBeOnTheScreen();
  });
});

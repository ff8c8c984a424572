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
import { interceptRequests } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { enterCode, enterEmail, pressButton } from "@test/user-steps";

const LOAN = { amountMinor: 5000, handles: { venmo: "maya-chen" } };

type OpenedReceipt = {
  app: RenderedApp;
  author: Session;
  agreement: Schemas["Agreement"];
  route: string;
  email: string;
};

function findReceipt(): Promise<unknown> {
  return screen.findByRole("heading", { name: "It's on record" });
}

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

describe("opening a link", () => {
  test("takes its author to Detail", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);

    const app = await renderApp({ session: author, route: `/a/${agreement.shareToken}` });

    await waitFor(() => expect(app.getPathname()).toBe(`/agreements/${agreement.id}`));
  });

  test("logs the view of a signed-in reader", async () => {
    const author = await server.createSession();
    const { id, shareToken } = await createAgreement(server, author);

    await renderApp({ session: await server.createSession(), route: `/a/${shareToken}` });

    await waitFor(async () => {
      const { items } = await server.request<Schemas["EventPage"]>(
        "GET",
        `/agreements/${id}/events`,
        { session: author },
      );
      expect(items).toContainEqual(expect.objectContaining({ type: "viewed" }));
    });
  });

  test("that is unknown shows a dead end that leads to the start", async () => {
    const app = await renderApp({ route: `/a/${"x".repeat(32)}` });
    await screen.findByText("This link no longer works");

    await pressButton(app, "Go back");

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
  });

  test("without a connection says so", async () => {
    interceptRequests("GET", /^\/links/, "unreachable");

    await renderApp({ route: `/a/${"x".repeat(32)}` });

    expect(await screen.findByText("You're offline — try again when connected.")).toBeOnTheScreen();
  });

  test("is retried after a server error", async () => {
    const { shareToken } = await createAgreement(server, await server.createSession());
    const removeInterception = interceptRequests("GET", /^\/links/, {
      status: 500,
      code: "internal",
    });
    const app = await renderApp({ route: `/a/${shareToken}` });
    await screen.findByText("That didn't load");
    removeInterception();

    await pressButton(app, "Try again");

    expect(await screen.findByText("Maya Chen asks you to confirm")).toBeOnTheScreen();
  });

  test("with an expired session continues as a visitor", async () => {
    const { shareToken } = await createAgreement(server, await server.createSession());
    const session = await server.createSession();
    await server.request("POST", "/auth/sign-out", { session });

    await renderApp({ session, route: `/a/${shareToken}` });

    expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
  });

  test("that everyone confirmed shows a visitor no form and no emails", async () => {
    const { agreement } = await createConfirmedAgreement(server);

    await renderApp({ route: `/a/${agreement.shareToken}` });

    expect(await screen.findByText("Everyone has confirmed this agreement.")).toBeOnTheScreen();
    expect(screen.queryByLabelText("Your name")).toBeNull();
    expect(screen.queryByText(/@example\.com/)).toBeNull();
  });

  test("with a Venmo handle only shows one pay button, which opens Venmo", async () => {
    const { shareToken } = await createAgreement(server, await server.createSession(), LOAN);
    const app = await renderApp({ route: `/a/${shareToken}` });

    await pressButton(app, /Venmo|PayPal|Mercado Pago|Zelle/);

    await waitFor(() =>
      expect(app.services.externalLinks.openUrl).toHaveBeenCalledWith(
        expect.stringMatching(/^venmo:.*amount=50\.00/),
      ),
    );
  });

  test("offers Spanish to a signed-out reader", async () => {
    const { shareToken } = await createAgreement(server, await server.createSession());
    const app = await renderApp({ route: `/a/${shareToken}` });

    await pressButton(app, "Español");

    expect(await screen.findByText("Maya Chen te pide confirmar")).toBeOnTheScreen();
  });
});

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

import { screen, waitFor } from "@testing-library/react-native";

import type { Schemas } from "@/api";
import { createAgreement, createConfirmedAgreement } from "@test/agreements";
import { interceptRequests, OFFLINE_MESSAGE } from "@test/network";
import { renderApp, server } from "@test/render-app";
import { pressButton } from "@test/user-steps";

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

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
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

  test("offers Spanish to a signed-out reader", async () => {
    const { shareToken } = await createAgreement(server, await server.createSession());
    const app = await renderApp({ route: `/a/${shareToken}` });

    await pressButton(app, "Español");

    expect(await screen.findByText("Maya Chen te pide confirmar")).toBeOnTheScreen();
  });
});

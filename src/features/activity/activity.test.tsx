import { screen, within } from "@testing-library/react-native";

import {
  addPayment,
  createAgreement,
  createConfirmedAgreement,
  reviseAgreement,
} from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server } from "@test/render-app";

async function findActivityList(): Promise<ReturnType<typeof within>> {
  return within(await screen.findByTestId("activity-list"));
}

disableLiveUpdatesForSuite();

describe("Activity tab", () => {
  test("lists events newest first under their day", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server, {
      amountMinor: 5000,
    });
    await addPayment(server, participants[0]!, agreement, { amountMinor: 2000 });
    await renderApp({ session: author, route: "/activity" });

    const list = await findActivityList();
    const texts = await list.findAllByText(/^(You|Diego Ramos) /);
    expect(texts.map(({ props }) => props.children)).toEqual([
      "Diego Ramos says they paid $20.00 USD",
      "Diego Ramos confirmed",
      "You finalized the agreement",
    ]);
    expect(list.getAllByRole("heading")[0]).toHaveTextContent(/Today|Yesterday/);
  });

  test("opens an event's agreement", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);
    const app = await renderApp({ session: author, route: "/activity" });

    await app.user.press(await screen.findByText("Diego Ramos confirmed"));

    expect(app.getPathname()).toBe(`/agreements/${agreement.id}`);
  });

  test("says what will appear while it is empty", async () => {
    await renderApp({ session: await server.createSession(), route: "/activity" });

    expect(await screen.findByText("Nothing yet")).toBeOnTheScreen();
  });

  test("offers a retry when it fails to load", async () => {
    const { author } = await createConfirmedAgreement(server);
    const removeInterception = interceptRequests("GET", "/activity", {
      status: 500,
      code: "internal",
    });
    const app = await renderApp({ session: author, route: "/activity" });

    const retryButton = await screen.findByRole("button", { name: "Try again" });
    removeInterception();
    await app.user.press(retryButton);

    expect(await screen.findByText("Diego Ramos confirmed")).toBeOnTheScreen();
  });

  test("keeps its events and shows a banner when the connection drops", async () => {
    const { author } = await createConfirmedAgreement(server);
    await renderApp({ session: author, route: "/activity" });
    const list = await findActivityList();
    await list.findByText("Diego Ramos confirmed");

    await setOnline(false);

    expect(await list.findByText(/^You're offline\. Showing/)).toBeOnTheScreen();
    expect(list.getByText("Diego Ramos confirmed")).toBeOnTheScreen();
  });
});

describe("timeline", () => {
  test("names the version of each event once the agreement is revised", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);
    await reviseAgreement(server, author, agreement, { body: "New terms." });
    await renderApp({ session: author, route: `/agreements/${agreement.id}` });

    expect((await screen.findByText("You revised the agreement")).parent).toHaveTextContent(
      /Version 2$/,
    );
    expect(screen.getByText("Diego Ramos confirmed").parent).toHaveTextContent(/Version 1$/);
  });

  test("reveals older events, then loads the next page", async () => {
    const session = await server.createSession();
    const agreement = await createAgreement(server, session, { amountMinor: 5000 });
    for (let index = 0; index < 30; index++) {
      await addPayment(server, session, agreement, { amountMinor: 100 });
    }
    const app = await renderApp({ session, route: `/agreements/${agreement.id}` });
    expect(await screen.findAllByText(/^You marked/)).toHaveLength(5);

    await app.user.press(screen.getByRole("button", { name: "Show more" }));
    await app.user.press(await screen.findByRole("button", { name: "Show more", busy: false }));

    expect(await screen.findByText("You finalized the agreement")).toBeOnTheScreen();
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, screen, waitFor, within } from "@testing-library/react-native";
import { addDays } from "date-fns/addDays";

import { queryKeys, type Schemas, type Session } from "@/api";
import { toCalendarDate } from "@/lib/calendar-date";
import {
  addPayment,
  createAgreement,
  createConfirmedAgreement,
  respondAsNewUser,
  reviseAgreement,
  saveDraft,
} from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";

function findRow(title: string): ReturnType<typeof screen.findByRole> {
  return within(screen.getByTestId("agreement-list")).findByRole("button", {
    name: new RegExp(`^${title},`),
  });
}

function scrollList(offset: number): Promise<void> {
  return fireEvent.scroll(screen.getByTestId("agreement-list"), {
    nativeEvent: { contentOffset: { x: 0, y: offset } },
  });
}

async function renderWithStoredList(session: Session): Promise<RenderedApp> {
  await createAgreement(server, session);
  const app = await renderApp({ session });
  await waitFor(async () => {
    const entries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(entries.find(([key]) => key.includes('"mine"'))?.[1]).toContain("Car repair loan");
  });
  return app;
}

disableLiveUpdatesForSuite();

describe("states", () => {
  test("offers New and Draft from photo when there are no agreements", async () => {
    await renderApp({ session: await server.createSession() });

    expect(await screen.findByText("No agreements yet")).toBeOnTheScreen();
    const list = within(screen.getByTestId("agreement-list"));
    expect(list.getByRole("button", { name: "New" })).toBeOnTheScreen();
    expect(list.getByRole("button", { name: "Draft from photo" })).toBeOnTheScreen();
  });

  test("shows skeletons until the first response", async () => {
    const removeInterception = interceptRequests("GET", "/agreements", "hang");
    await renderApp({ session: await server.createSession() });

    const list = within(await screen.findByTestId("agreement-list"));
    expect(await list.findAllByRole("progressbar", { name: "Loading" })).not.toHaveLength(0);
    removeInterception();
    expect(await screen.findByText("No agreements yet")).toBeOnTheScreen();
  });

  test("offers a retry when the list fails to load", async () => {
    const session = await server.createSession();
    await createAgreement(server, session);
    const removeInterception = interceptRequests("GET", "/agreements", {
      status: 500,
      code: "internal",
    });
    const app = await renderApp({ session });

    const retryButton = await screen.findByRole("button", { name: "Try again" });
    expect(screen.queryByText("No agreements yet")).toBeNull();
    removeInterception();
    await app.user.press(retryButton);
    expect(await findRow("Car repair loan")).toBeOnTheScreen();
  });

  test("renders the cached list before any response arrives", async () => {
    const app = await renderWithStoredList(await server.createSession());

    const removeInterception = interceptRequests("GET", /.*/, "hang");
    await app.restart();

    expect(await findRow("Car repair loan")).toBeOnTheScreen();
    removeInterception();
  });

  test("shows the cached list with a banner when started offline", async () => {
    const app = await renderWithStoredList(await server.createSession());

    await setOnline(false);
    await app.restart();

    expect(await findRow("Car repair loan")).toBeOnTheScreen();
    const list = within(screen.getByTestId("agreement-list"));
    expect(list.getByText(/^You're offline\. Showing/)).toBeOnTheScreen();
  });

  test("fetches new rows on a pull to refresh", async () => {
    const session = await server.createSession();
    await renderWithStoredList(session);
    await createAgreement(server, session, { title: "Guitar" });

    await fireEvent(screen.getByTestId("agreement-list"), "refresh");

    expect(await findRow("Guitar")).toBeOnTheScreen();
  });

  test("keeps the rows and says why when a pull to refresh fails", async () => {
    await renderWithStoredList(await server.createSession());

    interceptRequests("GET", "/agreements", { status: 500, code: "internal" });
    await fireEvent(screen.getByTestId("agreement-list"), "refresh");

    expect(await screen.findByRole("button", { name: "Try again" })).toBeOnTheScreen();
    expect(await findRow("Car repair loan")).toBeOnTheScreen();
  });
});

describe("rows", () => {
  test("shows the status, confirmations, amount and last change", async () => {
    const session = await server.createSession();
    const agreement = await createAgreement(server, session, {
      title: "Cabin weekend",
      participants: ["Ana", "Jo", "Sam"],
      amountMinor: 48_000,
    });
    await respondAsNewUser(server, agreement, { participantIndex: 0 });
    await respondAsNewUser(server, agreement, { participantIndex: 1 });
    await renderApp({ session });

    const row = within(await findRow("Cabin weekend"));
    expect(row.getByText("Pending")).toBeOnTheScreen();
    expect(row.getByText("2/3")).toBeOnTheScreen();
    expect(row.getByText("$480.00")).toBeOnTheScreen();
    expect(row.getByText(/^(Just now|\d+ min ago)$/)).toBeOnTheScreen();
  });

  test("names a currency other than the device's", async () => {
    const session = await server.createSession();
    await createAgreement(server, session, { amountMinor: 50_000, currency: "MXN" });
    await renderApp({ session });

    expect(await findRow("Car repair loan")).toHaveTextContent(/\$500\.00 MXN/);
  });

  test("marks a reported payment until it is reviewed", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server, {
      amountMinor: 5000,
    });
    await addPayment(server, participants[0]!, agreement, { amountMinor: 5000 });
    await renderApp({ session: author });

    expect(await findRow("Car repair loan")).toHaveTextContent(/Says paid/);
  });

  test("opens the agreement", async () => {
    const session = await server.createSession();
    const agreement = await createAgreement(server, session);
    const app = await renderApp({ session });

    await app.user.press(await findRow("Car repair loan"));

    expect(app.getPathname()).toBe(`/agreements/${agreement.id}`);
  });

  test("loads the next page at the end of the list", async () => {
    const session = await server.createSession();
    for (let index = 0; index < 32; index++) {
      await createAgreement(server, session, { title: `Loan ${index}` });
    }
    await renderApp({ session });
    await findRow("Loan 31");

    // FlashList's mock measures each row as 100 high, once it has been scrolled into view.
    for (let offset = 400; offset <= 2400; offset += 400) await scrollList(offset);

    expect(await findRow("Loan 0")).toBeOnTheScreen();
  });

  test("mounts only the visible part of 2,000 rows", async () => {
    const session = await server.createSession();
    await createAgreement(server, session);
    const page = await server.request<Schemas["AgreementPage"]>("GET", "/agreements", { session });
    const items = Array.from({ length: 2000 }, (_, index) => ({
      ...page.items[0],
      id: String(index),
      title: `Loan ${index}`,
    }));
    await setOnline(false);
    const app = await renderApp({ session });
    await act(() => {
      app.api.queryClient.setQueryData(queryKeys.list("mine"), {
        pages: [{ items }],
        pageParams: [null],
      });
    });
    await findRow("Loan 0");

    await scrollList(100_000);

    expect(await screen.findAllByText(/^Loan \d{3,}$/)).not.toHaveLength(0);
    expect(screen.getAllByText(/^Loan \d+$/).length).toBeLessThan(50);
  });
});

describe("summary card", () => {
  test("totals what is owed to and by the user per currency", async () => {
    const { author } = await createConfirmedAgreement(server, { amountMinor: 75_000 });
    await createConfirmedAgreement(server, { amountMinor: 25_000 }, author);
    await createConfirmedAgreement(server, { amountMinor: 4000, currency: "EUR" }, author);
    await createConfirmedAgreement(server, { amountMinor: 1200, payer: "author" }, author);
    await renderApp({ session: author });

    expect((await screen.findByText("Owed to you")).parent).toHaveTextContent(
      "Owed to you$1,000.00 USD€40.00 EUR",
    );
    expect(screen.getByText("You owe").parent).toHaveTextContent("You owe$12.00 USD");
  });

  test("opens the agreement that is due next", async () => {
    const dueDate = toCalendarDate(addDays(new Date(), 20));
    const { author, agreement } = await createConfirmedAgreement(server, {
      amountMinor: 5000,
      dueDate,
    });
    const app = await renderApp({ session: author });

    await app.user.press(await screen.findByText(/^Next due: Car repair loan/));

    expect(app.getPathname()).toBe(`/agreements/${agreement.id}`);
  });
});

describe("Shared with me", () => {
  test("counts and marks the agreements that await a response", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    await reviseAgreement(server, author, agreement, { body: "New terms." });
    const app = await renderApp({ session: participants[0]! });

    await app.user.press(
      await screen.findByRole("tab", { name: "Shared with me, 1 awaits your response" }),
    );

    expect(await findRow("Car repair loan")).toHaveTextContent(/Waiting for your response/);
  });

  test("names the email that fills it while it is empty", async () => {
    const session = await server.createSession();
    const app = await renderApp({ session });

    await app.user.press(await screen.findByRole("tab", { name: "Shared with me" }));

    expect(await screen.findByText(/^Agreements that you respond to with/)).toHaveTextContent(
      session.user.email,
      { exact: false },
    );
  });
});

describe("Drafts", () => {
  async function renderDrafts(title: string): Promise<RenderedApp & { session: Session }> {
    const session = await server.createSession();
    await saveDraft(server, session, { title });
    const app = await renderApp({ session });
    await app.user.press(await screen.findByRole("tab", { name: "Drafts" }));
    return { ...app, session };
  }

  test("opens a draft without a title in the Editor", async () => {
    const app = await renderDrafts("");

    await app.user.press(await findRow("Untitled draft"));

    expect(app.getPathname()).toBe("/editor");
  });

  test("marks a draft written offline until it is synced", async () => {
    const { user } = await renderDrafts("Guitar");
    await findRow("Guitar");
    await setOnline(false);
    await user.press(screen.getAllByRole("button", { name: "New agreement" })[0]!);
    await user.paste(await screen.findByLabelText("Title"), "Ladder");
    await user.press(screen.getByRole("button", { name: "Save draft" }));
    expect(await findRow("Ladder")).toHaveTextContent(/Not synced yet/);

    await setOnline(true);

    await waitFor(() => expect(screen.queryByText("Not synced yet")).toBeNull());
    expect(await findRow("Ladder")).toBeOnTheScreen();
  });

  test("deletes a draft after asking", async () => {
    const { user, services, session } = await renderDrafts("Guitar");

    await user.press(await screen.findByRole("button", { name: "Delete Guitar" }));
    await services.dialogs.press("Delete");

    expect(await screen.findByText("No drafts")).toBeOnTheScreen();
    expect(await server.request("GET", "/agreements?scope=drafts", { session })).toMatchObject({
      items: [],
    });
  });
});

import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor, within } from "@testing-library/react-native";

import { type Session } from "@/api";
import { findRow } from "@test/agreement-list";
import { createAgreement } from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";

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

import { screen, within } from "@testing-library/react-native";

import type { Session } from "@/api";
import { createAgreement, respondToAgreement, saveDraft } from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";

async function searchFor(session: Session, query: string): Promise<RenderedApp> {
  const app = await renderApp({ session, route: "/search" });
  await app.user.paste(await screen.findByPlaceholderText("Title, terms or people"), query);
  return app;
}

disableLiveUpdatesForSuite();

test("finds titles, terms and people in all three scopes, ignoring accents and case", async () => {
  const session = await server.createSession();
  await createAgreement(server, session, { title: "Cabin", participants: ["Ana Núñez"] });
  await createAgreement(server, session, { title: "Unrelated" });
  await saveDraft(server, session, { title: "Guitar", body: "Borrowed from the Núñez family." });
  const shared = await createAgreement(server, await server.createSession(), {
    title: "Núñez tickets",
  });
  await respondToAgreement(server, session, shared);

  await searchFor(session, "NUNEZ");

  for (const title of ["Cabin", "Guitar", "Núñez tickets"]) {
    expect(await screen.findByText(title)).toBeOnTheScreen();
  }
  for (const name of ["Mine", "Shared with me", "Drafts"]) {
    expect(screen.getByRole("heading", { name })).toBeOnTheScreen();
  }
  expect(screen.queryByText("Unrelated")).toBeNull();
});

test("says when nothing matches", async () => {
  await searchFor(await server.createSession(), "piano");

  expect(await screen.findByText(/^Nothing matches “piano”/)).toBeOnTheScreen();
});

test("returns to the prompt when the search is cleared", async () => {
  const app = await searchFor(await server.createSession(), "piano");
  await screen.findByText("No results");

  await app.user.press(screen.getByRole("button", { name: "Clear search" }));

  expect(await screen.findByText("Find an agreement")).toBeOnTheScreen();
});

test("offers a retry when the search fails", async () => {
  const session = await server.createSession();
  await createAgreement(server, session);
  const removeInterception = interceptRequests("GET", "/agreements", {
    status: 500,
    code: "internal",
  });
  const app = await searchFor(session, "loan");

  const retryButton = await screen.findByRole("button", { name: "Try again" });
  removeInterception();
  await app.user.press(retryButton);

  expect(await screen.findByText("Car repair loan")).toBeOnTheScreen();
});

test("says that it needs a connection", async () => {
  await setOnline(false);
  await searchFor(await server.createSession(), "loan");

  expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
});

test("finds cached agreements by title while offline", async () => {
  const session = await server.createSession();
  await createAgreement(server, session, { title: "Cabin" });
  await createAgreement(server, session, { title: "Unrelated" });
  const app = await renderApp({ session });
  await within(await screen.findByTestId("agreement-list")).findByText("Cabin");
  await setOnline(false);

  await app.user.press(screen.getByRole("button", { name: "Search" }));
  await app.user.paste(await screen.findByPlaceholderText("Title, terms or people"), "cabin");

  expect(await screen.findByRole("heading", { name: "Mine" })).toBeOnTheScreen();
  expect(screen.getByText("Cabin")).toBeOnTheScreen();
  expect(screen.queryByText("Unrelated")).toBeNull();
});

import { screen, waitFor } from "@testing-library/react-native";

import { type Session } from "@/api";
import { findRow } from "@test/agreement-list";
import { createConfirmedAgreement, reviseAgreement, saveDraft } from "@test/agreements";
import { disableLiveUpdatesForSuite } from "@test/live-updates";
import { setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";

disableLiveUpdatesForSuite();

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

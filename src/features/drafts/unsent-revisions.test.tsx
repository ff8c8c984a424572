import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Schemas, Session } from "@/api";
import { cancelAgreement, createAgreement, getAgreement } from "@test/agreements";
import { fillField, listStoredDraftKeys, openEditor, waitForServerDrafts } from "@test/editor";
import { setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressControl } from "@test/user-steps";

type UnsentRevision = { app: RenderedApp; session: Session; agreement: Schemas["Agreement"] };

/** Leaves the Drafts tab open. */
async function renderUnsentRevision(): Promise<UnsentRevision> {
  const session = await server.createSession();
  const agreement = await createAgreement(server, session);
  const app = await renderApp({ session });
  await openEditor(`?id=${agreement.id}&revise=1`);
  await fillField("Title", "Revised loan");
  await act(async () => router.back());
  await pressControl("Drafts", "tab");
  return { app, session, agreement };
}

test("an unsent revision is listed in Drafts and opens as a revision", async () => {
  await renderUnsentRevision();

  await pressControl(/^Revised loan.*Changes not shared yet/);

  expect(await screen.findByLabelText("Title")).toHaveDisplayValue("Revised loan");
  expect(screen.getByRole("button", { name: "Share new version" })).toBeOnTheScreen();
});

test("its text can be kept after the agreement is cancelled", async () => {
  const { session, agreement } = await renderUnsentRevision();
  await cancelAgreement(server, session, agreement);

  await pressControl(/^Revised loan/);
  await pressControl("Keep as a new draft");

  await waitForServerDrafts(session, [{ title: "Revised loan" }]);
});

test("deleting it needs no connection and leaves the agreement as it is", async () => {
  const { app, session, agreement } = await renderUnsentRevision();
  await setOnline(false);

  await pressControl("Delete Revised loan");
  await app.services.dialogs.press("Delete");

  await waitFor(async () => expect(await listStoredDraftKeys()).toEqual([]));
  expect(await getAgreement(server, session, agreement.id)).toEqual(agreement);
});

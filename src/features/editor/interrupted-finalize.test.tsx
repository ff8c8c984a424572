import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { queryKeys } from "@/api";
import { saveDraft } from "@test/agreements";
import {
  attachPdf,
  fillField,
  listServerAgreements,
  openEditor,
  saveAndClose,
  waitForServerDrafts,
} from "@test/editor";
import { interceptRequests } from "@test/network";
import { renderApp, server } from "@test/render-app";
import { pressControl } from "@test/user-steps";

async function finalizeAndReopen(agreementId: string): Promise<void> {
  await pressControl("Finalize & share");
  await screen.findByRole("button", { name: "Save draft", disabled: true });
  await act(async () => router.back());
  await waitFor(() => expect(screen.queryByLabelText("Title")).toBeNull());
  await openEditor(`?id=${agreementId}`);
}

test("closing the Editor while an upload delays finalizing leaves a draft", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const app = await renderApp({ session });
  await openEditor(`?id=${id}`);
  const resumeUpload = interceptRequests("POST", /attachments$/, "hang");
  await attachPdf(app, "Quote.pdf");
  await finalizeAndReopen(id);

  await fillField("Title", "Half wri");
  resumeUpload();
  await waitFor(() => expect(app.services.files.listLocalNames()).toEqual([]));
  await fillField("Title", "Half written");
  await saveAndClose();

  await waitForServerDrafts(session, [{ id, title: "Half written" }]);
  expect(await listServerAgreements(session, "mine")).toEqual([]);
});

test("text typed in an Editor that was reopened during finalizing becomes a new draft", async () => {
  const session = await server.createSession();
  const { id } = await saveDraft(server, session);
  const { api } = await renderApp({ session });
  await openEditor(`?id=${id}`);
  const resumeFinalize = interceptRequests("POST", /finalize$/, "hang");
  await finalizeAndReopen(id);
  resumeFinalize();
  await waitFor(() =>
    expect(api.queryClient.getQueryData(queryKeys.agreement(id))).toMatchObject({ version: 1 }),
  );

  await fillField("Title", "Typed too late");
  await saveAndClose();

  await waitForServerDrafts(session, [{ title: "Typed too late" }]);
});

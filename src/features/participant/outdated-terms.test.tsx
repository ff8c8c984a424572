import { act, screen } from "@testing-library/react-native";

import { invalidateAgreement, type Schemas } from "@/api";
import { cancelAgreement, createAgreement, getAgreement, reviseAgreement } from "@test/agreements";
import { interceptRequests } from "@test/network";
import {
  CONFIRM_LABEL,
  createReaderSession,
  enterCode,
  enterEmail,
  findReceipt,
  openNewLink,
} from "@test/participant";
import { renderApp, server } from "@test/render-app";
import { pressButton } from "@test/user-steps";

test("a refused confirmation shows what changed and asks again with the same code", async () => {
  const { app, author, agreement, getParticipants } = await openNewLink({ body: "Due in May." });
  await enterCode(app, await enterEmail(app));
  const revision = await reviseAgreement(server, author, agreement, { body: "Due in June." });

  await pressButton(app, CONFIRM_LABEL);

  expect(await screen.findByLabelText("Due in (removed: May)(added: June).")).toBeOnTheScreen();
  expect(await getParticipants()).toMatchObject([{ status: "invited" }]);
  await pressButton(app, "I've read the changes");
  await pressButton(app, CONFIRM_LABEL);
  await findReceipt();
  expect(await getParticipants()).toMatchObject([{ confirmedHash: revision.contentHash }]);
});

test("a refetched revision cannot be confirmed until it is acknowledged", async () => {
  const { app, author, agreement } = await openNewLink({}, await createReaderSession());

  await reviseAgreement(server, author, agreement, { body: "New terms." });
  await act(() => invalidateAgreement(app.api.queryClient, agreement.id));

  expect(await screen.findByText(/^The terms changed since you opened them/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: CONFIRM_LABEL })).toBeNull();
});

test("a cancellation replaces the form", async () => {
  const { app, author, agreement } = await openNewLink();
  await enterCode(app, await enterEmail(app));
  await cancelAgreement(server, author, agreement);

  await pressButton(app, CONFIRM_LABEL);

  expect(await screen.findByText(/^Cancelled by Maya Chen on/)).toBeOnTheScreen();
  expect(screen.queryByRole("button", { name: CONFIRM_LABEL })).toBeNull();
});

test("a snapshot that does not match the content hash is not confirmed", async () => {
  const author = await server.createSession();
  const { id, shareToken } = await createAgreement(server, author);
  const linked = await server.request<Schemas["Agreement"]>("GET", `/links/${shareToken}`);
  const altered = { ...linked, snapshot: linked.snapshot?.replace("I lend", "I give") };
  interceptRequests("GET", `/links/${shareToken}`, Response.json(altered));
  const app = await renderApp({
    session: await createReaderSession(),
    route: `/a/${shareToken}`,
  });
  await screen.findByText(/^I give Diego/);

  await pressButton(app, CONFIRM_LABEL);

  expect(await screen.findByText(/^These terms don't match their fingerprint/)).toBeOnTheScreen();
  expect(await getAgreement(server, author, id)).toMatchObject({ status: "pending" });
});

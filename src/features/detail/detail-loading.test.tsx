import { screen, waitFor } from "@testing-library/react-native";

import {
  createAgreement,
  createConfirmedAgreement,
  GROUP_NAMES,
  resetSlot,
  respondToAgreement,
} from "@test/agreements";
import { interceptRequests, setOnline } from "@test/network";
import { openDetail } from "@test/open-detail";
import { renderApp, server } from "@test/render-app";

/** Asserts inside the wait, because the refetch after the live handshake remounts a placeholder. */
function expectPlaceholder(text: string): Promise<void> {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

describe("loading", () => {
  test("shows a skeleton until the record arrives", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);
    const removeInterception = interceptRequests("GET", `/agreements/${agreement.id}`, "hang");
    await openDetail(author, agreement);
    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();

    removeInterception();

    expect(await screen.findByText(agreement.body)).toBeOnTheScreen();
  });

  test("reports a server error", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);
    interceptRequests("GET", `/agreements/${agreement.id}`, { status: 500, code: "internal" });

    await openDetail(author, agreement);

    await expectPlaceholder("Something went wrong on our side. Try again.");
  });

  test("does not find someone else's agreement", async () => {
    const { agreement } = await createConfirmedAgreement(server);

    await openDetail(await server.createSession(), agreement);

    await expectPlaceholder("We can't find this agreement");
  });

  test("hides the cached record from someone whose slot was reset", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, { participants: GROUP_NAMES });
    const wrongResponder = await server.createSession();
    await respondToAgreement(server, wrongResponder, agreement);
    const app = await openDetail(wrongResponder, agreement);
    await screen.findByText(agreement.body);

    await resetSlot(server, author, agreement);
    await app.restart(`/agreements/${agreement.id}`);

    await expectPlaceholder("We can't find this agreement");
  });

  test("shows the cached record while offline", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);
    const app = await openDetail(author, agreement);
    await screen.findByText(agreement.body);
    interceptRequests("GET", /./, "unreachable");

    await app.restart(`/agreements/${agreement.id}`);
    await setOnline(false);

    expect(await screen.findByText(agreement.body)).toBeOnTheScreen();
    expect(screen.getByText(/^You're offline\. Showing/)).toBeOnTheScreen();
  });

  test("does not find an unknown version", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);

    await renderApp({ session: author, route: `/agreements/${agreement.id}/versions/9` });

    await expectPlaceholder("We can't find this version");
  });

  test("leads to sign-in from a version that is opened without a credential", async () => {
    const { agreement } = await createConfirmedAgreement(server);

    const app = await renderApp({ route: `/agreements/${agreement.id}/versions/1` });

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
  });
});

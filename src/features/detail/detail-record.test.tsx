import { screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import type { Schemas, Session } from "@/api";
import {
  addPayment,
  cancelAgreement,
  createAgreement,
  createConfirmedAgreement,
  resetSlot,
  respondAsNewUser,
  respondToAgreement,
  reviseAgreement,
  saveDraft,
} from "@test/agreements";
import { interceptRequests, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { createUniqueEmail } from "@test/server-client";
import { dateFormat } from "@test/timestamps";

import { formatFingerprint } from "./lib/snapshot";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

const GROUP = ["Ana Núñez", "Jo Walker", "Sam Kim"];

function openDetail(session: Session, { id }: Schemas["Agreement"]): Promise<RenderedApp> {
  return renderApp({ session, route: `/agreements/${id}` });
}

/** Asserts inside the wait, because the refetch after the live handshake remounts a placeholder. */
function expectPlaceholder(text: string): Promise<void> {
  return waitFor(() => expect(screen.getByText(text)).toBeOnTheScreen());
}

describe("the record", () => {
  test("shows the locked terms, the finalized time and the fingerprint", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, {
      amountMinor: 75_000,
      dueDate: "2099-02-01",
      handles: { venmo: "maya-chen" },
    });

    await openDetail(author, agreement);

    expect(await screen.findByRole("heading", { name: "Car repair loan" })).toBeOnTheScreen();
    for (const text of [
      agreement.body,
      "Due Sun, Feb 1, 2099",
      "Pending · 0/1",
      "Diego Ramos pays Maya Chen",
      "maya-chen",
      `Finalized ${dateFormat.formatDateTime(agreement.finalizedAt!)}`,
      formatFingerprint(agreement.contentHash!),
      "A record of agreement, not legal advice.",
    ]) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test("shows a participant who confirmed with a code at the time of their receipt", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author);
    const { shareToken, contentHash, participants } = agreement;
    const responder = { participantId: participants[0]?.id, email: createUniqueEmail() };
    await server.request("POST", `/links/${shareToken}/code`, { body: responder });
    const verificationCode = await server.readVerificationCode(responder.email);
    const receipt = await server.request<Schemas["Receipt"]>(
      "POST",
      `/links/${shareToken}/response`,
      {
        body: {
          ...responder,
          name: "Dieguito",
          decision: "confirm",
          contentHash,
          verificationCode,
        },
      },
    );

    await openDetail(author, agreement);

    const time = dateFormat.formatDateTime(receipt.respondedAt);
    expect(await screen.findByText(`Confirmed ${time}`)).toBeOnTheScreen();
    expect(screen.getByText("Responded as Dieguito")).toBeOnTheScreen();
    expect(screen.getByText(responder.email)).toBeOnTheScreen();
  });

  test("becomes confirmed with 3/3 when the third participant confirms", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, { participants: GROUP });
    await respondAsNewUser(server, agreement, { participantIndex: 0 });
    await respondAsNewUser(server, agreement, { participantIndex: 1 });
    await openDetail(author, agreement);
    await screen.findByText("Pending · 2/3");

    await respondAsNewUser(server, agreement, { participantIndex: 2 });

    expect(await screen.findByText("Confirmed · 3/3")).toBeOnTheScreen();
  });

  test("announces only a confirmation that arrives while it is open, with one haptic", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, { participants: GROUP });
    await respondAsNewUser(server, agreement, { participantIndex: 0 });
    jest.mocked(Haptics.notificationAsync).mockClear();
    await openDetail(author, agreement);
    await screen.findByText("Pending · 1/3");

    await respondAsNewUser(server, agreement, { participantIndex: 1 });

    await screen.findByText("Pending · 2/3");
    await waitFor(() =>
      expect(jest.mocked(Haptics.notificationAsync).mock.calls).toEqual([["success"]]),
    );
  });

  test("marks a participant who paid their allocation", async () => {
    const { author, agreement } = await createConfirmedAgreement(server, { amountMinor: 5000 });
    await addPayment(server, author, agreement, { amountMinor: 5000 });

    await openDetail(author, agreement);

    expect(await screen.findByText(/^Confirmed .* · Paid$/)).toBeOnTheScreen();
  });

  test("opens the Editor from the reason of a decline", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author);
    await respondAsNewUser(server, agreement, {
      decision: "decline",
      declineReason: "Make it March",
    });
    const app = await openDetail(author, agreement);
    expect(await screen.findByText("“Make it March”")).toBeOnTheScreen();

    await app.user.press(screen.getByRole("button", { name: "Revise" }));

    expect(app.getPathname()).toBe("/editor");
  });

  test("opens a draft in the Editor", async () => {
    const author = await server.createSession();

    const app = await openDetail(author, await saveDraft(server, author));

    await waitFor(() => expect(app.getPathname()).toBe("/editor"));
  });
});

describe("a revision", () => {
  test("of a confirmed agreement is version 2, pending, with everyone invited again", async () => {
    const { author, agreement } = await createConfirmedAgreement(server, { participants: GROUP });
    await openDetail(author, agreement);
    await screen.findByText("Confirmed · 3/3");

    await reviseAgreement(server, author, agreement, { body: "New terms." });

    expect(await screen.findByText("Version 2 · Fingerprint")).toBeOnTheScreen();
    expect(screen.getByText("Pending · 0/3")).toBeOnTheScreen();
    expect(screen.getAllByText("Invited")).toHaveLength(3);
  });

  test("shows what changed, word by word and field by field", async () => {
    const { author, agreement } = await createConfirmedAgreement(server, {
      body: "Due in May.",
      amountMinor: 5000,
    });
    await reviseAgreement(server, author, agreement, {
      body: "Due in June.",
      amountMinor: 6000,
      dueDate: "2099-06-01",
      handles: { venmo: "maya-chen" },
    });

    await openDetail(author, agreement);

    await screen.findByRole("heading", { name: "What changed since version 1" });
    for (const change of [
      "Due in (removed: May)(added: June).",
      "(removed: $50.00 USD) → (added: $60.00 USD)",
      "(added: Jun 1, 2099)",
      "(added: maya-chen)",
    ]) {
      expect(screen.getByLabelText(change)).toBeOnTheScreen();
    }
  });

  test("names the last fully confirmed version and opens it in one tap", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    await reviseAgreement(server, author, agreement, { body: "New terms." });
    const app = await openDetail(author, agreement);
    await screen.findByText(/^Version 1 is the last one everyone confirmed/);

    await app.user.press(screen.getByRole("button", { name: "Open version 1" }));

    expect(await screen.findByText(/^Confirmed by everyone on/)).toBeOnTheScreen();
    expect(screen.getByText(agreement.body)).toBeOnTheScreen();
    expect(screen.getByText(participants[0]!.user.email)).toBeOnTheScreen();
    expect(screen.getByText(formatFingerprint(agreement.contentHash!))).toBeOnTheScreen();
  });

  test("keeps an earlier version's decline in the version history", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author);
    await respondAsNewUser(server, agreement, { decision: "decline", declineReason: "Too soon" });
    await reviseAgreement(server, author, agreement, { body: "New terms." });
    const app = await openDetail(author, agreement);

    await app.user.press(await screen.findByRole("button", { name: /^Version 1\s*Declined/ }));

    expect(await screen.findByText("“Too soon”")).toBeOnTheScreen();
  });

  test("leaves a removed participant with the version that they took part in", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    await reviseAgreement(server, author, agreement, {
      body: "New terms.",
      participants: ["Sam Kim"],
    });

    await openDetail(participants[0]!, agreement);

    expect(await screen.findByText(/^A later version doesn't include you/)).toBeOnTheScreen();
    expect(screen.getByText(agreement.body)).toBeOnTheScreen();
  });

  test("is confirmed by a participant from Detail without a code", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    await reviseAgreement(server, author, agreement, { body: "New terms." });
    const app = await openDetail(participants[0]!, agreement);

    await app.user.press(await screen.findByRole("button", { name: "Review and respond" }));
    await app.user.press(await screen.findByRole("button", { name: "Confirm as Diego Ramos" }));

    expect(await screen.findByRole("heading", { name: "It's on record" })).toBeOnTheScreen();
  });
});

describe("a read-only record", () => {
  test("says when everyone confirmed it and who cancelled it", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    const { cancelledAt, confirmedVersion } = await cancelAgreement(server, author, agreement);

    await openDetail(participants[0]!, agreement);

    const confirmedOn = dateFormat.formatDate(confirmedVersion!.confirmedAt!, { withYear: true });
    const cancelledOn = dateFormat.formatDate(cancelledAt!, { withYear: true });
    expect(
      await screen.findByText(
        `Confirmed by everyone on ${confirmedOn}; cancelled by Maya Chen on ${cancelledOn}.`,
      ),
    ).toBeOnTheScreen();
  });

  test("shows neither a due date nor an outstanding amount once cancelled", async () => {
    const content = { amountMinor: 75_000, dueDate: "2031-02-01" };
    const { author, agreement } = await createConfirmedAgreement(server, content);
    await cancelAgreement(server, author, agreement);

    await openDetail(author, agreement);

    expect(await screen.findByText("$0.00 paid")).toBeOnTheScreen();
    expect(screen.queryByText(/^Due |to go$/)).toBeNull();
  });

  test("says that the author deleted their account", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    await server.request("DELETE", "/me", { session: author });

    await openDetail(participants[0]!, agreement);

    expect(await screen.findByText(/^Maya Chen deleted their account/)).toBeOnTheScreen();
  });

  test("keeps the confirmation of a participant who deleted their account", async () => {
    const { author, participants, agreement } = await createConfirmedAgreement(server);
    await server.request("DELETE", "/me", { session: participants[0] });

    await openDetail(author, agreement);

    expect(await screen.findByText("Account deleted")).toBeOnTheScreen();
    expect(screen.getByText("Confirmed · 1/1")).toBeOnTheScreen();
  });
});

describe("loading", () => {
  test("shows a skeleton until the record arrives", async () => {
    const { author, agreement } = await createConfirmedAgreement(server);
    const release = interceptRequests("GET", `/agreements/${agreement.id}`, "hang");
    await openDetail(author, agreement);
    expect(await screen.findByRole("progressbar", { name: "Loading" })).toBeOnTheScreen();

    release();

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
    const agreement = await createAgreement(server, author, { participants: GROUP });
    const stranger = await server.createSession();
    await respondToAgreement(server, stranger, agreement);
    const app = await openDetail(stranger, agreement);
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

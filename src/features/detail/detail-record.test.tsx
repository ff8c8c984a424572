import { screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";

import type { Schemas } from "@/api";
import {
  addPayment,
  createAgreement,
  createConfirmedAgreement,
  GROUP_NAMES,
  respondAsNewUser,
  saveDraft,
} from "@test/agreements";
import { openDetail } from "@test/open-detail";
import { server } from "@test/render-app";
import { createUniqueEmail } from "@test/server-client";
import { dateFormat } from "@test/timestamps";

import { formatFingerprint } from "./lib/snapshot";

jest.mock("expo-haptics", () => ({
  ...jest.requireActual("expo-haptics"),
  notificationAsync: jest.fn(async () => undefined),
}));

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
    const agreement = await createAgreement(server, author, { participants: GROUP_NAMES });
    await respondAsNewUser(server, agreement, { participantIndex: 0 });
    await respondAsNewUser(server, agreement, { participantIndex: 1 });
    await openDetail(author, agreement);
    await screen.findByText("Pending · 2/3");

    await respondAsNewUser(server, agreement, { participantIndex: 2 });

    expect(await screen.findByText("Confirmed · 3/3")).toBeOnTheScreen();
  });

  test("announces only a confirmation that arrives while it is open, with one haptic", async () => {
    const author = await server.createSession();
    const agreement = await createAgreement(server, author, { participants: GROUP_NAMES });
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

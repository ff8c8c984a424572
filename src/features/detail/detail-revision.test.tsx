import { screen } from "@testing-library/react-native";

import {
  createAgreement,
  createConfirmedAgreement,
  GROUP_NAMES,
  respondAsNewUser,
  reviseAgreement,
} from "@test/agreements";
import { openDetail } from "@test/open-detail";
import { server } from "@test/render-app";

import { formatFingerprint } from "./lib/snapshot";

describe("a revision", () => {
  test("of a confirmed agreement is version 2, pending, with everyone invited again", async () => {
    const { author, agreement } = await createConfirmedAgreement(server, {
      participants: GROUP_NAMES,
    });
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

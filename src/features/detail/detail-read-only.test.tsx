import { screen } from "@testing-library/react-native";

import { cancelAgreement, createConfirmedAgreement } from "@test/agreements";
import { openDetail } from "@test/open-detail";
import { server } from "@test/render-app";
import { dateFormat } from "@test/timestamps";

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

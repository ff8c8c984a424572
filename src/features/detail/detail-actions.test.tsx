import { screen, waitFor } from "@testing-library/react-native";
import * as Clipboard from "expo-clipboard";

import type { Schemas, Session } from "@/api";
import {
  createAgreement,
  createConfirmedAgreement,
  getAgreement,
  respondAsNewUser,
  type ContentOverrides,
} from "@test/agreements";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

jest.mock("expo-clipboard");

type OpenedDetail = { app: RenderedApp; author: Session; agreement: Schemas["Agreement"] };

async function openNewAgreement(content?: ContentOverrides): Promise<OpenedDetail> {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, content);
  const app = await renderApp({ session: author, route: `/agreements/${agreement.id}` });
  await screen.findByText(agreement.body);
  return { app, author, agreement };
}

async function chooseFromMenu(app: RenderedApp, name: string): Promise<void> {
  await pressButton(app, "More actions");
  await pressButton(app, name);
}

describe("sharing", () => {
  test("opens the share sheet with the link", async () => {
    const { app, agreement } = await openNewAgreement();

    await pressButton(app, "Share link again");

    expect(app.services.shareSheet.shareText).toHaveBeenCalledWith({
      subject: "Car repair loan",
      message: expect.stringContaining(`confirm?\n${agreement.shareUrl}`),
    });
  });

  test("reminds a participant by name", async () => {
    const { app, agreement } = await openNewAgreement();

    await pressButton(app, "Remind Diego Ramos");

    expect(app.services.shareSheet.shareText).toHaveBeenCalledWith({
      subject: "Car repair loan",
      message: expect.stringMatching(`^Hi Diego Ramos!.*\n${agreement.shareUrl}$`),
    });
  });

  test("copies the link", async () => {
    const { app, agreement } = await openNewAgreement();

    await chooseFromMenu(app, "Copy link");

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(agreement.shareUrl);
  });

  test("copies the whole content hash", async () => {
    const { app, agreement } = await openNewAgreement();

    await pressButton(app, /Fingerprint/);

    expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(agreement.contentHash);
  });

  test("shows a QR code", async () => {
    const { app } = await openNewAgreement();

    await chooseFromMenu(app, "Show QR code");

    expect(screen.getByRole("img", { name: "QR code of the link" })).toBeOnTheScreen();
  });

  test("shares the record as a PDF", async () => {
    const { app } = await openNewAgreement();
    const { shareSheet, files } = app.services;

    await chooseFromMenu(app, "Share the record (PDF)");

    await waitFor(() => expect(shareSheet.shareFile).toHaveBeenCalled());
    const [{ uri, fileName }] = shareSheet.shareFile.mock.calls[0]!;
    expect(fileName).toBe("Car repair loan.pdf");
    expect(Buffer.from(files.readBytes(uri)).toString("latin1", 0, 5)).toBe("%PDF-");
  });

  test("says that the PDF needs a connection", async () => {
    const { app } = await openNewAgreement();
    await setOnline(false);

    await chooseFromMenu(app, "Share the record (PDF)");

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });
});

describe("the author's changes", () => {
  test("are not offered to a participant", async () => {
    const { participants, agreement } = await createConfirmedAgreement(server);
    const app = await renderApp({ session: participants[0], route: `/agreements/${agreement.id}` });

    await pressButton(app, "More actions");

    expect(screen.getByRole("button", { name: "Copy link" })).toBeOnTheScreen();
    expect(
      screen.queryByRole("button", { name: /Revise|Replace link|Cancel agreement/ }),
    ).toBeNull();
  });

  test("cancel the agreement after a confirmation dialog", async () => {
    const { app } = await openNewAgreement();

    await chooseFromMenu(app, "Cancel agreement");
    await app.services.dialogs.press("Cancel agreement");

    expect(await screen.findByText(/^Cancelled by Maya Chen on/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: /Share link again|Remind/ })).toBeNull();
  });

  test("keep the agreement when the dialog is refused", async () => {
    const { app, author, agreement } = await openNewAgreement();

    await chooseFromMenu(app, "Cancel agreement");
    await app.services.dialogs.press("Keep it");

    expect(await getAgreement(server, author, agreement.id)).toMatchObject({ status: "pending" });
  });

  test("replace the link once when a lost response is retried", async () => {
    const { app, author, agreement } = await openNewAgreement();
    const removeInterception = interceptRequests("POST", /rotate-share-token/, "lose-response");
    await chooseFromMenu(app, "Replace link");
    await app.services.dialogs.press("Replace link");
    await screen.findByText(OFFLINE_MESSAGE);
    const { shareToken } = await getAgreement(server, author, agreement.id);
    removeInterception();

    await pressButton(app, "Try again");

    await screen.findByText("Link replaced. Share the new one.");
    expect(shareToken).not.toBe(agreement.shareToken);
    expect(await getAgreement(server, author, agreement.id)).toMatchObject({ shareToken });
  });

  test("correct the contact of an unbound slot", async () => {
    const { app } = await openNewAgreement({
      participants: [{ name: "Diego Ramos", contact: "deigo@example.com" }],
    });

    await pressButton(app, /Diego Ramos\s*Invited/);
    await app.user.paste(screen.getByLabelText("Email or phone"), "diego@example.com");
    await pressButton(app, "Save");

    expect(await screen.findByText("diego@example.com")).toBeOnTheScreen();
  });

  test("refuse a malformed contact at its field", async () => {
    const { app } = await openNewAgreement();

    await pressButton(app, /Diego Ramos\s*Invited/);
    await app.user.paste(screen.getByLabelText("Email or phone"), "diego@");
    await pressButton(app, "Save");

    expect(await screen.findByText("Enter an email or a phone number.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email or phone")).toHaveDisplayValue("diego@");
  });

  test("ask before closing the sheet drops a typed contact", async () => {
    const { app } = await openNewAgreement();
    await pressButton(app, /Diego Ramos\s*Invited/);
    await app.user.paste(screen.getByLabelText("Email or phone"), "diego@example.com");

    await pressButton(app, "Close");
    await app.services.dialogs.press("Discard");

    expect(screen.queryByLabelText("Email or phone")).toBeNull();
  });

  test("reset a slot that the wrong person took", async () => {
    const { app, agreement } = await openNewAgreement({ participants: ["Jo Walker", "Sam Kim"] });
    await respondAsNewUser(server, agreement);
    await screen.findByText("Pending · 1/2");

    await pressButton(app, /Jo Walker\s*Confirmed/);
    await pressButton(app, "Reset this name");
    await app.services.dialogs.press("Reset");

    expect(await screen.findByText("Pending · 0/2")).toBeOnTheScreen();
  });
});

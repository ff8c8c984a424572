import { randomUUID } from "node:crypto";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { screen } from "@testing-library/react-native";

import type { Session } from "@/api";
import { fillField, listStoredDraftKeys, openEditor, waitForServerDrafts } from "@test/editor";
import { createFakeServices } from "@test/fake-services";
import storedDrafts from "@test/fixtures/stored-drafts-v1.json";
import { renderApp, server } from "@test/render-app";

// The fixture is what installed apps hold. It must never be edited to make these tests pass.

/** Starts the app on the fixture's storage, and returns the drafts' agreement ids in its order. */
async function renderWithStoredDrafts(session: Session): Promise<string[]> {
  const services = createFakeServices();
  const agreementIds: string[] = [];
  for (const [key, draft] of Object.entries(storedDrafts)) {
    // The server is shared between tests, and an agreement id can belong to one account only.
    const agreementId = randomUUID();
    agreementIds.push(agreementId);
    const json = JSON.stringify({ ...draft, agreementId });
    await AsyncStorage.setItem(key.replace("ACCOUNT_ID", session.user.id), json);
    for (const { fileName, localName } of draft.attachments) {
      const { uri } = services.files.createPickedFile(fileName, Buffer.from("%PDF-1.7\n"));
      await services.files.importFile(uri, localName);
    }
  }
  await renderApp({ session, services });
  return agreementIds;
}

test("drafts stored in format 1 sync with all their content", async () => {
  const session = await server.createSession();

  await renderWithStoredDrafts(session);

  await waitForServerDrafts(session, [
    {
      title: "Cabin weekend",
      amountMinor: 48_000,
      dueDate: "2027-02-01",
      handles: { venmo: "maya-chen" },
      participants: [
        { name: "Ana Núñez", contact: "ana@example.com", allocationMinor: 19_000 },
        { name: "Jo", allocationMinor: 10_000 },
      ],
      attachments: [{ fileName: "Booking.pdf" }],
    },
    { title: "Parking spot, edited", lockVersion: 2 },
    {
      title: "Préstamo 🤝",
      payer: "author",
      handles: { mercadoPago: "diego.mp" },
      aiDrafted: true,
    },
  ]);
});

test("a draft stored in format 1 still follows its template", async () => {
  const [agreementId] = await renderWithStoredDrafts(await server.createSession());
  await openEditor(`?id=${agreementId}`);

  await fillField("Amount", "500");

  expect(screen.getByLabelText("What was agreed")).toHaveDisplayValue(/^I paid \$500\.00 USD/);
});

test("a revision stored in format 1 opens with its text", async () => {
  const agreementIds = await renderWithStoredDrafts(await server.createSession());

  await openEditor(`?id=${agreementIds.at(-1)}&revise=1`);

  expect(screen.getByLabelText("What was agreed")).toHaveDisplayValue("Sam returns it in March.");
});

test("an unreadable entry stays in storage and does not hold back the others", async () => {
  const session = await server.createSession();
  const key = `draft:${session.user.id}:unreadable`;
  await AsyncStorage.setItem(key, '{"formatVersion":2}');
  const warn = jest.spyOn(console, "warn").mockImplementation(() => undefined);

  await renderWithStoredDrafts(session);

  await waitForServerDrafts(session, [{}, {}, {}]);
  expect(await listStoredDraftKeys()).toContain(key);
  warn.mockRestore();
});

import { screen } from "@testing-library/react-native";

import type { Schemas, Session } from "@/api";

import { createAgreement, getAgreement, type ContentOverrides } from "./agreements";
import { renderApp, server, type RenderedApp } from "./render-app";
import { createUniqueEmail } from "./server-client";
import { pressButton } from "./user-steps";

export const CONFIRM_LABEL = "Confirm as Diego Ramos";

type OpenedLink = {
  app: RenderedApp;
  author: Session;
  agreement: Schemas["Agreement"];
  getParticipants(): Promise<Schemas["Participant"][]>;
};

export async function openNewLink(
  content?: ContentOverrides,
  session?: Session,
): Promise<OpenedLink> {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, content);
  const app = await renderApp({ session, route: `/a/${agreement.shareToken}` });
  await screen.findByText("Maya Chen asks you to confirm");
  const getParticipants = async () =>
    (await getAgreement(server, author, agreement.id)).participants;
  return { app, author, agreement, getParticipants };
}

export function createReaderSession(): Promise<Session> {
  return server.createSession({ displayName: "Diego Ramos" });
}

export function findReceipt(): Promise<unknown> {
  return screen.findByRole("heading", { name: "It's on record" });
}

/** Requests a code on the participant screen, and returns the email that it used. */
export async function enterEmail(app: RenderedApp, email = createUniqueEmail()): Promise<string> {
  await app.user.paste(await screen.findByLabelText("Your email"), email);
  await pressButton(app, "Send me a code");
  return email;
}

export async function enterCode(app: RenderedApp, email: string): Promise<void> {
  const codeField = await screen.findByLabelText("6-digit code");
  await app.user.paste(codeField, await server.readVerificationCode(email));
}

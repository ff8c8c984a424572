import { screen } from "@testing-library/react-native";

import { server, type RenderedApp } from "./render-app";
import { createUniqueEmail } from "./server-client";

export async function pressButton(app: RenderedApp, name: string | RegExp): Promise<void> {
  await app.user.press(await screen.findByRole("button", { name, disabled: false }));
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

/** Starts on Settings and ends on Welcome. */
export async function signOut(app: RenderedApp): Promise<void> {
  await pressButton(app, "Sign out");
  await app.services.dialogs.press("Sign out");
  await screen.findByLabelText("Email");
}

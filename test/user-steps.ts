import { screen, userEvent } from "@testing-library/react-native";

import { type RenderedApp } from "./render-app";

export async function pressButton(app: RenderedApp, name: string | RegExp): Promise<void> {
  await app.user.press(await screen.findByRole("button", { name, disabled: false }));
}

/** Of several matches, the last belongs to the top screen. */
export async function pressControl(name: string | RegExp, role = "button"): Promise<void> {
  const controls = await screen.findAllByRole(role, { name });
  await userEvent.press(controls[controls.length - 1]!);
}

/** Starts on Settings and ends on Welcome. */
export async function signOut(app: RenderedApp): Promise<void> {
  await pressButton(app, "Sign out");
  await app.services.dialogs.press("Sign out");
  await screen.findByLabelText("Email");
}

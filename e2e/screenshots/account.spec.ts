import { captureTall } from "../support/capture-tall";
import { expect, test } from "../support/fixtures";
import { LOAN, LONGEST_CONTENT, LONGEST_NAME } from "../support/sample-content";
import { waitForSheet } from "../support/sheets";

test("sign-in", async ({ page, server, openApp, t, capture }) => {
  const email = server.createEmail("Maya Chen");
  const sendButton = page.getByRole("button", { name: t("auth.welcome.sendCode") });
  const codeField = page.getByLabel(t("common.verificationCode"));

  await openApp();
  await expect(sendButton).toBeVisible();
  await capture("welcome");

  await sendButton.click();
  await expect(page.getByText(t("errors.fields.email_invalid"))).toBeVisible();
  await capture("welcome-invalid");

  await page.getByLabel(t("auth.welcome.emailLabel")).fill(email);
  await page.route("**/auth/code", (route) => route.abort());
  await sendButton.click();
  await expect(page.getByText(t("errors.codes.offline"))).toBeVisible();
  await capture("welcome-offline");

  await page.unrouteAll();
  await sendButton.click();
  await codeField.fill("482");
  await capture("sign-in-code");

  const code = await server.readVerificationCode(email);
  await codeField.fill(code === "000000" ? "111111" : "000000");
  await expect(page.getByText(t("errors.codes.code_invalid"))).toBeVisible();
  await capture("sign-in-code-wrong");

  await codeField.fill(code);
  await expect(page.getByLabel(t("auth.name.label"))).toBeVisible();
  await capture("sign-in-name");

  await page.getByRole("button", { name: t("common.continue") }).click();
  await expect(page.getByText(t("auth.name.required"))).toBeVisible();
  await capture("sign-in-name-invalid");
});

test("settings", async ({ page, server, openApp, t, capture }) => {
  async function press(name: string): Promise<void> {
    await page.getByRole("button", { name }).last().click();
  }

  await openApp("/settings", await server.createSession());
  await expect(page.getByText(t("settings.language.label"))).toBeVisible();
  await capture("settings");

  await press(t("settings.language.label"));
  await page.getByRole("radio", { name: "Español" }).click({ trial: true });
  await capture("settings-language");
  await page.getByRole("button", { name: t("common.close"), exact: true }).click();

  await press(t("settings.deleteAccount.label"));
  await capture("settings-delete-account");
  await press(t("common.cancel"));

  await press(t("auth.signOut.action"));
  await capture("settings-sign-out");
  await press(t("common.cancel"));

  await press(t("settings.name.label"));
  await expect(page.getByText(t("settings.name.hint"))).toBeVisible();
  await capture("settings-name");
  await press(t("common.back"));

  await press(t("settings.handles.label"));
  await expect(page.getByText(t("settings.handles.message"))).toBeVisible();
  await capture("settings-payment-methods");
  await press(t("common.back"));

  await press(t("settings.about.label"));
  await expect(page.getByText(t("settings.about.purpose.text"))).toBeVisible();
  await capture("settings-about");
});

test("settings with the longest content, and unsaved", async ({
  page,
  server,
  openApp,
  app,
  t,
  capture,
}) => {
  const session = await server.createSession({ displayName: LONGEST_NAME });
  const defaultHandles = { ...LOAN.handles, ...LONGEST_CONTENT.handles, paypal: "mayachen" };
  session.user = await server.request("PATCH", "/me", { session, body: { defaultHandles } });
  await openApp("/settings", session);
  await expect(page.getByText(session.user.email)).toBeVisible();
  await captureTall(page, capture, "settings-longest");

  await page.getByRole("button", { name: t("settings.handles.label") }).click();
  await app.fillField("Venmo", "x");
  await app.pressButton(t("common.save"));
  await expect(page.getByText(t("editor.handles.venmo.invalid"))).toBeVisible();
  await capture("settings-payment-methods-invalid");

  await app.fillField("Venmo", "maria-fernandez");
  await page.context().setOffline(true);
  await app.pressButton(t("common.save"));
  await expect(page.getByText(t("errors.codes.offline"))).toBeVisible();
  await capture("settings-payment-methods-offline");
});

test("choosing an appearance overrides the system's", async ({
  page,
  server,
  openApp,
  t,
  capture,
  colorScheme,
}) => {
  const appearance = colorScheme === "dark" ? "light" : "dark";
  await openApp("/settings", await server.createSession());

  await page.getByRole("button", { name: t("settings.appearance.label") }).click();
  await waitForSheet(page);
  await capture("settings-appearance");
  await page.getByRole("radio", { name: t(`settings.appearance.${appearance}`) }).click();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await capture("settings-other-appearance");
});

test("unknown route", async ({ page, openApp, t, capture }) => {
  await openApp("/no-such-route");
  await expect(page.getByText(t("common.notFound.title"))).toBeVisible();
  await capture("not-found");
});

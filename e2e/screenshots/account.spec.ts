import { expect, test } from "../support/fixtures";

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
  await page.getByRole("radio", { name: t(`settings.appearance.${appearance}`) }).click();
  await expect(page.getByRole("radio")).toHaveCount(0);
  await capture("settings-other-appearance");
});

test("unknown route", async ({ page, openApp, t, capture }) => {
  await openApp("/no-such-route");
  await expect(page.getByText(t("common.notFound.title"))).toBeVisible();
  await capture("not-found");
});

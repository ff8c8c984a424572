import { createAppSteps } from "../support/app-steps";
import { expect, test } from "../support/fixtures";
import { confirmWithCode } from "../support/participant";
import { waitForNoSheet } from "../support/sheets";

const REASON = "¿Podemos dejarlo en 3,500?";

test.use({ locale: "es-MX" });

test("a client asks in Spanish for a change to a job, then confirms the revision", async ({
  page,
  server,
  app,
  openApp,
  openBrowser,
  openLinkInApp,
  t,
}) => {
  const client = await server.createSession({ displayName: "Lucía Ortiz" });
  await openApp("/", await server.createSession());
  await app.pressButton("Nuevo acuerdo");
  await page.getByRole("radio", { name: "Trabajo freelance" }).tap();
  await app.fillField("El trabajo", "Logo para la panadería");
  await app.addPerson("Lucía Ortiz");
  await app.openSheet(/^Moneda/);
  await app.fillField("Busca por nombre o código", "MXN");
  await page.getByRole("radio", { name: "MXN" }).tap();
  await waitForNoSheet(page);
  await app.fillField("Monto", "4000");
  await app.pressButton("Finalizar y compartir");
  const link = await app.readSharedLink();

  // One response is made in the app, since a second code would wait for the 60-second cooldown.
  await test.step("the client declines with a reason", async () => {
    const appPage = await openLinkInApp(link, client);
    const clientApp = createAppSteps(appPage, t);
    await expect(appPage.getByText("A cambio, recibiré $4,000.00 MXN.")).toBeVisible();
    await clientApp.openSheet("Rechazar o pedir un cambio");
    await clientApp.fillField("Motivo (opcional)", REASON);
    await clientApp.submitSheet("Rechazar como Lucía Ortiz");
    await expect(appPage.getByText("Tu respuesta ya consta")).toBeVisible();
  });

  await test.step("the author revises from the reason", async () => {
    await expect(page.getByText(REASON)).toBeVisible();
    await app.pressButton("Modificar");
    await page.getByRole("textbox", { name: /^Monto/ }).fill("3500");
    const terms = page.getByRole("textbox", { name: "Lo acordado" });
    await terms.fill((await terms.inputValue()).replace("4,000", "3,500"));
    await app.pressButton("Compartir nueva versión");
    await app.acceptDialog("Compartir");
    await app.readSharedLink();
    await expect(page.getByText("Pendiente · 0/1")).toBeVisible();
  });

  await test.step("the client reads the change and confirms", async () => {
    const clientPage = await openBrowser(link);
    await expect(clientPage.locator("ins", { hasText: "$3,500.00" }).first()).toBeVisible();
    await expect(clientPage.getByText("A cambio, recibiré $3,500.00 MXN.").first()).toBeVisible();
    await confirmWithCode(clientPage, server, client.user.email);
    await expect(clientPage.getByRole("heading", { name: "Ya consta", exact: true })).toBeVisible();
  });

  await expect(page.getByText("Confirmado · 1/1")).toBeVisible();
  await expect(page.getByText("Versión 2 · Huella")).toBeVisible();
});

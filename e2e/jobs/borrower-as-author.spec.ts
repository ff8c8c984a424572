import { expect, test } from "../support/fixtures";
import { confirmWithCode } from "../support/participant";

test("a borrower writes the agreement, and the lender marks the repayment received", async ({
  page,
  server,
  app,
  openApp,
  openBrowser,
}) => {
  await openApp("/", await server.createSession());
  await app.pressButton("New agreement");
  await page.getByRole("radio", { name: "Loan" }).tap();
  await page.getByRole("radio", { name: "I pay them" }).tap();
  await app.addPerson("Diego Ramos");
  await app.fillField("Amount", "200");
  await app.openSheet(/^Payment methods/);
  await app.fillField("Venmo", "@diego-ramos");
  await app.submitSheet("Done");
  await app.pressButton("Finalize & share");
  const lenderPage = await openBrowser(await app.readSharedLink());

  await test.step("the lender confirms and is never asked to pay", async () => {
    await expect(lenderPage.getByText("I borrow $200.00 USD from Diego Ramos.")).toBeVisible();
    await expect(lenderPage.getByText("Maya Chen pays you")).toBeVisible();
    await expect(lenderPage.getByRole("link", { name: "Pay with Venmo" })).toBeHidden();
    await confirmWithCode(lenderPage, server);
  });

  await test.step("the borrower reports the repayment", async () => {
    await expect(page.getByText("Confirmed · 1/1")).toBeVisible();
    await expect(page.getByRole("button", { name: "Pay with Venmo" })).toBeVisible();
    await expect(page.getByRole("button", { name: "Mark paid" })).toBeHidden();
    await app.openSheet("I've paid");
    await app.submitSheet("Tell Diego Ramos");
    await expect(page.getByText("It counts once Diego Ramos marks it received.")).toBeVisible();
  });

  await lenderPage.reload();
  await lenderPage.getByRole("button", { name: "I received it" }).click();

  await expect(page.getByText("Paid in full on")).toBeVisible();
});

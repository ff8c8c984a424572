import { expect, test } from "../support/fixtures";
import { confirmWithCode, submitForm } from "../support/participant";

test("a loan is repaid in three parts", async ({ page, server, app, openApp, openBrowser }) => {
  await openApp("/", await server.createSession());
  await app.pressButton("New agreement");
  await page.getByRole("radio", { name: "Loan" }).tap();
  await app.addPerson("Diego Ramos");
  await app.fillField("Amount", "750");
  await app.pressButton("Finalize & share");
  const borrowerPage = await openBrowser(await app.readSharedLink());
  await confirmWithCode(borrowerPage, server);

  await test.step("the borrower reports a part, which counts once it is received", async () => {
    await borrowerPage.getByRole("button", { name: "I’ve paid" }).click();
    await borrowerPage.getByLabel("Amount you paid").fill("250");
    await submitForm(borrowerPage, "form:has(#amount) button");
    await expect(page.getByText("Participant says paid")).toBeVisible();
    await expect(page.getByText("$0.00 paid · $750.00 to go")).toBeVisible();

    await app.pressButton("Mark received");
    await expect(page.getByText("$250.00 paid · $500.00 to go")).toBeVisible();
  });

  await test.step("the lender records a part paid in cash", async () => {
    await app.openSheet("Record a payment");
    await app.fillField("Amount paid", "300");
    await app.submitSheet("Record payment");
    await expect(page.getByText("$550.00 paid · $200.00 to go")).toBeVisible();
  });

  await test.step("the borrower's form starts at the outstanding amount", async () => {
    await borrowerPage.reload();
    await borrowerPage.getByRole("button", { name: "I’ve paid" }).click();
    await expect(borrowerPage.getByLabel("Amount you paid")).toHaveValue("200.00");
    await submitForm(borrowerPage, "form:has(#amount) button");
    await app.pressButton("Mark received");
  });

  await expect(page.getByText("Paid in full on")).toBeVisible();
  await borrowerPage.reload();
  await expect(borrowerPage.getByText("$750.00 paid", { exact: true })).toBeVisible();
  await expect(borrowerPage.getByText("Received", { exact: true })).toHaveCount(3);
  await expect(borrowerPage.getByRole("button", { name: "I’ve paid" })).toBeHidden();
});

import type { Page } from "@playwright/test";

import type { Schemas, Session } from "@/api";
import { type ContentOverrides, createAgreement, getAgreement } from "@test/agreements";
import type { ServerClient } from "@test/server-client";

import { expect, test } from "./support/fixtures";
import { createLoanWithFiles, openLink } from "./support/page-tours/tour";
import { getWrongCode, requestCode, submitCode } from "./support/participant";

const VENMO_LOAN = { amountMinor: 5_000, handles: { venmo: "maya-chen" } };
const VENMO_URL = "https://venmo.com/maya-chen?txn=pay";

async function openNewAgreement(
  page: Page,
  server: ServerClient,
  content?: ContentOverrides,
): Promise<{ author: Session; agreement: Schemas["Agreement"] }> {
  const author = await server.createSession();
  const agreement = await createAgreement(server, author, content);
  await openLink(page, agreement);
  return { author, agreement };
}

function readClipboard(page: Page): Promise<string> {
  return page.evaluate(() => navigator.clipboard.readText());
}

for (const javaScriptEnabled of [true, false]) {
  test.describe(javaScriptEnabled ? "with JavaScript" : "without JavaScript", () => {
    test.use({ javaScriptEnabled });

    test("confirming from the link shows a receipt with the time that the author sees", async ({
      page,
      server,
    }) => {
      const { author, agreement } = await openNewAgreement(page, server);
      const email = server.createEmail("Diego Ramos");

      await page.getByLabel("Your name").fill("Diego Ramos");
      await page.getByLabel("Your email").fill(email);
      await page.getByRole("button", { name: "Send me a code" }).click();
      await page.getByLabel("6-digit code").waitFor();
      await page.getByLabel("6-digit code").fill(await server.readVerificationCode(email));
      await page.getByRole("button", { name: "Confirm as Diego Ramos" }).click();

      await expect(page.getByRole("heading", { name: "It’s on record" })).toBeVisible();
      const [participant] = (await getAgreement(server, author, agreement.id)).participants;
      expect(participant?.status).toBe("confirmed");
      const time = page.getByText("You confirmed on").locator("time");
      await expect(time).toHaveAttribute("datetime", String(participant?.respondedAt));
      await expect(time).toHaveText(javaScriptEnabled ? /P[SD]T$/ : /UTC$/);
    });

    test("five wrong codes lock the code, and even the right one then needs replacing", async ({
      page,
      server,
    }) => {
      await openNewAgreement(page, server);
      const code = await requestCode(page, server);

      for (let attempt = 0; attempt < 5; attempt++) await submitCode(page, getWrongCode(code));

      await expect(page.getByText("this code is locked")).toBeVisible();
      await expect(page.getByRole("button", { name: "Send a new code" })).toBeVisible();
      await page.goto(page.url());
      await submitCode(page, code);
      await expect(page.getByText("this code is locked")).toBeVisible();
    });

    test("a Venmo handle alone shows one pay button, which opens Venmo with the amount", async ({
      page,
      server,
      context,
    }) => {
      await context.route("https://venmo.com/**", (route) => route.fulfill({ body: "Venmo" }));
      await openNewAgreement(page, server, VENMO_LOAN);
      await expect(page.locator(".pay-buttons > *")).toHaveCount(1);

      const [providerPage] = await Promise.all([
        context.waitForEvent("page"),
        page.getByRole("link", { name: "Pay with Venmo" }).click(),
      ]);

      await expect(providerPage).toHaveURL(`${VENMO_URL}&amount=50.00&note=Consta`);
    });

    test("Enter in the code field decides nothing", async ({ page, server }) => {
      await openNewAgreement(page, server);
      const code = await requestCode(page, server);
      const postedBodies: (string | null)[] = [];
      page.on("request", (request) => {
        if (request.method() === "POST") postedBodies.push(request.postData());
      });

      await page.getByLabel("6-digit code").fill(code);
      await page.getByLabel("6-digit code").press("Enter");
      await page.getByText("Decline or ask for a change").click();
      await page.getByRole("button", { name: "Decline as Diego Ramos" }).click();

      await expect(page.getByText("You declined on")).toBeVisible();
      expect(postedBodies).toEqual([expect.stringContaining("action=decline")]);
    });

    test.describe("in a Spanish browser", () => {
      test.use({ locale: "es-MX" });

      test("the participant page follows the browser language until it is switched", async ({
        page,
        server,
      }) => {
        await openNewAgreement(page, server);
        await expect(page.getByText("Maya Chen te pide confirmar")).toBeVisible();

        await page.getByRole("link", { name: "English" }).click();

        await expect(page.getByText("Maya Chen asks you to confirm")).toBeVisible();
      });
    });
  });
}

test("a group member confirms with the keyboard alone", async ({ page, server }) => {
  await openNewAgreement(page, server, { participants: ["Ana", "Jo"] });
  const email = server.createEmail("Diego Ramos");
  const { keyboard } = page;

  await page.getByRole("radio", { name: "Ana" }).focus();
  await keyboard.press("ArrowDown");
  await expect(page.getByLabel("Your name")).toHaveValue("Jo");
  await keyboard.press("Tab");
  await keyboard.press("Tab");
  await keyboard.type(email);
  await keyboard.press("Enter");
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await keyboard.type(await server.readVerificationCode(email));
  await keyboard.press("Tab");
  await expect(page.getByRole("button", { name: "Confirm as Jo" })).toBeFocused();
  await keyboard.press("Space");

  await expect(page.getByRole("heading", { name: "It’s on record" })).toBeVisible();
});

test("a participant declines with a reason by keyboard alone", async ({ page, server }) => {
  await openNewAgreement(page, server);
  const { keyboard } = page;
  const code = await requestCode(page, server);
  await expect(page.getByLabel("6-digit code")).toBeFocused();
  await keyboard.type(code);

  for (const key of ["Tab", "Tab", "Enter", "Tab"]) await keyboard.press(key);
  await keyboard.type("Too soon");
  for (const key of ["Tab", "Enter"]) await keyboard.press(key);

  await expect(page.getByText("You declined on")).toBeVisible();
  await expect(page.getByText("Too soon")).toBeVisible();
});

test("the browser's time zone goes with the response and the PDF link", async ({
  page,
  server,
}) => {
  await openNewAgreement(page, server);
  const code = await requestCode(page, server);
  await expect(page.locator("[name=timeZone]")).toHaveValue("America/Los_Angeles");

  await submitCode(page, code);

  const pdfLink = page.getByRole("link", { name: "Download the record" });
  await expect(pdfLink).toHaveAttribute("href", /language=en&timeZone=America%2FLos_Angeles$/);
});

test("reloading after a wrong code does not submit it again", async ({ page, server }) => {
  await openNewAgreement(page, server);
  await submitCode(page, getWrongCode(await requestCode(page, server)));

  const response = await page.reload();

  expect(response?.request().method()).toBe("GET");
  await expect(page.getByLabel("6-digit code")).toBeVisible();
});

test("a new code can be asked for once the countdown ends", async ({ page, server }) => {
  await page.clock.install();
  await openNewAgreement(page, server);
  await requestCode(page, server);
  await expect(page.getByRole("button", { name: "Send a new code in" })).toBeDisabled();

  await page.clock.fastForward("01:01");

  await expect(page.getByRole("button", { name: "Send a new code", exact: true })).toBeEnabled();
});

test("attachments show without loading a full-size file", async ({ page, server }) => {
  const agreement = await createLoanWithFiles(server, await server.createSession());
  const link = await server.request<Schemas["Agreement"]>("GET", `/links/${agreement.shareToken}`);
  const [image, pdf] = link.attachments;
  const requestedUrls: string[] = [];
  await page.route("**/attachments/**", (route) => {
    requestedUrls.push(route.request().url());
    return route.continue();
  });

  await openLink(page, agreement);

  await expect(page.getByAltText("clutch.png")).not.toHaveJSProperty("naturalWidth", 0);
  await expect(page.getByRole("link", { name: "garage-quote.pdf 212 KB" })).toHaveAttribute(
    "href",
    String(pdf?.url),
  );
  expect(requestedUrls).toEqual([`${image?.url}?size=thumbnail`]);
});

test("the pay button carries an edited amount", async ({ page, server }) => {
  await openNewAgreement(page, server, VENMO_LOAN);

  await page.getByLabel("Paying now").fill("12,50");

  const href = await page.getByRole("link", { name: "Pay with Venmo" }).getAttribute("href");
  const response = await page.request.get(String(href), { maxRedirects: 0 });
  expect(response.headers().location).toBe(`${VENMO_URL}&amount=12.50&note=Consta`);
});

test.describe("copy buttons", () => {
  test.use({ permissions: ["clipboard-read", "clipboard-write"] });

  test("Zelle copies its handle and says so", async ({ page, server }) => {
    await openNewAgreement(page, server, { ...VENMO_LOAN, handles: { zelle: "pay@example.com" } });

    await page.getByRole("button", { name: "Copy Zelle details" }).click();

    await expect(page.getByRole("status")).toHaveText("Copied");
    expect(await readClipboard(page)).toBe("pay@example.com");
  });

  test("the fingerprint copies whole", async ({ page, server }) => {
    const { agreement } = await openNewAgreement(page, server);
    await submitCode(page, await requestCode(page, server));

    await page.getByRole("button", { name: "Copy the whole fingerprint" }).click();

    await expect.poll(() => readClipboard(page)).toBe(agreement.contentHash);
  });
});

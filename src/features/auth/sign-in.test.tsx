import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";

import { REQUEST_TIMEOUT_MS } from "@/api";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { createUniqueEmail, createWrongCode } from "@test/server-client";

const WRONG_CODE_MESSAGE = "That code isn't right. Check the email and try again.";
const LOCKED_CODE_MESSAGE = "Too many wrong tries. Ask for a new code.";

afterEach(() => {
  jest.useRealTimers();
  jest.spyOn(Date, "now").mockRestore();
});

async function submitEmail({ user }: RenderedApp, email: string): Promise<void> {
  await user.paste(await screen.findByLabelText("Email"), email);
  await user.press(screen.getByRole("button", { name: "Send me a code" }));
}

async function renderCodeStep(email = createUniqueEmail()) {
  const app = await renderApp();
  await submitEmail(app, email);
  await screen.findByRole("heading", { name: "Check your email" });
  return { app, email, code: await server.readVerificationCode(email) };
}

async function enterCode({ user }: RenderedApp, code: string): Promise<void> {
  await user.paste(screen.getByLabelText("6-digit code"), code);
}

function advanceClock(milliseconds: number): void {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + milliseconds);
}

describe("email step", () => {
  test("a protected route opens Welcome while signed out", async () => {
    await renderApp({ route: "/settings/name" });

    expect(await screen.findByRole("button", { name: "Send me a code" })).toBeOnTheScreen();
  });

  test("the ES toggle translates the screen and the code email", async () => {
    const { user } = await renderApp();
    const email = createUniqueEmail();

    await user.press(await screen.findByRole("radio", { name: "Español" }));
    await user.paste(screen.getByLabelText("Correo"), email);
    await user.press(screen.getByRole("button", { name: "Enviarme un código" }));

    await screen.findByRole("heading", { name: "Revisa tu correo" });
    expect((await server.listMail(email))[0]?.text).toContain("código");
  });

  test.each([
    ["the app", "maya"],
    ["the server", "maya@192.0.2.1"],
  ])("an email that %s refuses gets an error at its field", async (_, email) => {
    await submitEmail(await renderApp(), email);

    expect(await screen.findByText("Enter an email like you@example.com.")).toBeOnTheScreen();
    expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
  });

  test("requesting a code offline says so", async () => {
    const app = await renderApp();
    await setOnline(false);

    await submitEmail(app, createUniqueEmail());

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
  });

  test("a mail outage shows its message", async () => {
    interceptRequests("POST", "/auth/code", { status: 503, code: "mail_unavailable" });

    await submitEmail(await renderApp(), createUniqueEmail());

    expect(await screen.findByText(/We couldn't send the email/)).toBeOnTheScreen();
  });

  test("a request times out after 15 seconds and can be retried", async () => {
    const app = await renderApp();
    const removeInterception = interceptRequests("POST", "/auth/code", "hang");
    await app.user.paste(await screen.findByLabelText("Email"), createUniqueEmail());

    jest.useFakeTimers();
    await fireEvent.press(screen.getByRole("button", { name: "Send me a code" }));
    await act(() => jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS - 1));
    expect(screen.getByRole("button", { name: "Send me a code" })).toBeBusy();
    await act(() => jest.advanceTimersByTimeAsync(2));
    jest.useRealTimers();

    expect(REQUEST_TIMEOUT_MS).toBe(15_000);
    expect(await screen.findByText("This is taking too long. Try again.")).toBeOnTheScreen();
    removeInterception();
    await app.user.press(screen.getByRole("button", { name: "Try again" }));
    expect(await screen.findByRole("heading", { name: "Check your email" })).toBeOnTheScreen();
  });

  test("asking again during the cooldown leads to the code that was already sent", async () => {
    const { app, email } = await renderCodeStep();

    await app.user.press(screen.getByRole("button", { name: "Back" }));
    expect(await screen.findByLabelText("Email")).toHaveDisplayValue(email);
    await app.user.press(screen.getByRole("button", { name: "Send me a code" }));

    await screen.findByRole("heading", { name: "Check your email" });
    expect(await server.listMail(email)).toHaveLength(1);
  });
});

describe("code step", () => {
  test("signing in on a fresh install shows an empty Agreements list", async () => {
    const { app, code } = await renderCodeStep();

    await enterCode(app, code);
    await app.user.paste(await screen.findByLabelText("Your name"), "Núñez 🤝");
    await app.user.press(screen.getByRole("button", { name: "Continue" }));

    expect(await screen.findByText("No agreements yet")).toBeOnTheScreen();
  });

  test("a returning user skips the name step", async () => {
    const { user } = await server.createSession();
    const { app, code } = await renderCodeStep(user.email);

    await enterCode(app, code);

    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });

  test("a code pasted with a space and a line break is accepted", async () => {
    const { app, code } = await renderCodeStep();

    await enterCode(app, `${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
  });

  test("an incomplete code gets an error at its field", async () => {
    const { app } = await renderCodeStep();

    await enterCode(app, "123");
    await app.user.press(screen.getByRole("button", { name: "Continue" }));

    expect(screen.getByText("Enter all 6 digits.")).toBeOnTheScreen();
  });

  test("five wrong codes lock the code, and even the right one is then refused", async () => {
    const { app, code } = await renderCodeStep();

    for (let attempt = 1; attempt <= 5; attempt++) {
      await enterCode(app, createWrongCode(code));
      await screen.findByText(attempt < 5 ? WRONG_CODE_MESSAGE : LOCKED_CODE_MESSAGE);
    }
    await enterCode(app, code);

    expect(await screen.findByText(LOCKED_CODE_MESSAGE)).toBeOnTheScreen();
    expect(app.getPathname()).toBe("/sign-in-code");
  });

  test("a code entered offline is kept for the retry", async () => {
    const { app, code } = await renderCodeStep();
    await setOnline(false);
    await enterCode(app, code);
    await screen.findByText(OFFLINE_MESSAGE);

    await setOnline(true);
    await app.user.press(screen.getByRole("button", { name: "Try again" }));

    expect(await screen.findByLabelText("Your name")).toBeOnTheScreen();
  });

  test("the resend countdown follows the clock, not the time spent in the foreground", async () => {
    advanceClock(0);
    await renderCodeStep();
    expect(screen.getByText("You can ask for a new code in 60 s")).toBeOnTheScreen();

    advanceClock(60_000);

    expect(await screen.findByRole("button", { name: "Send a new code" })).toBeOnTheScreen();
  });

  test("a new code is announced, and restarts the countdown", async () => {
    advanceClock(0);
    const { app } = await renderCodeStep();
    advanceClock(60_000);
    // The server's own clock is still within the cooldown.
    interceptRequests("POST", "/auth/code", new Response(null, { status: 204 }));

    await app.user.press(await screen.findByRole("button", { name: "Send a new code" }));

    expect(await screen.findByText("New code sent")).toBeOnTheScreen();
    expect(screen.getByText("You can ask for a new code in 60 s")).toBeOnTheScreen();
  });

  test("the code step and its countdown survive a restart", async () => {
    advanceClock(0);
    const { app, email } = await renderCodeStep();

    advanceClock(20_000);
    await app.restart();

    expect(await screen.findByText(`We sent a code to ${email}.`)).toBeOnTheScreen();
    expect(screen.getByText("You can ask for a new code in 40 s")).toBeOnTheScreen();
  });

  test("a restart after the code has expired opens Welcome", async () => {
    const { app } = await renderCodeStep();

    advanceClock(10 * 60_000);
    await app.restart();

    expect(await screen.findByLabelText("Email")).toBeOnTheScreen();
  });
});

describe("name step", () => {
  test.each([
    [" ", "Enter your name."],
    ["a".repeat(81), "Use 80 characters or fewer."],
  ])("the name %j is refused", async (name, expectedMessage) => {
    const { user } = await renderApp({
      session: await server.createSession({ displayName: null }),
    });

    await user.paste(await screen.findByLabelText("Your name"), name);
    await user.press(screen.getByRole("button", { name: "Continue" }));

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  });

  test("a name of 80 emoji is within the limit", async () => {
    const app = await renderApp({ session: await server.createSession({ displayName: null }) });

    await app.user.paste(await screen.findByLabelText("Your name"), "🤝".repeat(80));
    await app.user.press(screen.getByRole("button", { name: "Continue" }));

    await waitFor(() => expect(app.getPathname()).toBe("/"));
  });
});

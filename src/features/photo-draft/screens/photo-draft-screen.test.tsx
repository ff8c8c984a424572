import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import type { Schemas, Session } from "@/api";
import type { RecognizedLine } from "@/services";
import { JPEG_BYTES } from "@test/attachments";
import { interceptRequests, OFFLINE_MESSAGE, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

const AI_BADGE = "AI draft — review before sharing";
const CHAT_LINES = [
  { text: "Sure, by February 1", frame: { left: 520, top: 320, width: 480, height: 40 } },
  { text: "Can you lend me $750?", frame: { left: 60, top: 200, width: 560, height: 40 } },
];
const TRANSCRIPT = "Them: Can you lend me $750?\nMe: Sure, by February 1";

type PhotoDraftApp = RenderedApp & { session: Session };

async function renderPhotoDraft(): Promise<PhotoDraftApp> {
  const session = await server.createSession();
  return { ...(await renderApp({ session, route: "/photo-draft" })), session };
}

async function pickPhoto(
  app: RenderedApp,
  lines: RecognizedLine[] | Promise<RecognizedLine[]>,
  label = "Choose a screenshot",
): Promise<void> {
  const { files, photoPicker, textRecognizer } = app.services;
  const photos = [files.createPickedFile("chat.jpg", JPEG_BYTES)];
  photoPicker.pickPhotos.mockResolvedValueOnce({ status: "picked", photos });
  textRecognizer.recognizeLines.mockImplementationOnce(async () => lines);
  await pressButton(app, label);
}

async function renderTranscript(): Promise<PhotoDraftApp> {
  const app = await renderPhotoDraft();
  await pickPhoto(app, CHAT_LINES);
  await screen.findByDisplayValue(TRANSCRIPT);
  return app;
}

async function requestDraft(app: RenderedApp): Promise<void> {
  await pressButton(app, "Draft");
  await app.services.dialogs.press("Send text");
}

describe("drafting", () => {
  test("a chat screenshot opens the Editor pre-filled with the AI badge, as a draft", async () => {
    const app = await renderTranscript();

    await requestDraft(app);

    expect(await screen.findByText(AI_BADGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue("Car repair loan")).toBeOnTheScreen();
    expect(screen.getByDisplayValue("750.00")).toBeOnTheScreen();
    expect(screen.getByText("Diego Ramos")).toBeOnTheScreen();
    await pressButton(app, "Save draft");
    await waitFor(async () => {
      const { items } = await server.request<Schemas["AgreementPage"]>(
        "GET",
        "/agreements?scope=drafts",
        { session: app.session },
      );
      expect(items).toMatchObject([{ title: "Car repair loan", status: "draft" }]);
    });
  });

  test("the edited text is what is sent", async () => {
    const app = await renderTranscript();
    const post = jest.spyOn(app.api.client, "post");

    await app.user.paste(screen.getByLabelText("Conversation"), "Diego: Lend me $750?");
    await requestDraft(app);

    await screen.findByText(AI_BADGE);
    expect(post).toHaveBeenCalledWith("/ai/draft", {
      text: "Diego: Lend me $750?",
      language: "en",
      defaultCurrency: "USD",
    });
  });

  test("nothing is sent without consent", async () => {
    const app = await renderTranscript();
    const post = jest.spyOn(app.api.client, "post");

    await pressButton(app, "Draft");
    expect((await app.services.dialogs.findOpen()).message).toContain("the text, not the photo");
    await app.services.dialogs.press("Not now");

    await waitFor(() => expect(screen.getByRole("button", { name: "Draft" })).toBeEnabled());
    expect(post).not.toHaveBeenCalled();
  });

  test("consent is asked only once", async () => {
    const firstRun = await renderTranscript();
    await requestDraft(firstRun);
    await screen.findByText(AI_BADGE);
    const app = await firstRun.restart("/photo-draft");
    await pickPhoto(app, CHAT_LINES);

    await pressButton(app, "Draft");

    expect(await screen.findByText(AI_BADGE)).toBeOnTheScreen();
    expect(app.services.dialogs.requests).toHaveLength(1);
  });

  test.each([
    [{ status: 502, code: "drafting_failed" }, /couldn't write a draft/],
    [{ status: 503, code: "drafting_unavailable" }, /isn't available right now/],
    [{ status: 429, code: "rate_limited" }, /Too many tries/],
    [{ status: 504, code: "timeout" }, /taking too long/],
    ["unreachable" as const, /You're offline/],
  ])("after the outcome %j the text is offered as the body", async (outcome, message) => {
    const app = await renderTranscript();
    interceptRequests("POST", "/ai/draft", outcome);

    await requestDraft(app);
    expect(await screen.findByText(message)).toBeOnTheScreen();
    await pressButton(app, "Use this text as it is");

    expect(await screen.findByLabelText("What was agreed")).toHaveDisplayValue(TRANSCRIPT);
    expect(screen.queryByText(AI_BADGE)).toBeNull();
  });

  test("offline it says so and keeps the text", async () => {
    const app = await renderTranscript();
    await setOnline(false);

    await requestDraft(app);

    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  });

  test.each([
    ["blank", " ", "Add some text first."],
    ["too long", "a".repeat(10_001), "That's too long. Keep it within 10,000 characters."],
  ])("text that is %s is refused with the reason", async (_description, text, message) => {
    const app = await renderTranscript();
    await app.user.paste(screen.getByLabelText("Conversation"), text);

    await pressButton(app, "Draft");

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(app.services.dialogs.requests).toEqual([]);
  });
});

describe("reading a photo", () => {
  test("it shows progress while the text is recognized", async () => {
    const app = await renderPhotoDraft();
    let finishRecognition = (_lines: RecognizedLine[]): void => {};

    await pickPhoto(app, new Promise((resolve) => (finishRecognition = resolve)), "Take a photo");

    expect(await screen.findByText("Reading the text")).toBeOnTheScreen();
    finishRecognition(CHAT_LINES);
    expect(await screen.findByDisplayValue(TRANSCRIPT)).toBeOnTheScreen();
  });

  test("a photo without text says No text found and offers typing", async () => {
    const app = await renderPhotoDraft();

    await pickPhoto(app, []);
    expect(await screen.findByText("No text found")).toBeOnTheScreen();
    await pressButton(app, "Type it instead");

    expect(screen.getByLabelText("Conversation")).toHaveDisplayValue("");
  });

  test("a recognizer failure offers typing", async () => {
    const app = await renderPhotoDraft();
    app.services.textRecognizer.recognizeLines.mockRejectedValueOnce(new Error("Not linked"));

    await pickPhoto(app, []);

    expect(await screen.findByText("We couldn't read this photo")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Type it instead" })).toBeOnTheScreen();
  });

  test("a second screenshot is appended to the text", async () => {
    const app = await renderTranscript();

    await pickPhoto(app, [{ text: "Deal" }], "Add a screenshot");

    expect(await screen.findByDisplayValue(`${TRANSCRIPT}\nDeal`)).toBeOnTheScreen();
  });

  test("denied photo access is explained, with a button that opens Settings", async () => {
    const app = await renderPhotoDraft();
    app.services.photoPicker.pickPhotos.mockResolvedValueOnce({ status: "denied" });

    await pressButton(app, "Choose a screenshot");
    expect(await screen.findByText("Photo access is off")).toBeOnTheScreen();
    await pressButton(app, "Open Settings");

    expect(app.services.externalLinks.openSettings).toHaveBeenCalledTimes(1);
  });
});

describe("typed text", () => {
  const TYPED_TEXT = "Typed by hand";

  async function renderTypedText(): Promise<PhotoDraftApp> {
    const app = await renderTranscript();
    await app.user.paste(screen.getByLabelText("Conversation"), TYPED_TEXT);
    return app;
  }

  async function listStoredKeys(): Promise<string[]> {
    return (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith("photo-draft-text"));
  }

  test("it survives a restart", async () => {
    const app = await renderTypedText();

    await app.restart("/photo-draft");

    expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  test("it is back after an expired session is renewed", async () => {
    const app = await renderTypedText();
    await act(() => app.api.sessionStore.getState().endSession("expired"));
    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));

    await act(() => app.api.sessionStore.getState().startSession(app.session));
    await screen.findByText("No agreements yet");
    await act(() => router.push("/photo-draft"));

    expect(await screen.findByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  test("closing asks first, and Keep editing stays", async () => {
    const app = await renderTypedText();

    await pressButton(app, "Close");
    await app.services.dialogs.press("Keep editing");

    expect(screen.getByDisplayValue(TYPED_TEXT)).toBeOnTheScreen();
  });

  test("Discard closes the screen and removes the text", async () => {
    const app = await renderTypedText();

    await pressButton(app, "Close");
    await app.services.dialogs.press("Discard");

    await waitFor(() => expect(app.getPathname()).toBe("/"));
    expect(await listStoredKeys()).toEqual([]);
  });

  test("it is removed once a draft holds it", async () => {
    const app = await renderTypedText();

    await requestDraft(app);

    await screen.findByText(AI_BADGE);
    expect(await listStoredKeys()).toEqual([]);
  });

  test("signing out removes it", async () => {
    const app = await (await renderTypedText()).restart("/settings");

    await pressButton(app, "Sign out");
    await app.services.dialogs.press("Sign out");

    await waitFor(() => expect(app.getPathname()).toBe("/welcome"));
    expect(await listStoredKeys()).toEqual([]);
  });
});

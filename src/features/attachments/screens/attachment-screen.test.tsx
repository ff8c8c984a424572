import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { configureReanimatedLogger, ReanimatedLogLevel } from "react-native-reanimated";

import { createAgreementWithFiles, createPdfBytes, JPEG_BYTES } from "@test/attachments";
import { OFFLINE_MESSAGE, setOnline } from "@test/network";
import { renderApp, server, type RenderedApp } from "@test/render-app";
import { pressButton } from "@test/user-steps";

const FILES = [
  { fileName: "front.jpg", bytes: JPEG_BYTES },
  { fileName: "Préstamo 🏠.pdf", bytes: createPdfBytes() },
  { fileName: "back.jpg", bytes: JPEG_BYTES },
];

async function renderRecord(viewer: "author" | "visitor" = "author"): Promise<RenderedApp> {
  const session = await server.createSession();
  const { id, shareToken } = await createAgreementWithFiles(server, session, FILES);
  const app = await renderApp(
    viewer === "author" ? { session, route: `/agreements/${id}` } : { route: `/a/${shareToken}` },
  );
  await screen.findByText("front.jpg");
  return app;
}

describe("PDF", () => {
  test.each(["author", "visitor"] as const)("the %s sees the downloaded file", async (viewer) => {
    const app = await renderRecord(viewer);

    await pressButton(app, /Préstamo/);

    const { uri } = (await screen.findByTestId("pdf-view")).props;
    expect(createPdfBytes().equals(app.services.files.readBytes(uri))).toBe(true);
  });

  test("it opens in another app under its own name, without a second download", async () => {
    const app = await renderRecord();
    await pressButton(app, /Préstamo/);
    const { uri } = (await screen.findByTestId("pdf-view")).props;

    await pressButton(app, "Open in another app");

    await waitFor(() =>
      expect(app.services.shareSheet.shareFile).toHaveBeenCalledWith({
        uri,
        fileName: "Préstamo 🏠.pdf",
        mediaType: "application/pdf",
      }),
    );
  });

  test("offline it says so, and loads after reconnection", async () => {
    const app = await renderRecord();
    await setOnline(false);

    await pressButton(app, /Préstamo/);
    expect(await screen.findByText(OFFLINE_MESSAGE)).toBeOnTheScreen();
    await setOnline(true);

    expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
  });

  test("a failed download can be retried", async () => {
    const app = await renderRecord();
    app.services.files.downloadFile.mockRejectedValueOnce(new Error("Connection reset"));
    await pressButton(app, /Préstamo/);

    await pressButton(app, "Try again");

    expect(await screen.findByTestId("pdf-view")).toBeOnTheScreen();
  });

  test("a file that cannot be drawn suggests another app", async () => {
    const app = await renderRecord();
    await pressButton(app, /Préstamo/);

    await fireEvent(await screen.findByTestId("pdf-view"), "error");

    expect(screen.getByText("This PDF can't be shown here")).toBeOnTheScreen();
    expect(screen.getByRole("button", { name: "Open in another app" })).toBeEnabled();
  });
});

describe("photos", () => {
  // The gallery passes dependency arrays for the web, and Reanimated warns about each on a phone.
  beforeAll(() => configureReanimatedLogger({ level: ReanimatedLogLevel.error }));

  test("the list requests thumbnails with the session token", async () => {
    const app = await renderRecord();

    const [thumbnail] = screen.getAllByTestId("attachment-thumbnail", { hidden: true });

    const sessionToken = app.api.sessionStore.getState().session?.sessionToken;
    expect(thumbnail?.props.source).toMatchObject([
      {
        uri: expect.stringMatching(/\?size=thumbnail$/),
        headers: { Authorization: `Bearer ${sessionToken}` },
      },
    ]);
  });

  test("the viewer opens on the pressed photo and pages through photos only", async () => {
    const app = await renderRecord();

    await pressButton(app, /back\.jpg/);
    expect(await screen.findByText("2 of 2")).toBeOnTheScreen();
    await pressButton(app, "Previous photo");

    expect(await screen.findByRole("heading", { name: "front.jpg" })).toBeOnTheScreen();
  });

  test("a photo that fails to load can be retried", async () => {
    const app = await renderRecord();
    await pressButton(app, /front\.jpg/);

    await fireEvent(await screen.findByLabelText("front.jpg"), "error", { nativeEvent: {} });
    await pressButton(app, "Try again");

    expect(await screen.findByLabelText("front.jpg")).toBeOnTheScreen();
  });
});

test("a link to the viewer without a selected file leads to the start", async () => {
  const app = await renderApp({ session: await server.createSession(), route: "/attachment" });

  await waitFor(() => expect(app.getPathname()).toBe("/"));
});

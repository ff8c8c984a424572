import { fireEvent, render, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { PdfView } from "./pdf-view";

jest.mock("react-native-webview", () => ({ WebView: "WebView" }));

const FILE_URI = "file:///cache/a%20b.pdf";

async function renderPdfView(): Promise<{ onError: jest.Mock }> {
  const onError = jest.fn();
  await render(<PdfView uri={FILE_URI} accessibilityLabel="Quote" onError={onError} />);
  return { onError };
}

describe("PdfView", () => {
  test("loads the file itself on iOS and the packaged viewer on Android", async () => {
    await renderPdfView();

    expect(screen.getByLabelText("Quote").props.source.uri).toBe(
      Platform.select({
        ios: FILE_URI,
        android:
          "file:///android_asset/pdf-viewer/index.html?file=file%3A%2F%2F%2Fcache%2Fa%2520b.pdf",
      }),
    );
  });

  test("follows no web link inside the document", async () => {
    await renderPdfView();
    const { onShouldStartLoadWithRequest } = screen.getByLabelText("Quote").props;

    expect(onShouldStartLoadWithRequest({ url: FILE_URI })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: "https://example.com" })).toBe(false);
  });

  test.each(["message", "error", "renderProcessGone", "contentProcessDidTerminate"])(
    "reports a failure on the %s event",
    async (eventName) => {
      const { onError } = await renderPdfView();

      await fireEvent(screen.getByLabelText("Quote"), eventName, {
        nativeEvent: { data: "error" },
      });

      expect(onError).toHaveBeenCalledTimes(1);
    },
  );
});

import type { ReactElement } from "react";
import { Platform } from "react-native";
import { WebView } from "react-native-webview";

import type { PdfViewProps } from "./types";

// Android's WebView downloads a PDF instead of showing it. `plugins/with-pdf-viewer.js`
// packages this page, which draws the file with pdf.js.
const ANDROID_VIEWER_URL = "file:///android_asset/pdf-viewer/index.html";

export function PdfView({ uri, accessibilityLabel, onError }: PdfViewProps): ReactElement {
  const isAndroid = Platform.OS === "android";
  const pageUrl = isAndroid ? `${ANDROID_VIEWER_URL}?file=${encodeURIComponent(uri)}` : uri;

  return (
    <WebView
      accessibilityLabel={accessibilityLabel}
      source={{ uri: pageUrl }}
      // The WebView hands an origin outside this list to the system browser without asking.
      // Admitting every origin leaves the decision to `onShouldStartLoadWithRequest`.
      originWhitelist={["*"]}
      onShouldStartLoadWithRequest={({ url }) => url.startsWith("file://")}
      javaScriptEnabled={isAndroid}
      allowFileAccess={isAndroid}
      allowFileAccessFromFileURLs={isAndroid}
      allowingReadAccessToURL={uri}
      onMessage={({ nativeEvent }) => {
        if (nativeEvent.data === "error") onError();
      }}
      onError={onError}
      onRenderProcessGone={onError}
      onContentProcessDidTerminate={onError}
    />
  );
}

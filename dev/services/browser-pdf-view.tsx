import { useEffect, type ReactElement } from "react";

import type { PdfViewProps } from "@/services";

export function BrowserPdfView({ uri, accessibilityLabel, onError }: PdfViewProps): ReactElement {
  // A frame reports no error, so a truncated file is recognized by its missing end marker.
  useEffect(() => {
    void fetch(uri)
      .then((response) => response.text())
      .then((content) => content.includes("%%EOF") || onError());
  }, [uri, onError]);

  return (
    <iframe
      src={`${uri}#toolbar=0&view=FitH`}
      title={accessibilityLabel}
      style={{ flex: 1, border: 0 }}
    />
  );
}

import type { ReactElement } from "react";

import type { PdfViewProps } from "@/services";

export function BrowserPdfView({ uri, accessibilityLabel }: PdfViewProps): ReactElement {
  return (
    <iframe
      src={`${uri}#toolbar=0&view=FitH`}
      title={accessibilityLabel}
      style={{ flex: 1, border: 0 }}
    />
  );
}

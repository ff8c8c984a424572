import { useQuery } from "@tanstack/react-query";
import { useState, type ReactElement } from "react";

import { queryKeys, useApi } from "@/api";
import { EmptyState, ErrorState, Spinner } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { ViewerFrame } from "./viewer-frame";
import { getAttachmentFileUri } from "../lib/attachment-file";
import type { DraftAttachment } from "../lib/draft-attachment";

/** The file is downloaded first, since a web view sends headers with its first request only. */
export function PdfViewer({ attachment }: { attachment: DraftAttachment }): ReactElement {
  const { t } = useTranslation();
  const api = useApi();
  const { files, PdfView } = useServices();
  const [hasRenderFailed, setHasRenderFailed] = useState(false);
  const file = useQuery({
    queryKey: queryKeys.attachmentFile(attachment.id),
    queryFn: () => getAttachmentFileUri({ api, files }, attachment),
    meta: { persist: false },
    staleTime: Infinity,
    gcTime: 0,
  });

  function renderStatus(): ReactElement {
    if (hasRenderFailed) {
      return (
        <EmptyState
          icon="file-text"
          tone="neutral"
          title={t("attachments.viewer.pdfFailed.title")}
          message={t("attachments.viewer.pdfFailed.message")}
        />
      );
    }
    return file.error ? <ErrorState error={file.error} onRetry={file.refetch} /> : <Spinner />;
  }

  return (
    <ViewerFrame
      attachment={attachment}
      fileUri={file.data}
      status={hasRenderFailed || !file.data ? renderStatus() : undefined}
    >
      {file.data && !hasRenderFailed ? (
        <PdfView
          uri={file.data}
          accessibilityLabel={attachment.fileName}
          onError={() => setHasRenderFailed(true)}
        />
      ) : null}
    </ViewerFrame>
  );
}

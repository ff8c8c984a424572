import { useMutation } from "@tanstack/react-query";

import { getErrorMessage, useApi } from "@/api";
import { showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { getAttachmentFileUri } from "../lib/attachment-file";
import type { DraftAttachment } from "../lib/draft-attachment";

type ShareControl = { shareAttachment(): void; isSharing: boolean };

/** Hands the file to another app. Pass `fileUri` when it has already been downloaded. */
export function useShareAttachment(attachment: DraftAttachment, fileUri?: string): ShareControl {
  const { t } = useTranslation();
  const api = useApi();
  const { files, shareSheet } = useServices();

  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const uri = fileUri ?? (await getAttachmentFileUri({ api, files }, attachment));
      const { fileName, contentType } = attachment;
      await shareSheet.shareFile({ uri, fileName, mediaType: contentType });
    },
    onError: (error) => showToast(getErrorMessage(t, error), "error"),
  });
  return { shareAttachment: () => mutate(), isSharing: isPending };
}

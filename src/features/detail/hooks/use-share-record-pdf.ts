import { onlineManager, useMutation, type UseMutationResult } from "@tanstack/react-query";
import { useCalendars } from "expo-localization";

import { ApiError, getErrorMessage, useApi, type Schemas } from "@/api";
import { showToast } from "@/components";
import { getAuthorizationHeaders } from "@/features/attachments/lib/attachment-file";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

export function useShareRecordPdf({
  id,
  title,
}: Schemas["Agreement"]): UseMutationResult<void, Error, void> {
  const api = useApi();
  const { files, shareSheet } = useServices();
  const { t, language } = useTranslation();
  const [{ timeZone }] = useCalendars();

  return useMutation({
    async mutationFn() {
      if (!onlineManager.isOnline()) throw new ApiError({ code: "offline" });
      const path = `/agreements/${id}/record.pdf`;
      const fileName = `${title}.pdf`;
      const uri = await files.downloadFile({
        url: api.client.getUri({ url: path, params: { language, timeZone } }),
        headers: { ...getAuthorizationHeaders(api), ...api.receiptTokens.getHeaders(path) },
        fileName,
      });
      await shareSheet.shareFile({ uri, fileName, mediaType: "application/pdf" });
    },
    onError(error) {
      playHaptic("error");
      const isApiError = error instanceof ApiError;
      showToast(isApiError ? getErrorMessage(t, error) : t("detail.record.pdfFailed"), "error");
    },
  });
}

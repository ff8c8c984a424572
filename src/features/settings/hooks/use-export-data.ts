import { onlineManager, useMutation, type UseMutationResult } from "@tanstack/react-query";

import { getApiUrl, useSession } from "@/api";
import { showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { toCalendarDate } from "@/lib/calendar-date";
import { playHaptic } from "@/lib/haptics";
import { useServices } from "@/services";

/** Downloads the account's archive and opens the share sheet with it. */
export function useExportData(): UseMutationResult<void, Error, void> {
  const { files, shareSheet } = useServices();
  const { t } = useTranslation();
  const sessionToken = useSession((state) => state.session?.sessionToken);

  return useMutation({
    async mutationFn() {
      if (!onlineManager.isOnline()) return showToast(t("errors.codes.offline"), "error");
      const fileName = `consta-${toCalendarDate(new Date())}.zip`;
      const uri = await files.downloadFile({
        url: `${getApiUrl()}/me/export`,
        headers: { Authorization: `Bearer ${sessionToken}` },
        fileName,
      });
      await shareSheet.shareFile({ uri, fileName, mediaType: "application/zip" });
    },
    onError() {
      playHaptic("error");
      showToast(t("settings.export.failed"), "error");
    },
  });
}

import { downloadFile } from "@/api";
import { useShareFile, type FileShareMutation } from "@/features/attachments/hooks/use-share-file";
import { toCalendarDate } from "@/lib/calendar-date";

/** Downloads the account's archive and opens the share sheet with it. */
export function useExportData(): FileShareMutation {
  return useShareFile(async (dependencies) => {
    const fileName = `consta-${toCalendarDate(new Date())}.zip`;
    const uri = await downloadFile(dependencies, { url: "/me/export", fileName });
    return { uri, fileName, mediaType: "application/zip" };
  }, "settings.export.failed");
}

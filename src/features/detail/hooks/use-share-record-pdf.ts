import { useCalendars } from "expo-localization";

import { downloadFile, type Schemas } from "@/api";
import { useShareFile, type FileShareMutation } from "@/features/attachments/hooks/use-share-file";
import { useTranslation } from "@/i18n";

export function useShareRecordPdf({ id, title }: Schemas["Agreement"]): FileShareMutation {
  const { language } = useTranslation();
  const [{ timeZone }] = useCalendars();

  return useShareFile(async (dependencies) => {
    const fileName = `${title}.pdf`;
    const url = `/agreements/${id}/record.pdf`;
    const uri = await downloadFile(dependencies, { url, params: { language, timeZone }, fileName });
    return { uri, fileName, mediaType: "application/pdf" };
  }, "detail.record.pdfFailed");
}

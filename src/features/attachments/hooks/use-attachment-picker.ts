import { useEffect, useRef, useState } from "react";

import { useServices, type PhotoSource, type PickedFile } from "@/services";

import { usePhotoPicker, type PhotoPickFailure } from "./use-photo-picker";
import {
  maxAttachmentCount,
  type AttachmentKind,
  type DraftAttachment,
} from "../lib/draft-attachment";
import { importPickedFiles, type ImportRefusal } from "../lib/import-picked-files";

export type AttachmentSource = PhotoSource | "pdf";

export type AttachmentPicker = {
  addFrom(source: AttachmentSource): Promise<void>;
  clearFailures(): void;
  isBusy: boolean;
  photoFailure: PhotoPickFailure | null;
  hasPdfPickerFailed: boolean;
  refusals: ImportRefusal[];
};

export function useAttachmentPicker(
  agreementId: string,
  attachments: DraftAttachment[],
  onChange: (attachments: DraftAttachment[]) => void,
): AttachmentPicker {
  const { files, pdfPicker } = useServices();
  const [refusals, setRefusals] = useState<ImportRefusal[]>([]);
  const [pdfStatus, setPdfStatus] = useState<"idle" | "picking" | "failed">("idle");

  // An upload can finish, and so change `attachments`, while a picker is open.
  const latest = useRef({ attachments, onChange });
  useEffect(() => {
    latest.current = { attachments, onChange };
  });
  const countRemaining = (): number => maxAttachmentCount - latest.current.attachments.length;

  async function addFiles(pickedFiles: PickedFile[], kind: AttachmentKind): Promise<void> {
    const result = await importPickedFiles(files, pickedFiles, kind, countRemaining());
    setRefusals(result.refusals);
    if (result.attachments.length === 0) return;
    latest.current.onChange([...latest.current.attachments, ...result.attachments]);
  }

  const photoPicker = usePhotoPicker(agreementId, (photos) => addFiles(photos, "image"));

  function clearFailures(): void {
    setRefusals([]);
    setPdfStatus("idle");
    photoPicker.clearFailure();
  }

  async function addFrom(source: AttachmentSource): Promise<void> {
    clearFailures();
    if (source !== "pdf") return photoPicker.pickPhotos(source, countRemaining());

    setPdfStatus("picking");
    try {
      await addFiles(await pdfPicker.pickPdfs(), "pdf");
      setPdfStatus("idle");
    } catch {
      setPdfStatus("failed");
    }
  }

  return {
    addFrom,
    clearFailures,
    isBusy: photoPicker.isPicking || pdfStatus === "picking",
    photoFailure: photoPicker.failure,
    hasPdfPickerFailed: pdfStatus === "failed",
    refusals,
  };
}

import { useMutation } from "@tanstack/react-query";

import { useCurrentUser } from "@/api";
import {
  usePhotoPicker,
  type PhotoPickFailure,
} from "@/features/attachments/hooks/use-photo-picker";
import { useTranslation } from "@/i18n";
import { useServices, type PhotoSource, type PickedFile } from "@/services";

import { buildTranscript } from "../lib/build-transcript";

export type PhotoReader = {
  readPhoto(source: PhotoSource): void;
  clearFailures(): void;
  isPicking: boolean;
  isRecognizing: boolean;
  pickFailure: PhotoPickFailure | null;
  recognitionFailure: "noText" | "recognitionFailed" | null;
};

/** Picks a photo and recognizes its text on the device. */
export function usePhotoReader(onTranscript: (transcript: string) => void): PhotoReader {
  const { t } = useTranslation();
  const { textRecognizer } = useServices();
  const labels = { left: t("photoDraft.speakers.them"), right: t("photoDraft.speakers.me") };

  const recognition = useMutation({
    mutationFn: async ({ uri }: PickedFile) =>
      buildTranscript(await textRecognizer.recognizeLines(uri), labels),
    onSuccess(transcript) {
      if (transcript) onTranscript(transcript);
    },
  });
  const picker = usePhotoPicker(`photo-draft:${useCurrentUser().id}`, ([photo]) => {
    if (photo) recognition.mutate(photo);
  });
  const noTextFailure = recognition.data === "" ? "noText" : null;

  return {
    readPhoto: (source) => void picker.pickPhotos(source, 1),
    isPicking: picker.isPicking,
    isRecognizing: recognition.isPending,
    pickFailure: picker.failure,
    recognitionFailure: recognition.isError ? "recognitionFailed" : noTextFailure,
    clearFailures() {
      recognition.reset();
      picker.clearFailure();
    },
  };
}

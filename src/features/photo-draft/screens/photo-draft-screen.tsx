import { router } from "expo-router";
import { useState, type ReactElement } from "react";

import { ScreenHeader } from "@/components";
import { useCreateDraft, type DraftPrefill } from "@/features/drafts";
import { useTranslation } from "@/i18n";

import { PhotoStep } from "../components/photo-step";
import { TextStep } from "../components/text-step";
import { useDiscardGuard } from "../hooks/use-discard-guard";
import { usePhotoReader } from "../hooks/use-photo-reader";

export function PhotoDraftScreen(): ReactElement {
  const { t } = useTranslation();
  const createDraft = useCreateDraft();
  // Null until a photo has yielded text or the user has chosen to type.
  const [text, setText] = useState<string | null>(null);
  const [isEdited, setIsEdited] = useState(false);
  const liftDiscardGuard = useDiscardGuard(isEdited && Boolean(text?.trim()));
  const reader = usePhotoReader((transcript) =>
    setText((previous) => (previous ? `${previous}\n${transcript}` : transcript)),
  );

  function openEditor(prefill: DraftPrefill): void {
    liftDiscardGuard();
    router.replace({ pathname: "/editor", params: { id: createDraft(prefill) } });
  }

  return (
    <>
      <ScreenHeader title={t("photoDraft.title")} leading="close" />
      {text === null ? (
        <PhotoStep
          reader={reader}
          onTypeInstead={() => {
            reader.clearProblems();
            setText("");
          }}
        />
      ) : (
        <TextStep
          text={text}
          reader={reader}
          onChangeText={(nextText) => {
            setText(nextText);
            setIsEdited(true);
          }}
          onDraft={(suggestion) => openEditor({ ...suggestion, aiDrafted: true })}
          onUseText={() => openEditor({ body: text, aiDrafted: false })}
        />
      )}
    </>
  );
}

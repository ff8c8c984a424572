import { router } from "expo-router";
import type { ReactElement } from "react";

import { ScreenHeader } from "@/components";
import { useCreateDraft, type DraftPrefill } from "@/features/drafts";
import { useTranslation } from "@/i18n";
import { useDiscardGuard } from "@/lib/use-discard-guard";

import { PhotoStep } from "../components/photo-step";
import { TextStep } from "../components/text-step";
import { useConversationText } from "../hooks/use-conversation-text";
import { usePhotoReader } from "../hooks/use-photo-reader";

export function PhotoDraftScreen(): ReactElement {
  const { t } = useTranslation();
  const createDraft = useCreateDraft();
  const { text, hasTypedText, editText, appendText, removeStoredText } = useConversationText();
  const reader = usePhotoReader(appendText);
  const disableDiscardGuard = useDiscardGuard({
    hasChanges: hasTypedText,
    title: t("photoDraft.discard.title"),
    message: t("photoDraft.discard.message"),
    onDiscard: removeStoredText,
  });

  function openEditor(prefill: DraftPrefill): void {
    const id = createDraft(prefill);
    removeStoredText();
    disableDiscardGuard();
    router.replace({ pathname: "/editor", params: { id } });
  }

  return (
    <>
      <ScreenHeader title={t("photoDraft.title")} leading="close" />
      {text === null ? (
        <PhotoStep
          reader={reader}
          onTypeInstead={() => {
            reader.clearFailures();
            editText("");
          }}
        />
      ) : (
        <TextStep
          text={text}
          reader={reader}
          onChangeText={editText}
          onDraft={(suggestion) => openEditor({ ...suggestion, aiDrafted: true })}
          onUseText={() => openEditor({ body: text, aiDrafted: false })}
        />
      )}
    </>
  );
}

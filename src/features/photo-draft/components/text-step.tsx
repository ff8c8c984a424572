import { useState, type ReactElement } from "react";
import { Keyboard } from "react-native";
import { useKeyboardState } from "react-native-keyboard-controller";

import type { Schemas } from "@/api";
import constants from "@/api/constants.json";
import { Banner, Button, ErrorBanner, Screen, Text, TextField } from "@/components";
import { PhotoFailureBanner } from "@/features/attachments/components/photo-failure-banner";
import { useTranslation } from "@/i18n";
import { countCodePoints } from "@/lib/text";

import { useAiDraft } from "../hooks/use-ai-draft";
import type { PhotoReader } from "../hooks/use-photo-reader";

const { maxDraftingTextLength } = constants.limits;

type TextStepProps = {
  text: string;
  reader: PhotoReader;
  onChangeText(text: string): void;
  onDraft(suggestion: Schemas["DraftSuggestion"]): void;
  onUseText(): void;
};

export function TextStep({
  text,
  reader,
  onChangeText,
  onDraft,
  onUseText,
}: TextStepProps): ReactElement {
  const { t, locale } = useTranslation();
  const { requestDraft, isDrafting, error } = useAiDraft(onDraft);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  const validationError = getValidationError();

  function getValidationError(): string | undefined {
    if (text.trim() === "") return t("photoDraft.text.required");
    if (countCodePoints(text) <= maxDraftingTextLength) return undefined;
    return t("photoDraft.text.tooLong", {
      maxLength: maxDraftingTextLength.toLocaleString(locale),
    });
  }

  function submit(action: () => void): void {
    setIsSubmitted(true);
    if (validationError) return;
    Keyboard.dismiss();
    action();
  }

  // Both errors are in the footer, where a long text cannot scroll them out of view.
  const footer = (
    <>
      {isSubmitted && validationError ? (
        <Banner tone="danger" icon="alert-circle" message={validationError} />
      ) : (
        <ErrorBanner error={error} />
      )}
      <Button
        icon="edit-3"
        label={t("photoDraft.draft")}
        isLoading={isDrafting}
        onPress={() => submit(() => requestDraft(text))}
      />
      {/* Above the keyboard of a small phone, two buttons would leave no room for the text. */}
      {!isKeyboardVisible && (
        <Button
          variant={error ? "secondary" : "text"}
          label={t("photoDraft.useText")}
          disabled={isDrafting}
          onPress={() => submit(onUseText)}
        />
      )}
    </>
  );

  return (
    <Screen footer={footer}>
      <Text color="textMuted">{t("photoDraft.text.instructions")}</Text>
      <TextField
        multiline
        label={t("photoDraft.text.label")}
        placeholder={t("photoDraft.text.placeholder")}
        hint={t("photoDraft.text.hint")}
        autoFocus={text === ""}
        readOnly={isDrafting}
        value={text}
        onChangeText={onChangeText}
      />
      <Button
        variant="soft"
        icon="plus"
        label={t("photoDraft.addScreenshot")}
        isLoading={reader.isPicking || reader.isRecognizing}
        disabled={isDrafting}
        onPress={() => reader.readPhoto("library")}
      />
      {reader.pickFailure && <PhotoFailureBanner failure={reader.pickFailure} />}
      {reader.recognitionFailure && (
        <Banner
          tone="neutral"
          title={t(`photoDraft.${reader.recognitionFailure}.title`)}
          message={t(`photoDraft.${reader.recognitionFailure}.message`)}
        />
      )}
    </Screen>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  Button,
  EmptyState,
  Screen,
  Spinner,
  Text,
  useAnnouncement,
  useIsLargeText,
  useIsNarrow,
} from "@/components";
import { PhotoFailureBanner } from "@/features/attachments/components/photo-failure-banner";
import { useTranslation } from "@/i18n";

import { ChatIllustration } from "./chat-illustration";
import type { PhotoReader } from "../hooks/use-photo-reader";

type PhotoStepProps = { reader: PhotoReader; onTypeInstead(): void };

export function PhotoStep({ reader, onTypeInstead }: PhotoStepProps): ReactElement {
  const { t } = useTranslation();
  const { readPhoto, isPicking, isRecognizing, pickFailure, recognitionFailure } = reader;
  const isLargeText = useIsLargeText();
  const isNarrow = useIsNarrow();
  const hasRoomForIllustration = pickFailure ? !isNarrow : !isLargeText;
  useAnnouncement(recognitionFailure ? t(`photoDraft.${recognitionFailure}.title`) : undefined);

  if (isRecognizing) {
    return (
      <Screen>
        <EmptyState
          icon="align-left"
          title={t("photoDraft.recognizing.title")}
          message={t("photoDraft.recognizing.message")}
        >
          <Spinner />
        </EmptyState>
      </Screen>
    );
  }

  const footer = (
    <>
      {pickFailure && <PhotoFailureBanner failure={pickFailure} />}
      <Button
        icon="image"
        label={t("photoDraft.chooseScreenshot")}
        disabled={isPicking}
        onPress={() => readPhoto("library")}
      />
      <Button
        variant="secondary"
        icon="camera"
        label={t("photoDraft.takePhoto")}
        disabled={isPicking}
        onPress={() => readPhoto("camera")}
      />
    </>
  );

  return (
    <Screen footer={footer}>
      {recognitionFailure ? (
        <EmptyState
          icon="type"
          tone="neutral"
          title={t(`photoDraft.${recognitionFailure}.title`)}
          message={t(`photoDraft.${recognitionFailure}.message`)}
        >
          <Button variant="soft" label={t("photoDraft.typeInstead")} onPress={onTypeInstead} />
        </EmptyState>
      ) : (
        <View style={styles.intro}>
          {hasRoomForIllustration && <ChatIllustration />}
          <Text role="heading" variant="heading" align="center">
            {t("photoDraft.intro.title")}
          </Text>
          <Text color="textMuted" align="center">
            {t("photoDraft.intro.message")}
          </Text>
        </View>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  intro: { flexGrow: 1, justifyContent: "center", gap: theme.space.md },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import {
  Banner,
  Icon,
  PressableScale,
  Spinner,
  Text,
  useIsNarrow,
  type IconName,
} from "@/components";
import { useTranslation } from "@/i18n";

import { PhotoFailureBanner } from "./photo-failure-banner";
import type { AttachmentPicker, AttachmentSource } from "../hooks/use-attachment-picker";
import { maxAttachmentBytes, maxAttachmentCount } from "../lib/draft-attachment";
import { formatFileSize } from "../lib/format-file-size";

const SOURCES: { source: AttachmentSource; icon: IconName }[] = [
  { source: "camera", icon: "camera" },
  { source: "library", icon: "image" },
  { source: "pdf", icon: "file-text" },
];

type AttachmentSourcesProps = { picker: AttachmentPicker; isFull: boolean };

/** The buttons that add a file, with the limits and the failures of the last attempt. */
export function AttachmentSources({ picker, isFull }: AttachmentSourcesProps): ReactElement {
  const { t, locale } = useTranslation();
  const isNarrow = useIsNarrow();
  const limits = {
    maxCount: maxAttachmentCount,
    maxSize: formatFileSize(maxAttachmentBytes, locale),
  };
  const errorMessages = picker.refusals.map(({ fileName, reason }) =>
    t(`attachments.refusals.${reason}`, { ...limits, name: fileName }),
  );
  if (picker.hasPdfPickerFailed) errorMessages.push(t("attachments.pdfPickerFailed"));

  return (
    <View style={styles.container}>
      <View style={styles.row}>
        {SOURCES.map(({ source, icon }) => (
          <PressableScale
            key={source}
            disabled={isFull || picker.isBusy}
            onPress={() => void picker.addFrom(source)}
            style={styles.tile}
          >
            <Icon name={icon} size={22} color="primary" />
            <Text variant={isNarrow ? "badge" : "captionStrong"} color="primary" align="center">
              {t(`attachments.sources.${source}`)}
            </Text>
          </PressableScale>
        ))}
      </View>
      <View style={styles.row}>
        {picker.isBusy && <Spinner />}
        <Text variant="caption" color="textMuted" style={styles.hint}>
          {t(isFull ? "attachments.fullHint" : "attachments.limitsHint", limits)}
        </Text>
      </View>
      {picker.photoFailure && <PhotoFailureBanner failure={picker.photoFailure} />}
      {errorMessages.length > 0 && (
        <Banner tone="danger" icon="alert-circle" message={errorMessages.join("\n")} />
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: { gap: theme.space.md },
  row: { flexDirection: "row", gap: theme.space.sm },
  tile: {
    flex: 1,
    alignItems: "center",
    gap: theme.space.sm,
    paddingVertical: theme.space.lg,
    paddingHorizontal: 2,
    borderRadius: theme.radius.card,
    backgroundColor: theme.colors.primarySoft,
  },
  hint: { flex: 1 },
}));

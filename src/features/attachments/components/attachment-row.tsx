import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { PressableScale, Text, useIsLargeText } from "@/components";
import { useTranslation } from "@/i18n";

import { AttachmentThumbnail } from "./attachment-thumbnail";
import type { DraftAttachment } from "../lib/draft-attachment";
import { formatFileSize } from "../lib/format-file-size";

type AttachmentRowProps = {
  attachment: DraftAttachment;
  /** Replaces the kind and size under the file name. */
  status?: string;
  onOpen(): void;
  /** Controls beside the pressable area. */
  children?: ReactNode;
};

export function AttachmentRow({
  attachment,
  status,
  onOpen,
  children,
}: AttachmentRowProps): ReactElement {
  const { t, locale } = useTranslation();
  const isLargeText = useIsLargeText();
  const { fileName, kind, sizeBytes } = attachment;

  return (
    <View style={styles.row}>
      <PressableScale onPress={() => onOpen()} style={[styles.row, styles.pressable]}>
        <AttachmentThumbnail attachment={attachment} />
        <View style={styles.texts}>
          <Text variant="bodyMedium" numberOfLines={isLargeText ? 3 : 1} ellipsizeMode="middle">
            {fileName}
          </Text>
          <Text variant="caption" color="textMuted">
            {status ?? `${t(`attachments.kinds.${kind}`)} · ${formatFileSize(sizeBytes, locale)}`}
          </Text>
        </View>
      </PressableScale>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: theme.space.md },
  pressable: { flex: 1, paddingVertical: theme.space.md },
  texts: { flex: 1 },
}));

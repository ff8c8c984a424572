import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useIsOnline } from "@/api";
import { ErrorBanner, IconButton, ProgressBar } from "@/components";
import { useTranslation } from "@/i18n";

import { AttachmentRow } from "./attachment-row";
import { useUploadState } from "../hooks/use-upload-states";
import { isUploadPending, type DraftAttachment } from "../lib/draft-attachment";

type DraftAttachmentRowProps = {
  attachment: DraftAttachment;
  onOpen(): void;
  onRemove(): void;
  onRetry(): void;
};

export function DraftAttachmentRow({
  attachment,
  onOpen,
  onRemove,
  onRetry,
}: DraftAttachmentRowProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const upload = useUploadState(attachment);
  const name = attachment.fileName;
  const status = upload?.status ?? (isOnline ? "waiting" : "offline");

  return (
    <View>
      <AttachmentRow
        attachment={attachment}
        status={isUploadPending(attachment) ? t(`attachments.status.${status}`) : undefined}
        onOpen={onOpen}
      >
        <IconButton
          variant="plain"
          icon="trash-2"
          color="textMuted"
          label={t("common.removeItem", { name })}
          onPress={() => onRemove()}
        />
      </AttachmentRow>
      {upload && (
        <View style={styles.upload}>
          {upload.status === "failed" ? (
            <ErrorBanner error={upload.error} onRetry={onRetry} />
          ) : (
            <ProgressBar
              color="primary"
              fraction={upload.fraction}
              label={t("attachments.uploadProgress", { name })}
            />
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  upload: { paddingBottom: theme.space.md },
}));

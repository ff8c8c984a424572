import type { ReactElement, ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Button, IconButton, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";

import { useShareAttachment } from "../hooks/use-share-attachment";
import type { DraftAttachment } from "../lib/draft-attachment";

const STATUS_CONTENT_STYLE = { flexGrow: 1, justifyContent: "center" } as const;

type ViewerFrameProps = {
  attachment: DraftAttachment;
  /** The attachment's local file, once the viewer has it. */
  fileUri?: string;
  /** Shown between the content and the main action. */
  controls?: ReactNode;
  /** A loading or error state, which covers the content. */
  status?: ReactNode;
  children: ReactNode;
};

/** It draws its own header, because a long file name must shrink beside the close button. */
export function ViewerFrame({
  attachment,
  fileUri,
  controls,
  status,
  children,
}: ViewerFrameProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const { shareAttachment, isSharing } = useShareAttachment(attachment, fileUri);

  return (
    <View style={styles.frame(insets.top, insets.bottom)}>
      <View style={styles.header}>
        <IconButton icon="x" label={t("common.close")} onPress={goBack} />
        <Text
          role="heading"
          variant="header"
          numberOfLines={1}
          ellipsizeMode="middle"
          style={styles.title}
        >
          {attachment.fileName}
        </Text>
      </View>
      <View style={styles.content}>
        {children}
        {status ? (
          <ScrollView style={styles.status} contentContainerStyle={STATUS_CONTENT_STYLE}>
            {status}
          </ScrollView>
        ) : null}
      </View>
      <View style={styles.footer}>
        {controls}
        <Button
          variant="secondary"
          icon="share"
          label={t("attachments.viewer.openElsewhere")}
          isLoading={isSharing}
          onPress={shareAttachment}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: (topInset: number, bottomInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    paddingBottom: bottomInset,
    backgroundColor: theme.colors.background,
  }),
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.md,
    paddingVertical: theme.space.md,
    paddingHorizontal: theme.space.page,
  },
  title: { flex: 1 },
  content: { flex: 1, overflow: "hidden" },
  status: {
    position: "absolute",
    inset: 0,
    paddingHorizontal: theme.space.page,
    backgroundColor: theme.colors.background,
  },
  footer: {
    gap: theme.space.md,
    paddingVertical: theme.space.md,
    paddingHorizontal: theme.space.page,
  },
}));

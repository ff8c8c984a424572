import { Image } from "expo-image";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { IconTile } from "@/components";

import { useImageSource } from "../hooks/use-image-source";
import type { DraftAttachment } from "../lib/draft-attachment";

const SIZE = 44;
const IMAGE_STYLE = { position: "absolute", width: SIZE, height: SIZE } as const;

type ThumbnailProps = { attachment: DraftAttachment };

/** The icon stays underneath a photo, and so shows while it loads or when it cannot. */
export function AttachmentThumbnail({ attachment }: ThumbnailProps): ReactElement {
  const isImage = attachment.kind === "image";
  return (
    <View aria-hidden style={styles.frame}>
      <IconTile icon={isImage ? "image" : "file-text"} size={SIZE} />
      {isImage && <ThumbnailImage attachment={attachment} />}
      {isImage && <View style={styles.outline} />}
    </View>
  );
}

function ThumbnailImage({ attachment }: ThumbnailProps): ReactElement {
  const source = useImageSource(attachment, "thumbnail");
  return (
    <Image
      testID="attachment-thumbnail"
      accessibilityLabel=""
      source={source}
      style={IMAGE_STYLE}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: { borderRadius: theme.radius.md, overflow: "hidden" },
  // A photo of white paper would have no edge on a card.
  outline: {
    position: "absolute",
    inset: 0,
    borderRadius: theme.radius.md,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
}));

import { useRef, useState, type ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { Gallery, type GalleryRefType } from "react-native-zoom-toolkit";

import { ApiError, useIsOnline } from "@/api";
import { ErrorState, IconButton, Text } from "@/components";
import { useTranslation } from "@/i18n";

import { GalleryImage } from "./gallery-image";
import { ViewerFrame } from "./viewer-frame";
import type { DraftAttachment } from "../lib/draft-attachment";

type ImageViewerProps = { initialImage: DraftAttachment; images: DraftAttachment[] };

export function ImageViewer({ initialImage, images }: ImageViewerProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { width, height } = useWindowDimensions();
  const galleryRef = useRef<GalleryRefType>(null);
  const [initialIndex] = useState(() => images.findIndex(({ id }) => id === initialImage.id));
  const [index, setIndex] = useState(initialIndex);
  const [containerSize, setContainerSize] = useState({ width, height });
  const [failedIds, setFailedIds] = useState<string[]>([]);
  const image = images[index] ?? initialImage;

  function showImage(nextIndex: number): void {
    galleryRef.current?.setIndex(nextIndex);
    setIndex(nextIndex);
  }

  // A failed photo is unmounted, so that clearing `failedIds` requests it again.
  function renderImage(attachment: DraftAttachment): ReactElement {
    if (failedIds.includes(attachment.id)) return <View />;
    return (
      <GalleryImage
        attachment={attachment}
        containerSize={containerSize}
        onError={() => setFailedIds((ids) => [...ids, attachment.id])}
      />
    );
  }

  // Buttons, because a screen reader takes over the swipe gesture.
  const pager = images.length > 1 && (
    <View style={styles.pager}>
      <IconButton
        icon="chevron-left"
        label={t("attachments.viewer.previous")}
        disabled={index === 0}
        onPress={() => showImage(index - 1)}
      />
      <Text variant="control" color="textMuted" aria-live="polite">
        {t("attachments.viewer.position", { position: index + 1, total: images.length })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t("attachments.viewer.next")}
        disabled={index === images.length - 1}
        onPress={() => showImage(index + 1)}
      />
    </View>
  );

  const errorState = failedIds.includes(image.id) && (
    <ErrorState
      error={new ApiError({ code: isOnline ? "unknown" : "offline" })}
      onRetry={() => setFailedIds([])}
    />
  );

  return (
    <ViewerFrame attachment={image} controls={pager} status={errorState}>
      <View
        style={styles.gallery}
        onLayout={({ nativeEvent: { layout } }) =>
          setContainerSize({ width: layout.width, height: layout.height })
        }
      >
        <Gallery
          ref={galleryRef}
          data={images}
          keyExtractor={({ id }) => id}
          renderItem={renderImage}
          initialIndex={initialIndex}
          windowSize={3}
          tapOnEdgeToItem={false}
          onIndexChange={setIndex}
        />
      </View>
    </ViewerFrame>
  );
}

const styles = StyleSheet.create((theme) => ({
  gallery: { flex: 1, backgroundColor: theme.colors.surface },
  pager: { flexDirection: "row", alignItems: "center", justifyContent: "space-between" },
}));

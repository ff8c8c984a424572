import { Image } from "expo-image";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";
import { fitContainer, type Size } from "react-native-zoom-toolkit";

import { Spinner } from "@/components";

import { useImageSource } from "../hooks/use-image-source";
import type { DraftAttachment } from "../lib/draft-attachment";

type GalleryImageProps = {
  attachment: DraftAttachment;
  containerSize: Size<number>;
  onError(): void;
};

/** It takes the photo's own proportions, by which the gallery limits panning. */
export function GalleryImage({
  attachment,
  containerSize,
  onError,
}: GalleryImageProps): ReactElement {
  const source = useImageSource(attachment, "full");
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);

  return (
    <View>
      <Image
        accessible
        accessibilityLabel={attachment.fileName}
        source={source}
        contentFit="contain"
        // A photo that is decoded at screen size blurs when zoomed.
        allowDownscaling={false}
        onLoad={({ source: { width, height } }) => setAspectRatio(width / height)}
        onError={() => onError()}
        style={aspectRatio ? fitContainer(aspectRatio, containerSize) : containerSize}
      />
      {aspectRatio === null && (
        <View style={styles.loading}>
          <Spinner />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  loading: { position: "absolute", inset: 0, justifyContent: "center" },
});

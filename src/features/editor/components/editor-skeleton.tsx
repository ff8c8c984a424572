import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Skeleton, SkeletonBlock } from "@/components";

const FIELD_HEIGHTS = [52, 98, 38, 56];

export function EditorSkeleton(): ReactElement {
  return (
    <Skeleton>
      {FIELD_HEIGHTS.map((height) => (
        <View key={height} style={styles.field}>
          <SkeletonBlock width="30%" height={12} />
          <SkeletonBlock height={height} radius={14} />
        </View>
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create((theme) => ({
  field: { gap: theme.space.sm },
}));

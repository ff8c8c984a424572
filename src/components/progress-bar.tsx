import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { ColorName } from "@/styles/colors";

type ProgressBarProps = {
  /** From 0 to 1. A value outside that range is clamped. */
  fraction: number;
  label: string;
  color?: ColorName;
};

export function ProgressBar({
  fraction,
  label,
  color = "success",
}: ProgressBarProps): ReactElement {
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.fill(color), { width: `${percent}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  track: {
    height: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.isDark ? theme.colors.track : theme.colors.surface,
  },
  fill: (color: ColorName) => ({
    height: "100%",
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[color],
  }),
}));

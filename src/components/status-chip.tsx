import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tones, type Tone } from "@/styles/colors";

import { Text } from "./text";

export const STATUS_TONES = {
  draft: "neutral",
  pending: "pending",
  confirmed: "success",
  declined: "danger",
  cancelled: "neutral",
} as const satisfies Record<string, Tone>;

export function StatusChip({ label, tone }: { label: string; tone: Tone }): ReactElement {
  return (
    <View style={styles.chip(tone)}>
      <View style={styles.dot(tone)} />
      <Text variant="badge" color={tones[tone].color} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (tone: Tone) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 5,
    maxWidth: "100%",
    paddingVertical: 3,
    paddingHorizontal: 9,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[tones[tone].fill],
  }),
  dot: (tone: Tone) => ({
    width: 6,
    height: 6,
    borderRadius: theme.radius.pill,
    backgroundColor: theme.colors[tones[tone].color],
  }),
  label: { flexShrink: 1 },
}));

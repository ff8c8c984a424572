import type { ReactElement } from "react";
import { View, type ViewProps } from "react-native";
import { StyleSheet } from "react-native-unistyles";

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View {...props} style={[styles.card, style]} />;
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: theme.space.sm,
    paddingVertical: theme.space.lg,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
    backgroundColor: theme.colors.card,
  },
}));

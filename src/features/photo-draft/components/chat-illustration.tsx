import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card, Text } from "@/components";
import { useTranslation } from "@/i18n";

const BUBBLES = [
  { key: "request", isOwn: false },
  { key: "offer", isOwn: true },
  { key: "acceptance", isOwn: false },
] as const;

export function ChatIllustration(): ReactElement {
  const { t } = useTranslation();
  return (
    <Card aria-hidden style={styles.card}>
      {BUBBLES.map(({ key, isOwn }) => (
        <View key={key} style={styles.bubble(isOwn)}>
          <Text variant="bodySmall" color={isOwn ? "onPrimary" : "text"}>
            {t(`photoDraft.intro.sample.${key}`)}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    marginVertical: theme.space.md,
    marginHorizontal: theme.space.lg,
    boxShadow: theme.shadow.floating,
    transform: [{ rotate: "-2deg" }],
  },
  bubble: (isOwn: boolean) => ({
    alignSelf: isOwn ? "flex-end" : "flex-start",
    maxWidth: "95%",
    paddingVertical: theme.space.sm,
    paddingHorizontal: theme.space.md,
    borderRadius: theme.radius.card,
    backgroundColor: isOwn ? theme.colors.primary : theme.colors.surface,
  }),
}));

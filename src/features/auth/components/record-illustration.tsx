import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Card, Icon, StatusChip, Text } from "@/components";
import { useTranslation } from "@/i18n";

/** A picture of a confirmed record. Screen readers skip it. */
export function RecordIllustration(): ReactElement {
  const { t } = useTranslation();
  const confirmations = [
    { name: t("common.you"), time: t("auth.illustration.firstTime") },
    { name: t("auth.illustration.participant"), time: t("auth.illustration.secondTime") },
  ];

  return (
    <Card style={styles.card} aria-hidden>
      <View style={styles.row}>
        <Text variant="rowTitle" style={styles.grow}>
          {t("auth.illustration.title")}
        </Text>
        <StatusChip label={t("common.status.confirmed")} tone="success" />
      </View>
      <Text variant="amount">{t("auth.illustration.amount")}</Text>
      {confirmations.map(({ name, time }) => (
        <View key={name} style={styles.row}>
          <Icon name="check-circle" size={16} color="success" />
          <Text variant="control" style={styles.grow}>
            {name}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: {
    gap: 6,
    margin: theme.space.lg,
    marginTop: theme.space.xl,
    marginBottom: theme.space.xxl,
    transform: [{ rotate: "-2deg" }],
    boxShadow: theme.shadow.floating,
  },
  row: { flexDirection: "row", alignItems: "center", gap: theme.space.sm },
  grow: { flex: 1 },
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Button, Card, Text } from "@/components";
import { useTranslation } from "@/i18n";

type DeclineNoticesProps = { participants: Schemas["Participant"][]; onRevise?(): void };

/** Renders nothing unless someone declined. */
export function DeclineNotices({
  participants,
  onRevise,
}: DeclineNoticesProps): ReactElement | null {
  const { t } = useTranslation();
  const declines = participants.filter(({ status }) => status === "declined");
  if (declines.length === 0) return null;

  return (
    <Card style={styles.card}>
      {declines.map(({ id, name, declineReason }) => (
        <View key={id} style={styles.decline}>
          <Text variant="control" color="danger">
            {t("detail.notices.declined", { name })}
          </Text>
          <Text selectable color={declineReason ? "text" : "textMuted"}>
            {declineReason
              ? t("detail.notices.reason", { reason: declineReason })
              : t("detail.notices.noReason")}
          </Text>
        </View>
      ))}
      {onRevise && (
        <Button
          variant="soft"
          icon="edit-2"
          label={t("detail.menu.revise")}
          onPress={() => onRevise()}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create((theme) => ({
  card: { gap: theme.space.md },
  decline: { gap: 2 },
}));

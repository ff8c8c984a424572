import { router } from "expo-router";
import { memo, type ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Avatar, PressableScale, Text, useIsLargeText } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { describeEvent, EVENT_APPEARANCES } from "../lib/describe-event";

const ICON_SIZE = 38;
const ICON_GAP = 12;

export const EVENT_TEXT_INSET = ICON_SIZE + ICON_GAP;

export const EventRow = memo(function EventRow({
  event,
}: {
  event: Schemas["Event"];
}): ReactElement {
  const translation = useTranslation();
  const { formatTime } = useDateFormat();
  const isLargeText = useIsLargeText();
  const description = describeEvent(translation, event);
  const time = formatTime(event.at);

  return (
    <PressableScale
      aria-label={[description, event.title, time].join(", ")}
      onPress={() => router.push(`/agreements/${event.agreementId}`)}
      style={styles.row}
    >
      <Avatar {...EVENT_APPEARANCES[event.type]} size={ICON_SIZE} />
      <View style={styles.texts}>
        <Text variant="bodyMedium">{description}</Text>
        <View style={!isLargeText && styles.line}>
          <Text
            variant="caption"
            color="textMuted"
            numberOfLines={isLargeText ? 2 : 1}
            style={!isLargeText && styles.texts}
          >
            {event.title}
          </Text>
          <Text variant="caption" color="textMuted">
            {time}
          </Text>
        </View>
      </View>
    </PressableScale>
  );
});

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: ICON_GAP, paddingVertical: 11 },
  texts: { flex: 1 },
  line: { flexDirection: "row", gap: theme.space.md },
}));

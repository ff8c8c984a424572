import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Avatar, Divider, PressableScale, Text } from "@/components";
import { useTranslation } from "@/i18n";
import type { Tone } from "@/styles/colors";

const AVATAR_SIZE = 40;
const AVATAR_GAP = 14;

type PersonRowProps = {
  name: string;
  isViewer: boolean;
  tone: Tone;
  /** One line each. Empty ones are left out. */
  captions: (string | null | undefined | false)[];
  trailing: ReactNode;
  /** Puts `trailing` under the texts, which it would otherwise squeeze. */
  isStacked?: boolean;
  onPress?(): void;
};

export function PersonRow({
  name,
  isViewer,
  tone,
  captions,
  trailing,
  isStacked = false,
  onPress,
}: PersonRowProps): ReactElement {
  const { t } = useTranslation();
  const identity = (
    <>
      <Avatar name={name} tone={tone} size={AVATAR_SIZE} />
      <View style={styles.texts}>
        <Text variant="rowTitle">{isViewer ? t("common.you") : name}</Text>
        {captions.filter(Boolean).map((caption, index) => (
          <Text key={index} variant="caption" color="textMuted">
            {caption}
          </Text>
        ))}
      </View>
    </>
  );

  return (
    <View style={!isStacked && styles.row}>
      {onPress ? (
        <PressableScale
          accessibilityHint={t("detail.people.manageHint")}
          onPress={() => onPress()}
          style={styles.identity}
        >
          {identity}
        </PressableScale>
      ) : (
        <View accessible style={styles.identity}>
          {identity}
        </View>
      )}
      <View style={isStacked && styles.stackedTrailing}>{trailing}</View>
    </View>
  );
}

export function PersonDivider(): ReactElement {
  return <Divider inset={AVATAR_SIZE + AVATAR_GAP} />;
}

const styles = StyleSheet.create((theme) => ({
  row: { flexDirection: "row", alignItems: "center", gap: theme.space.md },
  identity: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: AVATAR_GAP,
    paddingVertical: theme.space.sm,
  },
  stackedTrailing: {
    alignItems: "flex-start",
    marginLeft: AVATAR_SIZE + AVATAR_GAP,
    marginBottom: theme.space.sm,
  },
  texts: { flex: 1 },
}));

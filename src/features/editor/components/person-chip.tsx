import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Icon, PressableScale, Text } from "@/components";
import { useTranslation } from "@/i18n";

type PersonChipProps = { name: string; hasError: boolean; onEdit(): void; onRemove(): void };

export function PersonChip({ name, hasError, onEdit, onRemove }: PersonChipProps): ReactElement {
  const { t } = useTranslation();
  const color = hasError ? "danger" : "primary";

  return (
    <View style={styles.chip(hasError)}>
      <PressableScale
        aria-label={t("editor.people.editPerson", { name })}
        hitSlop={{ top: 3, bottom: 3 }}
        onPress={() => onEdit()}
        style={styles.name}
      >
        {hasError && <Icon name="alert-circle" size={14} color={color} />}
        <Text variant="control" color={color} numberOfLines={1} style={styles.text}>
          {name}
        </Text>
      </PressableScale>
      <PressableScale
        aria-label={t("common.removeItem", { name })}
        hitSlop={{ top: 3, bottom: 3, right: 8 }}
        onPress={() => onRemove()}
        style={styles.remove}
      >
        <Icon name="x" size={14} color={color} />
      </PressableScale>
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  chip: (hasError: boolean) => ({
    flexDirection: "row",
    maxWidth: "100%",
    minHeight: 38,
    borderRadius: theme.radius.pill,
    backgroundColor: hasError ? theme.colors.dangerSoft : theme.colors.primarySoft,
  }),
  name: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    minWidth: theme.size.touchTarget,
    paddingLeft: 14,
  },
  text: { flexShrink: 1 },
  remove: { width: 36, alignItems: "center", justifyContent: "center" },
}));

import { router } from "expo-router";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { useCurrentUser } from "@/api";
import { Button, EmptyState } from "@/components";
import { useTranslation } from "@/i18n";

import type { Scope } from "../lib/list-item";

const ICONS = { mine: "file-text", shared: "inbox", drafts: "edit-3" } as const;

type EmptyListProps = { scope: Scope; draftCount: number; onShowDrafts(): void };

export function EmptyList({ scope, draftCount, onShowDrafts }: EmptyListProps): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();

  return (
    <EmptyState
      icon={ICONS[scope]}
      title={t(`agreements.empty.${scope}.title`)}
      message={t(`agreements.empty.${scope}.message`, { email })}
    >
      {scope !== "shared" && (
        <View style={styles.actions}>
          <Button
            label={t("agreements.empty.create")}
            onPress={() => router.push("/editor")}
            style={styles.action}
          />
          <Button
            variant="secondary"
            label={t("agreements.draftFromPhoto")}
            onPress={() => router.push("/photo-draft")}
            style={styles.action}
          />
        </View>
      )}
      {/* A first draft would otherwise seem lost after it is saved. */}
      {scope === "mine" && draftCount > 0 && (
        <Button
          variant="text"
          label={t("agreements.empty.showDrafts", { count: draftCount })}
          onPress={() => onShowDrafts()}
        />
      )}
    </EmptyState>
  );
}

const styles = StyleSheet.create((theme) => ({
  // Side by side, the buttons stay clear of the floating button on a short phone.
  actions: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
  action: { flexGrow: 1 },
}));

import type { ReactElement } from "react";
import { Switch } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { getErrorMessage, useCurrentUser } from "@/api";
import { IconTile, ListRow, showToast } from "@/components";
import { useUpdateProfile } from "@/features/auth/hooks/use-update-profile";
import { useTranslation } from "@/i18n";
import { lightColors } from "@/styles/colors";

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useUnistyles().theme;
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateProfile();

  function saveChoice(remindersEnabled: boolean): void {
    mutate(
      { remindersEnabled },
      { onError: (error) => showToast(getErrorMessage(t, error), "error") },
    );
  }

  return (
    <ListRow
      leading={<IconTile icon="bell" />}
      label={t("settings.reminders.label")}
      description={t("settings.reminders.description")}
      trailing={
        <Switch
          aria-label={t("settings.reminders.label")}
          value={isPending ? Boolean(variables.remindersEnabled) : user.remindersEnabled}
          disabled={isPending}
          onValueChange={saveChoice}
          thumbColor={lightColors.card}
          trackColor={{ true: colors.success, false: colors.track }}
        />
      }
    />
  );
}

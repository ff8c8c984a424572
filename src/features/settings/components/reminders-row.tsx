import type { ReactElement } from "react";

import { getErrorMessage, useCurrentUser } from "@/api";
import { IconTile, showToast, SwitchRow } from "@/components";
import { useUpdateProfile } from "@/features/auth/hooks/use-update-profile";
import { useTranslation } from "@/i18n";

export function RemindersRow(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { mutate, isPending, variables } = useUpdateProfile();

  function saveChoice(remindersEnabled: boolean): void {
    mutate(
      { remindersEnabled },
      { onError: (error) => showToast(getErrorMessage(t, error), "error") },
    );
  }

  return (
    <SwitchRow
      leading={<IconTile icon="bell" />}
      label={t("settings.reminders.label")}
      description={t("settings.reminders.description")}
      value={isPending ? Boolean(variables.remindersEnabled) : user.remindersEnabled}
      disabled={isPending}
      onChange={saveChoice}
    />
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api";
import { Avatar, IconTile, ListRow, RowGroup } from "@/components";
import { formatProviderNames, toHandleTexts } from "@/features/payment-methods";
import { useTranslation } from "@/i18n";

export function ProfileSection(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const displayName = user.displayName ?? "";

  return (
    <RowGroup>
      <ListRow
        leading={<Avatar name={displayName} />}
        label={displayName}
        description={user.email}
      />
      <ListRow
        leading={<IconTile icon="user" />}
        label={t("settings.name.label")}
        onPress={() => router.push("/settings/name")}
      />
      <ListRow
        leading={<IconTile icon="credit-card" />}
        label={t("settings.handles.label")}
        value={
          formatProviderNames(toHandleTexts(user.defaultHandles)) || t("settings.handles.none")
        }
        onPress={() => router.push("/settings/payment-methods")}
      />
    </RowGroup>
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { Button, EmptyState, Screen, ScreenHeader } from "@/components";
import { useTranslation } from "@/i18n";

export function NotFoundScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen>
      <ScreenHeader />
      <EmptyState
        icon="compass"
        title={t("common.notFound.title")}
        message={t("common.notFound.message")}
      >
        <Button label={t("common.notFound.action")} onPress={() => router.dismissTo("/")} />
      </EmptyState>
    </Screen>
  );
}

import { useRootNavigationState } from "expo-router";
import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

export function TabLayout(): ReactElement | null {
  const { TabNavigator } = useServices();
  const { t } = useTranslation();
  // After sign-in this renders one commit before the router stores its route. The navigator would
  // preload its tabs into a state that does not exist yet.
  const [rootRoute] = useRootNavigationState().routes;
  if (!rootRoute?.state?.routes.some(({ name }) => name === "(tabs)")) return null;

  return (
    <TabNavigator
      tabs={[
        { name: "index", label: t("common.tabs.agreements"), icon: "file-text" },
        { name: "activity", label: t("common.tabs.activity"), icon: "clock" },
        { name: "settings", label: t("common.tabs.settings"), icon: "settings" },
      ]}
    />
  );
}

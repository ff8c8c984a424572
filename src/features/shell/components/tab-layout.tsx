import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

export function TabLayout(): ReactElement {
  const { TabNavigator } = useServices();
  const { t } = useTranslation();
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

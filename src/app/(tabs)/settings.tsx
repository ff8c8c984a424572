import type { ReactElement } from "react";

import { TabScreen } from "@/components";
import { useTranslation } from "@/i18n";

export default function SettingsRoute(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.tabs.settings")}>{null}</TabScreen>;
}

import type { ReactElement } from "react";

import { TabScreen } from "@/components";
import { useTranslation } from "@/i18n";

export default function ActivityRoute(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.tabs.activity")}>{null}</TabScreen>;
}

import type { ReactElement } from "react";

import { TabScreen } from "@/components";
import { useTranslation } from "@/i18n";

export default function AgreementsRoute(): ReactElement {
  const { t } = useTranslation();
  return <TabScreen title={t("common.tabs.agreements")}>{null}</TabScreen>;
}

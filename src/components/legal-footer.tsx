import type { ReactElement } from "react";

import { useTranslation } from "@/i18n";

import { Text } from "./text";

export function LegalFooter(): ReactElement {
  const { t } = useTranslation();
  return (
    <Text variant="footnote" color="textMuted" align="center">
      {t("common.legalFooter")}
    </Text>
  );
}

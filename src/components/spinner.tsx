import type { ReactElement } from "react";
import { ActivityIndicator } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { useTranslation } from "@/i18n";
import type { ColorName } from "@/styles/colors";

export function Spinner({ color = "textMuted" }: { color?: ColorName }): ReactElement {
  const { theme } = useUnistyles();
  const { t } = useTranslation();
  return <ActivityIndicator color={theme.colors[color]} aria-label={t("common.loading")} />;
}

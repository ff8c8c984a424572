import type { ReactElement } from "react";

import { useOptionalUser } from "@/api";
import { Button, ScreenHeader } from "@/components";
import { useTranslation } from "@/i18n";
import { setPreferences } from "@/lib/preferences";

/** Offers the other language to someone who is signed out and so cannot reach Settings. */
export function ParticipantHeader(): ReactElement {
  const { t, language } = useTranslation();
  const languageSwitch = (
    <Button
      variant="text"
      isInHeader
      size="small"
      label={t("participant.otherLanguage")}
      onPress={() => setPreferences({ language: language === "en" ? "es" : "en" })}
    />
  );
  return (
    <ScreenHeader
      title={t("common.appName")}
      trailing={useOptionalUser() ? undefined : languageSwitch}
    />
  );
}

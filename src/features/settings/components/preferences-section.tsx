import type { ReactElement } from "react";

import { RowGroup, Section } from "@/components";
import { useTranslation } from "@/i18n";
import { setPreferences, usePreferences } from "@/lib/preferences";

import { ChoiceRow } from "./choice-row";
import { RemindersRow } from "./reminders-row";

export function PreferencesSection(): ReactElement {
  const { t } = useTranslation();
  const preferences = usePreferences();

  return (
    <Section label={t("settings.sections.preferences")}>
      <RowGroup>
        <ChoiceRow
          icon="globe"
          label={t("settings.language.label")}
          choices={[
            { value: "system", label: t("settings.followSystem") },
            { value: "en", label: "English" },
            { value: "es", label: "Español" },
          ]}
          value={preferences.language}
          onChange={(language) => setPreferences({ language })}
        />
        <ChoiceRow
          icon="moon"
          label={t("settings.appearance.label")}
          choices={[
            { value: "system", label: t("settings.followSystem") },
            { value: "light", label: t("settings.appearance.light") },
            { value: "dark", label: t("settings.appearance.dark") },
          ]}
          value={preferences.appearance}
          onChange={(appearance) => setPreferences({ appearance })}
        />
        <RemindersRow />
      </RowGroup>
    </Section>
  );
}

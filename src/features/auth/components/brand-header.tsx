import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { BrandMark, SegmentedControl, Text, type Segment } from "@/components";
import { useTranslation, type Language } from "@/i18n";
import { setPreferences } from "@/lib/preferences";

// Each language is named in itself, so that it can be found from the other.
const LANGUAGE_SEGMENTS: Segment<Language>[] = [
  { value: "en", label: "EN", accessibilityLabel: "English" },
  { value: "es", label: "ES", accessibilityLabel: "Español" },
];

export function BrandHeader(): ReactElement {
  const { t, language } = useTranslation();
  return (
    <View style={styles.header}>
      <BrandMark />
      <Text variant="subheading" style={styles.name}>
        {t("common.appName")}
      </Text>
      <SegmentedControl
        label={t("settings.language.label")}
        segments={LANGUAGE_SEGMENTS}
        value={language}
        onChange={(selectedLanguage) => setPreferences({ language: selectedLanguage })}
      />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  header: { flexDirection: "row", alignItems: "center", gap: 10, marginTop: theme.space.sm },
  name: { flex: 1 },
}));

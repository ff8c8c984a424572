import Constants from "expo-constants";
import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getApiUrl } from "@/api";
import { BrandMark, Button, LegalFooter, Screen, ScreenHeader, Section, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

const TOPICS = ["purpose", "stored", "visibility", "drafting", "deletion"] as const;

export function AboutScreen(): ReactElement {
  const { t, language } = useTranslation();
  const { externalLinks } = useServices();
  const version = Constants.expoConfig?.version;

  return (
    <Screen>
      <ScreenHeader title={t("settings.about.label")} />
      <View style={styles.brand}>
        <BrandMark size={64} />
        <Text variant="subheading">{t("common.appName")}</Text>
        {version ? (
          <Text variant="caption" color="textMuted">
            {t("settings.about.version", { version })}
          </Text>
        ) : null}
      </View>
      {TOPICS.map((topic) => (
        <Section key={topic} label={t(`settings.about.${topic}.title`)}>
          <Text>{t(`settings.about.${topic}.text`)}</Text>
        </Section>
      ))}
      <Button
        variant="secondary"
        role="link"
        label={t("settings.about.privacyPage")}
        trailingIcon="arrow-up-right"
        onPress={() => externalLinks.openUrl(`${getApiUrl()}/privacy?lang=${language}`)}
      />
      <LegalFooter />
    </Screen>
  );
}

const styles = StyleSheet.create((theme) => ({
  brand: { alignItems: "center", gap: theme.space.xs, paddingVertical: theme.space.sm },
}));

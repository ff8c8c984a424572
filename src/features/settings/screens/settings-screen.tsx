import type { ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { LegalFooter, OfflineBanner, TabScreen, useTabBarInset } from "@/components";
import { useTranslation } from "@/i18n";

import { DataSection, ExitSection } from "../components/account-sections";
import { PreferencesSection } from "../components/preferences-section";
import { ProfileSection } from "../components/profile-section";

export function SettingsScreen(): ReactElement {
  const { t } = useTranslation();
  const tabBarInset = useTabBarInset();

  return (
    <TabScreen title={t("common.tabs.settings")}>
      <ScrollView>
        <View style={styles.content(tabBarInset)}>
          <OfflineBanner />
          <ProfileSection />
          <PreferencesSection />
          <DataSection />
          <ExitSection />
          <LegalFooter />
        </View>
      </ScrollView>
    </TabScreen>
  );
}

const styles = StyleSheet.create((theme) => ({
  content: (tabBarInset: number) => ({
    gap: theme.space.section,
    paddingHorizontal: theme.space.page,
    paddingBottom: tabBarInset + theme.space.xl,
  }),
}));

import Feather from "@expo/vector-icons/Feather";
import { NativeTabs } from "expo-router/native-tabs";
import type { ReactElement } from "react";
import { Platform } from "react-native";
import { useUnistyles } from "react-native-unistyles";

import { playHaptic } from "@/lib/haptics";

import type { TabNavigatorProps } from "./types";

export function NativeTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  const { colors } = useUnistyles().theme;
  return (
    <NativeTabs
      backgroundColor={colors.card}
      indicatorColor={colors.primarySoft}
      rippleColor={colors.primarySoft}
      tintColor={colors.primary}
      iconColor={{ default: colors.textMuted, selected: colors.primary }}
      labelStyle={{ default: { color: colors.textMuted }, selected: { color: colors.primary } }}
      labelVisibilityMode="labeled"
      disableTransparentOnScrollEdge
      screenListeners={{ tabPress: () => playHaptic("selection") }}
    >
      {tabs.map(({ name, label, icon }) => (
        // Screens pad themselves with `useTabBarInset`, which iOS would otherwise double.
        <NativeTabs.Trigger
          key={name}
          name={name}
          disableAutomaticContentInsets={Platform.OS === "ios"}
        >
          <NativeTabs.Trigger.Label>{label}</NativeTabs.Trigger.Label>
          <NativeTabs.Trigger.Icon
            src={<NativeTabs.Trigger.VectorIcon family={Feather} name={icon} />}
            renderingMode="template"
          />
        </NativeTabs.Trigger>
      ))}
    </NativeTabs>
  );
}

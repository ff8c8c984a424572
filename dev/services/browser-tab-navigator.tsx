import { Tabs, type BottomTabBarProps } from "expo-router/js-tabs";
import type { ReactElement } from "react";
import { View } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";
import { useUnistyles } from "react-native-unistyles";

import { Icon, PressableScale, Text } from "@/components";
import type { TabNavigatorProps } from "@/services";

const BAR_HEIGHT = 62;
const BAR_MARGIN = 20;
const CONTENT_INSETS = { top: 0, left: 0, right: 0, bottom: BAR_HEIGHT + BAR_MARGIN };

/** Imitates the floating iOS tab bar, including the bottom inset that it gives its screens. */
export function BrowserTabNavigator({ tabs }: TabNavigatorProps): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      screenLayout={({ children }) => (
        <SafeAreaInsetsContext value={CONTENT_INSETS}>{children}</SafeAreaInsetsContext>
      )}
      tabBar={(props) => <FloatingTabBar {...props} tabs={tabs} />}
    >
      {tabs.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

function FloatingTabBar({
  tabs,
  state,
  navigateToTab,
}: TabNavigatorProps & BottomTabBarProps): ReactElement {
  const { colors, radius, shadow } = useUnistyles().theme;
  return (
    <View
      role="tablist"
      style={{
        position: "absolute",
        bottom: BAR_MARGIN,
        alignSelf: "center",
        flexDirection: "row",
        height: BAR_HEIGHT,
        padding: 4,
        borderRadius: radius.pill,
        borderWidth: 1,
        borderColor: colors.border,
        backgroundColor: colors.card,
        boxShadow: shadow.floating,
      }}
    >
      {tabs.map(({ name, label, icon }) => {
        const isSelected = state.routes[state.index]?.name === name;
        const color = isSelected ? "primary" : "textMuted";
        return (
          <PressableScale
            key={name}
            role="tab"
            aria-selected={isSelected}
            onPress={() => navigateToTab(state.routes.find((route) => route.name === name)!.key)}
            style={{
              width: 92,
              alignItems: "center",
              justifyContent: "center",
              gap: 2,
              borderRadius: radius.pill,
              backgroundColor: isSelected ? colors.primarySoft : "transparent",
            }}
          >
            <Icon name={icon} color={color} />
            <Text variant="badge" color={color} allowFontScaling={false} style={{ fontSize: 11 }}>
              {label}
            </Text>
          </PressableScale>
        );
      })}
    </View>
  );
}

import type { ReactElement, ReactNode } from "react";
import { Platform, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { Text } from "./text";

type TabScreenProps = { title: string; actions?: ReactNode; children: ReactNode };

/** The frame of a tab. `children` bring their own scrolling and padding. */
export function TabScreen({ title, actions, children }: TabScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <View style={styles.screen(insets.top)}>
      <View style={styles.header}>
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
        {actions}
      </View>
      {children}
    </View>
  );
}

/** Returns the height of the tab content that the tab bar covers. */
export function useTabBarInset(): number {
  const insets = useSafeAreaInsets();
  // On Android the content ends above the tab bar. On iOS it runs under it, and the inset says so.
  return Platform.OS === "android" ? 0 : insets.bottom;
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    backgroundColor: theme.colors.background,
  }),
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.sm,
    minHeight: 64,
    paddingHorizontal: theme.space.page,
    paddingVertical: theme.space.md,
  },
  title: { flex: 1 },
}));

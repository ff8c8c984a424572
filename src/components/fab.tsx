import type { ReactElement } from "react";
import { StyleSheet } from "react-native-unistyles";

import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { useTabBarInset } from "./tab-screen";

const FAB_SIZE = 56;
const FAB_MARGIN = 16;

/** The bottom padding, on top of the tab bar inset, that lets a list scroll clear of the button. */
export const FAB_CLEARANCE = FAB_SIZE + 2 * FAB_MARGIN;

type FabProps = { icon: IconName; label: string; onPress(): void };

/** The floating action button of a `TabScreen`. */
export function Fab({ icon, label, onPress }: FabProps): ReactElement {
  const tabBarInset = useTabBarInset();
  return (
    <PressableScale aria-label={label} onPress={onPress} style={styles.button(tabBarInset)}>
      <Icon name={icon} size={26} color="onPrimary" />
    </PressableScale>
  );
}

const styles = StyleSheet.create((theme) => ({
  button: (tabBarInset: number) => ({
    position: "absolute",
    right: theme.space.page,
    bottom: tabBarInset + FAB_MARGIN,
    width: FAB_SIZE,
    height: FAB_SIZE,
    borderRadius: theme.radius.pill,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors.primary,
    boxShadow: theme.shadow.floating,
  }),
}));

import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import type { NativeStackNavigationOptions } from "expo-router";
import type { ReactElement } from "react";
import { Platform } from "react-native";

import { typography } from "@/styles/typography";

export const SCREEN_OPTIONS: NativeStackNavigationOptions = {
  title: "",
  headerShadowVisible: false,
  headerTitleAlign: "center",
  headerTitleStyle: {
    fontSize: typography.header.fontSize,
    fontWeight: typography.header.fontWeight,
  },
  headerBackButtonDisplayMode: "minimal",
};

export const HEADERLESS_OPTIONS: NativeStackNavigationOptions = { headerShown: false };

export const MODAL_OPTIONS: NativeStackNavigationOptions = { presentation: "modal" };

export const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  headerShown: false,
};

type ScreenLayoutProps = { options: NativeStackNavigationOptions; children: ReactElement };

/**
 * An iOS modal covers the root sheet host, so it gets its own. Elsewhere the root host is kept,
 * since its backdrop also covers the header.
 */
export function renderScreenLayout({ options, children }: ScreenLayoutProps): ReactElement {
  const isModal = options.presentation !== undefined && options.presentation !== "card";
  const coversRootHost = isModal && Platform.OS === "ios";
  return coversRootHost ? (
    <BottomSheetModalProvider>{children}</BottomSheetModalProvider>
  ) : (
    children
  );
}

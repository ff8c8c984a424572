import type { NativeStackNavigationOptions } from "expo-router";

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

// Not an iOS page sheet: a bottom sheet inside one is measured without the gap above the page,
// so it rises too little for the keyboard, and dragging it also drags the page.
export const MODAL_OPTIONS: NativeStackNavigationOptions = {
  presentation: "fullScreenModal",
  animation: "slide_from_bottom",
};

export const VIEWER_OPTIONS: NativeStackNavigationOptions = {
  ...MODAL_OPTIONS,
  ...HEADERLESS_OPTIONS,
};

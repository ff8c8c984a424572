import { Appearance } from "react-native";
import { UnistylesRuntime } from "react-native-unistyles";

import type { AppearancePreference } from "@/lib/preferences";

export function applyAppearance(preference: AppearancePreference): void {
  // Alerts, pickers and the keyboard follow the native color scheme, not the app's theme.
  Appearance.setColorScheme?.(preference === "system" ? "auto" : preference);
  UnistylesRuntime.setAdaptiveThemes(preference === "system");
  if (preference !== "system") UnistylesRuntime.setTheme(preference);
}

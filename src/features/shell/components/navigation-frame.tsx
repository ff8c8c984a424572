import { DarkTheme, DefaultTheme, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { setBackgroundColorAsync } from "expo-system-ui";
import { useEffect, useMemo, type ReactElement, type ReactNode } from "react";
import { useUnistyles } from "react-native-unistyles";

import { SheetHost, ToastHost } from "@/components";

/** Themes the navigator and the system bars, and hosts sheets and toasts above the screens. */
export function NavigationFrame({ children }: { children: ReactNode }): ReactElement {
  const { colors, isDark } = useUnistyles().theme;

  const navigationTheme = useMemo(() => {
    const baseTheme = isDark ? DarkTheme : DefaultTheme;
    const { background, border, primary, text } = colors;
    return {
      ...baseTheme,
      colors: { ...baseTheme.colors, background, border, card: background, primary, text },
    };
  }, [colors, isDark]);

  // The root view shows during screen transitions.
  useEffect(() => void setBackgroundColorAsync(colors.background), [colors.background]);

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? "light" : "dark"} />
      <SheetHost>{children}</SheetHost>
      <ToastHost />
    </ThemeProvider>
  );
}

import { Fragment, useEffect, type ReactElement, type ReactNode } from "react";
import { AccessibilityInfo, Platform, View } from "react-native";
import Animated, { FadeInUp } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { FullWindowOverlay } from "react-native-screens";
import { StyleSheet } from "react-native-unistyles";
import { create } from "zustand";

import { Icon } from "./icon";
import { Text } from "./text";

const KINDS = {
  success: { icon: "check-circle", durationMs: 4000 },
  info: { icon: "info", durationMs: 6000 },
  error: { icon: "alert-circle", durationMs: 7000 },
} as const;

type Toast = { message: string; kind: keyof typeof KINDS };

const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Replaces the visible toast, if there is one. */
export function showToast(message: string, kind: Toast["kind"] = "success"): void {
  useToastStore.setState({ toast: { message, kind } });
  AccessibilityInfo.announceForAccessibility(message);
}

function hideToast(): void {
  useToastStore.setState({ toast: null });
}

export function ToastHost(): ReactElement | null {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => hideToast, []);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(hideToast, KINDS[toast.kind].durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Overlay>
      <View style={styles.container(insets.top)}>
        <Animated.View key={toast.message} entering={FadeInUp.duration(180)}>
          <View style={styles.toast(toast.kind === "error")}>
            <Icon name={KINDS[toast.kind].icon} size={18} color="background" />
            <Text role="alert" variant="control" color="background" style={styles.message}>
              {toast.message}
            </Text>
          </View>
        </Animated.View>
      </View>
    </Overlay>
  );
}

// An iOS modal is presented above the root view, so only a window overlay shows over it.
function IosOverlay({ children }: { children: ReactNode }): ReactElement {
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {children}
    </FullWindowOverlay>
  );
}

const Overlay = Platform.OS === "ios" ? IosOverlay : Fragment;

const styles = StyleSheet.create((theme) => ({
  container: (topInset: number) => ({
    position: "absolute",
    top: topInset + theme.space.sm,
    left: theme.space.page,
    right: theme.space.page,
    alignItems: "center",
    pointerEvents: "none",
  }),
  toast: (isError: boolean) => ({
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    paddingVertical: theme.space.md,
    paddingHorizontal: theme.space.lg,
    borderRadius: theme.radius.md,
    backgroundColor: isError ? theme.colors.danger : theme.colors.text,
    boxShadow: theme.shadow.floating,
  }),
  message: { flexShrink: 1 },
}));

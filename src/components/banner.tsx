import type { ReactElement } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { getErrorMessage, useIsOnline } from "@/api";
import { useTranslation } from "@/i18n";
import { tones, type Tone } from "@/styles/colors";

import { Icon, type IconName } from "./icon";
import { PressableScale } from "./pressable-scale";
import { Text } from "./text";
import { useAnnouncement } from "./use-announcement";

type BannerProps = {
  message: string;
  title?: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress(): void };
};

export function Banner({
  message,
  title,
  tone = "primary",
  icon = "info",
  action,
}: BannerProps): ReactElement {
  const { color } = tones[tone];
  const { fontScale } = useWindowDimensions();
  useAnnouncement(tone === "danger" ? message : undefined);

  return (
    <View style={styles.banner(tone)}>
      <View style={styles.icon(fontScale)}>
        <Icon name={icon} size={16} color={color} />
      </View>
      <View style={styles.texts}>
        {title ? (
          <Text variant="control" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="bodySmall" color={color} role={tone === "danger" ? "alert" : undefined}>
          {message}
        </Text>
        {action && (
          <PressableScale onPress={() => action.onPress()} hitSlop={12} style={styles.action}>
            <Text variant="control" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </PressableScale>
        )}
      </View>
    </View>
  );
}

/** Renders nothing while the device is online. */
export function OfflineBanner({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return <Banner tone="neutral" icon="wifi-off" message={message ?? t("common.offlineBanner")} />;
}

type ErrorBannerProps = { error: unknown; onRetry?(): void };

/** Shows a failed request's translated message. Renders nothing while `error` is null. */
export function ErrorBanner({ error, onRetry }: ErrorBannerProps): ReactElement | null {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={getErrorMessage(t, error)}
      action={onRetry && { label: t("common.retry"), onPress: onRetry }}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  banner: (tone: Tone) => ({
    flexDirection: "row",
    gap: 10,
    paddingVertical: theme.space.md,
    paddingHorizontal: 14,
    borderRadius: theme.radius.md,
    backgroundColor: theme.colors[tones[tone].fill],
  }),
  // Centered on the first line of text.
  icon: (fontScale: number) => ({
    height: theme.typography.bodySmall.lineHeight * fontScale,
    justifyContent: "center",
  }),
  texts: { flex: 1, gap: 2 },
  action: { alignSelf: "flex-start", marginTop: theme.space.xs },
  actionLabel: { textDecorationLine: "underline" },
}));

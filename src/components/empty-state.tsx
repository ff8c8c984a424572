import type { ReactElement, ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Tone } from "@/styles/colors";

import type { IconName } from "./icon";
import { IconTile } from "./icon-tile";
import { Text } from "./text";

type EmptyStateProps = {
  icon: IconName;
  title: string;
  message: string;
  tone?: Tone;
  /** The actions. */
  children?: ReactNode;
};

export function EmptyState({
  icon,
  title,
  message,
  tone,
  children,
}: EmptyStateProps): ReactElement {
  const { fontScale } = useWindowDimensions();
  return (
    <View style={styles.container}>
      <IconTile icon={icon} tone={tone} size={56} />
      <View style={styles.block(fontScale)}>
        <Text role="heading" variant="subheading" align="center">
          {title}
        </Text>
        <Text color="textMuted" align="center">
          {message}
        </Text>
      </View>
      {children ? <View style={[styles.block(fontScale), styles.actions]}>{children}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  container: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: theme.space.lg,
    paddingVertical: theme.space.xxl,
  },
  block: (fontScale: number) => ({ width: "100%", maxWidth: 300 * fontScale, gap: theme.space.sm }),
  actions: { marginTop: theme.space.xs },
}));

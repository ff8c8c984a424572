import type { ReactElement, ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Text, type TextProps } from "./text";

export function SectionLabel(props: TextProps): ReactElement {
  return <Text variant="label" color="textMuted" {...props} />;
}

export function Section({ label, children }: { label: string; children: ReactNode }): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel role="heading">{label}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space.sm },
}));

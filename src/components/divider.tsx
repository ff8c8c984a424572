import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

/** `inset` aligns the line with the text of rows that have a leading avatar or icon. */
export function Divider({ inset = 0 }: { inset?: number }): ReactElement {
  return <View style={styles.divider(inset)} />;
}

const styles = StyleSheet.create((theme) => ({
  divider: (inset: number) => ({
    height: StyleSheet.hairlineWidth,
    marginLeft: inset,
    backgroundColor: theme.colors.border,
  }),
}));

import type { ReactElement } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { tones, type Tone } from "@/styles/colors";

import { Icon, type IconName } from "./icon";

type IconTileProps = { icon: IconName; tone?: Tone; size?: number };

export function IconTile({ icon, tone = "primary", size = 32 }: IconTileProps): ReactElement {
  return (
    <View style={styles.tile(tone, size)}>
      <Icon name={icon} size={Math.round(size * 0.3) + 7} color={tones[tone].color} />
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  tile: (tone: Tone, size: number) => ({
    width: size,
    height: size,
    borderRadius: size * 0.3,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: theme.colors[tones[tone].fill],
  }),
}));

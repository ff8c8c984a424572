import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/styles/colors";

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the control or text beside one carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return <Feather name={name} size={size} color={theme.colors[color]} aria-hidden />;
}

export function loadIconFont(): Promise<void> {
  return Feather.loadFont();
}

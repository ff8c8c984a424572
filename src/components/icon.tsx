import Feather from "@expo/vector-icons/Feather";
import type { ReactElement } from "react";
import { useUnistyles } from "react-native-unistyles";

import type { ColorName } from "@/styles/colors";

/** Icons grow with the text for as long as they fit their tiles and buttons. */
const MAX_FONT_SCALE = 1.35;

export type IconName = keyof typeof Feather.glyphMap;

type IconProps = { name: IconName; size?: number; color?: ColorName };

/** Icons are decorative: the control or text beside one carries the meaning. */
export function Icon({ name, size = 20, color = "text" }: IconProps): ReactElement {
  const { theme } = useUnistyles();
  return (
    <Feather
      name={name}
      size={size}
      color={theme.colors[color]}
      allowFontScaling
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      aria-hidden
    />
  );
}

export function loadIconFont(): Promise<void> {
  return Feather.loadFont();
}

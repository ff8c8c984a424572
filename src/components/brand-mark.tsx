import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { G, Path, Rect } from "react-native-svg";

import { brandColors } from "@/styles/colors";

type BrandMarkProps = {
  size?: number;
  /** Pass false to draw the strokes alone, on a dark fill. */
  hasTile?: boolean;
};

/** The paths are those of `assets/mark.svg`. */
export function BrandMark({ size = 36, hasTile = true }: BrandMarkProps): ReactElement {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        {hasTile && <Rect width={100} height={100} rx={26} fill={brandColors.tile} />}
        <G fill="none" strokeWidth={8} strokeLinecap="round" strokeLinejoin="round">
          <Path d="M65.5 27.9A27 27 0 1 0 74.1 62.3" stroke={brandColors.letter} />
          <Path d="M39.5 49.5l10.5 10.5 25-24" stroke={brandColors.check} />
        </G>
      </Svg>
    </View>
  );
}

import { useWindowDimensions } from "react-native";

const NARROW_WIDTH = 360;
const LARGE_FONT_SCALE = 1.4;
/** Under this window height per unit of font scale, a footer and the keyboard leave no content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 480;

/** True on a small phone, and on any phone whose text size leaves as little room per line. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < NARROW_WIDTH;
}

/** True when the phone's text size requires stacking what otherwise sits side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= LARGE_FONT_SCALE;
}

export function useCanPinFooter(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;
}

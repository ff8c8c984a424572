import { Platform, type TextStyle } from "react-native";

export const typography = {
  display: { fontSize: 32, lineHeight: 38, fontWeight: "700", letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 34, fontWeight: "700", letterSpacing: -0.6 },
  heading: { fontSize: 24, lineHeight: 30, fontWeight: "700", letterSpacing: -0.4 },
  subheading: { fontSize: 20, lineHeight: 26, fontWeight: "700", letterSpacing: -0.2 },
  amount: { fontSize: 28, lineHeight: 34, fontWeight: "700", fontVariant: ["tabular-nums"] },
  amountMedium: { fontSize: 24, lineHeight: 30, fontWeight: "700", fontVariant: ["tabular-nums"] },
  amountSmall: { fontSize: 16, lineHeight: 22, fontWeight: "500", fontVariant: ["tabular-nums"] },
  header: { fontSize: 17, lineHeight: 22, fontWeight: "600" },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { fontSize: 16, lineHeight: 23, fontWeight: "400" },
  bodyMedium: { fontSize: 16, lineHeight: 23, fontWeight: "500" },
  bodySmall: { fontSize: 14, lineHeight: 20, fontWeight: "400" },
  control: { fontSize: 14, lineHeight: 20, fontWeight: "600" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "600" },
  footnote: { fontSize: 12, lineHeight: 16, fontWeight: "400" },
  badge: { fontSize: 12, lineHeight: 16, fontWeight: "600" },
  label: {
    fontSize: 11,
    lineHeight: 15,
    fontWeight: "700",
    letterSpacing: 1.2,
    textTransform: "uppercase",
  },
  mono: {
    fontWeight: "400",
    fontSize: 13,
    lineHeight: 18,
    fontFamily: Platform.OS === "ios" ? "Menlo" : "monospace",
  },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const MIN_HEADLINE_SIZE = 20;
const MAX_SCALED_HEADLINE_SIZE = 38;

/**
 * Headings and large amounts grow less than body text, as the platforms' own do, so that a word or
 * a number stays on one line. Returns undefined for the variants that have no limit.
 */
export function getMaxFontScale(variant: TextVariant): number | undefined {
  const { fontSize } = typography[variant];
  return fontSize >= MIN_HEADLINE_SIZE ? MAX_SCALED_HEADLINE_SIZE / fontSize : undefined;
}

import { darkColors, lightColors, tones, type ColorName } from "./colors";

const TEXT_PAIRS: [text: ColorName, fill: ColorName][] = [
  ["text", "background"],
  ["text", "card"],
  ["text", "surfaceRaised"],
  ["textMuted", "background"],
  ["textMuted", "card"],
  ["primary", "background"],
  ["danger", "background"],
  ["onPrimary", "primary"],
  ["onSummaryMuted", "summary"],
  ...Object.values(tones).map(({ color, fill }): [ColorName, ColorName] => [color, fill]),
];

/** WCAG 2 relative luminance of a `#RRGGBB` color. */
function getLuminance(color: string): number {
  return [0.2126, 0.7152, 0.0722].reduce((sum, weight, index) => {
    const channel = parseInt(color.slice(1 + 2 * index, 3 + 2 * index), 16) / 255;
    return (
      sum + weight * (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4)
    );
  }, 0);
}

describe.each([
  ["light", lightColors],
  ["dark", darkColors],
])("%s theme", (_, colors) => {
  test.each(TEXT_PAIRS)("%s on %s has a contrast of 4.9 or more", (text, fill) => {
    const luminances = [colors[text], colors[fill]].map((color) => getLuminance(color) + 0.05);

    expect(Math.max(...luminances) / Math.min(...luminances)).toBeGreaterThanOrEqual(4.9);
  });
});

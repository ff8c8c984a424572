/** Every text color measures at least 4.9:1 on the fills that it is paired with. */
export const lightColors = {
  background: "#F7F5F0",
  card: "#FFFFFF",
  surface: "#EDEAE2",
  /** The selected segment, which sits on `surface`. */
  surfaceRaised: "#FFFFFF",
  text: "#191B20",
  textMuted: "#62646B",
  primary: "#1D3461",
  onPrimary: "#FFFFFF",
  primarySoft: "#E5EBF7",
  summary: "#1D3461",
  onSummary: "#FFFFFF",
  onSummaryMuted: "#D5DCEA",
  pending: "#8A5200",
  pendingSoft: "#FCF0D6",
  success: "#116B45",
  successSoft: "#E0F3E8",
  danger: "#B3261E",
  dangerSoft: "#FCE8E5",
  border: "rgba(0, 0, 0, 0.1)",
  /** The unfilled part of a ring, and the sheet handle. */
  track: "#D8D4CA",
};

export type ColorName = keyof typeof lightColors;

export const darkColors: Record<ColorName, string> = {
  background: "#0D0E11",
  card: "#17191E",
  surface: "#20232A",
  surfaceRaised: "#353943",
  text: "#F2F1EC",
  textMuted: "#A3A6AE",
  primary: "#A9C1F5",
  onPrimary: "#101A30",
  primarySoft: "#1B2740",
  summary: "#1B2740",
  onSummary: "#F2F1EC",
  onSummaryMuted: "#C9CFDB",
  pending: "#F5C56B",
  pendingSoft: "#382A0F",
  success: "#74DBA8",
  successSoft: "#11321F",
  danger: "#FFA79F",
  dangerSoft: "#401A17",
  border: "rgba(255, 255, 255, 0.12)",
  track: "#3A3E48",
};

/** The brand mark is the same in both themes. */
export const brandColors = { tile: "#1D3461", letter: "#FFFFFF", check: "#74DBA8" };

/** A text color and the fill that it sits on. */
export const tones = {
  neutral: { color: "textMuted", fill: "surface" },
  primary: { color: "primary", fill: "primarySoft" },
  pending: { color: "pending", fill: "pendingSoft" },
  success: { color: "success", fill: "successSoft" },
  danger: { color: "danger", fill: "dangerSoft" },
} as const satisfies Record<string, { color: ColorName; fill: ColorName }>;

export type Tone = keyof typeof tones;

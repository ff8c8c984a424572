import { darkColors, lightColors } from "./colors";
import { typography } from "./typography";

const tokens = {
  typography,
  space: { xs: 4, sm: 8, md: 12, lg: 16, page: 20, section: 20, xl: 24, xxl: 32 },
  radius: { sm: 10, md: 14, card: 16, sheet: 24, pill: 999 },
  size: { touchTarget: 44, control: 52 },
  shadow: {
    raised: "0 1px 3px rgba(0, 0, 0, 0.1)",
    floating: "0 8px 24px rgba(0, 0, 0, 0.14)",
  },
};

export const themes = {
  light: { ...tokens, isDark: false, colors: lightColors },
  dark: { ...tokens, isDark: true, colors: darkColors },
};

import { StyleSheet } from "react-native-unistyles";

import { themes } from "./theme";

type Themes = typeof themes;

declare module "react-native-unistyles" {
  export interface UnistylesThemes {
    light: Themes["light"];
    dark: Themes["dark"];
  }
}

StyleSheet.configure({ themes, settings: { adaptiveThemes: true } });

import * as Linking from "expo-linking";

import type { ExternalLinks } from "./types";

export const externalLinks: ExternalLinks = {
  // `canOpenURL` returns false for any scheme that the manifest does not declare, so it is not called.
  async openUrl(url) {
    try {
      await Linking.openURL(url);
      return true;
    } catch {
      return false;
    }
  },

  openSettings: () => Linking.openSettings(),
};

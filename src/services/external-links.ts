import * as Linking from "expo-linking";

import type { ExternalLinks } from "./types";

export const externalLinks: ExternalLinks = {
  // `canOpenURL` answers false for any scheme that the manifest does not declare, so just try.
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

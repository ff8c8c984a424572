import { shareAsync } from "expo-sharing";
import { Share } from "react-native";

import type { ShareSheet } from "./types";

export const shareSheet: ShareSheet = {
  // Links travel inside `message`, because Android ignores `url`.
  async shareText({ message, subject }) {
    await Share.share({ message, title: subject }, { subject });
  },

  shareFile: ({ uri, fileName, mediaType }) =>
    shareAsync(uri, { mimeType: mediaType, dialogTitle: fileName }),
};

import { setStringAsync } from "expo-clipboard";

import type { ShareSheet } from "@/services";

import { showOverlay } from "./overlay";

const CLOSE_CHOICE = { value: "close", label: "Close", style: "cancel" } as const;

export const browserShareSheet: ShareSheet = {
  async shareText({ message }) {
    const link = /https?:\/\/\S+/.exec(message)?.[0];
    const choice = await showOverlay("dialog", {
      title: "Share",
      message,
      choices: [
        CLOSE_CHOICE,
        { value: "copy", label: "Copy", style: "cancel" },
        ...(link ? [{ value: "open", label: "Open link" }] : []),
      ],
    });
    if (choice === "copy") await setStringAsync(message);
    if (choice === "open") window.open(link, "_blank", "noopener");
  },

  async shareFile({ uri, fileName }) {
    const choice = await showOverlay("dialog", {
      title: "Share",
      message: fileName,
      choices: [CLOSE_CHOICE, { value: "save", label: "Save file" }],
    });
    if (choice !== "save") return;

    const anchor = document.createElement("a");
    anchor.href = uri;
    anchor.download = fileName;
    anchor.click();
  },
};

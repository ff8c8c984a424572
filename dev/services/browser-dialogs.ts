import type { Dialogs } from "@/services";

import { showOverlay } from "./overlay";

export const browserDialogs: Dialogs = {
  async confirm({ title, message, cancelLabel, confirmLabel, isDestructive }) {
    const choice = await showOverlay("alertdialog", {
      title,
      message,
      choices: [
        { value: "cancel", label: cancelLabel, style: "cancel" },
        { value: "confirm", label: confirmLabel, style: isDestructive ? "destructive" : "default" },
      ],
    });
    return choice === "confirm";
  },
};

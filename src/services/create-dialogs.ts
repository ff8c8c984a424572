import type { DialogChoice, Dialogs } from "./types";

/** Derives `confirm` from an implementation of `choose`. */
export function createDialogs(choose: Dialogs["choose"]): Dialogs {
  return {
    choose,
    async confirm({ title, message, cancelLabel, confirmLabel, isDestructive }) {
      const choices: DialogChoice<"cancel" | "confirm">[] = [
        { value: "confirm", label: confirmLabel, style: isDestructive ? "destructive" : "default" },
      ];
      if (cancelLabel) choices.unshift({ value: "cancel", label: cancelLabel, style: "cancel" });
      return (await choose({ title, message, choices })) === "confirm";
    },
  };
}

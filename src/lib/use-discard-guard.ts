import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

type DiscardGuardOptions = {
  hasChanges: boolean;
  title: string;
  message?: string;
  onDiscard?(): void;
};

/**
 * Asks before a button, a swipe or Android's back removes a screen that has changes.
 * The returned function disables the guard, for a screen that is left after saving.
 */
export function useDiscardGuard({
  hasChanges,
  title,
  message,
  onDiscard,
}: DiscardGuardOptions): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const [isDisabled, setIsDisabled] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isDisabled, async ({ repeat }) => {
    const shouldDiscard = await dialogs.confirm({
      title,
      message,
      cancelLabel: t("common.keepEditing"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    setIsDisabled(true);
    onDiscard?.();
    repeat();
  });

  return function disableGuard() {
    setIsDisabled(true);
    disablePrevention();
  };
}

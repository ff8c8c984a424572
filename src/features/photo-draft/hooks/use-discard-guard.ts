import { usePreventRemove } from "expo-router";
import { useState } from "react";

import { useOptionalUser } from "@/api";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

/** Asks before the screen closes with typed text. The returned function lifts the guard. */
export function useDiscardGuard(hasTypedText: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const isSignedIn = useOptionalUser() !== null;
  const [isLifted, setIsLifted] = useState(false);

  const disablePrevention = usePreventRemove(
    hasTypedText && isSignedIn && !isLifted,
    async ({ repeat }) => {
      const isDiscarded = await dialogs.confirm({
        title: t("photoDraft.discard.title"),
        message: t("photoDraft.discard.message"),
        cancelLabel: t("photoDraft.discard.keep"),
        confirmLabel: t("photoDraft.discard.confirm"),
        isDestructive: true,
      });
      if (!isDiscarded) return;
      setIsLifted(true);
      repeat();
    },
  );

  return () => {
    setIsLifted(true);
    disablePrevention();
  };
}

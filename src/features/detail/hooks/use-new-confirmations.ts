import { useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";

import type { Schemas } from "@/api";
import { showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

/** Returns the other people who confirmed since the screen opened, and announces each unannounced. */
export function useNewConfirmations(agreement: Schemas["Agreement"]): Schemas["Participant"][] {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  const confirmations = agreement.participants.filter(
    ({ id, status }) => status === "confirmed" && id !== agreement.viewerParticipantId,
  );
  const [initialKeys] = useState(() => new Set(confirmations.map(getConfirmationKey)));
  const announcedKeys = useRef(new Set(initialKeys));

  useEffect(() => {
    const unannounced = confirmations.find(
      (participant) => !announcedKeys.current.has(getConfirmationKey(participant)),
    );
    if (!unannounced) return;
    announcedKeys.current = new Set(confirmations.map(getConfirmationKey));
    if (!isFocused) return;
    playHaptic("success");
    showToast(t("detail.people.justConfirmed", { name: unannounced.name }), "success");
  });

  return confirmations.filter((participant) => !initialKeys.has(getConfirmationKey(participant)));
}

// A revision or a reset lets the same slot confirm again.
function getConfirmationKey({ id, respondedAt }: Schemas["Participant"]): string {
  return `${id}/${respondedAt}`;
}

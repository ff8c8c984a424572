import { randomUUID } from "expo-crypto";
import { useState, type ReactElement } from "react";

import type { Schemas } from "@/api";
import { Button, ErrorBanner, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { useAuthorAction } from "../hooks/use-author-action";

type SlotResetProps = { agreementId: string; participant: Schemas["Participant"]; onDone(): void };

export function SlotReset({ agreementId, participant, onDone }: SlotResetProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const reset = useAuthorAction(agreementId, onDone);
  const [mutationId] = useState(() => randomUUID());
  const person = { name: participant.name, email: participant.verifiedEmail ?? "" };

  async function resetSlot(): Promise<void> {
    const isConfirmed = await dialogs.confirm({
      title: t("detail.reset.title", person),
      message: t("detail.reset.message", person),
      confirmLabel: t("detail.reset.confirm"),
      cancelLabel: t("common.cancel"),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    reset.mutate({
      method: "POST",
      path: `participants/${participant.id}/reset`,
      body: { mutationId },
      successMessage: t("detail.reset.done", person),
    });
  }

  return (
    <>
      <Text color="textMuted">{t("detail.reset.explanation", person)}</Text>
      <ErrorBanner error={reset.error} />
      <Button
        variant="destructive"
        icon="rotate-ccw"
        label={t("detail.reset.action")}
        isLoading={reset.isPending}
        onPress={resetSlot}
      />
    </>
  );
}

import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Button, SuccessCheck, useIsLargeText } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { PersonRow } from "./person-row";
import { ResponseIcon } from "./response-icon";

const TONES = { invited: "pending", confirmed: "success", declined: "danger" } as const;

export type ParticipantRowOptions = {
  isViewer?: boolean;
  isPaid?: boolean;
  /** The confirmation arrived while the screen was open. */
  isNewlyConfirmed?: boolean;
  onRemind?(): void;
  onManage?(): void;
};

type ParticipantRowProps = ParticipantRowOptions & { participant: Schemas["Participant"] };

export function ParticipantRow({
  participant,
  isViewer = false,
  isPaid,
  isNewlyConfirmed,
  onRemind,
  onManage,
}: ParticipantRowProps): ReactElement {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  const isLargeText = useIsLargeText();
  const { name, status, respondedAt, typedName } = participant;
  const response = t(`detail.people.${status}`, {
    time: respondedAt ? formatDateTime(respondedAt) : "",
  });

  function renderTrailing(): ReactElement {
    if (isNewlyConfirmed) return <SuccessCheck size={28} />;
    if (!onRemind) return <ResponseIcon status={status} />;
    return (
      <Button
        variant="soft"
        size="small"
        label={t("detail.people.remind")}
        aria-label={t("detail.people.remindPerson", { name })}
        onPress={() => onRemind()}
      />
    );
  }

  return (
    <PersonRow
      name={name}
      isViewer={isViewer}
      tone={TONES[status]}
      captions={[
        isPaid ? `${response} · ${t("detail.people.paid")}` : response,
        typedName && t("detail.people.typedName", { name: typedName }),
        participant.deleted
          ? t("detail.people.deleted")
          : (participant.verifiedEmail ?? participant.contact),
      ]}
      trailing={renderTrailing()}
      isStacked={isLargeText && onRemind !== undefined}
      onPress={onManage}
    />
  );
}

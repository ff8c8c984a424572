import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { STATUS_TONES, StatusChip } from "@/components";
import { useTranslation } from "@/i18n";

type AgreementStatusChipProps = Pick<Schemas["Agreement"], "status" | "participants">;

export function AgreementStatusChip({
  status,
  participants,
}: AgreementStatusChipProps): ReactElement {
  const { t } = useTranslation();
  const statusName = t(`common.status.${status}`);
  const label =
    status === "cancelled"
      ? statusName
      : t("detail.statusWithCount", {
          status: statusName,
          confirmedCount: participants.filter((person) => person.status === "confirmed").length,
          participantCount: participants.length,
        });
  return <StatusChip label={label} tone={STATUS_TONES[status]} />;
}

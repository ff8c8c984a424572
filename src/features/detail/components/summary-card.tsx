import type { ReactElement, ReactNode } from "react";

import type { Schemas } from "@/api";
import { Card, Text } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { AgreementStatusChip } from "./agreement-status-chip";
import { SplitRow } from "./split-row";

type SummaryCardProps = Pick<Schemas["Agreement"], "status" | "participants" | "dueDate"> & {
  finalizedAt: string;
  /** The amount. */
  children: ReactNode;
};

export function SummaryCard({
  dueDate,
  finalizedAt,
  children,
  status,
  participants,
}: SummaryCardProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate, formatDate } = useDateFormat();
  return (
    <Card>
      <SplitRow>
        <Text variant="bodySmall" color="textMuted">
          {dueDate && status !== "cancelled"
            ? t("detail.due", { date: formatCalendarDate(dueDate, { withWeekday: true }) })
            : t("detail.finalized", { time: formatDate(finalizedAt) })}
        </Text>
        <AgreementStatusChip status={status} participants={participants} />
      </SplitRow>
      {children}
    </Card>
  );
}

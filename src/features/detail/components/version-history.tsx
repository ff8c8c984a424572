import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { ListRow, RowGroup, Section } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { openVersion } from "../lib/navigation";

/** Newest first. Renders nothing for an agreement that was never revised. */
export function VersionHistory({
  agreement,
}: {
  agreement: Schemas["Agreement"];
}): ReactElement | null {
  const { t } = useTranslation();
  const { formatDateTime } = useDateFormat();
  if (agreement.versions.length < 2) return null;

  return (
    <Section label={t("detail.versions.title")}>
      <RowGroup>
        {[...agreement.versions].reverse().map(({ version, createdAt, status }) => {
          const isAwaited = version === agreement.version && !agreement.cancelledAt;
          return (
            <ListRow
              key={version}
              label={t("detail.versions.name", { version })}
              value={t(
                status === "pending" && !isAwaited
                  ? "detail.versions.unconfirmed"
                  : `common.status.${status}`,
              )}
              description={formatDateTime(createdAt)}
              onPress={() => openVersion(agreement.id, version)}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}

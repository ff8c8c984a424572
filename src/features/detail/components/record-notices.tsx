import type { ReactElement } from "react";

import type { Schemas } from "@/api";
import { Banner } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";

import { openVersion } from "../lib/navigation";

/** Says why a record is read-only, and names an earlier version that everyone confirmed. */
export function RecordNotices({ agreement }: { agreement: Schemas["Agreement"] }): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useDateFormat();
  const { id, authorName: name, cancelledAt, confirmedVersion, version } = agreement;
  const confirmedOn =
    confirmedVersion?.confirmedAt && formatDate(confirmedVersion.confirmedAt, { withYear: true });

  function describeCancellation(timestamp: string): string {
    const cancelledOn = formatDate(timestamp, { withYear: true });
    return confirmedOn
      ? t("detail.notices.confirmedThenCancelled", { confirmedOn, name, cancelledOn })
      : t("detail.notices.cancelled", { name, cancelledOn });
  }

  return (
    <>
      {cancelledAt ? (
        <Banner tone="neutral" icon="slash" message={describeCancellation(cancelledAt)} />
      ) : null}
      {agreement.viewerRemoved && (
        <Banner tone="neutral" icon="user-minus" message={t("detail.notices.removed")} />
      )}
      {agreement.authorDeleted && (
        <Banner tone="neutral" icon="lock" message={t("detail.notices.authorDeleted", { name })} />
      )}
      {confirmedVersion && confirmedVersion.version !== version && (
        <Banner
          icon="bookmark"
          message={t(
            cancelledAt ? "detail.notices.confirmedVersion" : "detail.notices.standingVersion",
            {
              version: confirmedVersion.version,
              newVersion: version,
            },
          )}
          action={
            // A visitor may read only the current version.
            agreement.viewerRole === "visitor"
              ? undefined
              : {
                  label: t("detail.notices.openVersion", { version: confirmedVersion.version }),
                  onPress: () => openVersion(id, confirmedVersion.version),
                }
          }
        />
      )}
    </>
  );
}

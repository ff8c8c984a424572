import type { ReactElement } from "react";

import { Banner, useAnnouncement } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import type { PhotoPickFailure } from "../hooks/use-photo-picker";

export function PhotoFailureBanner({ failure }: { failure: PhotoPickFailure }): ReactElement {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  useAnnouncement(failure === "failed" ? undefined : t(`attachments.${failure}.title`));

  if (failure === "failed") {
    return <Banner tone="danger" icon="alert-circle" message={t("attachments.photoFailed")} />;
  }
  return (
    <Banner
      tone="pending"
      icon="lock"
      title={t(`attachments.${failure}.title`)}
      message={t(`attachments.${failure}.message`)}
      action={{ label: t("common.openSettings"), onPress: () => void externalLinks.openSettings() }}
    />
  );
}

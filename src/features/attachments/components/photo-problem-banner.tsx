import type { ReactElement } from "react";

import { Banner, useAnnouncement } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import type { PhotoPickProblem } from "../hooks/use-photo-picker";

export function PhotoProblemBanner({ problem }: { problem: PhotoPickProblem }): ReactElement {
  const { t } = useTranslation();
  const { externalLinks } = useServices();
  useAnnouncement(problem === "failed" ? undefined : t(`attachments.${problem}.title`));

  if (problem === "failed") {
    return <Banner tone="danger" icon="alert-circle" message={t("attachments.photoFailed")} />;
  }
  return (
    <Banner
      tone="pending"
      icon="lock"
      title={t(`attachments.${problem}.title`)}
      message={t(`attachments.${problem}.message`)}
      action={{ label: t("common.openSettings"), onPress: () => void externalLinks.openSettings() }}
    />
  );
}

import { router } from "expo-router";
import type { ReactElement } from "react";

import { useCurrentUser } from "@/api";
import { Button, EmptyState } from "@/components";
import { useTranslation } from "@/i18n";

import type { Scope } from "../lib/list-item";

const ICONS = { mine: "file-text", shared: "inbox", drafts: "edit-3" } as const;

export function EmptyList({ scope }: { scope: Scope }): ReactElement {
  const { t } = useTranslation();
  const { email } = useCurrentUser();

  return (
    <EmptyState
      icon={ICONS[scope]}
      title={t(`agreements.empty.${scope}.title`)}
      message={t(`agreements.empty.${scope}.message`, { email })}
    >
      {scope !== "shared" && (
        <>
          <Button
            icon="plus"
            label={t("agreements.empty.create")}
            onPress={() => router.push("/editor")}
          />
          <Button
            variant="secondary"
            icon="camera"
            label={t("agreements.draftFromPhoto")}
            onPress={() => router.push("/photo-draft")}
          />
        </>
      )}
    </EmptyState>
  );
}

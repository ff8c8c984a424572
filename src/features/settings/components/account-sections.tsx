import { router } from "expo-router";
import type { ReactElement } from "react";

import { IconTile, ListRow, RowGroup, Section, Spinner } from "@/components";
import { useSignOut } from "@/features/auth/hooks/use-sign-out";
import { useTranslation } from "@/i18n";

import { useDeleteAccount } from "../hooks/use-delete-account";
import { useExportData } from "../hooks/use-export-data";

export function DataSection(): ReactElement {
  const { t } = useTranslation();
  const exportData = useExportData();

  return (
    <Section label={t("settings.sections.data")}>
      <RowGroup>
        <ListRow
          leading={<IconTile icon="download" />}
          label={t("settings.export.label")}
          description={t("settings.export.description")}
          trailing={exportData.isPending ? <Spinner /> : undefined}
          disabled={exportData.isPending}
          onPress={() => exportData.mutate()}
        />
        <ListRow
          leading={<IconTile icon="shield" />}
          label={t("settings.about.label")}
          onPress={() => router.push("/settings/about")}
        />
      </RowGroup>
    </Section>
  );
}

export function ExitSection(): ReactElement {
  const { t } = useTranslation();
  const signOut = useSignOut();
  const { confirmAndDelete, isDeleting } = useDeleteAccount();

  return (
    <RowGroup>
      <ListRow
        leading={<IconTile icon="log-out" tone="neutral" />}
        label={t("auth.signOut.action")}
        trailing={null}
        disabled={isDeleting}
        onPress={signOut}
      />
      <ListRow
        leading={<IconTile icon="trash-2" tone="danger" />}
        label={t("settings.deleteAccount.label")}
        trailing={isDeleting ? <Spinner /> : null}
        isDestructive
        disabled={isDeleting}
        onPress={confirmAndDelete}
      />
    </RowGroup>
  );
}

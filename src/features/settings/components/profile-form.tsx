import { useEffect, type ReactElement, type ReactNode } from "react";

import { Button, ErrorBanner, Screen, ScreenHeader, showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { useDiscardGuard } from "@/lib/use-discard-guard";

type ProfileFormProps = {
  title: string;
  isDirty: boolean;
  save: { isPending: boolean; isSuccess: boolean; error: unknown };
  onSubmit(): void;
  children: ReactNode;
};

/** A settings page that closes once it is saved, and asks before unsaved changes are dropped. */
export function ProfileForm({
  title,
  isDirty,
  save,
  onSubmit,
  children,
}: ProfileFormProps): ReactElement {
  const { t } = useTranslation();
  useDiscardGuard({ hasChanges: isDirty && !save.isSuccess, title: t("common.discardTitle") });

  // In an effect, so that the guard above is already off.
  useEffect(() => {
    if (!save.isSuccess) return;
    showToast(t("settings.saved"));
    goBack();
  }, [save.isSuccess, t]);

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={save.error} onRetry={onSubmit} />
          <Button label={t("common.save")} isLoading={save.isPending} onPress={() => onSubmit()} />
        </>
      }
    >
      <ScreenHeader title={title} />
      {children}
    </Screen>
  );
}

import { usePreventRemove } from "expo-router";
import { useEffect, useState, type ReactElement, type ReactNode } from "react";

import { Button, ErrorBanner, Screen, ScreenHeader, showToast } from "@/components";
import { useTranslation } from "@/i18n";
import { goBack } from "@/lib/navigation";
import { useServices } from "@/services";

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
  const { dialogs } = useServices();
  const [isDiscarded, setIsDiscarded] = useState(false);

  usePreventRemove(isDirty && !isDiscarded && !save.isSuccess, async ({ repeat }) => {
    const shouldDiscard = await dialogs.confirm({
      title: t("settings.discard.title"),
      cancelLabel: t("settings.discard.cancel"),
      confirmLabel: t("settings.discard.confirm"),
      isDestructive: true,
    });
    if (!shouldDiscard) return;
    setIsDiscarded(true);
    repeat();
  });

  // In an effect, so that the guard above is already lifted.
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

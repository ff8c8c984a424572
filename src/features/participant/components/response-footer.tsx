import type { ReactElement } from "react";

import { getErrorMessage, hasErrorCode } from "@/api";
import { Banner, Button } from "@/components";
import { isCodeRefused } from "@/features/auth/lib/code-request";
import { useTranslation } from "@/i18n";

import type { ResponseForm } from "../hooks/use-response-form";
import { SnapshotMismatchError } from "../lib/content-hash";

export function ResponseFooter({ form }: { form: ResponseForm }): ReactElement {
  const { t } = useTranslation();
  const { slot, isPending } = form;

  if (form.step === "email") {
    return (
      <>
        <RefusalBanner form={form} />
        <Button
          label={t("auth.welcome.sendCode")}
          isLoading={isPending}
          onPress={() => form.sendCode()}
        />
      </>
    );
  }
  return (
    <>
      <RefusalBanner form={form} />
      <Button
        label={slot ? t("participant.confirmAs", { name: slot.name }) : t("participant.confirm")}
        isLoading={isPending}
        onPress={() => form.confirm()}
      />
      {/* A decline can only become a confirmation. */}
      {slot?.status !== "declined" && (
        <Button
          variant="text"
          label={t("participant.decline.title")}
          disabled={isPending}
          onPress={() => form.startDecline()}
        />
      )}
    </>
  );
}

function RefusalBanner({ form }: { form: ResponseForm }): ReactElement | null {
  const { t } = useTranslation();
  const { error, step, changeEmail } = form;
  if (!error || isCodeRefused(error)) return null;

  const isEmailRefused = hasErrorCode(
    error,
    "slot_email_mismatch",
    "email_holds_other_slot",
    "slot_taken",
  );
  return (
    <Banner
      tone="danger"
      icon="alert-circle"
      message={
        error instanceof SnapshotMismatchError
          ? t("participant.snapshotMismatch")
          : getErrorMessage(t, error)
      }
      action={
        isEmailRefused && step !== "email" && changeEmail
          ? { label: t("auth.name.useOtherEmail"), onPress: changeEmail }
          : undefined
      }
    />
  );
}

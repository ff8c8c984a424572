import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { invalidateAgreement, useApi, type Schemas } from "@/api";
import { Button, ErrorBanner, Sheet, Text } from "@/components";
import { isCodeRefused } from "@/features/auth/lib/code-request";
import { createEmailSchema } from "@/features/auth/lib/schemas";
import type { FinalizedAgreement } from "@/features/detail/lib/snapshot";
import { useTranslation } from "@/i18n";
import { playHaptic } from "@/lib/haptics";

import { CodeStep } from "./code-step";
import { EmailField } from "./email-field";
import { useLinkCode } from "../hooks/use-link-code";

export type RecoveryReason = "responded" | "paid";

type ReceiptRecoverySheetProps = {
  agreement: FinalizedAgreement;
  /** Null while the sheet is closed. */
  reason: RecoveryReason | null;
  onClose(): void;
};

/** Lets a visitor who responded elsewhere prove their email and get their receipt on this device. */
export function ReceiptRecoverySheet({
  agreement,
  reason,
  onClose,
}: ReceiptRecoverySheetProps): ReactElement | null {
  const { t } = useTranslation();
  const { client, queryClient, receiptTokens } = useApi();
  const form = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: "" },
  });
  const code = useLinkCode(agreement, "receipt", ({ email }) => form.reset({ email }));

  const recovery = useMutation({
    async mutationFn(request: Schemas["RecoverReceiptRequest"]) {
      const { data } = await client.post<Schemas["Receipt"]>(
        `/links/${agreement.shareToken}/receipt`,
        request,
      );
      await receiptTokens.save(agreement.id, data.receiptToken);
    },
    async onSuccess() {
      await invalidateAgreement(queryClient, agreement.id);
      code.discard();
      onClose();
    },
    onError(error) {
      playHaptic("error");
      code.reportFailure(error);
    },
  });

  function sendCode(): void {
    recovery.reset();
    void form.handleSubmit((recipient) => code.request.mutate(recipient))();
  }

  function submitCode(email: string): void {
    code.request.reset();
    if (code.validate()) recovery.mutate({ email, verificationCode: code.value });
  }

  function changeEmail(): void {
    recovery.reset();
    code.discard();
  }

  if (!reason) return null;
  const { sent } = code;
  const error = recovery.error ?? code.request.error;

  return (
    <Sheet isOpen onClose={onClose} title={t(`participant.recovery.${reason}.title`)}>
      <Text color="textMuted">{t(`participant.recovery.${reason}.message`)}</Text>
      {!sent && <EmailField control={form.control} onSubmitEditing={sendCode} />}
      <CodeStep code={code} onResend={sendCode} onChangeEmail={changeEmail} />
      {!isCodeRefused(error) && <ErrorBanner error={error} />}
      <Button
        label={t(sent ? "participant.recovery.submit" : "auth.welcome.sendCode")}
        isLoading={sent ? recovery.isPending : code.request.isPending}
        onPress={() => (sent ? submitCode(sent.email) : sendCode())}
      />
    </Sheet>
  );
}

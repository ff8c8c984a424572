import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button, FormTextField, Sheet } from "@/components";
import { useTranslation } from "@/i18n";

import type { ResponseForm } from "../hooks/use-response-form";
import { createDeclineSchema } from "../lib/schemas";

type DeclineSheetProps = { form: ResponseForm; authorName: string; isOpen: boolean };

/** It stays mounted while closed, so the reason survives a refused code. */
export function DeclineSheet({ form, authorName, isOpen }: DeclineSheetProps): ReactElement {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createDeclineSchema(t)),
    defaultValues: { reason: "" },
  });

  return (
    <Sheet isOpen={isOpen} onClose={form.cancelDecline} title={t("participant.decline.title")}>
      <FormTextField
        control={control}
        name="reason"
        label={t("participant.decline.reason")}
        placeholder={t("participant.decline.placeholder")}
        hint={t("participant.decline.hint", { name: authorName })}
        multiline
      />
      <Button
        variant="destructive"
        label={t("participant.decline.submit", { name: form.slot?.name ?? "" })}
        onPress={() => handleSubmit(({ reason }) => form.decline(reason))()}
      />
    </Sheet>
  );
}

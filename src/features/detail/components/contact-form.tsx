import { useState, type ReactElement } from "react";

import { getFieldErrorMessage, toApiError, type Schemas } from "@/api";
import { Button, ErrorBanner, TextField, useSheetDiscardGuard } from "@/components";
import { useTranslation } from "@/i18n";

import { useAuthorAction } from "../hooks/use-author-action";

type ContactFormProps = {
  agreementId: string;
  participant: Schemas["Participant"];
  onDone(): void;
};

export function ContactForm({ agreementId, participant, onDone }: ContactFormProps): ReactElement {
  const { t } = useTranslation();
  const update = useAuthorAction(agreementId, onDone);
  const [contact, setContact] = useState(participant.contact ?? "");
  const [fieldError] = toApiError(update.error).fieldErrors;
  useSheetDiscardGuard(contact !== (participant.contact ?? "") && !update.isPending);

  function saveContact(): void {
    update.mutate({
      method: "PATCH",
      path: `participants/${participant.id}`,
      body: { contact },
      successMessage: t("detail.contact.saved"),
    });
  }

  return (
    <>
      <TextField
        label={t("detail.contact.label")}
        placeholder={t("editor.people.contactPlaceholder")}
        hint={t("detail.contact.hint", { name: participant.name })}
        error={fieldError && getFieldErrorMessage(t, fieldError.code)}
        value={contact}
        onChangeText={setContact}
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={saveContact}
      />
      {!fieldError && <ErrorBanner error={update.error} />}
      <Button label={t("common.save")} isLoading={update.isPending} onPress={saveContact} />
    </>
  );
}

import type { ReactElement } from "react";
import type { Control, FieldPath } from "react-hook-form";

import { FormTextField, type TextFieldProps } from "@/components";
import { useTranslation } from "@/i18n";

type EmailFieldProps<Values extends { email: string }> = Pick<
  TextFieldProps,
  "hint" | "onSubmitEditing"
> & { control: Control<Values> };

export function EmailField<Values extends { email: string }>(
  props: EmailFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      {...props}
      name={"email" as FieldPath<Values>}
      label={t("participant.email.label")}
      placeholder={t("auth.welcome.emailPlaceholder")}
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="send"
    />
  );
}

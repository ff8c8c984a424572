import type { ReactElement } from "react";
import type { Control } from "react-hook-form";

import { FormTextField } from "@/components";
import { useTranslation } from "@/i18n";

import type { NameValues } from "../lib/schemas";

type DisplayNameFieldProps = { control: Control<NameValues>; hint?: string; onSubmit(): void };

export function DisplayNameField({ control, hint, onSubmit }: DisplayNameFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      control={control}
      name="displayName"
      label={t("auth.name.label")}
      placeholder={t("auth.name.placeholder")}
      hint={hint}
      autoFocus
      autoCapitalize="words"
      autoComplete="name"
      autoCorrect={false}
      enterKeyHint="done"
      onSubmitEditing={() => onSubmit()}
    />
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { Button, ErrorBanner, Screen } from "@/components";
import { useTranslation } from "@/i18n";

import { BrandHeader } from "../components/brand-header";
import { DisplayNameField } from "../components/display-name-field";
import { StepIntro } from "../components/step-intro";
import { useSignOut } from "../hooks/use-sign-out";
import { useUpdateProfile } from "../hooks/use-update-profile";
import { createNameSchema } from "../lib/schemas";

export function DisplayNameScreen(): ReactElement {
  const { t } = useTranslation();
  const updateProfile = useUpdateProfile();
  const signOut = useSignOut();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(createNameSchema(t)),
    defaultValues: { displayName: "" },
  });
  const submit = handleSubmit((values) => updateProfile.mutate(values));

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          <ErrorBanner error={updateProfile.error} onRetry={submit} />
          <Button
            label={t("common.continue")}
            isLoading={updateProfile.isPending}
            onPress={() => submit()}
          />
        </>
      }
    >
      <BrandHeader />
      <StepIntro title={t("auth.name.title")} message={t("auth.name.message")} />
      <DisplayNameField control={control} onSubmit={submit} />
      <Button variant="text" label={t("auth.name.useOtherEmail")} onPress={signOut} />
    </Screen>
  );
}

import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";

import { useCurrentUser } from "@/api";
import { DisplayNameField } from "@/features/auth/components/display-name-field";
import { useUpdateProfile } from "@/features/auth/hooks/use-update-profile";
import { createNameSchema } from "@/features/auth/lib/schemas";
import { useTranslation } from "@/i18n";

import { ProfileForm } from "../components/profile-form";

export function NameScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(createNameSchema(t)),
    defaultValues: { displayName: user.displayName ?? "" },
  });
  const submit = handleSubmit((values) => updateProfile.mutate(values));

  return (
    <ProfileForm
      title={t("settings.name.label")}
      isDirty={formState.isDirty}
      save={updateProfile}
      onSubmit={submit}
    >
      <DisplayNameField control={control} hint={t("settings.name.hint")} onSubmit={submit} />
    </ProfileForm>
  );
}

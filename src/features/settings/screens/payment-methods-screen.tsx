import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import { useCurrentUser } from "@/api";
import { Text } from "@/components";
import { useUpdateProfile } from "@/features/auth/hooks/use-update-profile";
import {
  createHandlesSchema,
  HandleFields,
  toHandles,
  toHandleTexts,
} from "@/features/payment-methods";
import { useTranslation } from "@/i18n";

import { ProfileForm } from "../components/profile-form";

export function PaymentMethodsScreen(): ReactElement {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const updateProfile = useUpdateProfile();
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ handles: createHandlesSchema(t) })),
    defaultValues: { handles: toHandleTexts(user.defaultHandles) },
  });
  const submit = handleSubmit(({ handles }) =>
    updateProfile.mutate({ defaultHandles: toHandles(handles) }),
  );

  return (
    <ProfileForm
      title={t("settings.handles.label")}
      isDirty={formState.isDirty}
      save={updateProfile}
      onSubmit={submit}
    >
      <Text color="textMuted">{t("settings.handles.message")}</Text>
      <HandleFields control={control} name="handles" />
    </ProfileForm>
  );
}

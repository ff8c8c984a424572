import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { useForm } from "react-hook-form";
import { useWindowDimensions } from "react-native";

import { hasErrorCode, useSession } from "@/api";
import { Banner, Button, ErrorBanner, FormTextField, LegalFooter, Screen } from "@/components";
import { useTranslation } from "@/i18n";

import { BrandHeader } from "../components/brand-header";
import { RecordIllustration } from "../components/record-illustration";
import { StepIntro } from "../components/step-intro";
import { useRequestCode } from "../hooks/use-request-code";
import { createEmailSchema } from "../lib/schemas";
import { useSignInStore } from "../lib/sign-in-store";

/** Below this height the illustration would push the email field off the screen. */
const MIN_HEIGHT_FOR_ILLUSTRATION = 720;

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const { height, fontScale } = useWindowDimensions();
  const expiredEmail = useSession((state) => state.expiredEmail);
  const previousEmail = useSignInStore((state) => state.email);
  const requestCode = useRequestCode();
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(createEmailSchema(t)),
    defaultValues: { email: previousEmail || (expiredEmail ?? "") },
  });

  const submit = handleSubmit(({ email }) =>
    requestCode.mutate(email, {
      onError(error) {
        if (!hasErrorCode(error, "validation_failed")) return;
        setError("email", { message: t("errors.fields.email_invalid") }, { shouldFocus: true });
      },
    }),
  );

  return (
    <Screen
      hasHeader={false}
      footer={
        <>
          {!hasErrorCode(requestCode.error, "validation_failed") && (
            <ErrorBanner error={requestCode.error} onRetry={submit} />
          )}
          <Button
            label={t("auth.welcome.sendCode")}
            isLoading={requestCode.isPending}
            onPress={() => submit()}
          />
          <LegalFooter />
        </>
      }
    >
      <BrandHeader />
      {expiredEmail ? (
        <Banner icon="lock" message={t("errors.codes.session_invalid")} />
      ) : (
        height / fontScale >= MIN_HEIGHT_FOR_ILLUSTRATION && <RecordIllustration />
      )}
      <StepIntro
        variant="display"
        title={t("auth.welcome.title")}
        message={t("auth.welcome.message")}
      />
      <FormTextField
        control={control}
        name="email"
        label={t("auth.welcome.emailLabel")}
        placeholder={t("auth.welcome.emailPlaceholder")}
        inputMode="email"
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => submit()}
      />
    </Screen>
  );
}

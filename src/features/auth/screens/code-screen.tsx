import { useState, type ReactElement } from "react";

import { getErrorMessage } from "@/api";
import {
  Button,
  CODE_LENGTH,
  CodeField,
  ErrorBanner,
  Screen,
  ScreenHeader,
  showToast,
} from "@/components";
import { useTranslation } from "@/i18n";
import { useAndroidBack } from "@/lib/use-android-back";

import { ResendButton } from "../components/resend-button";
import { StepIntro } from "../components/step-intro";
import { useRequestCode } from "../hooks/use-request-code";
import { useSignIn } from "../hooks/use-sign-in";
import { isCodeRefused } from "../lib/code-request";
import { cancelCodeRequest, useSignInStore } from "../lib/sign-in-store";

export function CodeScreen(): ReactElement {
  const { t } = useTranslation();
  const { email, codeRequest } = useSignInStore();
  const signIn = useSignIn(email);
  const requestCode = useRequestCode();
  const [code, setCode] = useState("");
  const [codeError, setCodeError] = useState<string>();
  useAndroidBack(cancelCodeRequest);

  function submitCode(enteredCode: string): void {
    if (signIn.isPending) return;
    if (enteredCode.length < CODE_LENGTH) return setCodeError(t("auth.code.incomplete"));
    requestCode.reset();
    signIn.mutate(enteredCode, {
      onError(error) {
        // After any other failure the code may be right, so it stays for the retry.
        if (!isCodeRefused(error)) return;
        setCode("");
        setCodeError(getErrorMessage(t, error));
      },
    });
  }

  function changeCode(enteredCode: string): void {
    if (enteredCode === code) return;
    setCode(enteredCode);
    setCodeError(undefined);
    if (enteredCode.length === CODE_LENGTH) submitCode(enteredCode);
  }

  function resendCode(): void {
    signIn.reset();
    requestCode.mutate(email, {
      onSuccess() {
        setCode("");
        setCodeError(undefined);
        showToast(t("auth.code.resent"));
      },
    });
  }

  return (
    <Screen
      footer={
        <>
          <ErrorBanner error={requestCode.error} onRetry={resendCode} />
          {!isCodeRefused(signIn.error) && (
            <ErrorBanner error={signIn.error} onRetry={() => submitCode(code)} />
          )}
          <Button
            label={t("common.continue")}
            isLoading={signIn.isPending}
            onPress={() => submitCode(code)}
          />
        </>
      }
    >
      <ScreenHeader onLeadingPress={cancelCodeRequest} />
      <StepIntro title={t("auth.code.title")} message={t("auth.code.message", { email })} />
      <CodeField
        autoFocus
        value={code}
        onChangeText={changeCode}
        error={codeError}
        hint={t("auth.code.hint")}
      />
      <ResendButton
        resendAtMs={codeRequest?.resendAtMs ?? 0}
        isLoading={requestCode.isPending}
        onPress={resendCode}
      />
    </Screen>
  );
}

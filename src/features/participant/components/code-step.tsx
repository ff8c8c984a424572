import type { ReactElement } from "react";
import { View } from "react-native";

import { Button, CodeField } from "@/components";
import { ResendButton } from "@/features/auth/components/resend-button";
import { useTranslation } from "@/i18n";

import type { LinkCode } from "../hooks/use-link-code";

type CodeStepProps = { code: LinkCode; onResend(): void; onChangeEmail?(): void };

/** A complete code submits nothing, because only a button may decide. */
export function CodeStep({ code, onResend, onChangeEmail }: CodeStepProps): ReactElement | null {
  const { t } = useTranslation();
  if (!code.sent) return null;

  return (
    <>
      <CodeField
        // A restored code step starts at the terms instead.
        autoFocus={code.request.isSuccess}
        value={code.value}
        onChangeText={code.change}
        error={code.error}
        hint={t("participant.code.sent", { email: code.sent.email })}
      />
      <View>
        <ResendButton
          resendAtMs={code.sent.resendAtMs}
          isLoading={code.request.isPending}
          onPress={() => onResend()}
        />
        {onChangeEmail && (
          <Button
            variant="text"
            label={t("auth.name.useOtherEmail")}
            onPress={() => onChangeEmail()}
          />
        )}
      </View>
    </>
  );
}

import type { ReactElement } from "react";

import { Button, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { useCountdown } from "@/lib/use-countdown";

type ResendButtonProps = { resendAtMs: number; isLoading: boolean; onPress(): void };

export function ResendButton({ resendAtMs, isLoading, onPress }: ResendButtonProps): ReactElement {
  const { t } = useTranslation();
  const seconds = useCountdown(resendAtMs);

  if (seconds > 0) {
    return (
      <Text variant="bodySmall" color="textMuted" align="center">
        {t("auth.code.resendIn", { seconds })}
      </Text>
    );
  }
  return (
    <Button variant="text" label={t("auth.code.resend")} isLoading={isLoading} onPress={onPress} />
  );
}

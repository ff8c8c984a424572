import { setStringAsync } from "expo-clipboard";
import type { ReactElement } from "react";

import { PressableScale, showToast, Text } from "@/components";
import { useTranslation } from "@/i18n";

import { SplitRow } from "./split-row";
import { formatFingerprint } from "../lib/snapshot";

type FingerprintRowProps = { version: number; contentHash: string };

export function FingerprintRow({ version, contentHash }: FingerprintRowProps): ReactElement {
  const { t } = useTranslation();

  async function copyContentHash(): Promise<void> {
    await setStringAsync(contentHash);
    showToast(t("detail.record.copied"), "success");
  }

  return (
    <PressableScale
      accessibilityHint={t("detail.record.copyHint")}
      hitSlop={13}
      onPress={copyContentHash}
    >
      <SplitRow>
        <Text variant="caption" color="textMuted">
          {t("detail.record.versionFingerprint", { version })}
        </Text>
        <Text variant="mono">{formatFingerprint(contentHash)}</Text>
      </SplitRow>
    </PressableScale>
  );
}

import type { ReactElement } from "react";
import { View } from "react-native";
import Svg, { Path, Rect } from "react-native-svg";
import { StyleSheet } from "react-native-unistyles";
import { encode } from "uqr";

import { Sheet, Text } from "@/components";
import { useTranslation } from "@/i18n";
import { lightColors } from "@/styles/colors";

const QR_CODE_SIZE = 248;
const QUIET_ZONE_MODULES = 4;

type QrCodeSheetProps = { url: string; isOpen: boolean; onClose(): void };

export function QrCodeSheet({ url, ...sheetProps }: QrCodeSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet title={t("detail.qrCode.title")} {...sheetProps}>
      <View accessible role="img" aria-label={t("detail.qrCode.label")} style={styles.frame}>
        <QrCode text={url} />
      </View>
      <Text color="textMuted" align="center">
        {t("detail.qrCode.hint")}
      </Text>
    </Sheet>
  );
}

/** Dark on light in both themes, because some cameras do not read an inverted code. */
function QrCode({ text }: { text: string }): ReactElement {
  const { data: rows, size } = encode(text, { ecc: "M", border: QUIET_ZONE_MODULES });
  const path = rows
    .flatMap((row, y) => row.map((isDark, x) => (isDark ? `M${x} ${y}h1v1h-1z` : "")))
    .join("");
  return (
    <Svg width={QR_CODE_SIZE} height={QR_CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
      <Rect width={size} height={size} fill={lightColors.card} />
      <Path d={path} fill={lightColors.text} />
    </Svg>
  );
}

const styles = StyleSheet.create((theme) => ({
  frame: {
    alignSelf: "center",
    overflow: "hidden",
    borderRadius: theme.radius.card,
    borderWidth: 1,
    borderColor: theme.colors.border,
  },
}));

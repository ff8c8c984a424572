import type { ReactElement } from "react";

import { Text } from "@/components";
import { useTranslation } from "@/i18n";
import { formatAmount, formatMoney, getCurrency } from "@/lib/money";
import type { ColorName } from "@/styles/colors";

type MoneyTextProps = {
  amountMinor: number;
  currency: string;
  variant?: "amount" | "amountMedium" | "header";
  color?: ColorName;
  codeColor?: ColorName;
};

/** A large amount followed by its currency code in small type. */
export function MoneyText({
  amountMinor,
  currency,
  variant = "amount",
  color,
  codeColor = "textMuted",
}: MoneyTextProps): ReactElement {
  const { locale } = useTranslation();
  const formatValue = getCurrency(currency).symbol ? formatMoney : formatAmount;
  return (
    <Text variant={variant} color={color}>
      {formatValue(amountMinor, currency, locale)}{" "}
      {/* Zero lifts the scale limit that it would inherit from the amount. */}
      <Text variant="badge" color={codeColor} maxFontSizeMultiplier={0}>
        {currency}
      </Text>
    </Text>
  );
}

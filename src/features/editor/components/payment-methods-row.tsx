import { useState, type ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";

import { Banner, Button, Icon, ListRow, Sheet } from "@/components";
import { getHandlesFieldName } from "@/features/drafts/lib/draft-values";
import {
  formatProviderNames,
  HandleFields,
  isCurrencySupported,
  listFilledProviders,
  PROVIDER_NAMES,
} from "@/features/payment-methods";
import { useTranslation } from "@/i18n";

import type { EditorFieldProps } from "../lib/editor-form";

export function PaymentMethodsRow({ form }: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const [isOpen, setIsOpen] = useState(false);
  const [payer, currency] = useWatch({ control, name: ["payer", "currency"] });
  const name = getHandlesFieldName(payer);
  // Only the filled providers matter here, so that typing a handle does not render the row.
  const { summary, providers, hasAmount } = useWatch({
    control,
    compute(values) {
      const handles = values[getHandlesFieldName(values.payer)];
      return {
        summary: formatProviderNames(handles),
        providers: listFilledProviders(handles),
        hasAmount: values.amountText.trim() !== "",
      };
    },
  });
  const hasError = useFormState({ control, name }).errors[name] !== undefined;

  function describeMethods(): string | undefined {
    if (providers.length === 0) return undefined;
    if (!hasAmount) return t("editor.paymentMethods.needAmount");
    const unsupported = providers.filter((provider) => !isCurrencySupported(provider, currency));
    if (unsupported.length === 0) return t("editor.paymentMethods.visible");
    const names = unsupported.map((provider) => PROVIDER_NAMES[provider]).join(", ");
    const warning = t("editor.paymentMethods.unsupported", { names, currency });
    return `${t("editor.paymentMethods.visible")} ${warning}`;
  }

  function closeSheet(): void {
    setIsOpen(false);
    void form.trigger(name);
  }

  return (
    <>
      <ListRow
        icon="credit-card"
        label={t("editor.paymentMethods.label")}
        value={summary || t("editor.paymentMethods.none")}
        description={describeMethods()}
        trailing={hasError ? <Icon name="alert-circle" size={18} color="danger" /> : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t(`editor.paymentMethods.title.${payer}`)}>
        <Banner icon="eye" message={t("editor.paymentMethods.intro")} />
        <HandleFields control={control} name={name} currencyCode={currency} />
        <Button
          label={t("common.done")}
          onPress={async () => (await form.trigger(name)) && setIsOpen(false)}
        />
      </Sheet>
    </>
  );
}

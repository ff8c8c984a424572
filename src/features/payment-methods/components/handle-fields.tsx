import { useRef, type ReactElement } from "react";
import {
  useController,
  type Control,
  type FieldPath,
  type FieldPathByValue,
  type FieldValues,
} from "react-hook-form";

import { TextField, type TextInputHandle } from "@/components";
import { useTranslation } from "@/i18n";

import { canonicalizeHandle } from "../lib/handle-formats";
import type { HandleTexts } from "../lib/handles";
import {
  isCurrencySupported,
  PAYMENT_PROVIDERS,
  PROVIDER_NAMES,
  type PaymentProvider,
} from "../lib/providers";

type HandleFieldsProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, HandleTexts>;
  /** When given, a filled handle says so if its provider cannot take this currency. */
  currencyCode?: string;
};

/** One field per provider. The parent sets the gap between them. */
export function HandleFields<Values extends FieldValues, Output>({
  control,
  name,
  currencyCode,
}: HandleFieldsProps<Values, Output>): ReactElement {
  const inputs = useRef<(TextInputHandle | null)[]>([]);
  const lastIndex = PAYMENT_PROVIDERS.length - 1;

  return (
    <>
      {PAYMENT_PROVIDERS.map((provider, index) => (
        <HandleField
          key={provider}
          control={control}
          name={`${name}.${provider}` as FieldPath<Values>}
          provider={provider}
          currencyCode={currencyCode}
          onInputMount={(input) => (inputs.current[index] = input)}
          onNext={index < lastIndex ? () => inputs.current[index + 1]?.focus() : undefined}
        />
      ))}
    </>
  );
}

type HandleFieldProps<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  provider: PaymentProvider;
  currencyCode?: string;
  onInputMount(input: TextInputHandle | null): void;
  onNext?(): void;
};

function HandleField<Values extends FieldValues, Output>({
  control,
  name,
  provider,
  currencyCode,
  onInputMount,
  onNext,
}: HandleFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const text: string = field.value;
  const label = PROVIDER_NAMES[provider];
  const currencyHint =
    text && currencyCode && !isCurrencySupported(provider, currencyCode)
      ? t("editor.handles.unsupportedCurrency", { provider: label, currency: currencyCode })
      : undefined;

  function changeText(nextText: string): void {
    // Rewriting the text while it is typed would move the cursor.
    const isPaste = nextText.length > text.length + 1;
    field.onChange((isPaste && canonicalizeHandle(provider, nextText)) || nextText);
  }

  function finishEditing(): void {
    const handle = canonicalizeHandle(provider, text);
    if (handle && handle !== text) field.onChange(handle);
    field.onBlur();
  }

  return (
    <TextField
      ref={(input) => {
        field.ref(input);
        onInputMount(input);
      }}
      label={label}
      placeholder={t(`editor.handles.${provider}.placeholder`)}
      value={text}
      onChangeText={changeText}
      onBlur={finishEditing}
      error={fieldState.error?.message}
      hint={currencyHint}
      inputMode="email"
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType={onNext ? "next" : "done"}
      submitBehavior={onNext ? "submit" : "blurAndSubmit"}
      onSubmitEditing={onNext}
    />
  );
}

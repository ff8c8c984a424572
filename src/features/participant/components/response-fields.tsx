import type { ReactElement } from "react";
import { View } from "react-native";

import { useOptionalUser } from "@/api";
import { Button, FormTextField } from "@/components";
import { useTranslation } from "@/i18n";

import { CodeStep } from "./code-step";
import { EmailField } from "./email-field";
import { SlotPicker } from "./slot-picker";
import type { ResponseForm } from "../hooks/use-response-form";

export function ResponseFields({ form }: { form: ResponseForm }): ReactElement {
  const { t } = useTranslation();
  const user = useOptionalUser();
  const { control, step, slot, changeEmail, returnToSession } = form;

  return (
    <>
      {(form.slots.length > 1 || !slot) && <SlotPicker form={form} />}
      <View>
        <FormTextField
          control={control}
          name="name"
          label={t("auth.name.label")}
          hint={
            step === "session" && user
              ? t("participant.email.signedIn", { email: user.email })
              : undefined
          }
          autoComplete="name"
          autoCapitalize="words"
          returnKeyType={step === "email" ? "next" : "done"}
          submitBehavior={step === "email" ? "submit" : "blurAndSubmit"}
          onSubmitEditing={step === "email" ? form.focusEmail : undefined}
        />
        {step === "session" && changeEmail && (
          <Button
            variant="text"
            label={t("auth.name.useOtherEmail")}
            onPress={() => changeEmail()}
          />
        )}
      </View>
      {step === "email" && (
        <View>
          <EmailField
            control={control}
            hint={
              slot?.emailHint
                ? t("participant.email.reservedHint", { emailHint: slot.emailHint })
                : t("participant.email.hint")
            }
            onSubmitEditing={() => form.sendCode()}
          />
          {returnToSession && (
            <Button
              variant="text"
              label={t("participant.email.useAccount")}
              onPress={() => returnToSession()}
            />
          )}
        </View>
      )}
      <CodeStep code={form.code} onResend={form.sendCode} onChangeEmail={changeEmail} />
    </>
  );
}

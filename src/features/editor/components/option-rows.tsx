import type { ReactElement } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { FieldMessage, RowGroup } from "@/components";
import { PAYMENT_PROVIDERS } from "@/features/payment-methods";

import { AttachmentsRow } from "./attachments-row";
import { DueDateRow } from "./due-date-row";
import { PaymentMethodsRow } from "./payment-methods-row";
import { SplitRow } from "./split-row";
import type { DraftSession } from "../hooks/use-draft-session";
import type { EditorFieldProps } from "../lib/editor-form";
import { isAmountShown, isSplitShown } from "../lib/field-visibility";

type OptionRowsProps = EditorFieldProps & { session: DraftSession };

export function OptionRows({ form, session }: OptionRowsProps): ReactElement {
  const { control } = form;
  const hasSplit = useWatch({ control, compute: isSplitShown });
  const hasAmount = useWatch({ control, compute: isAmountShown });

  return (
    <View style={styles.section}>
      <RowGroup>
        {hasSplit && <SplitRow form={form} />}
        <DueDateRow form={form} />
        {hasAmount && <PaymentMethodsRow form={form} />}
        <AttachmentsRow session={session} />
      </RowGroup>
      <OptionError form={form} />
    </View>
  );
}

function OptionError({ form }: EditorFieldProps): ReactElement {
  const { errors } = useFormState({
    control: form.control,
    name: ["allocationTexts", "dueDate", "authorHandles", "participantHandles"],
  });
  const handleErrors = errors.authorHandles ?? errors.participantHandles;
  const [error] = [
    errors.allocationTexts,
    errors.dueDate,
    ...PAYMENT_PROVIDERS.map((provider) => handleErrors?.[provider]),
  ].filter(Boolean);
  return <FieldMessage error={error && String(error.message)} />;
}

const styles = StyleSheet.create((theme) => ({
  section: { gap: theme.space.sm },
}));

import type { ReactElement } from "react";
import { TextInput, View } from "react-native";

import type { DatePickerProps, PdfViewProps } from "@/services";

/** Select a date with `fireEvent.changeText(screen.getByTestId("date-picker"), "2027-09-01")`. */
export function FakeDatePicker({
  value,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  return (
    <TextInput
      testID="date-picker"
      accessibilityLabel={accessibilityLabel}
      value={value}
      onChangeText={onSelect}
      onBlur={onDismiss}
    />
  );
}

/** Passes its props to the host element, so a test can read `uri` and fire `error`. */
export function FakePdfView(props: PdfViewProps): ReactElement {
  return <View testID="pdf-view" {...props} />;
}

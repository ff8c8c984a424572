import DateTimePicker, {
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker";
import { lightFormat } from "date-fns/lightFormat";
import { parseISO } from "date-fns/parseISO";
import { useCallback, useEffect, useRef, type ReactElement } from "react";
import { Platform } from "react-native";

import type { DatePickerProps } from "./types";

export function DatePicker({
  value,
  minimumDate,
  locale,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  // On Android a new handler identity resets the open dialog, so the handlers stay stable.
  const handlers = useRef({ onSelect, onDismiss });
  useEffect(() => {
    handlers.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback((_event: DateTimePickerChangeEvent, date: Date) => {
    handlers.current.onSelect(lightFormat(date, "yyyy-MM-dd"));
  }, []);
  const handleDismiss = useCallback(() => handlers.current.onDismiss(), []);

  // `parseISO` reads a bare date as local midnight, whereas `new Date` reads it as UTC.
  return (
    <DateTimePicker
      mode="date"
      display={Platform.OS === "ios" ? "inline" : "default"}
      value={parseISO(value)}
      minimumDate={minimumDate ? parseISO(minimumDate) : undefined}
      locale={locale}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

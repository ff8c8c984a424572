import DateTimePicker, {
  type DateTimePickerChangeEvent,
} from "@react-native-community/datetimepicker";
import { useCallback, useEffect, useRef, useState, type ReactElement } from "react";
import { Platform } from "react-native";

import { Button } from "@/components";
import { parseCalendarDate, toCalendarDate } from "@/lib/calendar-date";

import type { DatePickerProps } from "./types";

export function DatePicker(props: DatePickerProps): ReactElement {
  return Platform.OS === "ios" ? <InlineCalendar {...props} /> : <CalendarDialog {...props} />;
}

// iOS reports every turn of the month wheel as a change, and no tap on the selected day,
// so the choice needs a button of its own.
function InlineCalendar({
  value,
  locale,
  accessibilityLabel,
  confirmLabel,
  onSelect,
}: DatePickerProps): ReactElement {
  const [date, setDate] = useState(() => parseCalendarDate(value));
  return (
    <>
      <DateTimePicker
        mode="date"
        display="inline"
        value={date}
        locale={locale}
        accessibilityLabel={accessibilityLabel}
        onValueChange={(_event, nextDate) => setDate(nextDate)}
        style={{ alignSelf: "center" }}
      />
      <Button label={confirmLabel} onPress={() => onSelect(toCalendarDate(date))} />
    </>
  );
}

function CalendarDialog({
  value,
  accessibilityLabel,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactElement {
  // A new handler identity resets the open dialog, so the handlers stay stable.
  const handlers = useRef({ onSelect, onDismiss });
  useEffect(() => {
    handlers.current = { onSelect, onDismiss };
  });
  const handleValueChange = useCallback((_event: DateTimePickerChangeEvent, date: Date) => {
    handlers.current.onSelect(toCalendarDate(date));
  }, []);
  const handleDismiss = useCallback(() => handlers.current.onDismiss(), []);

  return (
    <DateTimePicker
      mode="date"
      value={parseCalendarDate(value)}
      accessibilityLabel={accessibilityLabel}
      onValueChange={handleValueChange}
      onDismiss={handleDismiss}
    />
  );
}

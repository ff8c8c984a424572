import type { CSSProperties, ReactElement } from "react";

import type { DatePickerProps } from "@/services";

// While the year is being typed, the input reports dates such as 0002-01-31.
const COMPLETE_DATE_PATTERN = /^[1-9]\d{3}-/;

export function BrowserDatePicker({
  value,
  accessibilityLabel,
  onSelect,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      aria-label={accessibilityLabel}
      defaultValue={value}
      onChange={({ target }) => {
        if (COMPLETE_DATE_PATTERN.test(target.value)) onSelect(target.value);
      }}
      style={inputStyle}
    />
  );
}

const inputStyle: CSSProperties = {
  colorScheme: "light dark",
  height: 52,
  padding: "0 16px",
  border: "1px solid rgb(128 128 128 / 30%)",
  borderRadius: 16,
  font: "16px system-ui, sans-serif",
};

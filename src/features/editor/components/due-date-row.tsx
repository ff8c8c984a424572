import { addDays } from "date-fns/addDays";
import { endOfMonth } from "date-fns/endOfMonth";
import { useState, type ReactElement } from "react";
import { useController } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Button, Chip, ListRow, Sheet } from "@/components";
import { useDateFormat, useTranslation } from "@/i18n";
import { countDaysUntil, toCalendarDate } from "@/lib/calendar-date";
import { useServices } from "@/services";

import type { EditorFieldProps } from "../lib/editor-form";

const QUICK_DATES = [
  { key: "tomorrow", getDate: (today: Date) => addDays(today, 1) },
  { key: "nextWeek", getDate: (today: Date) => addDays(today, 7) },
  { key: "endOfMonth", getDate: (today: Date) => endOfMonth(today) },
] as const;

export function DueDateRow({ form }: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const { formatCalendarDate } = useDateFormat();
  const { field } = useController({ control: form.control, name: "dueDate" });
  const [isOpen, setIsOpen] = useState(false);
  const dueDate = field.value;

  return (
    <>
      <ListRow
        icon="calendar"
        label={t("editor.dueDate.label")}
        value={
          dueDate ? formatCalendarDate(dueDate, { withWeekday: true }) : t("editor.dueDate.none")
        }
        description={dueDate && countDaysUntil(dueDate) < 0 ? t("editor.dueDate.past") : undefined}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={() => setIsOpen(false)} title={t("editor.dueDate.label")}>
        <DueDateChoices
          dueDate={dueDate}
          onSelect={(date) => {
            setIsOpen(false);
            field.onChange(date);
          }}
        />
      </Sheet>
    </>
  );
}

type DueDateChoicesProps = { dueDate: string | null; onSelect(date: string | null): void };

function DueDateChoices({ dueDate, onSelect }: DueDateChoicesProps): ReactElement {
  const { t, locale } = useTranslation();
  const { DatePicker } = useServices();
  const [today] = useState(() => new Date());
  const [isPicking, setIsPicking] = useState(false);

  return (
    <>
      <View role="radiogroup" aria-label={t("editor.dueDate.quick")} style={styles.chips}>
        {QUICK_DATES.map(({ key, getDate }) => {
          const date = toCalendarDate(getDate(today));
          return (
            <Chip
              key={key}
              label={t(`editor.dueDate.${key}`)}
              isSelected={date === dueDate}
              onPress={() => onSelect(date)}
            />
          );
        })}
      </View>
      {isPicking ? (
        <DatePicker
          value={dueDate ?? toCalendarDate(today)}
          locale={locale}
          accessibilityLabel={t("editor.dueDate.pick")}
          confirmLabel={t("common.done")}
          onSelect={(date) => {
            setIsPicking(false);
            onSelect(date);
          }}
          onDismiss={() => setIsPicking(false)}
        />
      ) : (
        <Button
          variant="secondary"
          icon="calendar"
          label={t("editor.dueDate.pick")}
          onPress={() => setIsPicking(true)}
        />
      )}
      {dueDate && (
        <Button variant="text" label={t("editor.dueDate.remove")} onPress={() => onSelect(null)} />
      )}
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
}));

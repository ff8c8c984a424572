import type { ReactElement } from "react";
import { View } from "react-native";

import { Avatar, FieldMessage, Icon, ListRow, RowGroup, Section } from "@/components";
import { useTranslation } from "@/i18n";

import type { ResponseForm } from "../hooks/use-response-form";

export function SlotPicker({ form }: { form: ResponseForm }): ReactElement {
  const { t } = useTranslation();
  const title = t("participant.slots.title");

  return (
    <Section label={title}>
      <View role="radiogroup" aria-label={title}>
        <RowGroup>
          {form.slots.map((slot) => {
            const isSelected = slot === form.slot;
            return (
              <ListRow
                key={slot.id}
                label={slot.name}
                description={slot.emailHint ?? undefined}
                leading={<Avatar name={slot.name} size={34} />}
                trailing={
                  <Icon
                    name={isSelected ? "check-circle" : "circle"}
                    color={isSelected ? "primary" : "textMuted"}
                  />
                }
                isSelected={isSelected}
                onPress={() => form.selectSlot(slot)}
              />
            );
          })}
        </RowGroup>
      </View>
      <FieldMessage error={form.slotError} />
    </Section>
  );
}

import { useState, type ReactElement } from "react";
import { useFormState } from "react-hook-form";

import { Icon, ListRow, Sheet } from "@/components";
import { calculateSplit } from "@/features/drafts/lib/split";
import { useTranslation } from "@/i18n";
import { formatMoney } from "@/lib/money";

import { SplitForm } from "./split-form";
import { useSplitValues } from "../hooks/use-split-values";
import type { EditorFieldProps } from "../lib/editor-form";

export function SplitRow({ form }: EditorFieldProps): ReactElement {
  const { t, locale } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const values = useSplitValues(form);
  const { errors } = useFormState({ control: form.control, name: "allocationTexts" });
  const isCustom = values.participants.some(({ id }) => values.allocationTexts[id]?.trim());
  const split = values.participants.length > 0 ? calculateSplit(values) : null;

  function closeSheet(): void {
    setIsOpen(false);
    void form.trigger("allocationTexts");
  }

  return (
    <>
      <ListRow
        icon="pie-chart"
        label={t("editor.split.label")}
        value={t(isCustom ? "editor.split.custom" : "editor.split.equal")}
        description={
          split && split.authorPartMinor > 0
            ? t("editor.split.ownPart", {
                amount: formatMoney(split.authorPartMinor, values.currency, locale),
              })
            : undefined
        }
        trailing={
          errors.allocationTexts ? <Icon name="alert-circle" size={18} color="danger" /> : undefined
        }
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} onClose={closeSheet} title={t("editor.split.title")}>
        <SplitForm form={form} onDone={closeSheet} />
      </Sheet>
    </>
  );
}

import type { ReactElement } from "react";
import { useWatch } from "react-hook-form";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import { Chip } from "@/components";
import { TEMPLATE_IDS } from "@/features/drafts/lib/draft-values";
import { useTranslation } from "@/i18n";

import { selectTemplate, type EditorFieldProps } from "../lib/editor-form";

export function TemplateChips({ form }: EditorFieldProps): ReactElement {
  const { t } = useTranslation();
  const selectedId = useWatch({ control: form.control, name: "templateId" });

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
    >
      <View role="radiogroup" aria-label={t("templates.label")} style={styles.chips}>
        {TEMPLATE_IDS.map((id) => (
          <Chip
            key={id}
            label={t(`templates.${id}.name`)}
            isSelected={id === selectedId}
            onPress={() => selectTemplate(form, id === selectedId ? null : id)}
          />
        ))}
      </View>
    </ScrollView>
  );
}

// The vertical padding keeps the chips' hit slop inside the scroll view.
const styles = StyleSheet.create((theme) => ({
  scroller: { flexGrow: 0, marginHorizontal: -theme.space.page, marginVertical: -theme.space.xs },
  chips: {
    flexDirection: "row",
    gap: theme.space.sm,
    paddingHorizontal: theme.space.page,
    paddingVertical: theme.space.xs,
  },
}));

import type { ComponentRef, ReactElement, Ref } from "react";
import { useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import constants from "@/api/constants.json";
import { Button, FormTextField, TextField, type TextInputHandle } from "@/components";
import { useTranslation } from "@/i18n";
import { useServices } from "@/services";

import { resumeTemplateText, type EditorFieldProps } from "../lib/editor-form";
import { hasSubject, isBodyGenerated } from "../lib/templates";
import { getLengthError } from "../lib/validation";

// No input has a `maxLength`: it counts UTF-16 units, and would silently cut pasted text.
const { maxBodyLength, maxTitleLength } = constants.limits;

type SubjectFieldProps = EditorFieldProps & { sectionRef: Ref<ComponentRef<typeof View>> };

/** Shows only for a template that writes about a job, an expense or an item. */
export function SubjectField({ form, sectionRef }: SubjectFieldProps): ReactElement | null {
  const { t } = useTranslation();
  const templateId = useWatch({ control: form.control, name: "templateId" });
  if (!hasSubject(templateId)) return null;

  return (
    <View ref={sectionRef} collapsable={false}>
      <FormTextField
        control={form.control}
        name="subject"
        label={t(`templates.${templateId}.subjectLabel`)}
        placeholder={t(`templates.${templateId}.subjectExample`)}
        returnKeyType="done"
      />
    </View>
  );
}

export function TitleField({ form, onNext }: EditorFieldProps & { onNext(): void }): ReactElement {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control: form.control, name: "title" });

  return (
    <TextField
      label={t("editor.title.label")}
      placeholder={t("editor.title.placeholder")}
      value={field.value}
      onChangeText={field.onChange}
      error={getLengthError(field.value, maxTitleLength, t) ?? fieldState.error?.message}
      returnKeyType="next"
      submitBehavior="submit"
      onSubmitEditing={onNext}
    />
  );
}

type BodyFieldProps = EditorFieldProps & { inputRef: Ref<TextInputHandle> };

export function BodyField({ form, inputRef }: BodyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useServices();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: "body" });
  const source = useWatch({
    control,
    compute: (values) => values.templateId && (isBodyGenerated(values) ? "template" : "author"),
  });

  async function restoreTemplateText(): Promise<void> {
    const isConfirmed =
      field.value.trim() === "" ||
      (await dialogs.confirm({
        title: t("editor.body.restoreTitle"),
        message: t("editor.body.restoreMessage"),
        confirmLabel: t("editor.body.restoreConfirm"),
        cancelLabel: t("common.cancel"),
        isDestructive: true,
      }));
    if (isConfirmed) resumeTemplateText(form, "body");
  }

  return (
    <>
      <TextField
        ref={inputRef}
        multiline
        label={t("editor.body.label")}
        placeholder={t("editor.body.placeholder")}
        value={field.value}
        onChangeText={field.onChange}
        error={getLengthError(field.value, maxBodyLength, t) ?? fieldState.error?.message}
        hint={source ? t(`editor.body.writtenBy.${source}`) : undefined}
      />
      {source === "author" && (
        <Button
          variant="text"
          size="small"
          icon="rotate-ccw"
          label={t("editor.body.restore")}
          onPress={restoreTemplateText}
          style={styles.restore}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  restore: { alignSelf: "flex-start" },
});

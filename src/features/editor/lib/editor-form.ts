import type { FieldPath, UseFormReturn } from "react-hook-form";

import { getFieldErrorMessage, type FieldError } from "@/api";
import {
  getHandlesFieldName,
  type DraftValues,
  type TemplateId,
} from "@/features/drafts/lib/draft-values";
import type { Translate, Translation } from "@/i18n/translation";

import { generateTemplateText } from "./templates";

/** Passed as a prop, because a form context would not reach the sheets through their portal. */
export type EditorForm = UseFormReturn<DraftValues>;

export type EditorFieldProps = { form: EditorForm };

export type EditorFieldName = keyof DraftValues;

const TEMPLATE_FIELDS = ["title", "body"] as const;

const FIELD_NAMES_BY_API_FIELD: Record<string, EditorFieldName | undefined> = {
  title: "title",
  body: "body",
  participants: "participants",
  amountMinor: "amountText",
  currency: "amountText",
  payer: "payer",
  allocations: "allocationTexts",
  dueDate: "dueDate",
};

/** Text that the author wrote stays; a blank field starts following the template. */
export function selectTemplate(form: EditorForm, templateId: TemplateId | null): void {
  for (const name of TEMPLATE_FIELDS) {
    if (form.getValues(name).trim() === "") resumeTemplateText(form, name);
  }
  form.setValue("isAuthorInSplit", templateId === "sharedBill");
  form.setValue("templateId", templateId);
}

export function resumeTemplateText(form: EditorForm, name: "title" | "body"): void {
  form.setValue(name, form.getValues(`generated.${name}`));
}

/** Rewrites the title and the terms, each unless the author has edited it. */
export function updateTemplateText(form: EditorForm, translation: Translation): void {
  const values = form.getValues();
  const generated = generateTemplateText(values, translation);
  for (const name of TEMPLATE_FIELDS) {
    const previousText = values.generated[name];
    if (generated[name] === previousText) continue;
    form.setValue(`generated.${name}`, generated[name]);
    if (values[name] === previousText) form.setValue(name, generated[name]);
  }
}

/** Shows the server's errors at their fields, and returns the names of those fields. */
export function showServerErrors(form: EditorForm, errors: FieldError[], t: Translate): string[] {
  return errors.flatMap(({ field, code }) => {
    const name = toFieldPath(field, form.getValues("payer"));
    if (name) form.setError(name, { message: getFieldErrorMessage(t, code) });
    return name?.split(".", 1) ?? [];
  });
}

function toFieldPath(
  apiField: string,
  payer: DraftValues["payer"],
): FieldPath<DraftValues> | undefined {
  if (/^participants\.\d+\.(name|contact)$/.test(apiField)) {
    return apiField as FieldPath<DraftValues>;
  }
  if (apiField.startsWith("handles.")) {
    return apiField.replace("handles", getHandlesFieldName(payer)) as FieldPath<DraftValues>;
  }
  return FIELD_NAMES_BY_API_FIELD[apiField];
}

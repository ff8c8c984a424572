import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm } from "react-hook-form";

import { useCurrentUser } from "@/api";
import { isBlankParticipant, type DraftValues } from "@/features/drafts/lib/draft-values";
import { useTranslation } from "@/i18n";

import type { DraftSession } from "./use-draft-session";
import { updateTemplateText, type EditorFieldName, type EditorForm } from "../lib/editor-form";
import { createEditorSchema } from "../lib/validation";

/** Reacts to edits through a subscription, so that the calling component does not render. */
export function useEditorForm(session: DraftSession, boundParticipantIds: string[]): EditorForm {
  const translation = useTranslation();
  const { email: authorEmail } = useCurrentUser();
  const { values } = session.initialDraft;
  const form = useForm<DraftValues>({
    // A blank participant is left over when the app was closed with the sheet open.
    defaultValues: {
      ...values,
      participants: values.participants.filter((person) => !isBlankParticipant(person)),
    },
    resolver: zodResolver(
      createEditorSchema({ t: translation.t, authorEmail, boundParticipantIds }),
    ),
    reValidateMode: "onSubmit",
    shouldFocusError: false,
  });

  useEffect(() => {
    let savedJson = JSON.stringify(form.getValues());
    let isUpdatingTemplate = false;

    return form.subscribe({
      formState: { values: true },
      callback({ errors = {} }) {
        if (isUpdatingTemplate || JSON.stringify(form.getValues()) === savedJson) return;
        isUpdatingTemplate = true;
        updateTemplateText(form, translation);
        isUpdatingTemplate = false;

        // The form mutates its values in place, so the draft gets a copy.
        savedJson = JSON.stringify(form.getValues());
        session.autosave({ values: JSON.parse(savedJson) });

        // An edit can resolve another field's error, but shows no new one while typing.
        for (const name of Object.keys(errors)) void form.trigger(name as EditorFieldName);
      },
    });
  }, [form, session, translation]);

  return form;
}

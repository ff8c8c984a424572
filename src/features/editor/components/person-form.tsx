import { useRef, type ReactElement, type Ref } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import { Banner, Button, TextField, type TextInputHandle } from "@/components";
import { isBlankParticipant, type ParticipantValues } from "@/features/drafts/lib/draft-values";
import { useTranslation } from "@/i18n";

import { PersonSuggestions } from "./person-suggestions";
import type { EditorFieldProps } from "../lib/editor-form";

type PersonFormProps = EditorFieldProps & {
  participantId: string;
  nameInputRef: Ref<TextInputHandle>;
  /** Set when someone has responded in this participant's slot. */
  boundParticipant: Schemas["Participant"] | undefined;
  people: Schemas["Person"][];
  onDone(): void;
  onAddAnother?(): void;
};

export function PersonForm({
  form,
  participantId,
  nameInputRef,
  boundParticipant,
  people,
  onDone,
  onAddAnother,
}: PersonFormProps): ReactElement | null {
  const { t } = useTranslation();
  const { control } = form;
  const contactInput = useRef<TextInputHandle>(null);
  const participants = useWatch({ control, name: "participants" });
  const index = participants.findIndex(({ id }) => id === participantId);
  const errors = useFormState({ control, name: "participants" }).errors.participants?.[index];
  const participant = participants[index];
  // A blank participant is removed while the sheet is still closing.
  if (!participant) return null;

  function updateParticipant(changes: Partial<ParticipantValues>): void {
    const current = form.getValues("participants");
    form.setValue(
      "participants",
      current.map((other) => (other.id === participantId ? { ...other, ...changes } : other)),
    );
  }

  async function continueIfValid(onValid: () => void): Promise<void> {
    const current = form.getValues(`participants.${index}`);
    if (!isBlankParticipant(current)) await form.trigger("participants");
    if (!form.getFieldState(`participants.${index}`).invalid) onValid();
  }

  return (
    <>
      <TextField
        ref={nameInputRef}
        label={t("editor.people.name")}
        placeholder={t("editor.people.namePlaceholder")}
        value={participant.name}
        onChangeText={(name) => updateParticipant({ name })}
        error={errors?.name?.message}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType={boundParticipant ? "done" : "next"}
        submitBehavior="submit"
        onSubmitEditing={() =>
          boundParticipant ? continueIfValid(onDone) : contactInput.current?.focus()
        }
      />
      <PersonSuggestions
        people={people}
        query={participant.name}
        excluded={participants.filter((other) => other !== participant)}
        onSelect={({ name, contact }) => {
          updateParticipant({ name, contact: participant.contact || (contact ?? "") });
          void continueIfValid(onDone);
        }}
      />
      {boundParticipant ? (
        <Banner
          tone="neutral"
          icon="lock"
          title={boundParticipant.verifiedEmail ?? undefined}
          message={t("editor.people.bound")}
        />
      ) : (
        <TextField
          ref={contactInput}
          label={t("editor.people.contact")}
          placeholder={t("editor.people.contactPlaceholder")}
          hint={t("editor.people.contactHint")}
          value={participant.contact}
          onChangeText={(contact) => updateParticipant({ contact })}
          error={errors?.contact?.message}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="done"
          submitBehavior="submit"
          onSubmitEditing={() => continueIfValid(onDone)}
        />
      )}
      <View style={styles.actions}>
        {onAddAnother && (
          <Button
            variant="secondary"
            label={t("editor.people.addAnother")}
            onPress={() => continueIfValid(onAddAnother)}
            style={styles.action}
          />
        )}
        <Button
          label={t("common.done")}
          onPress={() => continueIfValid(onDone)}
          style={styles.action}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create((theme) => ({
  actions: { flexDirection: "row", gap: theme.space.sm },
  action: { flex: 1 },
}));

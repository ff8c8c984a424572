import { useRef, useState, type ReactElement } from "react";
import { useController, useFormState } from "react-hook-form";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import type { Schemas } from "@/api";
import constants from "@/api/constants.json";
import { Chip, FieldMessage, Section, Sheet, type TextInputHandle } from "@/components";
import {
  createParticipant,
  isBlankParticipant,
  type ParticipantValues,
} from "@/features/drafts/lib/draft-values";
import { useTranslation } from "@/i18n";

import { PersonChip } from "./person-chip";
import { PersonForm } from "./person-form";
import { usePeople } from "../hooks/use-people";
import type { EditorFieldProps } from "../lib/editor-form";

const { maxParticipantCount } = constants.limits;

type PeopleFieldProps = EditorFieldProps & { boundParticipants: Schemas["Participant"][] };

/** The sheet edits a participant in place, so that closing it in any way keeps what was typed. */
export function PeopleField({ form, boundParticipants }: PeopleFieldProps): ReactElement {
  const { t } = useTranslation();
  const { control } = form;
  const people = usePeople();
  const { field } = useController({ control, name: "participants" });
  const { participants: errors } = useFormState({ control, name: "participants" }).errors;
  const [editing, setEditing] = useState<{ id: string; isNew: boolean } | null>(null);
  const nameInput = useRef<TextInputHandle>(null);
  const participants = field.value;
  const isFull = participants.length >= maxParticipantCount;

  const getLabel = ({ name, contact }: ParticipantValues): string => name.trim() || contact.trim();
  const getError = (index: number): string | undefined =>
    (errors?.[index]?.name ?? errors?.[index]?.contact)?.message;
  const listFilled = (): ParticipantValues[] =>
    form.getValues("participants").filter((participant) => !isBlankParticipant(participant));

  function addParticipant(): void {
    const participant = createParticipant();
    field.onChange([...listFilled(), participant]);
    setEditing({ id: participant.id, isNew: true });
    // The input exists already when this follows "Add another".
    nameInput.current?.focus();
  }

  function closeSheet(): void {
    setEditing(null);
    field.onChange(listFilled());
    if (listFilled().length > 0) void form.trigger("participants");
  }

  const removedNames = boundParticipants
    .filter((bound) => !participants.some(({ id }) => id === bound.id))
    .map(({ name }) => name);
  const removalHint =
    removedNames.length > 0 &&
    t("editor.revision.replacesLink", { names: removedNames.join(", ") });
  const limitHint = isFull && t("editor.people.limit", { count: maxParticipantCount });
  const [participantError] = participants.flatMap((participant, index) =>
    getError(index) ? `${getLabel(participant)}: ${getError(index)}` : [],
  );

  return (
    <Section label={t("editor.people.label")}>
      <View style={styles.chips}>
        {participants.map(
          (participant, index) =>
            !isBlankParticipant(participant) && (
              <PersonChip
                key={participant.id}
                name={getLabel(participant)}
                hasError={getError(index) !== undefined}
                onEdit={() => setEditing({ id: participant.id, isNew: false })}
                onRemove={() =>
                  field.onChange(participants.filter((other) => other !== participant))
                }
              />
            ),
        )}
        {!isFull && <Chip icon="plus" label={t("editor.people.add")} onPress={addParticipant} />}
      </View>
      <FieldMessage
        error={editing ? undefined : (errors?.message ?? participantError)}
        hint={removalHint || limitHint || undefined}
      />
      <Sheet
        isOpen={editing !== null}
        onClose={closeSheet}
        onOpened={() => editing?.isNew && nameInput.current?.focus()}
        title={t(editing?.isNew ? "editor.people.add" : "editor.people.edit")}
      >
        {editing && (
          <PersonForm
            nameInputRef={nameInput}
            form={form}
            participantId={editing.id}
            boundParticipant={boundParticipants.find(({ id }) => id === editing.id)}
            people={editing.isNew ? people : []}
            onDone={closeSheet}
            onAddAnother={editing.isNew && !isFull ? addParticipant : undefined}
          />
        )}
      </Sheet>
    </Section>
  );
}

const styles = StyleSheet.create((theme) => ({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: theme.space.sm },
}));

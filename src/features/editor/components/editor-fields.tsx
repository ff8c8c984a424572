import { useRef, type ReactElement } from "react";
import { View } from "react-native";

import type { Schemas } from "@/api";
import type { TextInputHandle } from "@/components";

import { AmountSection } from "./amount-section";
import { OptionRows } from "./option-rows";
import { PeopleField } from "./people-field";
import { BodyField, SubjectField, TitleField } from "./text-fields";
import type { DraftSession } from "../hooks/use-draft-session";
import type { ErrorScroll } from "../hooks/use-error-scroll";
import type { EditorFieldProps } from "../lib/editor-form";

type EditorFieldsProps = EditorFieldProps & {
  session: DraftSession;
  boundParticipants: Schemas["Participant"][];
  registerSection: ErrorScroll["registerSection"];
};

export function EditorFields({
  form,
  session,
  boundParticipants,
  registerSection,
}: EditorFieldsProps): ReactElement {
  const bodyInput = useRef<TextInputHandle>(null);

  return (
    <>
      <SubjectField form={form} sectionRef={registerSection("subject")} />
      <View ref={registerSection("title")} collapsable={false}>
        <TitleField form={form} onNext={() => bodyInput.current?.focus()} />
      </View>
      <View ref={registerSection("body")} collapsable={false}>
        <BodyField form={form} inputRef={bodyInput} />
      </View>
      <View ref={registerSection("people")} collapsable={false}>
        <PeopleField form={form} boundParticipants={boundParticipants} />
      </View>
      <View ref={registerSection("amount")} collapsable={false}>
        <AmountSection form={form} />
      </View>
      <View ref={registerSection("options")} collapsable={false}>
        <OptionRows form={form} session={session} />
      </View>
    </>
  );
}

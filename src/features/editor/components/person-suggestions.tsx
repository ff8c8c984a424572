import type { ReactElement } from "react";
import { View } from "react-native";

import type { Schemas } from "@/api";
import { Avatar, Icon, ListRow, SectionLabel } from "@/components";
import type { ParticipantValues } from "@/features/drafts/lib/draft-values";
import { useTranslation } from "@/i18n";
import { foldText } from "@/lib/text";

// More would push the sheet's buttons under the keyboard.
const MAX_SUGGESTION_COUNT = 3;

type PersonSuggestionsProps = {
  people: Schemas["Person"][];
  query: string;
  excluded: ParticipantValues[];
  onSelect(person: Schemas["Person"]): void;
};

export function PersonSuggestions({
  people,
  query,
  excluded,
  onSelect,
}: PersonSuggestionsProps): ReactElement | null {
  const { t } = useTranslation();
  const excludedNames = excluded.map(({ name }) => foldText(name.trim()));
  const suggestions = people
    .filter(({ name }) => !excludedNames.includes(foldText(name)))
    .filter(({ name }) => foldText(name).includes(foldText(query.trim())))
    .slice(0, MAX_SUGGESTION_COUNT);
  if (suggestions.length === 0) return null;

  return (
    <View>
      <SectionLabel role="heading">{t("editor.people.recent")}</SectionLabel>
      {suggestions.map((person) => (
        <ListRow
          key={`${person.name}\n${person.contact}`}
          leading={<Avatar name={person.name} size={34} />}
          label={person.name}
          description={person.contact ?? undefined}
          trailing={<Icon name="plus" size={18} color="primary" />}
          onPress={() => onSelect(person)}
        />
      ))}
    </View>
  );
}

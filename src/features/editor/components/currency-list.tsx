import { BottomSheetFlatList } from "@gorhom/bottom-sheet";
import { useState, type ReactElement } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { Divider, EmptyState, Icon, ListRow, Text, TextField } from "@/components";
import { useTranslation } from "@/i18n";
import { getDefaultCurrencyCode } from "@/lib/money";

import { searchCurrencies } from "../lib/search-currencies";

type CurrencyListProps = { selectedCode: string; onSelect(code: string): void };

export function CurrencyList({ selectedCode, onSelect }: CurrencyListProps): ReactElement {
  const { t, language } = useTranslation();
  const { space } = useUnistyles().theme;
  const { bottom } = useSafeAreaInsets();
  const [query, setQuery] = useState("");
  // Fixed on opening, so that the rows keep their order while the sheet closes.
  const [preferredCodes] = useState(() => [selectedCode, getDefaultCurrencyCode()]);

  return (
    <>
      <View style={styles.search}>
        <TextField
          isLabelHidden
          label={t("editor.currency.search")}
          placeholder={t("editor.currency.search")}
          leading={<Icon name="search" size={18} color="textMuted" />}
          value={query}
          onChangeText={setQuery}
          autoCorrect={false}
          returnKeyType="search"
        />
      </View>
      <BottomSheetFlatList
        data={searchCurrencies(query, language, preferredCodes)}
        keyExtractor={({ code }) => code}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={14}
        contentContainerStyle={{
          paddingHorizontal: space.page,
          paddingBottom: bottom + space.page,
        }}
        ItemSeparatorComponent={Separator}
        renderItem={({ item: { code, names } }) => (
          <ListRow
            leading={
              <Text variant="control" color="textMuted" style={styles.code}>
                {code}
              </Text>
            }
            label={capitalize(names[language])}
            isSelected={code === selectedCode}
            onPress={() => onSelect(code)}
          />
        )}
        ListEmptyComponent={
          <EmptyState
            icon="search"
            tone="neutral"
            title={t("editor.currency.noMatchTitle")}
            message={t("editor.currency.noMatchMessage")}
          />
        }
      />
    </>
  );
}

/** Spanish writes currency names in lower case, except at the start of a line. */
function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

function Separator(): ReactElement {
  return <Divider />;
}

const styles = StyleSheet.create((theme) => ({
  search: { paddingHorizontal: theme.space.page, paddingBottom: theme.space.sm },
  code: { minWidth: 40 },
}));

import { useState, type ReactElement } from "react";
import { ScrollView, View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

import constants from "@/api/constants.json";
import { EmptyState, Icon, IconButton, ScreenHeader, TextField } from "@/components";
import { useTranslation } from "@/i18n";
import { useDebouncedValue } from "@/lib/use-debounced-value";

import { SearchResults } from "../components/search-results";

const DEBOUNCE_DELAY_MS = 200;

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const [text, setText] = useState("");
  const searchQuery = useDebouncedValue(text.trim(), DEBOUNCE_DELAY_MS);

  return (
    <View style={styles.screen}>
      <ScreenHeader title={t("agreements.search.title")} />
      <View style={styles.field}>
        <TextField
          role="searchbox"
          label={t("agreements.search.title")}
          isLabelHidden
          placeholder={t("agreements.search.placeholder")}
          value={text}
          onChangeText={setText}
          maxLength={constants.limits.maxSearchQueryLength}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="search"
          leading={<Icon name="search" size={18} color="textMuted" />}
          trailing={
            text !== "" && (
              <IconButton
                variant="plain"
                icon="x"
                color="textMuted"
                label={t("agreements.search.clear")}
                onPress={() => setText("")}
              />
            )
          }
        />
      </View>
      {searchQuery ? (
        <SearchResults searchQuery={searchQuery} />
      ) : (
        <ScrollView keyboardDismissMode="on-drag" style={styles.prompt}>
          <EmptyState
            icon="search"
            title={t("agreements.search.promptTitle")}
            message={t("agreements.search.promptMessage")}
          />
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.background },
  field: {
    paddingTop: theme.space.xs,
    paddingHorizontal: theme.space.page,
    paddingBottom: theme.space.md,
  },
  prompt: { paddingHorizontal: theme.space.page },
}));

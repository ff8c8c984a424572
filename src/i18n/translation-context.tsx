import { useLocales } from "expo-localization";
import { createContext, use, useMemo, type ReactElement, type ReactNode } from "react";

import { usePreferences } from "@/lib/preferences";

import { createDateFormat, type DateFormat } from "./date-format";
import { createTranslation, type Translation } from "./translation";

const TranslationContext = createContext<Translation>(createTranslation("en", []));

export function TranslationProvider({ children }: { children: ReactNode }): ReactElement {
  const preference = usePreferences((preferences) => preferences.language);
  const deviceLocales = useLocales();
  const translation = useMemo(
    () => createTranslation(preference, deviceLocales),
    [preference, deviceLocales],
  );
  return <TranslationContext value={translation}>{children}</TranslationContext>;
}

export function useTranslation(): Translation {
  return use(TranslationContext);
}

export function useDateFormat(): DateFormat {
  const translation = useTranslation();
  return useMemo(() => createDateFormat(translation), [translation]);
}

import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

export type LanguagePreference = "system" | "en" | "es";
export type AppearancePreference = "system" | "light" | "dark";

type Preferences = { language: LanguagePreference; appearance: AppearancePreference };

const DEFAULT_PREFERENCES: Preferences = { language: "system", appearance: "system" };

/** Preferences belong to the device, so they apply before sign-in and outlive sign-out. */
export const usePreferences = create<Preferences>()(
  persist(() => DEFAULT_PREFERENCES, {
    name: "preferences",
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (stored) => ({ ...DEFAULT_PREFERENCES, ...(stored as Partial<Preferences>) }),
  }),
);

export function setPreferences(changes: Partial<Preferences>): void {
  usePreferences.setState(changes);
}

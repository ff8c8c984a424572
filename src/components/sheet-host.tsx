import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, use, useEffect, useState, type ReactElement, type ReactNode } from "react";
import { View } from "react-native";
import { StyleSheet } from "react-native-unistyles";

type SetOpenSheetCount = (update: (count: number) => number) => void;

const SetOpenSheetCountContext = createContext<SetOpenSheetCount | null>(null);

/** Presents sheets above `children`, which it hides from screen readers while a sheet is open. */
export function SheetHost({ children }: { children: ReactNode }): ReactElement {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  const hasOpenSheet = openSheetCount > 0;

  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Without it, a change of the props below would reparent the native screens.
          collapsable={false}
          accessibilityElementsHidden={hasOpenSheet}
          importantForAccessibility={hasOpenSheet ? "no-hide-descendants" : "auto"}
          style={styles.content}
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

/** Counts the caller as an open sheet of the nearest `SheetHost` while `isOpen` is true. */
export function useSheetRegistration(isOpen: boolean): void {
  const setOpenSheetCount = use(SetOpenSheetCountContext);

  useEffect(() => {
    if (!isOpen || !setOpenSheetCount) return;
    setOpenSheetCount((count) => count + 1);
    return () => setOpenSheetCount((count) => count - 1);
  }, [isOpen, setOpenSheetCount]);
}

const styles = StyleSheet.create({ content: { flex: 1 } });

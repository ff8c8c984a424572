import { useBottomSheetInternal } from "@gorhom/bottom-sheet";
import { useState } from "react";
import type { TextInputProps } from "react-native";

type FocusHandlers = Pick<TextInputProps, "onBlur" | "onFocus">;

/**
 * Tracks an input's focus. Inside a sheet it also reports the focus to the sheet, which rises
 * above the keyboard only for an input that it knows about.
 */
export function useInputFocus({ onBlur, onFocus }: FocusHandlers = {}): [boolean, FocusHandlers] {
  const [isFocused, setIsFocused] = useState(false);
  const keyboardState = useBottomSheetInternal(true)?.animatedKeyboardState;

  const handlers: FocusHandlers = {
    onFocus(event) {
      setIsFocused(true);
      keyboardState?.set({ ...keyboardState.get(), target: event.nativeEvent.target });
      onFocus?.(event);
    },
    onBlur(event) {
      setIsFocused(false);
      if (keyboardState && keyboardState.get().target === event.nativeEvent.target) {
        keyboardState.set({ ...keyboardState.get(), target: undefined });
      }
      onBlur?.(event);
    },
  };
  return [isFocused, handlers];
}

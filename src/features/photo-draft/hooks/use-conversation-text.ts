import AsyncStorage from "@react-native-async-storage/async-storage";
import { useEffect, useState } from "react";

import { useCurrentUser } from "@/api";
import { getAccountStorageKey } from "@/lib/storage-keys";

type ConversationText = {
  /** Null until a photo has yielded text or the user has chosen to type. */
  text: string | null;
  /** False for recognized text alone, which the photo can yield again. */
  hasTypedText: boolean;
  editText(text: string): void;
  appendText(text: string): void;
  removeStoredText(): void;
};

/** Typed text is stored per account, so that it survives an expired session and a restart. */
export function useConversationText(): ConversationText {
  const storageKey = getAccountStorageKey("photo-draft-text", useCurrentUser().id);
  const [text, setText] = useState<string | null>(null);
  const [isEdited, setIsEdited] = useState(false);

  useEffect(() => {
    void AsyncStorage.getItem(storageKey).then((storedText) => {
      if (!storedText) return;
      setText((current) => joinLines(storedText, current));
      setIsEdited(true);
    });
  }, [storageKey]);

  useEffect(() => {
    if (isEdited) void AsyncStorage.setItem(storageKey, text ?? "");
  }, [isEdited, storageKey, text]);

  return {
    text,
    hasTypedText: isEdited && Boolean(text?.trim()),
    editText(nextText) {
      setText(nextText);
      setIsEdited(true);
    },
    appendText: (addition) => setText((current) => joinLines(current, addition)),
    removeStoredText: () => void AsyncStorage.removeItem(storageKey),
  };
}

function joinLines(...lines: (string | null)[]): string {
  return lines.filter(Boolean).join("\n");
}

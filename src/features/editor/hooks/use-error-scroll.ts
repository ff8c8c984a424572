import { useRef, type ComponentRef, type RefCallback, type RefObject } from "react";
import type { View } from "react-native";

import type { ScreenScrollView } from "@/components";

import type { EditorFieldName } from "../lib/editor-form";

type ViewHandle = ComponentRef<typeof View>;

/** The fields of each section, from the top of the screen to its bottom. */
const SECTIONS = {
  subject: ["subject"],
  title: ["title"],
  body: ["body"],
  people: ["participants"],
  amount: ["amountText", "payer"],
  options: ["allocationTexts", "dueDate", "authorHandles", "participantHandles"],
} satisfies Record<string, EditorFieldName[]>;

type SectionName = keyof typeof SECTIONS;

export type ErrorScroll = {
  scrollRef: RefObject<ScreenScrollView | null>;
  /** For the view that starts at the top of the scrolled content and holds the sections. */
  contentRef: RefObject<ViewHandle | null>;
  registerSection(name: SectionName): RefCallback<ViewHandle>;
  scrollToFirstError(fieldNames: string[]): void;
};

export function useErrorScroll(): ErrorScroll {
  const scrollRef = useRef<ScreenScrollView>(null);
  const contentRef = useRef<ViewHandle>(null);
  const sections = useRef<Record<string, ViewHandle | null>>({});

  return {
    scrollRef,
    contentRef,

    registerSection: (name) => (view) => {
      sections.current[name] = view;
    },

    scrollToFirstError(fieldNames) {
      const [sectionName] =
        Object.entries(SECTIONS).find(([, names]) =>
          names.some((name) => fieldNames.includes(name)),
        ) ?? [];
      // The next frame has the error messages, which add to the height that can be scrolled.
      requestAnimationFrame(() => {
        if (!sectionName || !contentRef.current) return;
        sections.current[sectionName]?.measureLayout(contentRef.current, (_x, y) =>
          scrollRef.current?.scrollTo({ y }),
        );
      });
    },
  };
}

import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { RefreshControl, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { useCanPinFooter } from "./layout-hooks";
import { usePullToRefresh } from "./use-pull-to-refresh";

const FOOTER_PADDING = 12;
const CONTENT_BOTTOM_PADDING = 24;
/** Leaves room under the focused input for its error or hint. */
const FOCUSED_INPUT_MARGIN = 48;

export type ScreenScrollView = KeyboardAwareScrollViewRef;

type ScreenProps = {
  children: ReactNode;
  /** Pinned to the bottom, and above the open keyboard. With large text it follows the content. */
  footer?: ReactNode;
  /** Pass false when the route hides the stack header, so that content clears the status bar. */
  hasHeader?: boolean;
  onRefresh?(): Promise<unknown>;
  scrollRef?: Ref<ScreenScrollView>;
};

/** The scrolling body of a stack screen. It keeps the focused input clear of the keyboard. */
export function Screen({
  children,
  footer,
  hasHeader = true,
  onRefresh,
  scrollRef,
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const refreshProps = usePullToRefresh(onRefresh);
  const canPinFooter = useCanPinFooter();
  const hasPinnedFooter = Boolean(footer) && canPinFooter;
  const isContentUnderFooter = contentHeight - CONTENT_BOTTOM_PADDING > viewportHeight;

  return (
    <View style={styles.screen(hasHeader ? 0 : insets.top)}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(hasPinnedFooter ? footerHeight - insets.bottom : 0) + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        contentContainerStyle={{ flexGrow: 1 }}
        onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
      >
        <View
          style={styles.content(footer ? 0 : insets.bottom)}
          onLayout={(event) => setContentHeight(event.nativeEvent.layout.height)}
        >
          {children}
        </View>
        {footer && !canPinFooter ? (
          <View style={styles.footer(insets.bottom)}>{footer}</View>
        ) : null}
      </KeyboardAwareScrollView>
      {hasPinnedFooter ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={[styles.footer(insets.bottom), styles.footerEdge(isContentUnderFooter)]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create((theme) => ({
  screen: (topInset: number) => ({
    flex: 1,
    paddingTop: topInset,
    backgroundColor: theme.colors.background,
  }),
  content: (bottomInset: number) => ({
    flexGrow: 1,
    gap: theme.space.section,
    paddingTop: theme.space.xs,
    paddingHorizontal: theme.space.page,
    paddingBottom: bottomInset + CONTENT_BOTTOM_PADDING,
  }),
  footer: (bottomInset: number) => ({
    gap: theme.space.sm,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: theme.space.page,
    paddingBottom: bottomInset + FOOTER_PADDING,
    backgroundColor: theme.colors.background,
  }),
  footerEdge: (isVisible: boolean) => ({
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: isVisible ? theme.colors.border : "transparent",
  }),
}));

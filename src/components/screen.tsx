import { useState, type ReactElement, type ReactNode, type Ref } from "react";
import { RefreshControl, useWindowDimensions, View } from "react-native";
import {
  KeyboardAwareScrollView,
  KeyboardStickyView,
  type KeyboardAwareScrollViewRef,
} from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet } from "react-native-unistyles";

import { usePullToRefresh } from "./use-pull-to-refresh";

const FOOTER_PADDING = 12;
/** Leaves room under the focused input for its error or hint. */
const FOCUSED_INPUT_MARGIN = 48;
/** Under this window height per unit of font scale, a footer and the keyboard leave no content. */
const MIN_HEIGHT_FOR_PINNED_FOOTER = 480;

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
  const refreshProps = usePullToRefresh(onRefresh);
  const { height, fontScale } = useWindowDimensions();
  const canPinFooter = height / fontScale >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const hasPinnedFooter = Boolean(footer) && canPinFooter;

  return (
    <View style={styles.screen(hasHeader ? 0 : insets.top)}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={(hasPinnedFooter ? footerHeight - insets.bottom : 0) + FOCUSED_INPUT_MARGIN}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
        contentContainerStyle={{ flexGrow: 1 }}
      >
        <View style={styles.content(footer ? 0 : insets.bottom)}>{children}</View>
        {footer && !canPinFooter ? (
          <View style={styles.footer(insets.bottom)}>{footer}</View>
        ) : null}
      </KeyboardAwareScrollView>
      {hasPinnedFooter ? (
        <KeyboardStickyView offset={{ opened: insets.bottom }}>
          <View
            style={styles.footer(insets.bottom)}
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
    paddingBottom: bottomInset + theme.space.xl,
  }),
  footer: (bottomInset: number) => ({
    gap: theme.space.sm,
    paddingTop: FOOTER_PADDING,
    paddingHorizontal: theme.space.page,
    paddingBottom: bottomInset + FOOTER_PADDING,
    backgroundColor: theme.colors.background,
  }),
}));

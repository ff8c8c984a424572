import { BottomSheetBackdrop, BottomSheetModal, BottomSheetScrollView } from "@gorhom/bottom-sheet";
import {
  useEffect,
  useRef,
  useState,
  type ComponentProps,
  type ComponentRef,
  type ReactElement,
  type ReactNode,
} from "react";
import { AccessibilityInfo, Keyboard, View, type Text as NativeText } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { StyleSheet, useUnistyles } from "react-native-unistyles";

import { useTranslation } from "@/i18n";
import { useAndroidBack } from "@/lib/use-android-back";
import { useScreenBlur } from "@/lib/use-screen-blur";
import { useServices } from "@/services";

import { IconButton } from "./icon-button";
import { SetSheetHasChangesContext } from "./sheet-discard-guard";
import { useSheetRegistration } from "./sheet-host";
import { Text } from "./text";

const TALL_SNAP_POINTS = ["90%"];
const OPEN_INDEX = 0;

type SheetProps = {
  isOpen: boolean;
  onClose(): void;
  /** Focus an input here: `autoFocus` would fire while the sheet is still off screen. */
  onOpened?(): void;
  title: string;
  /**
   * "content" fits the sheet to its children, pads them and scrolls them when needed.
   * "list" is a tall sheet whose children bring their own `BottomSheetFlatList` and padding.
   */
  layout?: "content" | "list";
  /** Rendered through a portal: contexts provided by the screen do not reach them. */
  children: ReactNode;
};

export function Sheet({ isOpen, ...props }: SheetProps): ReactElement | null {
  return isOpen ? <OpenSheet {...props} /> : null;
}

// Mounting presents the sheet, and the library animates it out on unmount.
function OpenSheet({
  onClose,
  onOpened,
  title,
  layout = "content",
  children,
}: Omit<SheetProps, "isOpen">): ReactElement {
  const { t } = useTranslation();
  const { theme } = useUnistyles();
  const { dialogs } = useServices();
  const insets = useSafeAreaInsets();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<ComponentRef<typeof NativeText>>(null);
  const hasOpened = useRef(false);
  const [isOnScreen, setIsOnScreen] = useState(false);
  const [hasChanges, setHasChanges] = useState(false);
  useSheetRegistration(isOnScreen);
  useAndroidBack(requestClose);
  // Sheets are drawn above the navigator, and so also above a screen that a link opens.
  useScreenBlur(requestClose);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  async function requestClose(): Promise<void> {
    if (!hasChanges || (await confirmDiscard())) onClose();
  }

  function confirmDiscard(): Promise<boolean> {
    Keyboard.dismiss();
    return dialogs.confirm({
      title: t("common.discardTitle"),
      cancelLabel: t("common.keepEditing"),
      confirmLabel: t("common.discard"),
      isDestructive: true,
    });
  }

  function handleChange(index: number): void {
    setIsOnScreen(index >= 0);
    if (index < 0 || hasOpened.current) return;
    hasOpened.current = true;
    // A screen reader would keep its focus on the control behind the sheet.
    if (titleRef.current) AccessibilityInfo.sendAccessibilityEvent?.(titleRef.current, "focus");
    // With reduced motion, the sheet reaches its position only in the next frame.
    requestAnimationFrame(() => onOpened?.());
  }

  const header = (
    <View style={styles.header}>
      <Text ref={titleRef} role="heading" variant="subheading" style={styles.title}>
        {title}
      </Text>
      <IconButton icon="x" label={t("common.close")} onPress={requestClose} />
    </View>
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      // After an unmount the owner may have opened another sheet, which `onClose` would close.
      onDismiss={() => modalRef.current && onClose()}
      onChange={handleChange}
      stackBehavior="push"
      enableDynamicSizing={layout === "content"}
      snapPoints={layout === "list" ? TALL_SNAP_POINTS : undefined}
      topInset={insets.top + theme.space.sm}
      keyboardBehavior={layout === "list" ? "extend" : "interactive"}
      keyboardBlurBehavior="restore"
      enablePanDownToClose={!hasChanges}
      backdropComponent={
        hasChanges
          ? (props) => <Backdrop {...props} pressBehavior={OPEN_INDEX} onPress={requestClose} />
          : Backdrop
      }
      backgroundStyle={{
        backgroundColor: theme.colors.background,
        borderRadius: theme.radius.sheet,
        borderWidth: theme.isDark ? 1 : 0,
        borderColor: theme.colors.border,
      }}
      handleIndicatorStyle={{ width: 36, backgroundColor: theme.colors.track }}
      // The default merges the whole sheet into a single element for VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={title}
    >
      {layout === "list" ? (
        <View
          aria-modal
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={requestClose}
          style={styles.list}
        >
          {header}
          {children}
        </View>
      ) : (
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View aria-modal role="dialog" aria-label={title} onAccessibilityEscape={requestClose}>
            {header}
            <SetSheetHasChangesContext value={setHasChanges}>
              <SheetContent>{children}</SheetContent>
            </SetSheetHasChangesContext>
          </View>
        </BottomSheetScrollView>
      )}
    </BottomSheetModal>
  );
}

// It reads the insets inside the portal. Those of a tab screen include the tab bar.
function SheetContent({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.content(useSafeAreaInsets().bottom)}>{children}</View>;
}

function Backdrop(props: ComponentProps<typeof BottomSheetBackdrop>): ReactElement {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={OPEN_INDEX}
      disappearsOnIndex={-1}
      accessible={false}
    />
  );
}

const styles = StyleSheet.create((theme) => ({
  header: {
    flexDirection: "row",
    alignItems: "center",
    gap: theme.space.md,
    paddingHorizontal: theme.space.page,
    paddingBottom: theme.space.md,
  },
  title: { flex: 1 },
  list: { flex: 1 },
  content: (bottomInset: number) => ({
    gap: theme.space.lg,
    paddingHorizontal: theme.space.page,
    paddingBottom: bottomInset + theme.space.page,
  }),
}));

import { render, screen, within } from "@testing-library/react-native";
import { Dimensions, Text } from "react-native";
import { SafeAreaInsetsContext } from "react-native-safe-area-context";

import { Screen } from "./screen";

const INSETS = { top: 0, right: 0, bottom: 0, left: 0 };

test.each([
  { fontScale: 1, expectedCount: 0 },
  { fontScale: 2, expectedCount: 1 },
])(
  "at font scale $fontScale on a small phone, the scroll view holds $expectedCount footer",
  async ({ fontScale, expectedCount }) => {
    Dimensions.set({ window: { width: 320, height: 568, scale: 2, fontScale } });

    await render(
      <SafeAreaInsetsContext value={INSETS}>
        <Screen footer={<Text>Footer</Text>}>{null}</Screen>
      </SafeAreaInsetsContext>,
    );

    const [scrollView] = screen.container.queryAll(({ type }) => type === "RCTScrollView");
    expect(screen.getByText("Footer")).toBeOnTheScreen();
    expect(within(scrollView!).queryAllByText("Footer")).toHaveLength(expectedCount);
  },
);

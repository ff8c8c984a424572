import type { Page } from "@playwright/test";

type Props = Record<string, unknown>;
type Fiber = { memoizedProps: Props | null; return: Fiber | null; stateNode: unknown };

declare global {
  /** Merges the props of the components that render `element`, up to its parent element. */
  function getReactProps(element: Element): Props;
}

/**
 * Defines `getReactProps` in the page. react-native-web keeps props that only a phone uses, such as
 * `hitSlop` and `maxFontSizeMultiplier`, out of the DOM.
 */
export async function exposeReactProps(page: Page): Promise<void> {
  await page.addInitScript(() => {
    globalThis.getReactProps = (element) => {
      const entry = Object.entries(element).find(([key]) => key.startsWith("__reactFiber$"));
      const props: Props = {};
      let fiber = (entry?.[1] as Fiber | undefined)?.return;
      for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return) {
        for (const [name, value] of Object.entries(fiber.memoizedProps ?? {}))
          props[name] ??= value;
      }
      return props;
    };
  });
}

import type { Page } from "@playwright/test";

/** react-native-web reports this constant from `useWindowDimensions`. */
const FONT_SCALE_SOURCE = "fontScale: 1,";

/**
 * Scales the preview's text as a phone's text size setting does. It needs `exposeReactProps`, and
 * the `isMobile` option, without which Chromium ignores `text-size-adjust`.
 */
export async function emulateFontScale(page: Page, fontScale: number): Promise<void> {
  await page.context().route("**/_expo/static/js/**", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replaceAll(FONT_SCALE_SOURCE, `fontScale: ${fontScale},`);
    await route.fulfill({ response, body });
  });

  await page.addInitScript((fontScale) => {
    function scaleText(element: HTMLElement): void {
      const { allowFontScaling, maxFontSizeMultiplier } = getReactProps(element);
      const maxScale = allowFontScaling === false ? 1 : Number(maxFontSizeMultiplier) || Infinity;
      element.style.setProperty("text-size-adjust", `${Math.min(fontScale, maxScale) * 100}%`);
    }

    new MutationObserver(() => {
      document.querySelectorAll<HTMLElement>("#root :is([dir], span, input)").forEach(scaleText);
    }).observe(document, { childList: true, subtree: true });
  }, fontScale);
}

import type { Page } from "@playwright/test";

const MIN_TARGET_SIZE = 44;

/** Describes each rendered control that lacks a role, a name or a large enough touch target. */
export function listControlProblems(page: Page): Promise<string[]> {
  return page.evaluate((minSize) => {
    function measureTarget(element: HTMLElement): number[] {
      const hitSlop = getReactProps(element).hitSlop as number | Record<string, number> | undefined;
      const getSlop = (side: string) =>
        typeof hitSlop === "number" ? hitSlop : (hitSlop?.[side] ?? 0);
      return [
        element.offsetWidth + getSlop("left") + getSlop("right"),
        element.offsetHeight + getSlop("top") + getSlop("bottom"),
      ];
    }

    function listProblems(element: HTMLElement): string[] {
      // Icons are glyphs of Unicode's private use area.
      const name = (element.ariaLabel ?? element.innerText).replace(/\p{Co}/gu, "").trim();
      const size = measureTarget(element);
      // The platform sizes a switch.
      const isTooSmall = element.role !== "switch" && Math.min(...size) < minSize;
      const problems = [
        !element.role && !element.matches("input, textarea") && "has no role",
        !name && "has no name",
        isTooSmall && `measures ${size.join(" by ")}`,
      ];
      const description = name || element.outerHTML.slice(0, 200);
      return problems.filter(Boolean).map((problem) => `"${description}" ${problem}`);
    }

    function isControl(element: HTMLElement): boolean {
      if (!element.checkVisibility() || element.closest("[aria-hidden=true]")) return false;
      const isPressable = element.hasAttribute("tabindex") && "onPress" in getReactProps(element);
      return isPressable || element.matches("input, textarea");
    }

    return [...document.querySelectorAll<HTMLElement>("#root :not(svg, svg *)")]
      .filter(isControl)
      .flatMap(listProblems);
  }, MIN_TARGET_SIZE);
}

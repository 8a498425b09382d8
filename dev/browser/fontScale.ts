/** Emulates the system text size, which react-native-web ignores. It works in Chromium's mobile emulation only. */
import { Dimensions, type TextProps } from 'react-native';

type Fiber = { return: Fiber | null; memoizedProps: TextProps | null };

/** React Navigation draws this title in a browser. A phone's native header keeps its title at a fixed size. */
const HEADER_TITLE_SELECTOR = 'h1[aria-level]';

/** react-native-web drops the scaling props before they reach the DOM, so they are read from React's fiber tree. */
function findScaleLimit(element: Element): number {
  if (element.matches(HEADER_TITLE_SELECTOR)) {
    return 1;
  }
  const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber$'));
  for (let fiber: Fiber | null = fiberEntry?.[1] ?? null; fiber !== null; fiber = fiber.return) {
    if (fiber.memoizedProps?.allowFontScaling === false) {
      return 1;
    }
    if (fiber.memoizedProps?.maxFontSizeMultiplier) {
      return fiber.memoizedProps.maxFontSizeMultiplier;
    }
  }
  return Infinity;
}

export function emulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get;
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  function scaleTextElements(): void {
    document.querySelectorAll<HTMLElement>('[dir="auto"], input, textarea').forEach((element) => {
      element.style.setProperty('text-size-adjust', `${Math.min(fontScale, findScaleLimit(element)) * 100}%`);
    });
  }
  new MutationObserver(scaleTextElements).observe(document.body, { childList: true, subtree: true });
}

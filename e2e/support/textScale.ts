import type { Page } from '@playwright/test';

interface ReactHook {
  next?: ReactHook | null;
  memoizedState?: { fontScale?: number } | null;
  queue?: { dispatch: (state: object) => void } | null;
}

interface ReactFiber {
  return: ReactFiber | null;
  memoizedState: ReactHook | null;
  memoizedProps: { allowFontScaling?: boolean; maxFontSizeMultiplier?: number } | null;
}

/**
 * Makes each mounted `useWindowDimensions` return `fontScale`, which is always 1 in a browser, so
 * that components choose their layouts for large text. The next resize resets it.
 */
export async function reportFontScale(page: Page, fontScale: number): Promise<void> {
  await page.evaluate((reportedScale) => {
    const fibers = new Set<ReactFiber>();
    for (const element of document.querySelectorAll('div')) {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber = fiberEntry?.[1]; fiber; fiber = fiber.return) fibers.add(fiber);
    }
    for (const fiber of fibers) {
      for (let hook: ReactHook['next'] = fiber.memoizedState; hook; hook = hook.next) {
        if (hook.queue && hook.memoizedState?.fontScale) {
          hook.queue.dispatch({ ...hook.memoizedState, fontScale: reportedScale });
        }
      }
    }
  }, fontScale);
}

/**
 * Scales the text on the page as the phone's text size setting does, and returns a function that
 * restores it. react-native-web drops the props that cap the scale, so they are read from React.
 */
export async function scaleText(page: Page, scale: number): Promise<() => Promise<void>> {
  const originalStyles = await page.evaluateHandle((requestedScale) => {
    function getMaximumScale(element: HTMLElement): number {
      const fiberEntry = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'));
      for (let fiber: ReactFiber | null = fiberEntry?.[1]; fiber; fiber = fiber.return) {
        const props = fiber.memoizedProps;
        if (props?.allowFontScaling === false) return 1;
        if (props?.maxFontSizeMultiplier) return props.maxFontSizeMultiplier;
      }
      return Infinity;
    }

    const texts = [
      ...document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    ].map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize, lineHeight, cssText: element.style.cssText };
    });
    for (const { element, fontSize, lineHeight } of texts) {
      const elementScale = Math.min(requestedScale, getMaximumScale(element));
      element.style.fontSize = `calc(${fontSize} * ${elementScale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${elementScale})`;
    }
    return texts;
  }, scale);

  return () =>
    originalStyles.evaluate((texts) => {
      for (const { element, cssText } of texts) element.style.cssText = cssText;
    });
}

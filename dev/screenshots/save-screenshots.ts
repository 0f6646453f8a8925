import type { Page } from 'playwright-core';

export interface CaptureOptions {
  /** Also saves the content below the viewport, with the suffixes -2, -3 and so on. */
  scrolls?: boolean;
  /** Also saves the dark color scheme, with the suffix -dark. */
  hasDarkVariant?: boolean;
  /** A toast is hidden by default, because it outlasts the screen that it belongs to. */
  showsToast?: boolean;
}

const EXPO_ERROR_VIEWS = '#error-overlay, #error-toast';
const TOP_PAGE_COUNT = -100;
// Consecutive screenshots overlap, so that no line is cut in both.
const NEXT_PAGE_COUNT = 0.9;

async function waitUntilRendered(page: Page): Promise<void> {
  await page.waitForFunction(
    () =>
      document.fonts.status === 'loaded' &&
      Array.from(document.images).every((image) => image.complete || !image.checkVisibility()) &&
      Array.from(document.querySelectorAll('[aria-busy=true]')).every(
        (element) => !element.checkVisibility(),
      ),
  );
}

/** Scrolls the view at the viewport's center by `pageCount` heights. Resolves to whether it moved. */
function scrollContent(page: Page, pageCount: number): Promise<boolean> {
  return page.evaluate((factor) => {
    let element = document.elementFromPoint(window.innerWidth / 2, window.innerHeight / 2);
    while (element && getComputedStyle(element).overflowY !== 'auto')
      element = element.parentElement;
    if (!element) return false;
    const { scrollTop } = element;
    element.scrollTop += factor * element.clientHeight;
    return element.scrollTop !== scrollTop;
  }, pageCount);
}

async function setColorScheme(page: Page, colorScheme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme });
  // The media query's listeners run in the next frame, and React renders before the one after it.
  await page.evaluate(
    () => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))),
  );
}

/** `filePath` has no extension. */
export async function saveScreenshots(
  page: Page,
  filePath: string,
  { scrolls, hasDarkVariant, showsToast }: CaptureOptions = {},
): Promise<void> {
  async function saveViewport(suffix: string): Promise<void> {
    await waitUntilRendered(page);
    const hiddenElements = showsToast ? EXPO_ERROR_VIEWS : `${EXPO_ERROR_VIEWS}, [role=status]`;
    const style = `${hiddenElements} { display: none }`;
    await page.screenshot({ path: `${filePath}${suffix}.png`, animations: 'disabled', style });
  }

  if (scrolls) await scrollContent(page, TOP_PAGE_COUNT);
  await saveViewport('');
  if (hasDarkVariant) {
    await setColorScheme(page, 'dark');
    await saveViewport('-dark');
    await setColorScheme(page, 'light');
  }
  for (
    let pageNumber = 2;
    scrolls && (await scrollContent(page, NEXT_PAGE_COUNT));
    pageNumber += 1
  ) {
    await saveViewport(`-${pageNumber}`);
  }
  if (scrolls) await scrollContent(page, TOP_PAGE_COUNT);
}

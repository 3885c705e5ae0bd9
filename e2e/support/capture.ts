import type { Locator, Page } from '@playwright/test';
import { resolve } from 'node:path';

import { test as appTest } from './appDriver';

const OUTPUT_DIRECTORY = resolve(__dirname, '../../screenshots');
const ANIMATION_MS = 600;

/**
 * Runs in the page. A browser has no system text size, so this scales each text as a phone would,
 * up to the limit in the props of its React element.
 */
function scaleText(scale: number) {
  const elements = [...document.querySelectorAll<HTMLElement>('[dir="auto"], [dir="auto"] span')];
  const sizes = elements
    .filter((element) => !element.dataset.scaled)
    .map((element) => {
      const { fontSize, lineHeight } = getComputedStyle(element);
      return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
    });
  for (const { element, fontSize, lineHeight } of sizes) {
    let fiber = Object.entries(element).find(([key]) => key.startsWith('__reactFiber'))?.[1];
    while (fiber && !Array.isArray(fiber.memoizedProps?.style)) fiber = fiber.return;
    const { allowFontScaling = true, maxFontSizeMultiplier = scale } = fiber?.memoizedProps ?? {};
    const factor = allowFontScaling ? Math.min(scale, maxFontSizeMultiplier) : 1;
    element.style.fontSize = `${fontSize * factor}px`;
    element.style.lineHeight = `${lineHeight * factor}px`;
    element.dataset.scaled = 'true';
  }
}

/** react-native-web hardcodes a `fontScale` of 1, which layouts read. */
async function overrideFontScale(page: Page, scale: number) {
  await page.route('**/index-*.js', async (route) => {
    const response = await route.fetch();
    await route.fulfill({
      response,
      body: (await response.text()).replaceAll('fontScale:1,', `fontScale:${scale},`),
    });
  });
}

export async function scrollToTop(locator: Locator) {
  await locator.page().waitForTimeout(ANIMATION_MS);
  await locator.evaluate((element) => {
    element.style.scrollMarginTop = '6px';
    element.scrollIntoView();
  });
}

/** Adds `capture`, which saves the screen as `screenshots/<variant>/<name>.png`. */
export const test = appTest.extend<{ capture: (name: string) => Promise<void> }>({
  async capture({ page, viewport }, provide, { project }) {
    const session = await page.context().newCDPSession(page);
    const insets = viewport!.height < 600 ? { top: 20 } : { top: 47, bottom: 34 };
    await session.send('Emulation.setSafeAreaInsetsOverride', { insets });
    const { textScale } = project.metadata;
    if (textScale) await overrideFontScale(page, textScale);

    await provide(async (name) => {
      await page.waitForTimeout(ANIMATION_MS);
      if (textScale) await page.evaluate(scaleText, textScale);
      await page.screenshot({
        path: resolve(OUTPUT_DIRECTORY, project.name.replace('screenshots-', ''), `${name}.png`),
        style: '[data-testid="dev-marker"] { display: none } * { outline: none !important }',
      });
    });
  },
});

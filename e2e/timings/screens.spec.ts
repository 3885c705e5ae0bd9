// A benchmark: it prints medians and has no thresholds.
import type { Locator, Page } from '@playwright/test';

import { test, type AppDriver } from '../support/appDriver';

const CPU_SLOWDOWN = 4;
const RUN_COUNT = 7;
const IDLE_MS = 1500;

/** Returns the time from a click on `target` until the frame that shows `expectedText` is drawn. */
async function measureTap(target: Locator, expectedText: string) {
  // Finding an element by role allocates heavily in the page, so the idle time comes after it.
  const handle = await target.elementHandle();
  await target.page().waitForTimeout(IDLE_MS);
  return handle!.evaluate(
    (element: HTMLElement, text) =>
      new Promise<number>((resolve) => {
        const startTime = performance.now();
        function checkFrame() {
          if (!document.body.textContent.includes(text))
            return void requestAnimationFrame(checkFrame);
          // A user-blocking task runs right after this frame's layout and paint.
          scheduler.postTask(() => resolve(performance.now() - startTime), {
            priority: 'user-blocking',
          });
        }
        element.click();
        requestAnimationFrame(checkFrame);
      }),
    expectedText,
  );
}

async function reportTiming(
  page: Page,
  name: string,
  measure: (runIndex: number) => Promise<number>,
  reset?: () => Promise<void>,
) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setCPUThrottlingRate', { rate: CPU_SLOWDOWN });
  const durations: number[] = [];
  for (let runIndex = 0; runIndex < RUN_COUNT; runIndex += 1) {
    durations.push(Math.round(await measure(runIndex)));
    await reset?.();
  }
  await session.detach();
  const median = durations.toSorted((left, right) => left - right)[Math.floor(RUN_COUNT / 2)];
  console.log(`${name}: median ${median} ms, first ${durations[0]} ms`);
}

async function reportTripDetailTimings(app: AppDriver, card: Locator, tripLength: string) {
  const goBack = () => app.tap('Back');
  await reportTiming(
    app.page,
    `Open Trip Detail, ${tripLength}`,
    () => measureTap(card, 'Last updated'),
    goBack,
  );
  await reportTiming(
    app.page,
    '  and its first day card',
    () => measureTap(card, 'Best time to leave'),
    goBack,
  );
}

test('a 3-day trip', async ({ app, page }) => {
  await app.launch();
  await app.loadSampleTrips();
  const card = app.getTripCard('Canyon country');
  await reportTripDetailTimings(app, card, '3 days');

  await card.click();
  await reportTiming(
    page,
    'Open Route Map',
    () => measureTap(app.getButton('Map of day 1'), 'Whole day'),
    () => app.tap('Back'),
  );
  await reportTiming(
    page,
    'Open Adjust Start Date',
    () => measureTap(app.getButton('Adjust Start Date'), 'Your current plan'),
    () => app.tap('Close'),
  );

  await app.tap('Adjust Start Date');
  await reportTiming(page, 'Select another start date', (runIndex) =>
    measureTap(
      app.getRadio(new RegExp(`January ${15 + runIndex}`)),
      `Jan ${15 + runIndex} – ${17 + runIndex}`,
    ),
  );
});

test('a 60-day trip with 10 stops a day', async ({ app, page }) => {
  await app.launch();
  await app.runDevAction('Load a 60-day trip');
  const card = app.getByTestId('upcoming-trip').filter({ hasText: 'of 60 days' });
  await reportTripDetailTimings(app, card, '60 days');

  await card.click();
  await reportTiming(
    page,
    'Open Trip Editor, 60 days',
    () => measureTap(app.getButton('Edit'), 'Edit Trip'),
    () => app.tap('Close'),
  );
});

import { expect } from '@playwright/test';

import { test } from '../support/appDriver';
import { createSnowUntil } from '../support/weatherModels';

test.beforeEach(async ({ app }) => {
  await app.launch({ weather: createSnowUntil('2027-01-16T00:00-07:00') });
  await app.createTrip({ name: 'Ski day', days: [['Denver', 'Vail']] });
  await expect(app.getButton(/^Snow 100%/)).toBeVisible();
  await app.tap('Adjust Start Date');
});

test('setting another date saves it and recalculates the chart', async ({ app }) => {
  await app.getRadio(/^Saturday, January 16/).click();
  await app.tap('Set as start date');

  await expect(app.getButton(/^Clear 100%/)).toBeVisible();
  await app.page.reload();
  await expect(app.getTripCard('Ski day')).toContainText('Sat, Jan 16');
});

test('the legend stays on screen while selecting and scrolling', async ({ app }) => {
  await expect(app.getLegend()).toBeInViewport({ ratio: 1 });

  await app.getRadio(/^Monday, January 25/).click();
  await app.getRadio(/^11:00 AM/).click();

  await expect(app.getLegend()).toBeInViewport({ ratio: 1 });
});

test('the trip and all its dates and hours take one weather request', async ({ app }) => {
  await app.getRadio(/^Thursday, January 28/).click();
  await app.getRadio(/^10:00 AM · Clear 100%/).click();

  expect(app.weatherRequests).toHaveLength(1);
});

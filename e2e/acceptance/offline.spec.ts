import { expect } from '@playwright/test';

import { test } from '../support/appDriver';
import { createSnowUntil } from '../support/weatherModels';

test.beforeEach(async ({ app }) => {
  await app.launch({
    now: '2027-01-13T12:10:00-07:00',
    weather: createSnowUntil('2027-01-13T11:00-07:00'),
  });
  await app.createTrip({ name: 'Ski day', startDate: '2027-01-13', days: [['Denver', 'Vail']] });
  await app.waitForForecast();
  await app.setFault('network', 'Offline');
  await app.page.reload();
  await app.openTrip('Ski day');
});

test('a trip shows its cached forecast and the banner, with refresh disabled', async ({ app }) => {
  await expect(app.getButton(/^Snow 100%/)).toBeVisible();
  await expect(app.page.getByRole('alert')).toContainText('You’re offline.');
  await expect(app.getButton('Refresh')).toBeDisabled();
});

test('"Leaving now" reschedules the day from the cache, and survives a restart', async ({
  app,
}) => {
  await app.tap('Leaving now from Denver');
  await app.getButton('Undo leaving Denver').waitFor();
  await app.page.reload();
  await app.openTrip('Ski day');

  await expect(app.getByTestId('day-1')).toContainText(/12:1\d\sPMDenver/);
  await expect(app.getButton(/^Clear 100%/)).toBeVisible();
});

test('Undo restores the planned departure', async ({ app }) => {
  await app.tap('Leaving now from Denver', 'Undo leaving Denver');

  await expect(app.getByTestId('day-1')).toContainText('8:00 AMDenver');
});

test('a new trip’s route loads on reconnect', async ({ app }) => {
  await app.tap('Back');
  await app.openTripMenu('Ski day');
  await app.tap(/^Make Return Trip/);
  await app.openTrip('Return: Ski day');
  await expect(app.getByTestId('segment')).toHaveText('Route will load when online');

  await app.setFault('network', 'None');

  await expect(app.getByTestId('segment')).toContainText('Clear · 50°');
});

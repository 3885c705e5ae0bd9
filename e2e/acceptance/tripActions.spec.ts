import { expect } from '@playwright/test';

import { test } from '../support/appDriver';
import { countStoredRows } from '../support/browserDatabase';

test.beforeEach(async ({ app }) => {
  await app.launch();
  await app.createTrip({
    name: 'Out west',
    days: [
      ['Denver', 'Vail'],
      ['Vail', 'Moab'],
    ],
  });
  await app.waitForForecast();
  await app.tap('Back');
});

test('a return trip reverses the days and starts the day after the original ends', async ({
  app,
}) => {
  await app.openTripMenu('Out west');
  await app.tap(/^Make Return Trip/);
  await app.openTrip('Return: Out west');

  await expect(app.getByTestId(/^day-\d$/)).toContainText([
    'Day 1 · Sat, Jan 16Moab → Vail',
    'Day 2 · Sun, Jan 17Vail → Denver',
  ]);
});

test('deleting a trip removes it and its cached segments', async ({ app }) => {
  expect(await countStoredRows(app.page, 'segments')).toBe(2);

  await app.openTripMenu('Out west');
  await app.tap('Delete', 'Delete trip');

  await expect(app.getText('No trips yet')).toBeVisible();
  expect(await countStoredRows(app.page, 'segments')).toBe(0);
});

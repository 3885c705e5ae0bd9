import { expect } from '@playwright/test';

import { readPercentages, test } from '../support/appDriver';

test('a fresh install shows the empty state with a New Trip button', async ({ app }) => {
  await app.launch();

  await expect(app.getText('No trips yet')).toBeVisible();
  await expect(app.getButton('New Trip')).toBeVisible();
});

test.describe('a one-day trip tomorrow with one rest stop', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.createTrip({ name: 'To Moab', days: [['Denver', 'Vail', 'Moab']] });
    await app.waitForForecast();
  });

  test('has two segments on the server’s roads', async ({ app }) => {
    await expect(app.getByTestId('segment')).toContainText([/88\smi.*Vail Pass/, /245\smi/]);
  });

  test('has shares that total 100%', async ({ app }) => {
    const percentages = await readPercentages(app.getByTestId('trip-summary'));

    expect(percentages.length).toBeGreaterThan(1);
    expect(percentages.reduce((total, percentage) => total + percentage)).toBe(100);
  });

  test('is listed under Upcoming after a restart', async ({ app }) => {
    await app.page.reload();

    await expect(app.page.getByRole('heading')).toHaveText(['Trips', 'Upcoming']);
    await expect(app.getTripCard('To Moab')).toContainText('Tomorrow · 8:00 AM');
  });

  test('requests two routes when its rest stop moves', async ({ app }) => {
    app.routeRequests.length = 0;

    await app.tap('Edit', /^Rest stops/, 'Rest stop: Vail');
    await app.pickStop('Change place', 'Frisco');
    await app.tap('Done', 'Save');

    await expect(app.getByTestId('day-1')).toContainText('Frisco');
    await app.waitForForecast();
    expect(app.routeRequests).toHaveLength(2);
  });

  test('reorders its rest stops by dragging', async ({ app }) => {
    await app.tap('Edit', /^Rest stops/);
    await app.pickStop('Add stop', 'Frisco');

    await app.dragStop('Frisco', -90);
    await app.page.mouse.up();

    await expect(app.getButton(/^Rest stop:/)).toContainText(['Frisco', 'Vail']);
  });
});

test('a trip 30 days ahead is under Future and has no forecast yet', async ({ app }) => {
  await app.launch();

  await app.createTrip({ name: 'Later', startDate: '2027-02-12', days: [['Denver', 'Vail']] });

  await expect(app.getByTestId('day-1')).toContainText('Forecast not yet available');
  await app.tap('Back');
  await expect(app.page.getByRole('heading')).toHaveText(['Trips', 'Future']);
});

test('a day without an end shows an inline error and saves nothing', async ({ app }) => {
  await app.launch();
  await app.enterTrip({ name: 'Unfinished', days: [['Denver']] });

  await app.tap('Save');

  await expect(app.page.getByRole('alert')).toHaveText('Choose where it ends');
  await app.page.reload();
  await expect(app.getText('No trips yet')).toBeVisible();
});

test('Save scrolls to the first day that has an error', async ({ app }) => {
  await app.launch();
  await app.enterTrip({
    name: 'Long stay',
    days: [['Denver', 'Vail'], ...Array(10).fill([]), ['Vail']],
  });

  await app.tap('Save');

  await expect(app.page.getByRole('alert')).toBeInViewport();
});

test.describe('a trip that repeats on Monday, on a Wednesday', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.enterTrip({
      name: 'Commute',
      startDate: '2027-01-04',
      days: [['Boulder', 'Denver']],
    });
    await app.page.getByRole('switch', { name: 'Repeat weekly' }).click();
    await app.tap('Save', 'Back');
  });

  test('is upcoming on the next Monday', async ({ app }) => {
    await expect(app.page.getByRole('heading')).toHaveText(['Trips', 'Upcoming']);
    await expect(app.getTripCard('Commute')).toContainText('Mon, Jan 18');
  });

  test('moves to the following Monday and never becomes past', async ({ app }) => {
    await app.advanceClock('+1 week');

    await expect(app.getTripCard('Commute')).toContainText('Mon, Jan 25');
    await expect(app.page.getByRole('heading')).toHaveText(['Trips', 'Upcoming']);
  });
});

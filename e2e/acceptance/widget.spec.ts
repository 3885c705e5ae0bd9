import { expect } from '@playwright/test';

import { test } from '../support/appDriver';

test.describe('with two upcoming trips', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch();
    await app.createTrip({ name: 'Ski day', days: [['Denver', 'Vail']] });
    await app.tap('Back');
    await app.createTrip({ name: 'Arches', startDate: '2027-01-16', days: [['Vail', 'Moab']] });
    await app.runDevAction('Preview widgets');
  });

  test('the widget lists both, soonest first', async ({ app }) => {
    await expect(app.getByTestId('medium-widget').getByRole('link')).toContainText([
      'Ski day',
      'Arches',
    ]);
  });

  test('a tap replaces the open trip, and Back leads to the list', async ({ app }) => {
    await app.getByTestId('medium-widget').getByRole('link', { name: 'Ski day' }).click();

    await expect(app.page.getByRole('heading', { name: 'Ski day' })).toBeVisible();
    await app.tap('Back');
    await expect(app.page.getByRole('heading', { name: 'Trips' })).toBeVisible();
  });
});

test('a tap opens its trip on a cold start', async ({ app }) => {
  await app.launch();
  await app.loadSampleTrips();

  await app.page.goto('/?link=fairmile://trips/office');

  await expect(app.page.getByRole('heading', { name: 'To the office' })).toBeVisible();
});

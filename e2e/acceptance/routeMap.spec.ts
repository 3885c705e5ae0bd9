import { expect } from '@playwright/test';

import { test } from '../support/appDriver';
import { clearWeather, createSnowOnVailPass } from '../support/weatherModels';

const TRIP = { name: 'Westbound', days: [['Denver', 'Vail', 'Grand Junction']] };

test.describe('the map of a two-hour segment', () => {
  test.beforeEach(async ({ app }) => {
    await app.launch({ weather: clearWeather });
    await app.createTrip(TRIP);
    await app.tap(/^Clear · 50° 2\sh/);
  });

  test('has at least five markers, each with a temperature and an icon', async ({ app }) => {
    const markers = app.getByTestId('marker-pill');

    await expect(markers.nth(4)).toBeVisible();
    for (const marker of await markers.all()) {
      await expect(marker).toContainText('50°');
      await expect(marker.getByTestId('icon-clear')).toBeInViewport();
    }
  });

  test('draws every segment and keeps the legend for the whole day', async ({ app }) => {
    const outlines = app.getByTestId(/^line\/.*\/outline$/);
    await expect(outlines).toHaveCount(1);

    await app.getRadio('Whole day').click();

    await expect(outlines).toHaveCount(2);
    await expect(app.getLegend()).toBeInViewport({ ratio: 1 });
  });
});

test('a hazard opens the map at its position', async ({ app }) => {
  await app.launch({ weather: createSnowOnVailPass('2027-01-14T00:00-07:00') });
  await app.createTrip(TRIP);

  await app.tap(/^Snow on Vail Pass/);

  await expect(app.getByTestId('map-details')).toContainText(/Snow · 23°.*Vail Pass · 10,663\sft/);
});

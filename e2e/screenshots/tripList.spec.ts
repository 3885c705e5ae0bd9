import { test } from '../support/capture';

test('the list and its menus', async ({ app, capture }) => {
  await app.launch();
  await app.getText('No trips yet').waitFor();
  await capture('list-empty');
  await app.loadSampleTrips();
  await capture('list');
  await app.page.getByRole('link', { name: /Open-Meteo/ }).scrollIntoViewIfNeeded();
  await capture('list-end');
  await app.openTripMenu('Canyon country');
  await capture('list-menu');
  await app.tap('Delete');
  await capture('list-delete');
  await app.tap('Cancel');
  await app.openTripMenu('To the office');
  await app.tap(/^Make Return Trip/);
  await capture('list-return-commute');
  await app.tap('Add return trip');
  await capture('list-toast');
});

test('the list in progress and offline', async ({ app, capture }) => {
  await app.launch();
  await app.loadSampleTrips();
  await app.advanceClock('+1 day');
  await capture('list-in-progress');
  await app.setFault('network', 'Offline');
  await capture('list-offline');
});

test('the list while forecasts load', async ({ app, capture }) => {
  await app.launch({ faults: { weather: 'timeout' } });
  await app.runDevAction('Load sample trips');
  await capture('list-loading');
  await app.openTrip('Canyon country');
  await capture('detail-loading');
});

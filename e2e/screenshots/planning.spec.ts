import { test } from '../support/capture';

test('the map', async ({ app, capture }) => {
  await app.launch();
  await app.loadSampleTrips();
  await app.openTrip('Canyon country');
  await app.tap('Map of day 1');
  await capture('map-day');
  await app.tap('Next point', 'Next point', 'Next point', 'Next point', 'Next point');
  await capture('map-selected');
  await app.getRadio('Segment').click();
  await capture('map-segment');
  await app.tap('Back', 'Back');
  await app.openTrip('Back to Zion');
  await app.tap('Map of day 1');
  await capture('map-no-forecast');
  await app.tap('Back', 'Back');
  await app.setFault('map', 'No tiles');
  await app.openTrip('Over the passes');
  await app.tap('Map of day 1');
  await capture('map-unavailable');
});

test('other start dates', async ({ app, capture }) => {
  await app.launch();
  await app.loadSampleTrips();
  await app.openTrip('Canyon country');
  await app.tap('Adjust Start Date');
  await capture('adjust-current');
  await app.tap(/^See the best date/);
  await capture('adjust-best');
  await app.tap('Close', 'Back');
  await app.openTrip('To the office');
  await app.tap('Adjust Start Date');
  await capture('adjust-repeating');
  await app.setFault('network', 'Offline');
  await capture('adjust-offline');
  await app.tap('Close', 'Back');
  await app.openTrip('Back to Zion');
  await app.tap('Adjust Start Date');
  await capture('adjust-offline-uncached');
  await app.setFault('weather', 'Timeout');
  await app.setFault('network', 'None');
  await capture('adjust-loading');
});

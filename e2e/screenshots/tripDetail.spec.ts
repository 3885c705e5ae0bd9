import { scrollToTop, test } from '../support/capture';
import { clearWeather, createSnowOnVailPass } from '../support/weatherModels';

test('sample trips', async ({ app, capture }) => {
  await app.launch();
  await app.loadSampleTrips();
  await app.openTrip('Canyon country');
  await capture('detail');
  await app.tap(/of driving$/);
  await capture('detail-slice-selected');
  await scrollToTop(app.getByTestId('day-1'));
  await capture('detail-day');
  await app.getButton('Best time to leave').first().click();
  await capture('hours');
  await app.tap('Close', 'Back');
  await app.openTrip('Over the passes');
  await scrollToTop(app.getByTestId('day-1'));
  await capture('detail-passes');
  await app.tap('Back');
  await app.openTrip('Back to Zion');
  await capture('detail-beyond-horizon');
  await app.tap('Back');
  await app.openTrip('A day at the lake');
  await capture('detail-past');
});

test('bad connections', async ({ app, capture }) => {
  await app.launch();
  await app.loadSampleTrips();
  await app.openTrip('Canyon country');
  await app.setFault('network', 'Offline');
  await capture('detail-offline');
  await app.setFault('network', 'None');
  await app.setFault('weather', '500');
  await app.advanceClock('+7 hours');
  await capture('detail-weather-error');
  await app.setFault('weather', '429');
  await app.tap('Try again');
  await capture('detail-rate-limited');
  await app.setFault('weather', 'Timeout');
  await app.page.goto('/?link=fairmile://trips/canyon');
  await app.getButton('Update').waitFor();
  await capture('detail-stale');
});

test('a missing route and overlapping days', async ({ app, capture }) => {
  await app.launch({ weather: clearWeather });
  await app.createTrip({
    name: 'Too far',
    departTime: '23:00',
    days: [
      ['Denver', 'Springdale'],
      ['Springdale', 'Moab', 'Honolulu'],
    ],
  });
  await app.waitForForecast();
  await capture('detail-no-hazards');
  await app.getByTestId('day-1').scrollIntoViewIfNeeded();
  await scrollToTop(app.getByTestId('day-2'));
  await capture('detail-route-unavailable');
  await app.tap('Map of day 2');
  await capture('map-no-route');
});

test('on the day', async ({ app, capture }) => {
  await app.launch({ weather: createSnowOnVailPass('2027-01-13T15:00-07:00') });
  await app.createTrip({
    name: 'To Moab',
    startDate: '2027-01-13',
    days: [['Denver', 'Vail', 'Moab']],
  });
  await app.waitForForecast();
  await scrollToTop(app.getByTestId('day-1'));
  await capture('detail-in-progress');
  await app.tap('Best time to leave');
  await capture('hours-today');
  await app.tap('Close', 'Leaving now from Vail');
  await scrollToTop(app.getByTestId('day-1'));
  await capture('detail-rescheduled');
});

test('a deleted trip', async ({ app, capture }) => {
  await app.launch();
  await app.page.goto('/?link=fairmile://trips/deleted');
  await app.getText('Trip not found').waitFor();
  await capture('detail-not-found');
});

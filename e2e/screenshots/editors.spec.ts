import { test } from '../support/capture';

test('a new trip', async ({ app, capture }) => {
  await app.launch();
  await app.tap('New Trip');
  await capture('editor-new');
  await app.tap(/^Start date/);
  await capture('editor-date-picker');
  await app.tap('Done', /^Day 1 departure/);
  await capture('editor-time-picker');
  await app.tap('Done', 'Save');
  await capture('editor-errors');
  await app.tap(/^Rest stops/);
  await capture('day-empty');
  await app.pickStop(/^Start:/, 'Denver');
  await app.pickStop(/^End:/, 'Denver');
  await capture('day-same-place');
  await app.tap('Done', 'Close');
  await capture('editor-discard');
});

test('a trip with an unfinished day', async ({ app, capture }) => {
  await app.launch();
  await app.enterTrip({
    name: 'Canyon country',
    days: [['Denver', 'Vail', 'Grand Junction', 'Moab'], [], ['Moab']],
  });
  await app.page.getByRole('switch', { name: 'Repeat weekly' }).click();
  await app.tap('Save');
  await capture('editor-day-error');
  await app.tap(/^Day 1 ·/);
  await capture('day');
  await app.tap(/^Time at Vail/);
  await app.getRadio('30 min').click();
  await capture('day-dwell');
  await app.tap('Done');
  await app.dragStop('Vail', 30);
  await capture('day-dragging');
  await app.page.mouse.up();
  await app.setFault('network', 'Offline');
  await app.tap('Rest stop: Vail', 'Remove stop');
  await capture('day-removed-offline');
  await app.tap('Next day');
  await capture('day-no-driving');
});

test('an existing trip that cannot be saved', async ({ app, capture }) => {
  await app.launch();
  await app.loadSampleTrips();
  await app.openTripMenu('Canyon country');
  await app.tap('Edit');
  await capture('editor-existing');
  await app.setFault('database', 'Disk full');
  await app.tap('Save');
  await capture('editor-save-failed');
});

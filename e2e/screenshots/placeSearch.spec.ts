import { test } from '../support/capture';

test('searching', async ({ app, capture }) => {
  const searchbox = app.page.getByRole('searchbox');
  await app.launch({ faults: { location: 'unavailable' } });
  await app.tap('New Trip', /^Start:/);
  await capture('search-first');
  await app.pickPlace('Denver');
  await app.pickStop(/^End:/, 'Vail Pass');
  await app.tap(/^Rest stops/, 'Add stop', 'Current location');
  await capture('search-locating');
  await app.getText(/Couldn’t find you/).waitFor();
  await capture('search-location-failed');
  await app.tap('Close', 'Add stop');
  await searchbox.fill('gr');
  await capture('search-results');
  await searchbox.fill('xqzzyx');
  await capture('search-no-results');
  await app.setFault('location', 'Refused');
  await app.tap('Clear search', 'Current location');
  await capture('search-location-refused');
});

test('search failures', async ({ app, capture }) => {
  await app.launch({ faults: { backend: 'timeout' } });
  await app.tap('New Trip', /^Start:/);
  await app.page.getByRole('searchbox').fill('grand');
  await capture('search-loading');
  await app.getButton('Try again').waitFor();
  await capture('search-error');
  await app.setFault('network', 'Offline');
  await capture('search-offline');
});

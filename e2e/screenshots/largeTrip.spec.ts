import { test } from '../support/capture';

test('sixty days with an 80-character name', async ({ app, capture }) => {
  await app.launch();
  await app.runDevAction('Load a 60-day trip');
  await app.getByTestId('upcoming-trip').click();
  await app.waitForForecast();
  await capture('large-detail');
  await app.tap('Adjust Start Date');
  await capture('large-adjust');
  await app.tap('Edit trip');
  await capture('large-editor');
  await app.tap(/^Day 1 ·/);
  await capture('large-day');
  await app.page.reload();
  await app.getByTestId('upcoming-trip').waitFor();
  await capture('large-list');
  await app.runDevAction('Preview widgets');
  await capture('large-widgets');
});

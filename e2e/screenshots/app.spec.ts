import { test } from '../support/capture';

test('settings', async ({ app, capture }) => {
  await app.launch();
  await app.tap('Settings');
  await capture('settings');
  await app.tap('Clear cached forecasts');
  await capture('settings-clear');
  await app.tap('Cancel', 'Privacy and data sources');
  await capture('settings-privacy');
  await app.getText('Lucide').scrollIntoViewIfNeeded();
  await capture('settings-sources');
  await app.runDevAction('Throw an error');
  await capture('app-error');
});

for (const fault of ['unopenable', 'newer-version'] as const) {
  test(`a database that is ${fault}`, async ({ app, capture }) => {
    await app.launch({ faults: { database: fault } });
    await app.page.getByRole('heading').waitFor();
    await capture(`app-database-${fault}`);
  });
}

test('widgets', async ({ app, capture }) => {
  async function captureWidgets(name: string) {
    await app.runDevAction('Preview widgets');
    await capture(name);
    await app.tap('Close the widget preview');
  }

  await app.launch({ faults: { network: 'offline' } });
  await captureWidgets('widgets-empty');
  await app.loadSampleTrips();
  await captureWidgets('widgets-no-forecast');
  await app.setFault('network', 'None');
  await app.loadSampleTrips();
  await captureWidgets('widgets');
  await app.setFault('network', 'Offline');
  await app.advanceClock('+7 hours');
  await captureWidgets('widgets-old-forecast');
});

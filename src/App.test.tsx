import { screen } from '@testing-library/react-native';

import { pressButtons, renderApp } from '../test/renderApp';
import { createTestServices } from '../test/testServices';

it('shows the not-found state for a deleted trip’s link', async () => {
  await renderApp({ initialUrl: 'fairmile://trips/deleted' });

  expect(screen.getByText('Trip not found')).toBeVisible();
});

it('opens the list for a link without a trip', async () => {
  await renderApp({ initialUrl: 'fairmile://' });

  expect(screen.getByText('No trips yet')).toBeVisible();
});

it('asks for an update when the database is from a newer version', async () => {
  const services = await createTestServices();
  await (await services.openDatabase()).execAsync('PRAGMA user_version = 99');

  await renderApp({ services });

  expect(screen.getByText('Update Fairmile')).toBeVisible();
});

it('opens the list when a retry opens the database', async () => {
  const services = await createTestServices();
  services.database.failingSql = /CREATE TABLE/;
  await renderApp({ services });
  services.database.failingSql = null;

  await pressButtons('Try again');

  expect(screen.getByText('No trips yet')).toBeVisible();
});

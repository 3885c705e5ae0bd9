import { screen } from '@testing-library/react-native';

import { pressButtons, renderApp, runAndSettle, typeText } from '../../../test/renderApp';

async function openScreen() {
  const app = await renderApp();
  await pressButtons('New Trip', /^Start:/);
  return app;
}

function typeQuery(query: string) {
  return typeText('Search for a place', query);
}

it('lists a picked place under Recent', async () => {
  await openScreen();
  await typeQuery('moa');

  await pressButtons('Moab', /^End:/);

  expect(screen.getByTestId('recent-places')).toHaveTextContent('MoabUtah, United States');
});

it('searches near the previous stop', async () => {
  const { services } = await openScreen();
  await typeQuery('moa');
  await pressButtons('Moab', /^End:/);

  await typeQuery('grand');

  expect(services.placeApi.requests.at(-1)).toEqual({ q: 'grand', lat: 38.5733, lon: -109.5498 });
});

it('says when nothing matches', async () => {
  await openScreen();

  await typeQuery('xyz');

  expect(screen.getByText('No places found')).toBeVisible();
});

it('says that it needs a connection when offline', async () => {
  const { services } = await openScreen();

  await runAndSettle(() => services.network.setConnected(false));

  expect(screen.getByText('Search needs a connection')).toBeVisible();
});

it('retries after a server error', async () => {
  const { services } = await openScreen();
  services.placeApi.fault = 'server-error';
  await typeQuery('moa');
  services.placeApi.fault = null;

  await pressButtons('Try again');

  expect(screen.getByText('Moab')).toBeVisible();
});

it('hides Current location after a refusal', async () => {
  const { services } = await openScreen();
  services.location.isPermissionGranted = false;

  await pressButtons('Current location');

  expect(screen.queryByText('Current location')).toBeNull();
});

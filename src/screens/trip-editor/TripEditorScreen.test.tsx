import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../test/builders';
import { pressButtons, renderApp, renderTripDetail, typeText } from '../../../test/renderApp';
import { listStopNames } from '../../../test/scenarios';

async function openEditor() {
  const app = await renderTripDetail(buildTrip());
  await pressButtons('Edit');
  return app;
}

it('creates a trip from a name, two searches and Save', async () => {
  const { listTrips } = await renderApp();

  await pressButtons('New Trip');
  await typeText('Trip name', 'Ski day');
  await pressButtons(/^Start:/);
  await typeText('Search for a place', 'den');
  await pressButtons('Denver', /^End:/);
  await typeText('Search for a place', 'vai');
  await pressButtons('Vail', 'Save');

  expect(listTrips().map(listStopNames)).toEqual([[['Denver', 'Vail']]]);
});

it('returns to Trip Detail after Save', async () => {
  await openEditor();

  await typeText('Trip name', 'Powder day');
  await pressButtons('Save');

  expect(screen.getByRole('heading', { name: 'Powder day' })).toBeVisible();
});

it('shows an inline error for a blank name', async () => {
  await openEditor();

  await typeText('Trip name', '  ');
  await pressButtons('Save');

  expect(screen.getByRole('alert')).toHaveTextContent('Give your trip a name');
});

it.each(['0', '61', '2.5', ''])('shows an inline error for a day count of "%s"', async (text) => {
  await openEditor();

  await typeText('Number of days', text);

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 1 to 60 days');
});

it('keeps an edited draft when discarding is declined', async () => {
  await openEditor();
  await typeText('Trip name', 'Powder day');

  await pressButtons('Close', 'Keep editing');

  expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Powder day');
});

it('leaves the trip unchanged when the draft is discarded', async () => {
  await openEditor();
  await typeText('Trip name', 'Powder day');

  await pressButtons('Close', 'Discard');

  expect(screen.getByRole('heading', { name: 'Ski weekend' })).toBeVisible();
});

it('stays open with a message when Save fails', async () => {
  const { services } = await openEditor();
  services.database.failingSql = /INSERT/;

  await pressButtons('Save');

  expect(screen.getByText('Couldn’t save this trip.')).toBeVisible();
});

import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../test/builders';
import { pressButtons, pressControl, renderTripDetail } from '../../../test/renderApp';
import { buildSnowUntil } from '../../../test/renderScenarios';
import { buildCommute, buildDays } from '../../../test/scenarios';

async function openScreen(trip = buildTrip(), options = {}) {
  const app = await renderTripDetail(trip, options);
  await pressButtons('Adjust Start Date');
  return app;
}

it('says why the Best date is best', async () => {
  await openScreen(buildTrip(), buildSnowUntil('2027-01-17 00:00'));

  await pressButtons('See the best date: Sun, Jan 17');

  expect(screen.getByText('Avoids the snow')).toBeVisible();
});

it('saves the selected date and hour', async () => {
  const { listTrips } = await openScreen();

  await pressControl('radio', /January 17/);
  await pressControl('radio', /^10:00 AM/);
  await pressButtons('Set as start date');

  expect(listTrips()).toMatchObject([{ startDate: '2027-01-17', days: [{ departTime: '10:00' }] }]);
});

it('changes nothing when it is closed', async () => {
  const { listTrips } = await openScreen();

  await pressControl('radio', /January 17/);
  await pressButtons('Close');

  expect(listTrips()).toMatchObject([{ startDate: '2027-01-15' }]);
});

it('saves the date but not the hour of a repeating trip', async () => {
  const { listTrips } = await openScreen(buildCommute());

  await pressControl('radio', /January 20/);
  await pressControl('radio', /^9:15 AM/);
  await pressButtons('Set as start date');

  expect(listTrips()).toMatchObject([{ startDate: '2027-01-20', days: [{ departTime: '07:15' }] }]);
});

it('fetches the weather of a trip beyond the horizon', async () => {
  await openScreen(buildTrip({ startDate: '2027-03-06' }));

  expect(screen.getByLabelText('Thursday, January 14 · 100% clear')).toBeVisible();
});

it('explains that a trip longer than the horizon has no candidates', async () => {
  await openScreen(buildTrip({ days: buildDays(20) }));

  expect(screen.getByText('No dates to compare')).toBeVisible();
});

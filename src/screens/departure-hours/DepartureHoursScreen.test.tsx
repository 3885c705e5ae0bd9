import { screen } from '@testing-library/react-native';

import { buildTrip, parseDenverTime } from '../../../test/builders';
import { pressButtons, pressControl, renderTripDetail } from '../../../test/renderApp';
import { buildSnowyPass } from '../../../test/renderScenarios';

async function openScreen(trip = buildTrip(), options = {}) {
  const app = await renderTripDetail(trip, options);
  await pressButtons('Best time to leave');
  return app;
}

it('says in one sentence which hour avoids a hazard', async () => {
  await openScreen(buildTrip(), buildSnowyPass('2027-01-15 09:00'));

  expect(screen.getByText('Leave by 7 AM to miss the snow on Vail Pass')).toBeVisible();
});

it('saves a later day’s hour as its departTime', async () => {
  const { listTrips } = await openScreen();

  await pressControl('radio', /^10:00 AM/);
  await pressButtons('Leave at 10:00 AM');

  expect(listTrips()).toMatchObject([{ days: [{ departTime: '10:00' }], departureOverrides: [] }]);
});

it('saves the current day’s hour for that date alone', async () => {
  const { listTrips } = await openScreen(buildTrip({ startDate: '2027-01-13' }));

  await pressControl('radio', /^10:00 AM/);
  await pressButtons('Leave at 10:00 AM');

  expect(listTrips()).toMatchObject([
    {
      days: [{ departTime: '08:00' }],
      departureOverrides: [{ departsAt: parseDenverTime('2027-01-13 10:00') }],
    },
  ]);
});

it('does not offer to save a later hour of a repeating trip', async () => {
  await openScreen(buildTrip({ repeatDays: [5] }));

  await pressControl('radio', /^10:00 AM/);

  expect(screen.queryByRole('button', { name: 'Leave at 10:00 AM' })).toBeNull();
});

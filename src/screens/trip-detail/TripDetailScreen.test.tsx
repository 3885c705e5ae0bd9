import { fireEvent, screen } from '@testing-library/react-native';

import { buildDay, buildRoute, buildTrip, parseDenverTime, PLACES } from '../../../test/builders';
import { pressButtons, renderTripDetail, runAndSettle } from '../../../test/renderApp';
import { buildSnowUntil, buildSnowyPass } from '../../../test/renderScenarios';
import { buildDays, buildRestStopTrip } from '../../../test/scenarios';

describe('the pie chart', () => {
  const snowAtTheStart = { ...buildSnowyPass(), ...buildSnowUntil('2027-01-15 09:00') };

  it('has a spoken summary', async () => {
    await renderTripDetail(buildTrip(), snowAtTheStart);

    expect(screen.getAllByRole('img')[0]).toHaveAccessibleName(
      'Weather by driving time: Clear 88%, Snow 12%',
    );
  });

  it('shows the share and driving time of a tapped legend row', async () => {
    await renderTripDetail(buildTrip(), snowAtTheStart);

    await pressButtons(/^Snow 12%/);

    expect(screen.getByTestId('pie-chart')).toHaveTextContent('12%snow15 min');
  });

  it('shows the share and driving time of a tapped slice', async () => {
    await renderTripDetail(buildTrip(), snowAtTheStart);
    const chart = screen.getByTestId('pie-chart');

    fireEvent(chart, 'pressIn', { nativeEvent: { locationX: 50, locationY: 8 } });
    await runAndSettle(() => fireEvent.press(chart));

    expect(chart).toHaveTextContent('12%snow15 min');
  });
});

describe('hazards', () => {
  it('says that a clear forecast has none', async () => {
    await renderTripDetail(buildTrip());

    expect(screen.getByText('No hazards in the forecast')).toBeVisible();
  });

  it('says nothing about them without a forecast', async () => {
    await renderTripDetail(buildTrip({ startDate: '2027-03-06' }));

    expect(screen.queryByText('No hazards in the forecast')).toBeNull();
  });

  it('gives a pass its own row, with its height in the distance unit', async () => {
    await renderTripDetail(buildTrip(), { ...buildSnowyPass(), locale: { distanceUnit: 'mi' } });

    expect(screen.getByLabelText('Vail Pass · 9:25 AM · 10,663 ft · Snow · −5°')).toBeVisible();
  });
});

describe('a segment without a route', () => {
  const findRoute = (from, to) => (to.lat === PLACES.moab.lat ? 'no_route' : buildRoute(from, to));

  it('shows the reason', async () => {
    await renderTripDetail(buildRestStopTrip(), { findRoute });

    expect(screen.getAllByTestId('segment')[1]).toHaveTextContent(
      /Route unavailableNo road connects these two stops/,
    );
  });

  it('is declared as missing from the chart', async () => {
    await renderTripDetail(buildRestStopTrip(), { findRoute });

    expect(screen.getByText('1 segment not included')).toBeVisible();
  });

  it('loads on retry', async () => {
    const { services } = await renderTripDetail(buildRestStopTrip(), { findRoute });
    services.routingApi.findRoute = buildRoute;

    await pressButtons('Retry route');

    expect(screen.getAllByTestId('segment')[1]).toHaveTextContent(/^Clear · 10°/);
  });
});

describe('refreshing', () => {
  it('says that a fresh forecast is up to date', async () => {
    await renderTripDetail(buildTrip());

    await pressButtons('Refresh');

    expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  });

  it('shows the age of a forecast older than 6 hours', async () => {
    const { services } = await renderTripDetail(buildTrip());
    services.weatherApi.holdResponses();

    await runAndSettle(() => services.clock.tickTo(parseDenverTime('2027-01-13 15:00')));

    expect(screen.getByText('This forecast is 7 hours old.')).toBeVisible();
  });

  it('says when a rate-limited request is retried', async () => {
    const { services } = await renderTripDetail(buildTrip());
    services.weatherApi.retryAfterSeconds = 600;

    await runAndSettle(() => services.clock.tickTo(parseDenverTime('2027-01-13 12:00')));

    expect(screen.getByText(/Trying again at 12:10 PM/)).toBeVisible();
  });
});

describe('days', () => {
  it('starts at the current day of a trip in progress', async () => {
    await renderTripDetail(buildTrip({ startDate: '2027-01-11', days: buildDays(3) }));

    expect(screen.getByTestId(/^day-/)).toHaveTextContent(/^Day 3 · Today/);
  });

  it('offers "Leaving now" at every stop of the current day but the last', async () => {
    await renderTripDetail(buildRestStopTrip({ startDate: '2027-01-13' }));

    expect(screen.getAllByText('Leaving now')).toHaveLength(2);
  });

  it('does not offer "Leaving now" on another day', async () => {
    await renderTripDetail(buildRestStopTrip());

    expect(screen.queryByText('Leaving now')).toBeNull();
  });

  it('warns about a day that departs before the previous day arrives', async () => {
    const days = [
      buildDay([PLACES.denver, PLACES.vail], { departTime: '23:00' }),
      buildDay([PLACES.vail, PLACES.moab], { departTime: '00:30' }),
    ];

    await renderTripDetail(buildTrip({ startDate: '2027-01-12', days }), buildSnowyPass());

    expect(
      screen.getByText('Leaves at 12:30 AM, before day 1 arrives at 1:00 AM +1'),
    ).toBeVisible();
  });
});

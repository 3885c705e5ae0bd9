import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrip } from '../../../test/builders';
import { pressButtons, renderApp, runAndSettle, typeText } from '../../../test/renderApp';
import { buildSnowyPass } from '../../../test/renderScenarios';
import { buildCommute, buildDays } from '../../../test/scenarios';

function openMenu(name: string) {
  return runAndSettle(() => fireEvent(screen.getByText(name), 'longPress'));
}

describe('the list', () => {
  it('groups trips under Upcoming, Future and Past', async () => {
    await renderApp({
      trips: ['2026-12-22', '2027-03-06', '2027-01-15'].map((startDate) =>
        buildTrip({ startDate }),
      ),
    });

    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Trips',
      'Upcoming',
      'Future',
      'Past',
    ]);
  });

  it('shows the worst hazard of a trip that is otherwise clear', async () => {
    await renderApp({ trips: [buildTrip()], ...buildSnowyPass() });

    expect(screen.getByTestId('upcoming-trip')).toHaveTextContent(
      /100%clear.*Snow on Vail Pass, Fri 9:25 AM/,
    );
  });

  it('shows a precipitation probability of 40% on the next trip', async () => {
    await renderApp({ trips: [buildTrip()], weather: () => ({ precipitation_probability: 40 }) });

    expect(screen.getByText('40% chance of rain or snow')).toBeVisible();
  });

  it('says which days a partial forecast covers', async () => {
    await renderApp({ trips: [buildTrip({ startDate: '2027-01-27', days: buildDays(20) })] });

    expect(screen.getByText('Clear · first 2 of 20 days')).toBeVisible();
  });

  it('labels a trip more than 7 days ahead as less certain', async () => {
    await renderApp({ trips: [buildTrip({ startDate: '2027-01-21' })] });

    expect(screen.getByText('Less certain')).toBeVisible();
  });

  it('stops loading when the weather service has no values', async () => {
    await renderApp({ trips: [buildTrip()], weather: () => ({ weather_code: null }) });

    expect(screen.getByText('No forecast for this route')).toBeVisible();
  });

  it('shows the weekdays of a repeating trip', async () => {
    await renderApp({ trips: [buildCommute()] });

    expect(screen.getByText('Mon, Wed')).toBeVisible();
  });
});

describe('the long-press menu', () => {
  it('offers to edit a duplicate from its toast', async () => {
    await renderApp({ trips: [buildTrip()] });
    await openMenu('Ski weekend');

    await pressButtons('Duplicate', 'Edit');

    expect(screen.getByLabelText('Trip name')).toHaveDisplayValue('Copy of Ski weekend');
  });

  it('asks for the departure time of a commute’s return', async () => {
    const { listTrips } = await renderApp({ trips: [buildCommute()] });
    await openMenu('Commute');

    await pressButtons('Make Return Trip', /^Leave at/);
    await typeText('Picker', '16:30');
    await pressButtons('Add return trip');

    expect(listTrips()[1]).toMatchObject({ repeatDays: [1, 3], days: [{ departTime: '16:30' }] });
  });

  it('keeps a trip whose deletion is cancelled', async () => {
    const { listTrips } = await renderApp({ trips: [buildTrip()] });
    await openMenu('Ski weekend');

    await pressButtons('Delete', 'Cancel');

    expect(listTrips()).toHaveLength(1);
  });

  it('reports a duplicate that cannot be stored', async () => {
    const { services } = await renderApp({ trips: [buildTrip()] });
    services.database.failingSql = /INSERT/;
    await openMenu('Ski weekend');

    await pressButtons('Duplicate');

    expect(screen.getByText(/^Couldn’t save that/)).toBeOnTheScreen();
  });
});

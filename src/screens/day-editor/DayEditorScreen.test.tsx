import { fireEvent, screen } from '@testing-library/react-native';

import { buildDay, buildRoute, buildTrip, PLACES } from '../../../test/builders';
import { pressButtons, renderTripDetail, runAndSettle, typeText } from '../../../test/renderApp';

async function openScreen(places = [PLACES.denver, PLACES.frisco, PLACES.vail, PLACES.moab]) {
  const findRoute = (from, to) => buildRoute(from, to, { durationSeconds: 3600 });
  const app = await renderTripDetail(buildTrip({ days: [buildDay(places)] }), { findRoute });
  await pressButtons('Edit', 'Rest stops');
  return app;
}

function listRestStopLabels() {
  return screen.getAllByLabelText(/^Rest stop:/).map((stop) => stop.props.accessibilityLabel);
}

it('adds a typed dwell time to the arrival', async () => {
  await openScreen();

  await pressButtons(/^Time at Vail/);
  await typeText('Number of minutes', '45');

  expect(screen.getByText('11:45 AM')).toBeOnTheScreen();
});

it('rejects a dwell time over 600 minutes', async () => {
  await openScreen();

  await pressButtons(/^Time at Vail/);
  await typeText('Number of minutes', '601');

  expect(screen.getByRole('alert')).toHaveTextContent('Enter 0 to 600 minutes');
});

it('reorders rest stops by an accessibility action', async () => {
  await openScreen();

  await runAndSettle(() =>
    fireEvent(screen.getByLabelText('Reorder Vail'), 'accessibilityAction', {
      nativeEvent: { actionName: 'moveUp' },
    }),
  );

  expect(listRestStopLabels()).toEqual(['Rest stop: Vail', 'Rest stop: Frisco']);
});

it('restores a removed stop to its position with Undo', async () => {
  await openScreen();

  await pressButtons('Rest stop: Vail', 'Remove stop', 'Undo');

  expect(listRestStopLabels()).toEqual(['Rest stop: Frisco', 'Rest stop: Vail']);
});

it('says that a new segment’s route loads when online', async () => {
  const { services } = await openScreen();
  await runAndSettle(() => services.network.setConnected(false));

  await pressButtons('Rest stop: Vail', 'Remove stop');

  expect(screen.getByText('Route will load when online')).toBeVisible();
});

it('shows an error between two stops under 100 m apart', async () => {
  await openScreen([PLACES.denver, PLACES.vail, PLACES.denver]);

  await pressButtons('Rest stop: Vail', 'Remove stop');

  expect(screen.getByText(/^These two stops are the same place/)).toBeVisible();
});

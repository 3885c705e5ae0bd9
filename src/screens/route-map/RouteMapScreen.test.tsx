import { fireEvent, screen } from '@testing-library/react-native';

import { buildTrip } from '../../../test/builders';
import { pressButtons, renderTripDetail, runAndSettle } from '../../../test/renderApp';
import { buildSnowyPass } from '../../../test/renderScenarios';

beforeEach(async () => {
  await renderTripDetail(buildTrip(), buildSnowyPass());
  await pressButtons('Map of day 1');
});

it('shows the details of a tapped marker', async () => {
  await runAndSettle(() => fireEvent.press(screen.getByText('9:25')));

  expect(screen.getByTestId('map-details')).toHaveTextContent(
    'Snow · −5°9:25 AM · Vail Pass · 3,250 m',
  );
});

it('steps along the drive with the arrows', async () => {
  await pressButtons('Next point', 'Next point', 'Next point', 'Previous point');

  expect(screen.getByTestId('map-details')).toHaveTextContent(
    'Clear · 10°8:30 AM · 30 km after Denver',
  );
});

it('says that the map is unavailable when its tiles fail', async () => {
  await runAndSettle(() => fireEvent(screen.getByTestId('map'), 'unavailable'));

  expect(screen.getByText(/^The map is unavailable/)).toBeOnTheScreen();
});

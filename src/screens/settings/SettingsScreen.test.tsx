import { screen } from '@testing-library/react-native';

import { buildTrip } from '../../../test/builders';
import { pressButtons, pressControl, renderApp, runAndSettle } from '../../../test/renderApp';

async function openScreen() {
  const app = await renderApp({ trips: [buildTrip()] });
  await pressButtons('Settings');
  return app;
}

it('applies the distance unit to the list', async () => {
  await openScreen();

  await pressControl('radio', 'mi');
  await pressButtons('Back');

  expect(screen.getByText('Jan 15 · 1 day · 74 mi')).toBeVisible();
});

it('applies the temperature unit to the widget', async () => {
  const { services } = await openScreen();

  await pressControl('radio', '°F');
  await runAndSettle();

  expect(services.widget.timelines.at(-1).entries[0].content.trips[0].temperatures).toBe('50°');
});

it('clears the forecasts and keeps the trip and its route', async () => {
  const { services } = await openScreen();
  await runAndSettle(() => services.network.setConnected(false));

  await pressButtons('Clear cached forecasts', 'Clear forecasts', 'Back');

  expect(screen.getByTestId('upcoming-trip')).toHaveTextContent(
    /119 kmForecast will load when online/,
  );
});

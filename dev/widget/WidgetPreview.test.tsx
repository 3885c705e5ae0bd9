import { fireEvent, render, screen, within } from '@testing-library/react-native';

import { buildWidgetTimeline } from '../../src/lib/widget/timeline';
import { buildLocale, buildRecord, buildTrip, NOW, parseDenverTime } from '../../test/builders';
import { previewWidgetService } from './previewWidgetService';
import { WidgetPreview } from './WidgetPreview';

beforeAll(() => {
  const records = [
    buildRecord({ trip: buildTrip({ id: 'ski' }) }),
    buildRecord({ trip: buildTrip({ id: 'home', name: 'Drive home', startDate: '2027-01-17' }) }),
  ];
  const sources = { records, cache: new Map(), locale: buildLocale() };
  return previewWidgetService.publishTimeline(
    buildWidgetTimeline({ ...sources, appearance: 'system' }, NOW),
  );
});

it.each([
  ['lock-screen-widget', 1],
  ['medium-widget', 2],
  ['small-widget', 1],
])('%s shows %i of two trips', (testId, expected) => {
  render(<WidgetPreview now={NOW} onOpenUrl={jest.fn()} />);

  expect(within(screen.getByTestId(testId)).getAllByRole('link')).toHaveLength(expected);
});

it('opens the URL of the row that is pressed', () => {
  const onOpenUrl = jest.fn();
  render(<WidgetPreview now={NOW} onOpenUrl={onOpenUrl} />);

  fireEvent.press(screen.getByRole('link', { name: /^Drive home/ }));

  expect(onOpenUrl).toHaveBeenCalledWith('fairmile://trips/home');
});

it('shows no trips in any widget once the last one has ended', () => {
  render(<WidgetPreview now={parseDenverTime('2027-01-18 00:00')} onOpenUrl={jest.fn()} />);

  expect(screen.getAllByText('No upcoming trips')).toHaveLength(3);
});

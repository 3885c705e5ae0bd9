import { AppRegistry, PixelRatio } from 'react-native';
import { AndroidWidget } from 'react-native-android-widget/lib/commonjs/AndroidWidget';

import {
  buildLocale,
  buildRecord,
  buildTrip,
  buildWeather,
  NOW,
  parseDenverTime,
} from '../../../test/builders';
import { createFakeClock, createFakeStorage } from '../../../test/fakes/device';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import type { Appearance } from '../../lib/settings/settings';
import { buildWidgetTimeline } from '../../lib/widget/timeline';
import { registerAndroidWidget } from './androidWidget';

interface WidgetTree {
  props: Record<string, unknown>;
  children: WidgetTree[];
}

/** The sizes in dp of 2 × 1, 2 × 2, 4 × 1 and 4 × 2 launcher cells. */
const SIZES = {
  compact: { width: 150, height: 110 },
  square: { width: 150, height: 200 },
  short: { width: 300, height: 110 },
  large: { width: 360, height: 200 },
};

const drawWidget = jest.spyOn(AndroidWidget, 'drawWidgetById');
const getFontScale = jest.spyOn(PixelRatio, 'getFontScale');
const registerHeadlessTask = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();

function createWidget() {
  const storage = createFakeStorage();
  const clock = createFakeClock(NOW);
  const service = registerAndroidWidget({ storage, clock });
  return {
    storage,
    clock,
    publishRecords: (records: TripRecord[], appearance: Appearance = 'system') =>
      service.publishTimeline(
        buildWidgetTimeline({ records, cache: new Map(), locale: buildLocale(), appearance }, NOW),
      ),
    /** Runs the headless task as Android does, and returns the trees that reach native code. */
    async runUpdateTask(size = SIZES.large): Promise<{ light: WidgetTree; dark: WidgetTree }> {
      const runTask = registerHeadlessTask.mock.lastCall?.[1]();
      await runTask?.({ widgetAction: 'WIDGET_UPDATE', widgetName: 'TripWidget', ...size });
      return drawWidget.mock.lastCall[0];
    },
  };
}

async function renderRecords(records: TripRecord[], size = SIZES.large): Promise<WidgetTree> {
  const { publishRecords, runUpdateTask } = createWidget();
  await publishRecords(records);
  return (await runUpdateTask(size)).light;
}

function listProps({ props, children }: WidgetTree, propName: string): unknown[] {
  return [props[propName] ?? [], ...children.map((child) => listProps(child, propName))].flat();
}

function getText(tree: WidgetTree): string {
  return listProps(tree, 'text').join('|');
}

const ski = buildRecord({ trip: buildTrip({ id: 'ski', name: 'Ski' }), weather: ['freezing'] });
const zoo = buildRecord({ trip: buildTrip({ id: 'zoo', name: 'Zoo' }), weather: () => 'rain' });
const farm = buildRecord({ trip: buildTrip({ id: 'farm', name: 'Farm' }), routes: [null] });

beforeEach(() => {
  drawWidget.mockClear();
  getFontScale.mockReturnValue(1);
});

describe.each(Object.entries(SIZES))('a %s widget', (_, size) => {
  it('asks to open the app before the first timeline is published', async () => {
    const { light } = await createWidget().runUpdateTask(size);

    expect(getText(light)).toBe('Open Fairmile|Tap to load your trips.');
  });

  it('opens the app when there are no upcoming trips', async () => {
    const tree = await renderRecords([], size);

    expect(getText(tree)).toBe('No upcoming trips|Tap to plan a drive.');
    expect(listProps(tree, 'clickAction')).toEqual(['OPEN_APP']);
  });
});

it.each([
  ['compact', 'Ski|Fri 8:00 AM|Freezing rain'],
  ['square', '10°|Ski|Fri 8:00 AM|Freezing rain'],
  ['short', 'Ski|Freezing rain|Fri 8:00 AM · Clear|Updated 8:00 AM · Open-Meteo.com'],
  [
    'large',
    'Ski|Fri 8:00 AM · Clear|Freezing rain|Zoo|Fri 8:00 AM · Rain|10°|Updated 8:00 AM · Open-Meteo.com',
  ],
] as const)('a %s widget shows as many of two trips as fit', async (sizeName, expected) => {
  expect(getText(await renderRecords([ski, zoo], SIZES[sizeName]))).toBe(expected);
});

it.each([
  ['compact', ['fairmile://trips/ski']],
  ['square', ['fairmile://trips/ski']],
  ['short', ['fairmile://trips/ski']],
  ['large', ['fairmile://trips/ski', 'fairmile://trips/zoo', 'fairmile://trips/farm']],
] as const)('a %s widget links each trip to its own URL', async (sizeName, urls) => {
  const tree = await renderRecords([ski, zoo, farm], SIZES[sizeName]);

  const clickData = listProps(tree, 'clickActionData') as { uri?: string }[];
  expect(clickData.flatMap(({ uri }) => uri ?? [])).toEqual(urls);
});

it.each([
  ['compact', 'Farm|Fri 8:00 AM|No forecast yet'],
  ['square', 'Farm|Fri 8:00 AM|No forecast yet'],
  ['short', 'Farm|Fri 8:00 AM|No forecast yet'],
  ['large', 'Farm|Fri 8:00 AM|No forecast yet'],
] as const)(
  'a %s widget says that its only trip has no forecast yet',
  async (sizeName, expected) => {
    expect(getText(await renderRecords([farm], SIZES[sizeName]))).toBe(expected);
  },
);

it.each([
  ['compact', 'Zoo|Tomorrow 8:00 AM|Rain|24 hours old'],
  ['square', '10°|Zoo|Tomorrow 8:00 AM|Rain|24 hours old'],
  ['short', 'Zoo|10°|Tomorrow 8:00 AM · Rain|Updated 24 hours ago · Open-Meteo.com'],
  [
    'large',
    'Zoo|Tomorrow 8:00 AM · Rain|10°|Farm|Tomorrow 8:00 AM · No forecast yet|Updated 24 hours ago · Open-Meteo.com',
  ],
] as const)(
  'a %s widget shows the entry for the time of its update',
  async (sizeName, expected) => {
    const { clock, publishRecords, runUpdateTask } = createWidget();
    await publishRecords([zoo, farm]);

    clock.setNow(parseDenverTime('2027-01-14 08:00'));

    expect(getText((await runUpdateTask(SIZES[sizeName])).light)).toBe(expected);
  },
);

it('gives each row a label for TalkBack', async () => {
  expect(listProps(await renderRecords([ski, zoo]), 'accessibilityLabel')).toEqual([
    'Upcoming trips',
    'Ski, Fri 8:00 AM, Clear, Freezing rain, 10°',
    'Zoo, Fri 8:00 AM, Rain, 10°',
  ]);
});

it('draws the sun for a clear day and no sun for a clear night', async () => {
  const night = buildRecord({ weather: () => buildWeather('clear', { isNight: true }) });

  const [daySvg, nightSvg] = listProps(await renderRecords([buildRecord(), night]), 'svgString');

  expect(daySvg).toMatch(/^<svg [^>]*stroke="#171C36"[^>]*><circle cx="12" cy="12" r="4"\/>/);
  expect(nightSvg).toMatch(/^<svg [^>]*><path d="[^"]+"\/><\/svg>$/);
});

it('enlarges its text by at most a fifth at a text size of 200%', async () => {
  getFontScale.mockReturnValue(2);

  expect(listProps(await renderRecords([farm]), 'fontSize')).toEqual([18, 15.6, 15.6]);
});

it.each([
  ['system', ['#FFFFFF', '#1D2343']],
  ['light', ['#FFFFFF', '#FFFFFF']],
  ['dark', ['#1D2343', '#1D2343']],
] as const)(
  'with Appearance %s has the light and dark backgrounds %p',
  async (appearance, expected) => {
    const { publishRecords, runUpdateTask } = createWidget();
    await publishRecords([ski], appearance);

    const { light, dark } = await runUpdateTask();

    expect([light.props.backgroundColor, dark.props.backgroundColor]).toEqual(expected);
  },
);

it('redraws every placed widget when a timeline is published', async () => {
  jest.spyOn(AndroidWidget, 'getWidgetInfo').mockResolvedValueOnce([
    { widgetId: 4, ...SIZES.square },
    { widgetId: 9, ...SIZES.large },
  ]);

  await createWidget().publishRecords([farm]);

  expect(drawWidget.mock.calls.map(([{ light }, name, id]) => [name, id, getText(light)])).toEqual([
    ['TripWidget', 4, 'Farm|Fri 8:00 AM|No forecast yet'],
    ['TripWidget', 9, 'Farm|Fri 8:00 AM|No forecast yet'],
  ]);
});

it.each(['{"entries": [', '{"entries": [{"startsAt": 0}]}'])(
  'asks to open the app when the stored timeline is %s',
  async (json) => {
    const { storage, runUpdateTask } = createWidget();
    storage.items.set('fairmile.widgetTimeline', json);

    expect(getText((await runUpdateTask()).light)).toBe('Open Fairmile|Tap to load your trips.');
  },
);

import { buildLocale } from '../../test/builders';
import { createTestServices, type TestServices } from '../../test/testServices';
import { createSettingsStore, SETTINGS_KEY, type SettingsStore } from './settingsStore';

const DEFAULTS = { tempUnit: 'F', distanceUnit: 'mi', vehicle: 'car', appearance: 'system' };
let services: TestServices;

beforeEach(async () => {
  services = await createTestServices({ locale: { tempUnit: 'F', distanceUnit: 'mi' } });
});

async function loadStore(): Promise<SettingsStore> {
  const store = createSettingsStore(services);
  await store.getState().loadSettings();
  return store;
}

test('the units default to those of the phone', async () => {
  expect((await loadStore()).getState().settings).toEqual(DEFAULTS);
});

test('a change is kept across a restart', async () => {
  const store = await loadStore();

  await store.getState().updateSettings({ tempUnit: 'C', appearance: 'dark' });

  expect((await loadStore()).getState().settings).toEqual({
    ...DEFAULTS,
    tempUnit: 'C',
    appearance: 'dark',
  });
});

test('the locale follows the phone, except for the chosen units', async () => {
  const store = await loadStore();
  await store.getState().updateSettings({ tempUnit: 'C' });
  services.locale = buildLocale({ tempUnit: 'F', uses24HourClock: true, firstWeekday: 1 });

  store.getState().reloadLocale();

  expect(store.getState().locale).toMatchObject({
    tempUnit: 'C',
    uses24HourClock: true,
    firstWeekday: 1,
  });
});

test.each(['', '{"tempUnit":', 'null', '42', '[]'])(
  'the corrupt value %j gives the defaults',
  async (text) => {
    services.storage.items.set(SETTINGS_KEY, text);

    expect((await loadStore()).getState().settings).toEqual(DEFAULTS);
  },
);

test('a corrupt or missing field leaves the other fields intact', async () => {
  services.storage.items.set(SETTINGS_KEY, '{"tempUnit":"K","vehicle":"rv"}');

  expect((await loadStore()).getState().settings).toEqual({ ...DEFAULTS, vehicle: 'rv' });
});

test('unreadable storage gives the defaults', async () => {
  services.storage.isFailing = true;

  expect((await loadStore()).getState().settings).toEqual(DEFAULTS);
});

test('a change that cannot be stored applies and rejects', async () => {
  const store = await loadStore();
  services.storage.isFailing = true;

  await expect(store.getState().updateSettings({ tempUnit: 'C' })).rejects.toThrow('unavailable');

  expect(store.getState().locale.tempUnit).toBe('C');
});

import { getCalendars, getLocales, type Calendar, type Locale } from 'expo-localization';

import { setPhoneTimeZone } from '../../test/phoneTimeZone';
import { getDeviceLocale } from './localeService';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn(), getLocales: jest.fn() }));

/** Fields that are not given are null, which expo-localization allows for each of them. */
function setPhoneLocale(locale: Partial<Locale>, calendar: Partial<Calendar> = {}): void {
  const emptyCalendar = {
    calendar: null,
    uses24hourClock: null,
    firstWeekday: null,
    timeZone: null,
  };
  jest
    .mocked(getLocales)
    .mockReturnValue([{ temperatureUnit: null, measurementSystem: null, ...locale } as Locale]);
  jest.mocked(getCalendars).mockReturnValue([{ ...emptyCalendar, ...calendar }]);
}

test.each([
  ['us', 'fahrenheit', 'mi', 'F'],
  ['uk', 'celsius', 'mi', 'C'],
  ['metric', 'celsius', 'km', 'C'],
] as const)(
  '%s measures with %s give %s and °%s',
  (measurementSystem, temperatureUnit, distanceUnit, tempUnit) => {
    setPhoneLocale({ measurementSystem, temperatureUnit });

    expect(getDeviceLocale()).toMatchObject({ distanceUnit, tempUnit });
  },
);

test('the clock, the first weekday and the zone follow the phone', () => {
  setPhoneLocale({}, { uses24hourClock: true, firstWeekday: 2, timeZone: 'Asia/Calcutta' });

  expect(getDeviceLocale()).toMatchObject({
    uses24HourClock: true,
    firstWeekday: 1,
    timeZone: 'Asia/Calcutta',
  });
});

test('values that the phone does not supply have defaults', () => {
  setPhoneLocale({});

  expect(getDeviceLocale()).toMatchObject({
    tempUnit: 'C',
    distanceUnit: 'km',
    uses24HourClock: false,
    firstWeekday: 0,
  });
});

test('a zone that the app does not know is replaced by the offset of the phone', () => {
  setPhoneTimeZone('Asia/Tokyo');
  setPhoneLocale({}, { timeZone: 'GMT+9' });

  expect(getDeviceLocale().timeZone).toBe('Etc/GMT-9');
});

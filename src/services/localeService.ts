import { getCalendars, getLocales } from 'expo-localization';

import type { Locale } from '../lib/settings/settings';
import { getFixedOffsetZone, isKnownTimeZone } from '../lib/time/zones';

export function getDeviceLocale(): Locale {
  const [{ temperatureUnit, measurementSystem }] = getLocales();
  const [{ uses24hourClock, firstWeekday, timeZone }] = getCalendars();
  return {
    tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    distanceUnit: measurementSystem === 'us' || measurementSystem === 'uk' ? 'mi' : 'km',
    uses24HourClock: uses24hourClock ?? false,
    // expo-localization numbers Sunday as 1.
    firstWeekday: ((firstWeekday ?? 1) - 1) % 7,
    timeZone:
      timeZone && isKnownTimeZone(timeZone)
        ? timeZone
        : getFixedOffsetZone(-new Date().getTimezoneOffset() / 60),
  };
}

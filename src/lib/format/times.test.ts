import { buildLocale, NOW, parseDenverTime } from '../../../test/builders';
import type { DayTime } from '../schedule/daySchedule';
import { HOUR_MS } from '../time/units';
import {
  formatAge,
  formatClockTime,
  formatDateAndTime,
  formatDayTime,
  formatFetchTime,
  formatShortClockTime,
} from './times';

const locale = buildLocale();

/** A time of the travel day 2027-01-15 in Denver. */
function buildDayTime(localIsoTime: string): DayTime {
  return {
    timestamp: Date.parse(`${localIsoTime}-07:00`),
    timeZone: 'America/Denver',
    date: '2027-01-15',
    showsZone: false,
    isApproximate: false,
  };
}

test.each([
  ['00:00', '12:00 AM', '12 AM'],
  ['12:00', '12:00 PM', '12 PM'],
  ['13:05', '1:05 PM', '1:05 PM'],
])('%s reads %s on the 12-hour clock, or %s for short', (time, expected, expectedShort) => {
  expect(formatClockTime(time, locale)).toBe(expected);
  expect(formatShortClockTime(time, locale)).toBe(expectedShort);
});

test('the 24-hour clock always shows the minutes', () => {
  expect(formatShortClockTime('08:00', buildLocale({ uses24HourClock: true }))).toBe('08:00');
});

test.each([
  ['2027-01-15T23:59:29', '11:59 PM'],
  ['2027-01-15T23:59:30', '12:00 AM +1'],
  ['2027-01-17T01:00:00', '1:00 AM +2'],
  ['2027-01-14T23:40:00', '11:40 PM −1'],
])('%s on the travel day of 15 January reads %s', (time, expected) => {
  expect(formatDayTime(buildDayTime(time), locale)).toBe(expected);
});

test('"Tomorrow" refers to the zone of the time, not that of the phone', () => {
  const now = parseDenverTime('2027-01-14 20:00');
  const tokyoLocale = buildLocale({ timeZone: 'Asia/Tokyo' });

  const text = formatDateAndTime(buildDayTime('2027-01-15T10:45'), now, tokyoLocale);

  expect(text).toBe('Tomorrow 10:45 AM');
});

test.each([
  ['America/Denver', '6:32 AM'],
  ['Asia/Tokyo', 'Jan 13, 10:32 PM'],
])(
  'on a phone in %s a fetch time reads "%s", with its date unless that is today',
  (timeZone, expected) => {
    const fetchedAt = parseDenverTime('2027-01-13 06:32');

    expect(formatFetchTime(fetchedAt, NOW, buildLocale({ timeZone }))).toBe(expected);
  },
);

test.each([
  [1, '1 hour'],
  [47.9, '47 hours'],
  [48, '2 days'],
])('an age of %d hours reads "%s"', (hours, expected) => {
  expect(formatAge(NOW - hours * HOUR_MS, NOW)).toBe(expected);
});

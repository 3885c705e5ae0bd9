import {
  formatDateRange,
  formatRelativeDate,
  formatRepeatDays,
  formatShortDate,
  formatWeekday,
} from './dates';
import { formatDayTitle } from './schedule';

const today = '2027-01-13';

test.each([
  ['2027-01-12', 'Yesterday', 'Yesterday'],
  ['2027-01-13', 'Today', 'Today'],
  ['2027-01-14', 'Tomorrow', 'Tomorrow'],
  ['2027-01-19', 'Tue, Jan 19', 'Tue'],
  ['2027-01-20', 'Wed, Jan 20', 'Jan 20'],
  ['2026-12-22', 'Tue, Dec 22, 2026', 'Dec 22'],
])('on 13 January, %s reads "%s", or "%s" for short', (date, expected, expectedShort) => {
  expect(formatRelativeDate(date, today)).toBe(expected);
  expect(formatShortDate(date, today)).toBe(expectedShort);
});

test.each([
  ['2027-01-15', '2027-01-15', 'Jan 15'],
  ['2027-01-15', '2027-01-17', 'Jan 15 – 17'],
  ['2027-01-30', '2027-02-02', 'Jan 30 – Feb 2'],
  ['2026-12-22', '2026-12-23', 'Dec 22 – 23, 2026'],
  ['2026-12-30', '2027-01-02', 'Dec 30, 2026 – Jan 2, 2027'],
])('%s to %s reads "%s"', (startDate, endDate, expected) => {
  expect(formatDateRange({ startDate, endDate }, today)).toBe(expected);
});

test.each([
  [[1, 3], 'Mon, Wed'],
  [[1, 2, 3, 4, 5], 'Weekdays'],
  [[6, 0], 'Weekends'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
])('the weekdays %j read "%s"', (repeatDays, expected) => {
  expect(formatRepeatDays(repeatDays, 0)).toBe(expected);
});

test('weekdays are listed from the first weekday of the phone', () => {
  expect(formatRepeatDays([0, 1], 0)).toBe('Sun, Mon');
  expect(formatRepeatDays([0, 1], 1)).toBe('Mon, Sun');
});

test('weekday 0 reads Sunday', () => {
  expect(formatWeekday(0)).toBe('Sunday');
});

test('a day title counts from 1', () => {
  expect(formatDayTitle({ dayIndex: 0, date: '2027-01-15' })).toBe('Day 1 · Fri, Jan 15');
});

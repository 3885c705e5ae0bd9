import { buildDay, buildLocale, buildPlan, buildTrip, NOW, PLACES } from '../../../test/builders';
import { setPhoneTimeZone } from '../../../test/phoneTimeZone';
import { buildCommute } from '../../../test/scenarios';
import { convertDraftToTrip, convertTripToDraft } from '../draft/conversion';
import { formatFullDate } from '../format/dates';
import { formatDayTime } from '../format/times';
import { findNextOccurrenceDate } from '../schedule/recurrence';
import { scheduleTrip } from '../schedule/tripSchedule';
import { addDays, countDaysBetween } from './calendar';

describe.each([
  ['Asia/Tokyo', 9],
  ['Pacific/Honolulu', -10],
  ['Pacific/Auckland', 13],
  ['America/Denver', -7],
])('on a phone set to %s', (timeZone, utcOffsetHours) => {
  beforeEach(() => setPhoneTimeZone(timeZone));

  test('local dates have the offset of that zone', () => {
    expect(new Date(NOW).getTimezoneOffset()).toBe(-utcOffsetHours * 60);
  });

  test('08:00 in Denver departs at 15:00 UTC and reaches Omaha at 5:00 PM CST', () => {
    const trip = buildTrip({ days: [buildDay([PLACES.denver, PLACES.omaha])] });

    const { departure, arrival } = scheduleTrip(buildPlan({ trip, routes: [480] }), '2027-01-15');

    expect(departure.timestamp).toBe(Date.parse('2027-01-15T15:00Z'));
    expect(formatDayTime(arrival, buildLocale({ timeZone }))).toBe('5:00 PM CST');
  });

  test('15 January is saved and displayed as 15 January', () => {
    const draft = convertTripToDraft(buildTrip({ startDate: '2027-02-01' }));

    const { startDate } = convertDraftToTrip({ ...draft, startDate: '2027-01-15' }, undefined, NOW);

    expect(startDate).toBe('2027-01-15');
    expect(formatFullDate(startDate, '2027-01-13')).toBe('Fri, Jan 15');
  });

  test('a Monday trip repeats on Monday', () => {
    const plan = buildPlan({ trip: buildCommute({ repeatDays: [1] }) });

    expect(findNextOccurrenceDate(plan, NOW)).toBe('2027-01-18');
  });

  test('date arithmetic ignores daylight saving transitions', () => {
    expect(addDays('2027-03-13', 30)).toBe('2027-04-12');
    expect(countDaysBetween('2027-03-13', '2027-04-12')).toBe(30);
  });
});

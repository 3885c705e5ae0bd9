import { assert, integer, property } from 'fast-check';

import {
  buildDay,
  buildLocale,
  buildRecord,
  buildTrip,
  NOW,
  parseDenverTime,
} from '../../../test/builders';
import { createRange } from '../collections';
import type { TripRecord } from '../forecast/tripRecord';
import { addDays } from '../time/calendar';
import { DAY_MS, HOUR_MS } from '../time/units';
import type { WidgetContent, WidgetTimeline } from './model';
import { listWidgetCacheRanges } from './periods';
import { buildWidgetTimeline, getCurrentContent } from './timeline';

function buildTimeline(records: TripRecord[], now = NOW, locale = buildLocale()): WidgetTimeline {
  return buildWidgetTimeline({ records, cache: new Map(), locale, appearance: 'system' }, now);
}

function getContent(timeline: WidgetTimeline, denverTime: string): WidgetContent {
  return getCurrentContent(timeline, parseDenverTime(denverTime));
}

function getSummaries(timeline: WidgetTimeline, denverTime: string): string[] {
  return getContent(timeline, denverTime).trips.map((trip) => trip.summary);
}

function buildRecordOn(startDate: string): TripRecord {
  return buildRecord({ trip: buildTrip({ startDate }) });
}

/** Mondays and Wednesdays from 07:15 to 07:55. Its stored occurrence, on January 18, has snow. */
const commute = buildRecord({
  trip: buildTrip({ repeatDays: [1, 3], days: [buildDay(undefined, { departTime: '07:15' })] }),
  routes: [40],
  weather: () => 'snow',
});

/** Snow on Friday, no driving on Saturday, and cloudy from 09:30 on Sunday. */
const weekend = buildRecord({
  trip: buildTrip({
    days: [buildDay(), buildDay([]), buildDay(undefined, { departTime: '09:30' })],
  }),
  weather: ({ forecastHour }) =>
    forecastHour < parseDenverTime('2027-01-16 00:00') ? 'snow' : 'cloudy',
});

describe('buildWidgetTimeline', () => {
  it('has one entry when every trip is past', () => {
    const message = { title: 'No upcoming trips', body: 'Tap to plan a drive.' };

    expect(buildTimeline([buildRecordOn('2027-01-10')]).entries).toEqual([
      { startsAt: NOW, content: { trips: [], footer: null, message } },
    ]);
  });

  it('shows the three soonest trips, and the fourth once the first ends', () => {
    const timeline = buildTimeline(
      ['2027-01-19', '2027-01-13', '2027-01-18', '2027-01-17'].map(buildRecordOn),
    );

    expect(getSummaries(timeline, '2027-01-13 23:59')).toEqual([
      'Today 8:00 AM · Clear',
      'Sun 8:00 AM · Clear',
      'Mon 8:00 AM · Clear',
    ]);
    expect(getSummaries(timeline, '2027-01-14 00:00')).toEqual([
      'Sun 8:00 AM · Clear',
      'Mon 8:00 AM · Clear',
      'Tue 8:00 AM · Clear',
    ]);
  });

  it.each(['America/Denver', 'Asia/Tokyo'])(
    'turns "Tomorrow" into "Today" at midnight at the start stop, on a phone in %s',
    (timeZone) => {
      const timeline = buildTimeline(
        [buildRecord({ routes: [null] })],
        NOW,
        buildLocale({ timeZone }),
      );

      expect(getContent(timeline, '2027-01-14 23:59').trips[0]?.departure).toBe('Tomorrow 8:00 AM');
      expect(getContent(timeline, '2027-01-15 00:00').trips[0]?.departure).toBe('Today 8:00 AM');
    },
  );

  it('adds a distant trip once it starts in less than 10 days', () => {
    const timeline = buildTimeline([buildRecordOn('2027-06-20')]);

    expect(getContent(timeline, '2027-06-10 08:00').trips).toHaveLength(0);
    expect(getContent(timeline, '2027-06-10 08:01').trips).toHaveLength(1);
  });

  it('drops "Less certain" 7 days before the departure', () => {
    const timeline = buildTimeline([buildRecordOn('2027-01-21')]);

    expect(getSummaries(timeline, '2027-01-14 07:59')).toEqual([
      'Jan 21 8:00 AM · Clear · Less certain',
    ]);
    expect(getSummaries(timeline, '2027-01-14 08:00')).toEqual(['Jan 21 8:00 AM · Clear']);
  });

  it('moves a trip in progress to its next driving day when a day ends', () => {
    const timeline = buildTimeline([weekend]);

    expect(getContent(timeline, '2027-01-15 23:59').trips).toMatchObject([
      { summary: 'Today 8:00 AM · Snow', hazard: 'Snow' },
    ]);
    expect(getContent(timeline, '2027-01-16 00:00').trips).toMatchObject([
      { summary: 'Tomorrow 9:30 AM · Cloudy', hazard: null },
    ]);
  });

  it('ends with no upcoming trips when the last trip ends', () => {
    expect(buildTimeline([weekend]).entries.at(-1)).toMatchObject({
      startsAt: parseDenverTime('2027-01-18 00:00'),
      content: { message: { title: 'No upcoming trips' } },
    });
  });

  it('moves to the next occurrence an hour after arrival, without the previous forecast', () => {
    const timeline = buildTimeline([commute]);

    expect(getSummaries(timeline, '2027-01-18 08:54')).toEqual(['Today 7:15 AM · Snow']);
    expect(getSummaries(timeline, '2027-01-18 08:55')).toEqual(['Wed 7:15 AM · No forecast yet']);
  });

  it('skips a stored occurrence that has already ended', () => {
    const timeline = buildTimeline([commute], parseDenverTime('2027-01-24 12:00'));

    expect(getSummaries(timeline, '2027-01-24 12:00')).toEqual([
      'Tomorrow 7:15 AM · No forecast yet',
    ]);
  });

  it.each([
    ['2027-01-13 14:00', 'Updated 8:00 AM · Open-Meteo.com'],
    ['2027-01-13 14:01', 'Updated 6 hours ago · Open-Meteo.com'],
    ['2027-01-13 15:00', 'Updated 7 hours ago · Open-Meteo.com'],
    ['2027-01-16 08:00', 'Updated 3 days ago · Open-Meteo.com'],
  ])('at %s says "%s"', (time, expected) => {
    expect(getContent(buildTimeline([weekend]), time).footer?.text).toBe(expected);
  });

  it('shows at any later time what a timeline built at that time starts with', () => {
    const records = [
      commute,
      weekend,
      ...['2027-01-14', '2027-01-22', '2027-01-27'].map(buildRecordOn),
    ];
    const timeline = buildTimeline(records);

    assert(
      property(integer({ min: NOW, max: NOW + 15 * DAY_MS }), (time) => {
        expect(getCurrentContent(timeline, time)).toEqual(
          buildTimeline(records, time).entries[0]?.content,
        );
      }),
    );
  });

  it('asks to open the app after the first occurrence beyond the forecast horizon', () => {
    expect(buildTimeline([commute]).entries.at(-1)).toMatchObject({
      startsAt: parseDenverTime('2027-02-01 08:55'),
      content: { trips: [], message: { title: 'Open Fairmile' } },
    });
  });

  it('has 100 entries for 200 trips, and the last asks to open the app', () => {
    const records = createRange(200).map((index) => buildRecordOn(addDays('2027-01-15', index)));

    const { entries } = buildTimeline(records);

    expect(entries).toHaveLength(100);
    expect(entries.at(-1)?.content.message?.title).toBe('Open Fairmile');
  });
});

describe('getCurrentContent', () => {
  it('returns the first entry after the clock is set back', () => {
    const { trips } = getCurrentContent(buildTimeline([weekend]), NOW - HOUR_MS);

    expect(trips[0]?.departure).toBe('Fri 8:00 AM');
  });
});

describe('listWidgetCacheRanges', () => {
  it('is empty when no trip repeats', () => {
    expect(listWidgetCacheRanges([weekend], NOW)).toEqual([]);
  });

  it('spans the later occurrences inside the horizon', () => {
    const ranges = listWidgetCacheRanges([commute], NOW);

    expect(ranges[0]?.firstHour).toBe(parseDenverTime('2027-01-20 07:00'));
    expect(ranges.at(-1)?.lastHour).toBe(parseDenverTime('2027-01-27 08:00'));
  });
});

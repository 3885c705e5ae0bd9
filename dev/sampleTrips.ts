import { convertDraftToTrip } from '../src/lib/draft/conversion';
import type { DayDraft } from '../src/lib/draft/draft';
import { addDays } from '../src/lib/time/calendar';
import type { ClockTime, Timestamp } from '../src/lib/time/units';
import { toLocalDate } from '../src/lib/time/zones';
import { MAX_DAY_COUNT, toPlace, type Place, type Trip } from '../src/lib/trip/model';
import { SAMPLE_PLACES } from './fakes/samplePlaces';

const REST_STOP_DWELL_MINUTES = 30;

interface SampleTrip {
  id: string;
  name: string;
  startsInDays: number;
  departTime: ClockTime;
  /** Each day's stops. A day without driving has none. */
  days: Place[][];
  repeatDays?: number[];
}

const {
  aspen,
  boulder,
  denver,
  durango,
  frisco,
  grandJunction,
  grandLake,
  moab,
  springdale,
  vail,
} = SAMPLE_PLACES;

const EVERYDAY_TRIPS: SampleTrip[] = [
  {
    id: 'canyon',
    name: 'Canyon country',
    startsInDays: 1,
    departTime: '08:00',
    days: [[denver, vail, moab], [], [moab, springdale]],
  },
  {
    id: 'office',
    name: 'To the office',
    startsInDays: 2,
    departTime: '07:15',
    days: [[boulder, denver]],
    repeatDays: [1, 3],
  },
  {
    id: 'passes',
    name: 'Over the passes',
    startsInDays: 6,
    departTime: '07:00',
    days: [[denver, aspen, durango]],
  },
  {
    id: 'zion',
    name: 'Back to Zion',
    startsInDays: 51,
    departTime: '09:00',
    days: [
      [denver, grandJunction],
      [grandJunction, springdale],
    ],
  },
  {
    id: 'lake',
    name: 'A day at the lake',
    startsInDays: -1,
    departTime: '17:00',
    days: [[denver, grandLake]],
  },
];

const LARGE_TRIP: SampleTrip = {
  id: 'large',
  name: 'Sixty days of deliveries between the Front Range and the ski towns, winter round',
  startsInDays: 1,
  departTime: '05:00',
  days: Array(MAX_DAY_COUNT).fill([
    denver,
    boulder,
    denver,
    frisco,
    vail,
    frisco,
    vail,
    frisco,
    grandLake,
    denver,
  ]),
};

const SAMPLE_SETS = { everyday: EVERYDAY_TRIPS, large: [LARGE_TRIP] };

export type SampleSet = keyof typeof SAMPLE_SETS;

function createDay(id: string, departTime: ClockTime, stops: Place[]): DayDraft {
  const places = stops.map(toPlace);
  return {
    id,
    departTime,
    skipsDriving: places.length === 0,
    start: places.at(0) ?? null,
    restStops: places.slice(1, -1).map((place, index) => ({
      ...place,
      id: `${id}-rest-${index}`,
      kind: 'rest',
      dwellMinutes: REST_STOP_DWELL_MINUTES,
    })),
    end: places.at(-1) ?? null,
  };
}

/** The ids are fixed, so loading the samples again replaces them. */
export function createSampleTrips(sampleSet: SampleSet, now: Timestamp): Trip[] {
  const today = toLocalDate(now, denver.timeZone);
  return SAMPLE_SETS[sampleSet].map(
    ({ id, name, startsInDays, departTime, days, repeatDays = [] }) => {
      const dayDrafts = days.map((stops, dayIndex) =>
        createDay(`${id}-${dayIndex}`, departTime, stops),
      );
      const draft = {
        id,
        name,
        startDate: addDays(today, startsInDays),
        repeatDays,
        dayCount: days.length,
        days: dayDrafts,
      };
      return convertDraftToTrip(draft, undefined, now);
    },
  );
}

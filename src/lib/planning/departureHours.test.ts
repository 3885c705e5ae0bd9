import {
  buildDay,
  buildLocale,
  buildPlan,
  buildTrip,
  parseDenverTime,
  type PlanOptions,
  type PointWeather,
} from '../../../test/builders';
import {
  buildCache,
  buildDays,
  buildRestStopTrip,
  leaveStopAt,
  toWallClock,
  VAIL_PASS_ROUTE,
} from '../../../test/scenarios';
import { formatDepartureAdvice } from '../format/planning';
import { scheduleDay } from '../schedule/daySchedule';
import { findDepartureAdvice } from './departureAdvice';
import {
  compareDepartureHours,
  compareDeparturesFromNow,
  listDepartureCacheRanges,
  type DepartureContext,
  type DepartureOption,
} from './departureHours';

interface ContextOptions extends PlanOptions {
  /** Denver time. */
  now?: string;
  dayIndex?: number;
  getWeather?: (clockTime: string) => PointWeather;
}

function buildContext(options: ContextOptions = {}): DepartureContext {
  const { now = '2027-01-13 08:00', dayIndex = 0, getWeather = () => 'clear' } = options;
  const plan = buildPlan(options);
  const day = scheduleDay(plan, '2027-01-15', dayIndex);
  const cache = buildCache(listDepartureCacheRanges(day), (time) => getWeather(time.slice(11)));
  return { plan, day, cache, now: parseDenverTime(now) };
}

function joinTimes(options: DepartureOption[]): string {
  return options.map(({ departure }) => toWallClock(departure).slice(11)).join(' ');
}

describe('the hours around the planned time', () => {
  test.each([
    ['08:15', '05:15 06:15 07:15 08:15 09:15 10:15 11:15'],
    ['01:00', '00:00 01:00 02:00 03:00 04:00 05:00 06:00'],
    ['22:30', '19:30 20:30 21:30 22:30 23:30'],
  ])('of %s are %s, all on the same date', (departTime, expected) => {
    const trip = buildTrip({ days: [buildDay(undefined, { departTime })] });

    expect(joinTimes(compareDepartureHours(buildContext({ trip })))).toBe(expected);
  });

  test('mark the planned one', () => {
    const options = compareDepartureHours(buildContext());

    expect(joinTimes(options.filter((option) => option.isPlanned))).toBe('08:00');
  });

  test('exclude those that have passed', () => {
    const options = compareDepartureHours(buildContext({ now: '2027-01-15 20:10' }));

    expect(joinTimes(options)).toBe('21:00 22:00 23:00');
  });

  test('each have the weather of their own times', () => {
    const context = buildContext({
      routes: [10],
      getWeather: (time) => (time < '10:00' ? 'clear' : 'snow'),
    });

    const options = compareDepartureHours(context);

    expect(joinTimes(options.filter(({ hazards }) => hazards.length > 0))).toBe('10:00 11:00');
  });

  test('are compared for a later day too', () => {
    const context = buildContext({ trip: buildTrip({ days: buildDays(3) }), dayIndex: 2 });

    const [firstOption] = compareDepartureHours(context);

    expect(toWallClock(firstOption!.departure)).toBe('2027-01-17 05:00');
  });
});

describe('on the current day', () => {
  test.each([
    ['10:10', '10:10 11:00 12:00 13:00 14:00 15:00 16:00 17:00'],
    ['06:40', '06:40 07:00 08:00 09:00 10:00 11:00 12:00 13:00'],
    ['08:00', '08:00 09:00 10:00 11:00 12:00 13:00 14:00 15:00'],
  ])('the comparison at %s starts from now', (time, expected) => {
    const options = compareDeparturesFromNow(buildContext({ now: `2027-01-15 ${time}` }));

    expect(joinTimes(options)).toBe(expected);
  });

  test('the comparison starts from the stop last left', () => {
    const trip = leaveStopAt(buildRestStopTrip(), 1, '2027-01-15 13:00');
    const context = buildContext({ trip, routes: [105, 230], now: '2027-01-15 13:10' });

    const [leavingNow] = compareDeparturesFromNow(context);

    expect(toWallClock(leavingNow!.arrival)).toBe('2027-01-15 17:00');
    expect(leavingNow!.summary.runs).toEqual([{ condition: 'clear', seconds: 13_800 }]);
  });

  test('the cache ranges cover every option in the last minute of the day', () => {
    const trip = buildTrip({ days: [buildDay(undefined, { departTime: '00:00' })] });

    const options = compareDeparturesFromNow(buildContext({ trip, now: '2027-01-15 23:59' }));

    expect(options.filter(({ summary }) => summary.isComplete)).toHaveLength(8);
  });
});

describe('the advice for a 2-hour drive over a pass, planned for 08:00', () => {
  function getAdvice(getWeather: ContextOptions['getWeather'], now?: string): string | null {
    const compareOptions = now ? compareDeparturesFromNow : compareDepartureHours;
    const context = buildContext({ routes: [VAIL_PASS_ROUTE], getWeather, now });
    const advice = findDepartureAdvice(compareOptions(context));
    return advice && formatDepartureAdvice(advice, buildLocale());
  }

  test('names the latest earlier hour that avoids the hazard', () => {
    const advice = getAdvice((time) => (time >= '09:00' ? 'snow' : 'clear'));

    expect(advice).toBe('Leave by 6 AM to miss the snow on Vail Pass');
  });

  test('names the first later hour that avoids the hazard', () => {
    const advice = getAdvice((time) => (time <= '09:00' ? 'snow' : 'clear'));

    expect(advice).toBe('Wait until 10 AM to miss the snow on Vail Pass');
  });

  test('says how long a departure without hazards can be delayed', () => {
    const advice = getAdvice((time) => (time >= '12:00' ? 'thunder' : 'clear'));

    expect(advice).toBe('Leave by 9 AM to miss the thunderstorm');
  });

  test('says to leave now when only that avoids the hazard', () => {
    const advice = getAdvice((time) => (time >= '13:00' ? 'snow' : 'clear'), '2027-01-15 10:10');

    expect(advice).toBe('Leave now to miss the snow');
  });

  test.each(['clear', 'snow', 'unknown'] as const)(
    'is absent when every hour is %s',
    (condition) => {
      expect(getAdvice(() => condition)).toBeNull();
    },
  );

  test('never recommends an hour without a forecast', () => {
    expect(getAdvice((time) => (time <= '09:00' ? 'snow' : null))).toBeNull();
  });
});

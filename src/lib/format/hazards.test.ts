import {
  buildForecast,
  buildLandmark,
  buildLocale,
  NOW,
  parseDenverTime,
} from '../../../test/builders';
import { VAIL_PASS_ROUTE } from '../../../test/scenarios';
import type { Hazard } from '../forecast/hazards';
import type { CachedRoute, Landmark } from '../trip/route';
import {
  formatHazardDetail,
  formatHazardSummary,
  formatHazardTitle,
  formatPointPosition,
  formatSegmentHazard,
} from './hazards';

const locale = buildLocale();

/** Snow at one point of a drive of 120 km and 2 hours from Denver to Vail. */
function buildHazard(pointIndex: number, route: Partial<CachedRoute> = {}): Hazard {
  return buildForecast({
    routes: [{ ...VAIL_PASS_ROUTE, ...route }],
    weather: (_, index) => (index === pointIndex ? 'snow' : 'clear'),
  }).hazards[0]!;
}

function buildLandmarkHazard(landmark: Partial<Landmark> = {}): Hazard {
  return buildHazard(3, { landmarks: [buildLandmark({ distanceMeters: 85_000, ...landmark })] });
}

test('a hazard has its duration, time and position', () => {
  const hazard = buildHazard(1);

  expect(formatHazardTitle(hazard)).toBe('Snow for about 30 min');
  expect(formatHazardDetail(hazard, NOW, locale)).toBe('Fri 8:30 AM · 30 km after Denver');
  expect(formatHazardSummary(hazard, NOW, locale)).toBe('Snow after Denver, Fri 8:30 AM');
  expect(formatSegmentHazard(hazard, locale)).toBe('Snow 8:30 AM');
});

test('a hazard on a pass is named after it', () => {
  const hazard = buildLandmarkHazard();

  expect(formatHazardTitle(hazard)).toBe('Snow on Vail Pass');
  expect(formatHazardDetail(hazard, NOW, locale)).toBe('Fri 9:25 AM · about 15 min');
  expect(formatHazardSummary(hazard, NOW, locale)).toBe('Snow on Vail Pass, Fri 9:25 AM');
  expect(formatSegmentHazard(hazard, locale)).toBe('Snow on Vail Pass 9:25 AM');
});

test('a hazard that starts before its pass gives its time with "from"', () => {
  const { hazards } = buildForecast({
    routes: [VAIL_PASS_ROUTE],
    weather: ['clear', 'clear', 'snow', 'snow'],
  });
  const hazard = hazards[0]!;

  expect(formatHazardDetail(hazard, NOW, locale)).toBe('Fri from 9:00 AM · about 45 min');
  expect(formatHazardSummary(hazard, NOW, locale)).toBe('Snow on Vail Pass, Fri from 9:00 AM');
  expect(formatSegmentHazard(hazard, locale)).toBe('Snow on Vail Pass, from 9:00 AM');
});

test('a hazard more than 7 days ahead is labelled as less certain', () => {
  const now = parseDenverTime('2027-01-07 08:00');

  expect(formatHazardDetail(buildHazard(0), now, locale)).toBe(
    'Jan 15 8:00 AM · at Denver · Less certain',
  );
  expect(formatHazardSummary(buildHazard(0), now, locale)).toBe(
    'Snow at Denver, Jan 15 8:00 AM · Less certain',
  );
});

test.each<[Partial<Landmark>, string]>([
  [{ name: null }, 'Snow on a mountain pass'],
  [{ kind: 'tunnel', name: null }, 'Snow at a tunnel'],
  [{ kind: 'tunnel', name: 'Eisenhower Tunnel' }, 'Snow at Eisenhower Tunnel'],
])('a hazard at the landmark %j reads "%s"', (landmark, expected) => {
  expect(formatHazardTitle(buildLandmarkHazard(landmark))).toBe(expected);
});

test.each([
  [0, 'at Denver'],
  [2, '37 mi after Denver'],
  [3, 'Vail Pass · 10,663 ft'],
  [4, '19 mi before Vail'],
  [5, 'at Vail'],
])('in miles, the position of point %d reads "%s"', (pointIndex, expected) => {
  const { point } = buildHazard(pointIndex);

  expect(formatPointPosition(point, buildLocale({ distanceUnit: 'mi' }))).toBe(expected);
});

test('a point a few metres before a stop is at that stop', () => {
  const { days } = buildForecast({ routes: [{ durationSeconds: 7202 }] });
  const point = days[0]!.points.at(-2)!;

  expect(formatPointPosition(point, locale)).toBe('at Vail');
});

test('a pass with no name or height reads "Mountain pass"', () => {
  const { point } = buildLandmarkHazard({ name: null, elevationMeters: null });

  expect(formatPointPosition(point, locale)).toBe('Mountain pass');
});

test('the right-to-left name of a pass is isolated from its height', () => {
  const { point } = buildLandmarkHazard({ name: 'ظهر البيدر', elevationMeters: 1510 });

  expect(formatPointPosition(point, locale)).toBe('\u200e\u2068ظهر البيدر\u2069 · 1,510 m');
});

import { createRange, getElement, listAdjacentPairs, sortBy, sumBy } from '../collections';
import type { SegmentForecast } from '../forecast/dayForecast';
import { HOUR_MS, MINUTE_MS, SECOND_MS, type ClockTime } from '../time/units';
import { toLocalTime } from '../time/zones';

/** Keeps a nearly constant temperature from filling the chart's height. */
const MIN_SPAN_C = 6;
/** The least horizontal distance between two temperature labels. */
const MIN_LABEL_DISTANCE = 0.14;
const LONG_DRIVE_SECONDS = 4 * 3600;

/** `x` is the fraction of the driving time, as in the condition strip. `y` is 0 at the top. */
export interface CurvePoint {
  x: number;
  y: number;
  temperatureC: number;
}

export interface TemperatureCurve {
  points: CurvePoint[];
  /** The extremes and the ends, where they have room. */
  labelledPoints: CurvePoint[];
  /** The `y` of 0 °C, if the chart includes it. */
  freezingY: number | null;
}

function listRoutedSegments(segments: SegmentForecast[]): SegmentForecast[] {
  return segments.filter(({ points }) => points.length > 0);
}

function sumDurations(segments: SegmentForecast[]): number {
  return sumBy(segments, ({ segment }) => segment.durationSeconds);
}

function selectLabelledPoints(points: CurvePoint[]): CurvePoint[] {
  const byTemperature = sortBy(points, (point) => point.temperatureC);
  const candidates = [byTemperature, points].flatMap((list) => [
    getElement(list, 0),
    getElement(list, -1),
  ]);
  const selected: CurvePoint[] = [];
  for (const point of candidates) {
    if (selected.every(({ x }) => Math.abs(x - point.x) >= MIN_LABEL_DISTANCE))
      selected.push(point);
  }
  return selected;
}

/** Returns null when fewer than two points have a temperature. */
export function buildTemperatureCurve(daySegments: SegmentForecast[]): TemperatureCurve | null {
  const segments = listRoutedSegments(daySegments);
  const totalSeconds = sumDurations(segments);
  const readings = segments.flatMap(({ segment, points }, index) => {
    const startSeconds = sumDurations(segments.slice(0, index));
    return points.flatMap(({ fraction, weather: { temperatureC } }) =>
      temperatureC === null
        ? []
        : { x: (startSeconds + fraction * segment.durationSeconds) / totalSeconds, temperatureC },
    );
  });
  if (readings.length < 2) return null;

  const temperatures = readings.map((reading) => reading.temperatureC);
  const [minC, maxC] = [Math.min(...temperatures), Math.max(...temperatures)];
  const toY = (temperatureC: number): number =>
    0.5 - (temperatureC - (minC + maxC) / 2) / Math.max(MIN_SPAN_C, maxC - minC);
  const points = readings.map((reading) => ({ ...reading, y: toY(reading.temperatureC) }));
  const freezingY = toY(0) >= 0 && toY(0) <= 1 ? toY(0) : null;
  return { points, labelledPoints: selectLabelledPoints(points), freezingY };
}

/** Returns a smooth SVG path from the first point to the last, in a box of the given size. */
export function buildCurvePath(points: CurvePoint[], width: number, height: number): string {
  const formatPosition = (x: number, y: number): string =>
    `${(x * width).toFixed(1)} ${(y * height).toFixed(1)}`;
  const curves = listAdjacentPairs(points).map(
    ([point, next]) =>
      `Q ${formatPosition(point.x, point.y)} ${formatPosition((point.x + next.x) / 2, (point.y + next.y) / 2)}`,
  );
  const [first, last] = [getElement(points, 0), getElement(points, -1)];
  return `M ${formatPosition(first.x, first.y)} ${curves.join(' ')} L ${formatPosition(last.x, last.y)}`;
}

/** Returns the local times at equal steps of driving time. A long drive's are whole hours. */
export function listAxisTimes(daySegments: SegmentForecast[]): ClockTime[] {
  const segments = listRoutedSegments(daySegments);
  const totalSeconds = sumDurations(segments);
  const [stepCount, unitMs] = totalSeconds >= LONG_DRIVE_SECONDS ? [3, HOUR_MS] : [2, MINUTE_MS];
  const endSeconds = segments.map((_, index) => sumDurations(segments.slice(0, index + 1)));
  return createRange(stepCount + 1).map((step) => {
    const seconds = (totalSeconds * step) / stepCount;
    const index = endSeconds.findIndex((end) => seconds <= end);
    const { departure, arrival } = getElement(segments, index).segment;
    const timestamp = arrival.timestamp - (getElement(endSeconds, index) - seconds) * SECOND_MS;
    const { timeZone } = step === stepCount ? arrival : departure;
    return toLocalTime(Math.round(timestamp / unitMs) * unitMs, timeZone);
  });
}

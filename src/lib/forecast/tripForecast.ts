import { getElement } from '../collections';
import { getTripStatus, isInProgress, type TripStatus } from '../schedule/status';
import {
  findCurrentDay,
  getDriveTotals,
  type DriveTotals,
  type TripSchedule,
} from '../schedule/tripSchedule';
import type { Timestamp } from '../time/units';
import type { Trip } from '../trip/model';
import { buildDayForecast, type DayForecast, type DriveForecast } from './dayForecast';
import { sortHazards } from './hazards';
import { summarizeWeather, type WeatherSummary } from './summary';
import type { TripRecord } from './tripRecord';

/** The part of a trip that has a forecast. */
export interface Coverage {
  coveredDayCount: number;
  dayCount: number;
  /** Whether the covered days are the trip's first days. */
  isPrefix: boolean;
}

/** Everything that the list, the detail screen, the map and the widget display about a trip. */
export interface TripForecast extends DriveForecast {
  trip: Trip;
  schedule: TripSchedule;
  status: TripStatus;
  isInProgress: boolean;
  currentDayIndex: number | null;
  days: DayForecast[];
  totals: DriveTotals;
  /** The weather of the drive still ahead. */
  remainingSummary: WeatherSummary;
  /** Whether any day has a forecast. */
  hasForecast: boolean;
  /** Null when every day has a forecast, or none has. */
  coverage: Coverage | null;
  isBeyondHorizon: boolean;
  isLessCertain: boolean;
  /** Fetch time of the oldest forecast for the drive still ahead. */
  lastUpdatedAt: Timestamp | null;
}

/** A day without driving is covered if it is inside the horizon and follows a covered day. */
function isDayCovered(days: DayForecast[], dayIndex: number): boolean {
  const { segments, hasForecast, isBeyondHorizon } = getElement(days, dayIndex);
  if (segments.length > 0) return hasForecast;
  return !isBeyondHorizon && isDayCovered(days, dayIndex - 1);
}

function getCoverage(days: DayForecast[]): Coverage | null {
  const coveredDays = days.filter((_, dayIndex) => isDayCovered(days, dayIndex));
  if (coveredDays.length === 0 || coveredDays.length === days.length) return null;
  const isPrefix = coveredDays.every((day, dayIndex) => day === days[dayIndex]);
  return { coveredDayCount: coveredDays.length, dayCount: days.length, isPrefix };
}

export function buildTripForecast(record: TripRecord, now: Timestamp): TripForecast {
  const { trip, schedule, samplePoints, vehicle } = record;
  const days = schedule.days.map((day) => {
    const endsAt = day === schedule.days.at(-1) ? schedule.endsAt : day.endsAt;
    return buildDayForecast(day, { samplePoints, vehicle, now, hasEnded: now >= endsAt });
  });
  const status = getTripStatus(record, now);
  const remainingPoints = days.flatMap((day) => day.remainingPoints);
  const fetchTimes = remainingPoints
    .map((point) => point.fetchedAt)
    .filter((time) => time !== null);
  const oldestFetchTime = fetchTimes.length > 0 ? Math.min(...fetchTimes) : null;
  return {
    trip,
    schedule,
    status,
    isInProgress: isInProgress(schedule, now),
    currentDayIndex: findCurrentDay(schedule, now)?.dayIndex ?? null,
    days,
    totals: getDriveTotals(schedule.segments),
    summary: summarizeWeather(days.flatMap((day) => day.points)),
    remainingSummary: summarizeWeather(remainingPoints),
    hazards: sortHazards(days.flatMap((day) => day.hazards)),
    hasForecast: days.some((day) => day.hasForecast),
    coverage: getCoverage(days),
    isBeyondHorizon: days.every((day) => day.isBeyondHorizon || day.segments.length === 0),
    isLessCertain: days.every((day) => day.isLessCertain),
    lastUpdatedAt: status === 'past' ? trip.lastForecastAt : oldestFetchTime,
  };
}

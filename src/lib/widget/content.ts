import { isStale } from '../forecast/freshness';
import { summarizeWeather } from '../forecast/summary';
import type { TripForecast } from '../forecast/tripForecast';
import {
  CONDITION_LABELS,
  formatCoverage,
  formatPrecipProbability,
  LESS_CERTAIN_LABEL,
} from '../format/conditions';
import { formatHazardName } from '../format/hazards';
import { joinParts } from '../format/text';
import { formatAge, formatDateAndTime, formatFetchTime } from '../format/times';
import { formatTemperatureRange } from '../format/units';
import type { DayTime } from '../schedule/daySchedule';
import type { Locale } from '../settings/settings';
import type { Timestamp } from '../time/units';
import { isLessCertain } from '../weather/horizon';
import { APP_URL, type WidgetContent, type WidgetTrip } from './model';

/** The characters that fit across a medium widget's row, beside its icon. */
const ROW_CHARACTER_COUNT = 37;

const NO_TRIPS_CONTENT: WidgetContent = {
  trips: [],
  footer: null,
  message: { title: 'No upcoming trips', body: 'Tap to plan a drive.' },
};

/** Displayed before the first timeline is published, and after a timeline's last entry expires. */
export const OUTDATED_CONTENT: WidgetContent = {
  trips: [],
  footer: null,
  message: { title: 'Open Fairmile', body: 'Tap to load your trips.' },
};

/** Returns the departure of the current or next driving day, from the stop last left. */
export function getCurrentDeparture({ days, schedule }: TripForecast): DayTime {
  const currentSegment = days
    .filter((day) => !day.hasEnded)
    .flatMap((day) => day.schedule.segments)
    .find((segment) => !segment.isDriven);
  return (currentSegment ?? schedule).departure;
}

/** Returns the latest time that a row describes: that of its hazard, else of its departure. */
export function getLatestDisplayedTime(forecast: TripForecast): Timestamp {
  return (forecast.hazards[0]?.time ?? getCurrentDeparture(forecast)).timestamp;
}

function buildWidgetTrip(forecast: TripForecast, time: Timestamp, locale: Locale): WidgetTrip {
  const { trip, hazards, coverage, lastUpdatedAt } = forecast;
  const { dominant, temperatureRange, precipProbability, isNight } = forecast.hasForecast
    ? forecast.remainingSummary
    : summarizeWeather([]);
  const departure = formatDateAndTime(getCurrentDeparture(forecast), time, locale);
  const conditionLabel = dominant ? CONDITION_LABELS[dominant.condition] : 'No forecast yet';
  const temperatures = temperatureRange && formatTemperatureRange(temperatureRange, locale);
  const hazard = hazards[0] ? formatHazardName(hazards[0]) : null;
  const age =
    lastUpdatedAt !== null && isStale(forecast, time) && `${formatAge(lastUpdatedAt, time)} old`;
  const isDistant = isLessCertain(getLatestDisplayedTime(forecast), time);
  const limits =
    dominant && joinParts(coverage && formatCoverage(coverage), isDistant && LESS_CERTAIN_LABEL);
  const notes = joinParts(limits, precipProbability !== null && `${precipProbability}% precip.`);
  const summary = joinParts(departure, conditionLabel, notes);
  const spokenText = joinParts(
    departure,
    conditionLabel,
    hazard,
    temperatures,
    precipProbability !== null && formatPrecipProbability(precipProbability),
    limits,
    age && `forecast ${age}`,
  );

  return {
    url: `${APP_URL}trips/${trip.id}`,
    name: trip.name,
    departure,
    condition: dominant?.condition ?? 'unknown',
    isNight,
    conditionLabel,
    temperatures,
    hazard,
    hasLandmark: Boolean(hazards[0]?.point.landmark),
    summary,
    hasWideSummary: summary.length + (hazard ?? temperatures ?? '').length > ROW_CHARACTER_COUNT,
    footnote: joinParts(age, notes) || null,
    accessibilityLabel: `${trip.name}, ${spokenText.replaceAll(' · ', ', ')}`,
  };
}

function buildFooter(
  forecasts: TripForecast[],
  time: Timestamp,
  locale: Locale,
): WidgetContent['footer'] {
  const fetchTimes = forecasts.flatMap((forecast) => forecast.lastUpdatedAt ?? []);
  if (fetchTimes.length === 0) return null;
  const fetchedAt = Math.min(...fetchTimes);
  const hasStaleForecast = forecasts.some((forecast) => isStale(forecast, time));
  const updateTime = hasStaleForecast
    ? `${formatAge(fetchedAt, time)} ago`
    : formatFetchTime(fetchedAt, time, locale);
  return { text: joinParts(`Updated ${updateTime}`, 'Open-Meteo.com'), isStale: hasStaleForecast };
}

/** Formats `forecasts` as they read at `time`. */
export function buildWidgetContent(
  forecasts: TripForecast[],
  time: Timestamp,
  locale: Locale,
): WidgetContent {
  if (forecasts.length === 0) return NO_TRIPS_CONTENT;
  return {
    trips: forecasts.map((forecast) => buildWidgetTrip(forecast, time, locale)),
    footer: buildFooter(forecasts, time, locale),
    message: null,
  };
}

import type { ForecastPoint } from '../../lib/forecast/forecastPoints';
import { CONDITION_LABELS } from '../../lib/format/conditions';
import { HAZARD_LABELS } from '../../lib/format/hazards';
import { joinParts } from '../../lib/format/text';
import { formatSpeed, formatTemperature, formatVisibility } from '../../lib/format/units';
import type { Locale } from '../../lib/settings/settings';

/** Returns "Freezing rain · 30°": the worst hazard, or else the condition. */
export function formatPointWeather(
  { weather, hazardKinds }: ForecastPoint,
  locale: Locale,
): string {
  const [hazardKind] = hazardKinds;
  if (!hazardKind && weather.condition === 'unknown') return 'No forecast';
  const label = hazardKind ? HAZARD_LABELS[hazardKind] : CONDITION_LABELS[weather.condition];
  return joinParts(label, formatTemperature(weather.temperatureC, locale));
}

export function formatPointStats(
  { weather }: ForecastPoint,
  locale: Locale,
): Record<string, string> {
  const { precipProbability, gustKmh, visibilityMeters } = weather;
  return {
    'Rain or snow': precipProbability === null ? '–' : `${precipProbability}%`,
    Gusts: gustKmh === null ? '–' : formatSpeed(gustKmh, locale),
    Visibility: visibilityMeters === null ? '–' : formatVisibility(visibilityMeters, locale),
  };
}

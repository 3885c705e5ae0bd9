import type { ConditionShare } from '../forecast/shares';
import type { WeatherSummary } from '../forecast/summary';
import type { Coverage } from '../forecast/tripForecast';
import type { Locale } from '../settings/settings';
import type { Condition } from '../weather/condition';
import { joinParts } from './text';
import { formatTemperatureRange } from './units';

export const CONDITION_LABELS: Record<Condition, string> = {
  clear: 'Clear',
  cloudy: 'Cloudy',
  fog: 'Fog',
  rain: 'Rain',
  snow: 'Snow',
  freezing: 'Freezing',
  thunder: 'Thunder',
  unknown: 'Unknown',
};

export const NOT_YET_AVAILABLE_LABEL = 'Forecast not yet available';
export const LESS_CERTAIN_LABEL = 'Less certain';

export function formatShare({ percent, seconds }: ConditionShare): string {
  return percent === 0 && seconds > 0 ? '<1%' : `${percent}%`;
}

/** Returns the spoken form of a chart: "Clear 54%, Cloudy 46%". */
export function describeShares(shares: ConditionShare[]): string {
  return shares
    .map(
      (share) =>
        `${CONDITION_LABELS[share.condition]} ${formatShare(share).replace('<', 'under ')}`,
    )
    .join(', ');
}

/** Returns "Snow · 19° to 38°", or null without a forecast. */
export function formatSummary(
  { dominant, temperatureRange }: WeatherSummary,
  locale: Locale,
): string | null {
  if (!dominant) return null;
  return joinParts(
    CONDITION_LABELS[dominant.condition],
    temperatureRange && formatTemperatureRange(temperatureRange, locale),
  );
}

/** Returns "first 2 of 20 days". */
export function formatCoverage({ coveredDayCount, dayCount, isPrefix }: Coverage): string {
  return `${isPrefix ? 'first ' : ''}${coveredDayCount} of ${dayCount} days`;
}

export function formatPrecipProbability(precipProbability: number): string {
  return `${precipProbability}% chance of rain or snow`;
}

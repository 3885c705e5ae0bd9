import type { ForecastPoint } from './forecastPoints';
import {
  buildConditionRuns,
  computeShares,
  type ConditionRun,
  type ConditionShare,
} from './shares';

const NOTABLE_PRECIP_PROBABILITY = 40;

export interface TemperatureRange {
  minC: number;
  maxC: number;
}

/** The weather of a segment, a day or a trip. */
export interface WeatherSummary {
  runs: ConditionRun[];
  shares: ConditionShare[];
  /** The largest known share. Null when there is no forecast. */
  dominant: ConditionShare | null;
  temperatureRange: TemperatureRange | null;
  /** The highest probability, or null while it is under 40%. */
  precipProbability: number | null;
  /** Whether there are points and each has a known condition. */
  isComplete: boolean;
  /** Whether the whole drive is after dark. */
  isNight: boolean;
}

function getTemperatureRange(points: ForecastPoint[]): TemperatureRange | null {
  const temperatures = points
    .map((point) => point.weather.temperatureC)
    .filter((value) => value !== null);
  if (temperatures.length === 0) return null;
  return { minC: Math.min(...temperatures), maxC: Math.max(...temperatures) };
}

export function summarizeWeather(points: ForecastPoint[]): WeatherSummary {
  const runs = buildConditionRuns(points);
  const shares = computeShares(runs);
  const dominant = shares.find((share) => share.condition !== 'unknown') ?? null;
  const probability = Math.max(...points.map((point) => point.weather.precipProbability ?? 0));
  return {
    runs,
    shares,
    dominant,
    temperatureRange: getTemperatureRange(points),
    precipProbability: probability >= NOTABLE_PRECIP_PROBABILITY ? probability : null,
    isComplete: dominant !== null && points.every((point) => point.weather.condition !== 'unknown'),
    isNight: dominant !== null && points.every((point) => point.weather.isNight),
  };
}

import { RADIANS_PER_DEGREE, type Coordinates } from '../../src/lib/geo/coordinates';
import { DAY_MS, HOUR_MS, type Timestamp } from '../../src/lib/time/units';
import type { OpenMeteoHour } from './openMeteoResponse';

const YEAR_MS = 365.2425 * DAY_MS;
const JUNE_SOLSTICE_MS = 171 * DAY_MS;
/** The moisture at which precipitation starts. */
const PRECIPITATION_THRESHOLD = 0.66;

function hashCell(x: number, y: number, z: number): number {
  const value = Math.sin(x * 127.1 + y * 311.7 + z * 76.5) * 43758.5453;
  return value - Math.floor(value);
}

/** Blends the values that `getValue` gives for the integers on each side of `position`. */
function interpolateSmoothly(position: number, getValue: (cell: number) => number): number {
  const cell = Math.floor(position);
  const fraction = position - cell;
  const weight = fraction * fraction * (3 - 2 * fraction);
  return getValue(cell) * (1 - weight) + getValue(cell + 1) * weight;
}

/** Returns value noise from 0 to 1 that varies over about one unit. */
function sampleNoise(x: number, y: number, z: number): number {
  return interpolateSmoothly(x, (cellX) =>
    interpolateSmoothly(y, (cellY) =>
      interpolateSmoothly(z, (cellZ) => hashCell(cellX, cellY, cellZ)),
    ),
  );
}

function chooseWeatherCode(moisture: number, temperatureC: number, isFoggy: boolean): number {
  if (moisture < PRECIPITATION_THRESHOLD) {
    if (isFoggy) return 45;
    return moisture > 0.5 ? 3 : 0;
  }
  const isHeavy = moisture > 0.8;
  if (temperatureC < -1) return isHeavy ? 75 : 71;
  if (temperatureC < 0) return 66;
  if (isHeavy) return temperatureC > 6 ? 95 : 65;
  return 61;
}

/** Invented weather: fronts that drift east, over temperatures set by latitude, season and hour. */
export function getSampleWeather(
  { lat, lon }: Coordinates,
  forecastHour: Timestamp,
): OpenMeteoHour {
  const hours = forecastHour / HOUR_MS;
  const season = Math.cos((2 * Math.PI * (forecastHour - JUNE_SOLSTICE_MS)) / YEAR_MS);
  const hourAngle = (hours * 15 + lon - 180) * RADIANS_PER_DEGREE;
  const [latitude, declination] = [lat * RADIANS_PER_DEGREE, 23.4 * season * RADIANS_PER_DEGREE];
  const sunHeight =
    Math.sin(latitude) * Math.sin(declination) +
    Math.cos(latitude) * Math.cos(declination) * Math.cos(hourAngle);

  const terrain = sampleNoise(lon * 1.1, lat * 1.1, 0);
  const front = sampleNoise((lon - hours * 0.12) / 2.2, lat / 1.8, hours / 30);
  const moisture = 0.8 * front + 0.2 * sampleNoise(lon * 1.5, lat * 1.5, hours / 5);
  const climateC = 5 + 24 * Math.cos(latitude) ** 5 + 10 * season * Math.sin(2 * latitude) ** 3;
  const dailyC = 5 * Math.cos(latitude) * Math.cos(hourAngle - 0.7);
  const temperatureC =
    climateC + dailyC + 10 * (sampleNoise(lon / 9, lat / 9, hours / 70) - 0.5) - 7 * terrain;

  const isFoggy = moisture > 0.58 && Math.cos(hourAngle + 1.3) > 0.8;
  const precipitation = Math.max(0, moisture - PRECIPITATION_THRESHOLD) * 18;
  return {
    temperature_2m: Math.round(temperatureC * 10) / 10,
    precipitation_probability: Math.round(Math.min(95, Math.max(0, (moisture - 0.5) * 300))),
    weather_code: chooseWeatherCode(moisture, temperatureC, isFoggy),
    precipitation: Math.round(precipitation * 10) / 10,
    wind_gusts_10m: Math.round(12 + 66 * sampleNoise(lon / 3, lat / 3, hours / 17) ** 2),
    visibility: isFoggy
      ? Math.round(250 + 700 * terrain)
      : Math.round(30_000 / (1 + 5 * precipitation + moisture)),
    is_day: sunHeight > 0 ? 1 : 0,
  };
}

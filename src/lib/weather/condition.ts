/** Most severe first. */
export const CONDITIONS = [
  'freezing',
  'thunder',
  'snow',
  'fog',
  'rain',
  'cloudy',
  'clear',
  'unknown',
] as const;

export type Condition = (typeof CONDITIONS)[number];

/** WMO weather codes, as Open-Meteo reports them. */
const WEATHER_CODES: Record<Condition, number[]> = {
  freezing: [56, 57, 66, 67],
  thunder: [95, 96, 97, 99],
  snow: [71, 73, 75, 77, 85, 86],
  fog: [45, 48],
  rain: [51, 53, 55, 61, 63, 65, 80, 81, 82],
  cloudy: [2, 3],
  clear: [0, 1],
  unknown: [],
};

const CONDITIONS_BY_CODE = new Map<number | null, Condition>(
  CONDITIONS.flatMap((condition) => WEATHER_CODES[condition].map((code) => [code, condition])),
);

export function getCondition(weatherCode: number | null): Condition {
  return CONDITIONS_BY_CODE.get(weatherCode) ?? 'unknown';
}

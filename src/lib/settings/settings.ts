export const TEMP_UNITS = ['C', 'F'] as const;
export const DISTANCE_UNITS = ['km', 'mi'] as const;
export const VEHICLES = ['car', 'rv', 'motorcycle'] as const;
export const APPEARANCES = ['system', 'light', 'dark'] as const;

export type TempUnit = (typeof TEMP_UNITS)[number];
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];
export type Vehicle = (typeof VEHICLES)[number];
export type Appearance = (typeof APPEARANCES)[number];

export interface Settings {
  tempUnit: TempUnit;
  distanceUnit: DistanceUnit;
  vehicle: Vehicle;
  appearance: Appearance;
}

/** How values are displayed. The phone supplies all fields; Settings override the units. */
export interface Locale {
  tempUnit: TempUnit;
  distanceUnit: DistanceUnit;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
  timeZone: string;
}

interface VehicleProfile {
  /** Multiplies the route's duration. */
  durationFactor: number;
  strongGustKmh: number;
}

export const VEHICLE_PROFILES: Record<Vehicle, VehicleProfile> = {
  car: { durationFactor: 1, strongGustKmh: 65 },
  rv: { durationFactor: 1.15, strongGustKmh: 50 },
  motorcycle: { durationFactor: 1, strongGustKmh: 50 },
};

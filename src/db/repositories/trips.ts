import { groupBy } from '../../lib/collections';
import type { Vehicle } from '../../lib/settings/settings';
import type { DepartureOverride, Stop, Trip, TripDay } from '../../lib/trip/model';
import { insertRows, type SqlConnection, type SqlValue } from '../sql';

export interface StoredTrip {
  trip: Trip;
  vehicle: Vehicle;
}

type TripRow = Omit<Trip, 'repeatDays' | 'days' | 'departureOverrides'> & {
  repeatDays: string;
  vehicle: Vehicle;
};
type DayRow = Omit<TripDay, 'stops'> & { tripId: string };
type StopRow = Stop & { dayId: string };
type OverrideRow = DepartureOverride & { tripId: string };

function toTripRow({ trip, vehicle }: StoredTrip): Record<string, SqlValue> {
  return {
    id: trip.id,
    name: trip.name,
    start_date: trip.startDate,
    day_count: trip.days.length,
    repeat_days: JSON.stringify(trip.repeatDays),
    vehicle,
    created_at: trip.createdAt,
    updated_at: trip.updatedAt,
    last_forecast_at: trip.lastForecastAt,
  };
}

async function insertOverrides(connection: SqlConnection, trip: Trip): Promise<void> {
  const rows = trip.departureOverrides.map((override, order) => ({
    trip_id: trip.id,
    override_order: order,
    stop_id: override.stopId,
    date: override.date,
    departs_at: override.departsAt,
  }));
  await insertRows(connection, 'departure_overrides', rows);
}

export async function insertTrip(connection: SqlConnection, storedTrip: StoredTrip): Promise<void> {
  const { trip } = storedTrip;
  const dayRows = trip.days.map((day, dayIndex) => ({
    id: day.id,
    trip_id: trip.id,
    day_index: dayIndex,
    depart_time: day.departTime,
  }));
  const stopRows = trip.days.flatMap((day) =>
    day.stops.map((stop, order) => ({
      id: stop.id,
      day_id: day.id,
      stop_order: order,
      kind: stop.kind,
      name: stop.name,
      lat: stop.lat,
      lon: stop.lon,
      time_zone: stop.timeZone,
      dwell_minutes: stop.dwellMinutes,
    })),
  );
  await insertRows(connection, 'trips', [toTripRow(storedTrip)]);
  await insertRows(connection, 'trip_days', dayRows);
  await insertRows(connection, 'stops', stopRows);
  await insertOverrides(connection, trip);
}

/** Updates the trip's own row and its overrides, and leaves its days and stops as they are. */
export async function updateTripFields(
  connection: SqlConnection,
  storedTrip: StoredTrip,
): Promise<void> {
  const { trip } = storedTrip;
  const { id, ...row } = toTripRow(storedTrip);
  const assignments = Object.keys(row).map((column) => `${column} = ?`);
  await connection.runAsync(`UPDATE trips SET ${assignments.join()} WHERE id = ?`, [
    ...Object.values(row),
    trip.id,
  ]);
  await connection.runAsync('DELETE FROM departure_overrides WHERE trip_id = ?', [trip.id]);
  await insertOverrides(connection, trip);
}

/** Cascades to the trip's days, stops, overrides, segments and sample points. */
export async function deleteTrip(connection: SqlConnection, tripId: string): Promise<void> {
  await connection.runAsync('DELETE FROM trips WHERE id = ?', [tripId]);
}

export async function selectTrips(connection: SqlConnection): Promise<StoredTrip[]> {
  const tripRows = await connection.getAllAsync<TripRow>(
    `SELECT id, name, start_date AS startDate, repeat_days AS repeatDays, vehicle,
       created_at AS createdAt, updated_at AS updatedAt, last_forecast_at AS lastForecastAt
     FROM trips ORDER BY created_at`,
    [],
  );
  const dayRows = await connection.getAllAsync<DayRow>(
    'SELECT id, trip_id AS tripId, depart_time AS departTime FROM trip_days ORDER BY day_index',
    [],
  );
  const stopRows = await connection.getAllAsync<StopRow>(
    `SELECT id, day_id AS dayId, kind, name, lat, lon, time_zone AS timeZone,
       dwell_minutes AS dwellMinutes
     FROM stops ORDER BY stop_order`,
    [],
  );
  const overrideRows = await connection.getAllAsync<OverrideRow>(
    `SELECT trip_id AS tripId, stop_id AS stopId, date, departs_at AS departsAt
     FROM departure_overrides ORDER BY override_order`,
    [],
  );

  const daysByTrip = groupBy(dayRows, (row) => row.tripId);
  const stopsByDay = groupBy(stopRows, (row) => row.dayId);
  const overridesByTrip = groupBy(overrideRows, (row) => row.tripId);
  const toDay = ({ id, departTime }: DayRow): TripDay => ({
    id,
    departTime,
    stops: (stopsByDay.get(id) ?? []).map(({ dayId, ...stop }) => stop),
  });
  return tripRows.map(({ vehicle, repeatDays, ...row }) => ({
    vehicle,
    trip: {
      ...row,
      repeatDays: JSON.parse(repeatDays) as number[],
      days: (daysByTrip.get(row.id) ?? []).map(toDay),
      departureOverrides: (overridesByTrip.get(row.id) ?? []).map(
        ({ tripId, ...override }) => override,
      ),
    },
  }));
}

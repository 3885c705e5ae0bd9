import createLimit from 'p-limit';

import { splitIntoChunks } from '../../lib/collections';
import { listLocationsToFetch, type RefreshMode } from '../../lib/forecast/freshness';
import { buildTripForecast } from '../../lib/forecast/tripForecast';
import type { Coordinates } from '../../lib/geo/coordinates';
import { buildCandidates, listPlannedTimeCacheRanges } from '../../lib/planning/startDates';
import type { Failure } from '../../lib/result';
import { MINUTE_MS, SECOND_MS, type Timestamp } from '../../lib/time/units';
import type { RouteCache } from '../../lib/trip/route';
import type { Services } from '../../services/services';
import { canRequestWeather, type ConnectionStore, type WeatherOutage } from '../connectionStore';
import type { TripStore } from '../tripStore';
import type { LoadOutcome, ReportProgress } from './progress';

const LOCATIONS_PER_REQUEST = 50;
export const RETRY_DELAY_MS = MINUTE_MS;

export interface RefreshRequest {
  mode: RefreshMode;
  /** Also loads the locations that other start dates need. */
  includesCandidates?: boolean;
  /** Returns the editor's routes, some of which can arrive after Save was tapped. */
  getDraftRoutes?: () => RouteCache;
}

export type LoadWeather = (
  tripId: string,
  request: RefreshRequest,
  reportProgress: ReportProgress,
) => Promise<LoadOutcome>;

/** Returns null for a failure that concerns only its own request. */
function toOutage({ kind, retryAfterSeconds = 0 }: Failure, now: Timestamp): WeatherOutage | null {
  const retryAt = now + Math.max(RETRY_DELAY_MS, retryAfterSeconds * SECOND_MS);
  if (kind === 'rate-limited') return { kind, retryAt, isRetryDue: false };
  if (kind === 'network' || kind === 'timeout')
    return { kind: 'unreachable', retryAt, isRetryDue: false };
  return null;
}

export function createWeatherLoader(
  { weather, clock }: Services,
  { trips, connection }: { trips: TripStore; connection: ConnectionStore },
): LoadWeather {
  // Open-Meteo processes one request at a time for each client.
  const runExclusively = createLimit(1);

  async function listBatches(tripId: string, request: RefreshRequest): Promise<Coordinates[][]> {
    const record = trips.getState().records.get(tripId);
    if (!record) return [];
    const now = clock.getNow();
    const forecasts = [buildTripForecast(record, now)];
    if (request.includesCandidates) {
      const cache = await trips.getState().readForecasts(listPlannedTimeCacheRanges(record, now));
      forecasts.push(...buildCandidates(record, cache, now));
    }
    return splitIntoChunks(
      listLocationsToFetch(forecasts, request.mode, now),
      LOCATIONS_PER_REQUEST,
    );
  }

  async function fetchBatches(
    tripId: string,
    batches: Coordinates[][],
    reportProgress: ReportProgress,
  ): Promise<LoadOutcome> {
    let outcome: LoadOutcome = 'loaded';
    for (const [index, locations] of batches.entries()) {
      if (!canRequestWeather(connection.getState())) return 'failed';
      reportProgress({ stage: 'weather', completedCount: index, totalCount: batches.length });
      const result = await weather.fetchForecasts(locations);
      const weatherOutage = result.ok ? null : toOutage(result.failure, clock.getNow());
      connection.setState({ weatherOutage });
      if (!result.ok) outcome = 'failed';
      if (!trips.getState().records.has(tripId)) break;
      if (result.ok) await trips.getState().addForecasts(result.value);
    }
    return outcome;
  }

  return async (tripId, request, reportProgress) => {
    const { length: totalCount } = await listBatches(tripId, request);
    if (totalCount === 0) return 'skipped';
    if (!canRequestWeather(connection.getState())) return 'failed';
    reportProgress({ stage: 'weather', completedCount: 0, totalCount });
    // Listed again, because a trip earlier in the queue can fetch the same locations.
    return runExclusively(async () =>
      fetchBatches(tripId, await listBatches(tripId, request), reportProgress),
    );
  };
}

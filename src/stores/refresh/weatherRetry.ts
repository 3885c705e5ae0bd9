import type { ClockService } from '../../services/clockService';
import type { ConnectionStore, WeatherOutage } from '../connectionStore';
import { RETRY_DELAY_MS, type RefreshRequest } from './weatherLoader';

export interface WeatherRetry {
  /** Repeats `request` in 60 s, or when the current outage allows. */
  scheduleRetry(tripId: string, request: RefreshRequest): void;
  /** Repeats the failed requests now, unless a rate limit still applies. */
  retryIfAllowed(): Promise<void>;
  cancelRetry(): void;
}

/** Returns the request that loads everything that either of the two loads. */
function mergeRequests(request: RefreshRequest, other = request): RefreshRequest {
  return {
    mode: request.mode === 'manual' ? 'manual' : other.mode,
    includesCandidates: request.includesCandidates || other.includesCandidates,
  };
}

export function createWeatherRetry(
  clock: ClockService,
  connection: ConnectionStore,
  runRequest: (tripId: string, request: RefreshRequest) => Promise<unknown>,
): WeatherRetry {
  const failedRequests = new Map<string, RefreshRequest>();
  let scheduledRetry:
    { timer: ReturnType<typeof setTimeout>; outage: WeatherOutage | null } | undefined;

  function cancelRetry(): void {
    clearTimeout(scheduledRetry?.timer);
    scheduledRetry = undefined;
  }

  async function retryFailedRequests(): Promise<void> {
    cancelRetry();
    const { weatherOutage } = connection.getState();
    if (weatherOutage)
      connection.setState({ weatherOutage: { ...weatherOutage, isRetryDue: true } });

    const requests = [...failedRequests];
    failedRequests.clear();
    await Promise.all(requests.map(([tripId, request]) => runRequest(tripId, request)));

    // No request was needed, as after the failed trip was deleted, so nothing ended the outage.
    if (connection.getState().weatherOutage?.isRetryDue)
      connection.setState({ weatherOutage: null });
  }

  return {
    scheduleRetry(tripId, request) {
      failedRequests.set(tripId, mergeRequests(request, failedRequests.get(tripId)));
      const { isConnected, weatherOutage } = connection.getState();
      // Reconnecting starts a retry, so a disconnected phone needs no timer.
      if (!isConnected) return;
      // A running timer is kept: `retryAt` gives a wrong delay once the clock has been changed.
      if (scheduledRetry?.outage === weatherOutage) return;
      cancelRetry();
      const delayMs = weatherOutage ? weatherOutage.retryAt - clock.getNow() : RETRY_DELAY_MS;
      scheduledRetry = { timer: setTimeout(retryFailedRequests, delayMs), outage: weatherOutage };
    },

    async retryIfAllowed() {
      const { weatherOutage } = connection.getState();
      const isRateLimited =
        weatherOutage?.kind === 'rate-limited' && clock.getNow() < weatherOutage.retryAt;
      if (!isRateLimited) await retryFailedRequests();
    },

    cancelRetry,
  };
}

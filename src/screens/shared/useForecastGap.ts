import { useStore } from 'zustand';

import {
  CalendarClockIcon,
  CloudOffIcon,
  HourglassIcon,
  RouteOffIcon,
  WifiOffIcon,
  type IconComponent,
} from '../../components/icons';
import { listLocationsToFetch } from '../../lib/forecast/freshness';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { NOT_YET_AVAILABLE_LABEL } from '../../lib/format/conditions';
import { ROUTE_OFFLINE_LABEL, ROUTE_UNAVAILABLE_LABEL } from '../../lib/format/schedule';
import { useIsOffline, useNow, useStores } from '../../stores/hooks';

/** Why a trip has no forecast. */
export type ForecastGap =
  | 'beyond-horizon'
  | 'loading'
  | 'past'
  | 'route-offline'
  | 'weather-offline'
  | 'route-failed'
  | 'weather-failed'
  | 'no-data';

export const FORECAST_GAPS: Record<ForecastGap, { icon: IconComponent; label: string }> = {
  'beyond-horizon': { icon: CalendarClockIcon, label: NOT_YET_AVAILABLE_LABEL },
  loading: { icon: HourglassIcon, label: 'Loading the forecast…' },
  past: { icon: CloudOffIcon, label: 'No forecast was saved' },
  'route-offline': { icon: WifiOffIcon, label: ROUTE_OFFLINE_LABEL },
  'weather-offline': { icon: WifiOffIcon, label: 'Forecast will load when online' },
  'route-failed': { icon: RouteOffIcon, label: ROUTE_UNAVAILABLE_LABEL },
  'no-data': { icon: CloudOffIcon, label: 'No forecast for this route' },
  'weather-failed': { icon: CloudOffIcon, label: 'The forecast didn’t load' },
};

/** The result applies only while `hasForecast` is false. */
export function useForecastGap(forecast: TripForecast): ForecastGap {
  const { segments } = forecast.schedule;
  const { refresh, routes } = useStores();
  const now = useNow();
  const isOffline = useIsOffline();
  const hasError = useStore(refresh, ({ errors }) => errors.has(forecast.trip.id));
  const failures = useStore(routes, (state) => state.failures);

  if (forecast.isBeyondHorizon) return 'beyond-horizon';
  if (forecast.status === 'past') return 'past';
  if (isOffline) return segments.some(({ route }) => route) ? 'weather-offline' : 'route-offline';
  if (hasError) return 'weather-failed';

  const unroutedSegments = segments.filter(({ route }) => !route);
  const hasPendingRequest =
    unroutedSegments.some(({ routeKey }) => !failures.has(routeKey)) ||
    (!forecast.hasForecast && listLocationsToFetch([forecast], 'automatic', now).length > 0);
  if (hasPendingRequest) return 'loading';
  return unroutedSegments.length > 0 ? 'route-failed' : 'no-data';
}

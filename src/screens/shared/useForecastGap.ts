import { useStore } from 'zustand';

import {
  CalendarClockIcon,
  CloudOffIcon,
  HourglassIcon,
  RouteOffIcon,
  WifiOffIcon,
  type IconComponent,
} from '../../components/icons';
import type { TripForecast } from '../../lib/forecast/tripForecast';
import { NOT_YET_AVAILABLE_LABEL } from '../../lib/format/conditions';
import { ROUTE_OFFLINE_LABEL, ROUTE_UNAVAILABLE_LABEL } from '../../lib/format/schedule';
import { useIsOffline, useStores } from '../../stores/hooks';

/** Why a trip has no forecast. */
export type ForecastGap =
  | 'beyond-horizon'
  | 'loading'
  | 'past'
  | 'route-offline'
  | 'weather-offline'
  | 'route-failed'
  | 'weather-failed';

export const FORECAST_GAPS: Record<ForecastGap, { icon: IconComponent; label: string }> = {
  'beyond-horizon': { icon: CalendarClockIcon, label: NOT_YET_AVAILABLE_LABEL },
  loading: { icon: HourglassIcon, label: 'Loading the forecast…' },
  past: { icon: CloudOffIcon, label: 'No forecast was saved' },
  'route-offline': { icon: WifiOffIcon, label: ROUTE_OFFLINE_LABEL },
  'weather-offline': { icon: WifiOffIcon, label: 'Forecast will load when online' },
  'route-failed': { icon: RouteOffIcon, label: ROUTE_UNAVAILABLE_LABEL },
  'weather-failed': { icon: CloudOffIcon, label: 'The forecast didn’t load' },
};

/** The result applies only while `hasForecast` is false. */
export function useForecastGap({
  trip,
  schedule,
  status,
  isBeyondHorizon,
}: TripForecast): ForecastGap {
  const { refresh, routes } = useStores();
  const isOffline = useIsOffline();
  const hasError = useStore(refresh, ({ errors }) => errors.has(trip.id));
  const hasOnlyFailedRoutes = useStore(routes, ({ failures }) =>
    schedule.segments.every(({ route, routeKey }) => !route && failures.has(routeKey)),
  );

  if (isBeyondHorizon) return 'beyond-horizon';
  if (status === 'past') return 'past';
  if (isOffline)
    return schedule.segments.some(({ route }) => route) ? 'weather-offline' : 'route-offline';
  if (hasOnlyFailedRoutes) return 'route-failed';
  return hasError ? 'weather-failed' : 'loading';
}

import { useStore } from 'zustand';

import {
  HourglassIcon,
  RouteOffIcon,
  WifiOffIcon,
  type IconComponent,
} from '../../components/icons';
import {
  ROUTE_FAILURE_REASONS,
  ROUTE_OFFLINE_LABEL,
  ROUTE_UNAVAILABLE_LABEL,
} from '../../lib/format/schedule';
import type { Segment } from '../../lib/schedule/daySchedule';
import { useIsOffline, useStores } from '../../stores/hooks';

interface RouteStatus {
  icon: IconComponent;
  label: string;
  /** Null unless the request failed. */
  failureReason: string | null;
}

/** Describes why `segment` has no route. */
export function useRouteStatus({ routeKey }: Segment): RouteStatus {
  const failure = useStore(useStores().routes, ({ failures }) => failures.get(routeKey));
  const isOffline = useIsOffline();
  if (isOffline && (!failure || failure === 'network')) {
    return { icon: WifiOffIcon, label: ROUTE_OFFLINE_LABEL, failureReason: null };
  }
  if (!failure) return { icon: HourglassIcon, label: 'Loading the route…', failureReason: null };
  return {
    icon: RouteOffIcon,
    label: ROUTE_UNAVAILABLE_LABEL,
    failureReason: ROUTE_FAILURE_REASONS[failure],
  };
}

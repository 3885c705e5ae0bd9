import { useNavigation } from '@react-navigation/native';
import type {
  NativeStackNavigationProp,
  NativeStackScreenProps,
} from '@react-navigation/native-stack';

import type { StopTarget } from '../lib/draft/draft';

export type RouteParameters = {
  TripList: undefined;
  TripDetail: { tripId: string };
  TripEditor: undefined;
  DayEditor: { dayIndex: number };
  PlaceSearch: { dayIndex: number; target: StopTarget };
  /** Without `segmentId`, the map shows the whole day. */
  RouteMap: { tripId: string; dayId: string; segmentId?: string; pointId?: string };
  AdjustStartDate: { tripId: string };
  DepartureHours: { tripId: string; dayIndex: number };
  Settings: undefined;
  Privacy: undefined;
};

export type ScreenProps<Name extends keyof RouteParameters> = NativeStackScreenProps<
  RouteParameters,
  Name
>;

export function useAppNavigation(): NativeStackNavigationProp<RouteParameters> {
  return useNavigation();
}

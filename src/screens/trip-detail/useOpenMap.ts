import type { Segment } from '../../lib/schedule/daySchedule';
import { useAppNavigation } from '../../navigation/routes';

/** Returns a function that opens a segment's map, with the point `pointId` selected. */
export function useOpenMap(tripId: string): (segment: Segment, pointId?: string) => void {
  const navigation = useAppNavigation();
  return ({ id, dayId }, pointId) =>
    navigation.navigate('RouteMap', { tripId, dayId, segmentId: id, pointId });
}

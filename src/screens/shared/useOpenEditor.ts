import { useAppNavigation } from '../../navigation/routes';
import { useStores } from '../../stores/hooks';

/** Returns a function that opens the Trip Editor on a stored trip, or on a new one. */
export function useOpenEditor(): (tripId?: string) => void {
  const { draft } = useStores();
  const navigation = useAppNavigation();
  return (tripId) => {
    draft.getState().openDraft(tripId);
    navigation.navigate('TripEditor');
  };
}

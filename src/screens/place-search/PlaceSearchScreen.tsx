import { useEffect, useRef, useState, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { findSearchOrigin, type StopTarget } from '../../lib/draft/draft';
import type { Place, PlaceSuggestion } from '../../lib/trip/model';
import type { ScreenProps } from '../../navigation/routes';
import { useStores } from '../../stores/hooks';
import { CurrentLocationCard } from './CurrentLocationCard';
import { RecentPlaces } from './RecentPlaces';
import { SearchField } from './SearchField';
import { SearchResults } from './SearchResults';

function formatTitle(target: StopTarget): string {
  if (target.kind === 'rest') return target.stopId ? 'Change stop' : 'Add stop';
  return target.kind === 'start' ? 'Where from?' : 'Where to?';
}

export function PlaceSearchScreen({ navigation, route }: ScreenProps<'PlaceSearch'>): ReactElement {
  const { dayIndex, target } = route.params;
  const { draft, search, placeShortcuts, connection } = useStores();
  const { searchPlaces } = search.getState();
  const isConnected = useStore(connection, (state) => state.isConnected);
  const [origin] = useState(() => findSearchOrigin(draft.getState().draft, dayIndex, target));
  const [query, setQuery] = useState('');
  const hasPicked = useRef(false);

  useEffect(
    () => searchPlaces(isConnected ? query : '', origin),
    [searchPlaces, isConnected, query, origin],
  );

  function pickPlace(place: Place): void {
    // A double tap must not add the stop twice, and a slow location must not act after Close.
    if (hasPicked.current || !navigation.isFocused()) return;
    hasPicked.current = true;
    draft.getState().setStopPlace(dayIndex, target, place);
    navigation.goBack();
  }

  function pickSuggestion(suggestion: PlaceSuggestion): void {
    placeShortcuts.getState().addRecentPlace(suggestion);
    pickPlace(suggestion);
  }

  return (
    <Screen>
      <ScreenHeader isDismissible title={formatTitle(target)} />
      <SearchField query={query} onChange={setQuery} />
      <ScreenContent keyboardDismissMode="on-drag">
        <CurrentLocationCard onPick={pickPlace} />
        {query.trim() === '' ? (
          <RecentPlaces isConnected={isConnected} onPick={pickSuggestion} />
        ) : (
          <SearchResults
            isConnected={isConnected}
            onPick={pickSuggestion}
            onRetry={() => searchPlaces(query, origin)}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

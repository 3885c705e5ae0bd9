import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { Caption } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { SectionLabel } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { SignpostIcon } from '../../components/icons';
import { Touchable } from '../../components/Touchable';
import type { PlaceSuggestion } from '../../lib/trip/model';
import { useStores } from '../../stores/hooks';
import { PlaceList } from './PlaceList';
import { OFFLINE_SEARCH_STATE } from './SearchResults';

interface RecentPlacesProps {
  isConnected: boolean;
  onPick(place: PlaceSuggestion): void;
}

/** What Place Search shows before anything is typed. */
export function RecentPlaces({ isConnected, onPick }: RecentPlacesProps): ReactElement {
  const { recentPlaces, clearRecentPlaces } = useStore(useStores().placeShortcuts);
  if (recentPlaces.length === 0) {
    if (!isConnected) return <EmptyState {...OFFLINE_SEARCH_STATE} />;
    return (
      <EmptyState
        icon={SignpostIcon}
        title="Find a place"
        message="Search for a town, a street, a park, a hotel or a mountain pass."
      />
    );
  }
  return (
    <>
      {!isConnected && (
        <Banner
          tone="inverse"
          icon={OFFLINE_SEARCH_STATE.icon}
          title={OFFLINE_SEARCH_STATE.title}
        />
      )}
      <SectionLabel>Recent</SectionLabel>
      <PlaceList testID="recent-places" places={recentPlaces} onPick={onPick} />
      <Touchable style={{ alignSelf: 'center' }} onPress={clearRecentPlaces}>
        <Caption weight="semibold" color="accent">
          Clear recent places
        </Caption>
      </Touchable>
    </>
  );
}

import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { ListCard } from '../../components/Card';
import { EmptyState, type EmptyStateProps } from '../../components/EmptyState';
import { CloudOffIcon, SearchXIcon, WifiOffIcon } from '../../components/icons';
import { SkeletonRow } from '../../components/Skeleton';
import { createRange } from '../../lib/collections';
import type { PlaceSuggestion } from '../../lib/trip/model';
import { useStores } from '../../stores/hooks';
import { PlaceList } from './PlaceList';

export const OFFLINE_SEARCH_STATE: EmptyStateProps = {
  icon: WifiOffIcon,
  title: 'Search needs a connection',
  message: 'Places you’ve used before work without one.',
};

interface SearchResultsProps {
  isConnected: boolean;
  onPick(place: PlaceSuggestion): void;
  onRetry(): void;
}

export function SearchResults({ isConnected, onPick, onRetry }: SearchResultsProps): ReactElement {
  const { status, results, failure } = useStore(useStores().search);
  const retry = { label: 'Try again', onPress: onRetry };

  if (!isConnected) return <EmptyState {...OFFLINE_SEARCH_STATE} />;
  if (failure === 'network') return <EmptyState {...OFFLINE_SEARCH_STATE} action={retry} />;
  if (failure) {
    return (
      <EmptyState
        icon={CloudOffIcon}
        title="Search isn’t working"
        message="We couldn’t get an answer just now. It’s usually brief."
        action={retry}
      />
    );
  }
  if (results.length > 0) {
    return (
      <>
        <PlaceList testID="search-results" places={results} onPick={onPick} />
        <AppText variant="footnote" color="secondaryText" align="center">
          © OpenStreetMap contributors · GeoNames
        </AppText>
      </>
    );
  }
  if (status === 'loaded') {
    return (
      <EmptyState
        icon={SearchXIcon}
        title="No places found"
        message="Check the spelling, or try the nearest town."
      />
    );
  }
  return (
    <ListCard role="progressbar" aria-label="Searching">
      {createRange(4).map((index) => (
        <SkeletonRow key={index} />
      ))}
    </ListCard>
  );
}

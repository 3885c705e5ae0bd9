import { Fragment, type ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { MapPinOffIcon } from '../../components/icons';
import { Screen, ScreenContent } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { TripRecord } from '../../lib/forecast/tripRecord';
import { useAppNavigation } from '../../navigation/routes';
import { useTripRecord } from '../../stores/hooks';

interface TripScopeProps {
  tripId: string;
  children(record: TripRecord): ReactElement;
}

/** Renders `children` for a stored trip, or the not-found state. */
export function TripScope({ tripId, children }: TripScopeProps): ReactElement {
  const record = useTripRecord(tripId);
  const navigation = useAppNavigation();
  if (record) return <Fragment key={tripId}>{children(record)}</Fragment>;
  return (
    <Screen>
      <ScreenHeader />
      <ScreenContent>
        <EmptyState
          icon={MapPinOffIcon}
          title="Trip not found"
          message="This trip is no longer on your phone. It may have been deleted."
          action={{ label: 'See my trips', onPress: () => navigation.popToTop() }}
        />
      </ScreenContent>
    </Screen>
  );
}

import type { ReactElement } from 'react';

import { EmptyState } from '../../components/EmptyState';
import { DatabaseIcon } from '../../components/icons';
import { Screen, ScreenContent } from '../../components/Screen';
import { useStores } from '../../stores/hooks';

export function DatabaseErrorScreen({
  loadState,
}: {
  loadState: 'failed' | 'newer-version';
}): ReactElement {
  const { lifecycle } = useStores();
  return (
    <Screen>
      <ScreenContent>
        {loadState === 'newer-version' ? (
          <EmptyState
            icon={DatabaseIcon}
            title="Update Fairmile"
            message="Your trips were saved by a newer version. They haven’t been changed, and will open once you update the app."
          />
        ) : (
          <EmptyState
            icon={DatabaseIcon}
            title="Couldn’t open your trips"
            message="Nothing has been deleted. Check that your phone has free storage, then try again."
            action={{ label: 'Try again', onPress: () => lifecycle.loadAndRefresh() }}
          />
        )}
      </ScreenContent>
    </Screen>
  );
}

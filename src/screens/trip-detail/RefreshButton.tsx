import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { IconButton } from '../../components/Button';
import { RefreshCwIcon } from '../../components/icons';
import { showToast } from '../../components/toast';
import { useIsOffline, useStores } from '../../stores/hooks';

export function useManualRefresh(tripId: string): () => Promise<void> {
  const { refresh } = useStores();
  const isOffline = useIsOffline();
  return async () => {
    // iOS cannot disable the pull gesture.
    if (isOffline) return;
    const outcome = await refresh.getState().refreshTrip(tripId, { mode: 'manual' });
    if (outcome === 'skipped') showToast('Already up to date');
  };
}

export function RefreshButton({ tripId }: { tripId: string }): ReactElement {
  const isOffline = useIsOffline();
  const isLoading = useStore(useStores().refresh, ({ progress }) => progress.has(tripId));
  return (
    <IconButton
      icon={RefreshCwIcon}
      label="Refresh"
      disabled={isOffline || isLoading}
      onPress={useManualRefresh(tripId)}
    />
  );
}

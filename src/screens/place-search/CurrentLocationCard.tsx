import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useStore } from 'zustand';

import { ListCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { NavigationIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import type { Place } from '../../lib/trip/model';
import { useStores } from '../../stores/hooks';
import { useTheme } from '../../theme/useTheme';

const STATUS_TEXTS = {
  idle: undefined,
  locating: 'Finding where you are…',
  failed: 'Couldn’t find you. Check that location is on, then tap again.',
};

/** Hidden once the user has refused the location permission. */
export function CurrentLocationCard({
  onPick,
}: {
  onPick(place: Place): void;
}): ReactElement | null {
  const { isLocationRefused, getCurrentPlace } = useStore(useStores().placeShortcuts);
  const { accent } = useTheme();
  const [status, setStatus] = useState<keyof typeof STATUS_TEXTS>('idle');
  if (isLocationRefused) return null;

  async function pickCurrentPlace(): Promise<void> {
    if (status === 'locating') return;
    setStatus('locating');
    const result = await getCurrentPlace();
    if (result.ok) onPick(result.value);
    else setStatus('failed');
  }

  return (
    <ListCard>
      <ListRow
        title="Current location"
        titleColor="accent"
        subtitle={STATUS_TEXTS[status]}
        aria-busy={status === 'locating'}
        leading={<IconDisc icon={NavigationIcon} fill="accentFill" color="accent" />}
        trailing={status === 'locating' && <ActivityIndicator color={accent} />}
        onPress={pickCurrentPlace}
      />
    </ListCard>
  );
}

import type { ReactElement } from 'react';

import type { StopKind } from '../lib/trip/model';
import { useTheme } from '../theme/useTheme';
import { Disc, Icon } from './Icon';
import { FlagIcon } from './icons';

export const STOP_NODE_SIZE = 20;

/** A stop's symbol on a timeline rail. */
export function StopNode({ kind }: { kind: StopKind }): ReactElement {
  const { text, surface } = useTheme();
  return (
    <Disc size={STOP_NODE_SIZE} style={{ backgroundColor: text }}>
      {kind === 'end' ? (
        <Icon icon={FlagIcon} size={11} color="surface" />
      ) : (
        <Disc size={kind === 'start' ? 8 : 14} style={{ backgroundColor: surface }} />
      )}
    </Disc>
  );
}

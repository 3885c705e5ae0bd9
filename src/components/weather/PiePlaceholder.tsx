import type { ReactElement } from 'react';

import { useTheme } from '../../theme/useTheme';
import { Disc, Icon } from '../Icon';
import type { IconComponent } from '../icons';

/** Takes the position of a pie chart that has no forecast to show. */
export function PiePlaceholder({
  icon,
  size,
}: {
  icon: IconComponent;
  size: number;
}): ReactElement {
  return (
    <Disc
      size={size}
      style={{ borderWidth: 2, borderStyle: 'dashed', borderColor: useTheme().border }}
    >
      <Icon icon={icon} size={Math.round(size * 0.38)} />
    </Disc>
  );
}
